import type { Batch, Chemical } from '../schema/chemical';
import type { Recipe } from '../schema/recipe';
import { isExhausted } from './batch';

export const MOST_ROLLS_PER_LITRE = 10;

/** What a batch means for the rolls that are about to go through it. */
export interface BatchEffect {
  /** Whether the time depends on the batch being poured back and used again. */
  readonly reuseMatters: boolean;
  /** The batch is this recipe's working solution, and goes into the tank as it is. */
  readonly readyMixed: boolean;
  readonly addedPercent: number;
  readonly warnings: readonly ('exhaustedDeveloper' | 'exhausted' | 'overCapacity' | 'overused')[];
}

export function batchEffect(
  { reusePercent }: Pick<Recipe, 'reusePercent'>,
  batch: Batch,
  type: Chemical['type'],
  rolls: number,
): BatchEffect {
  const { volumeMl, rollsUsed, capacityRolls, reused } = batch;
  const isDeveloper = type === 'developer';
  const percent = isDeveloper ? (reusePercent ?? 0) : 0;
  const perLitre = (count: number): number => (count * 1000) / volumeMl;

  const warnings: BatchEffect['warnings'][number][] = [];
  if (isExhausted(batch)) warnings.push(isDeveloper ? 'exhaustedDeveloper' : 'exhausted');
  else if (rollsUsed + rolls > (capacityRolls ?? Infinity)) warnings.push('overCapacity');
  if (isDeveloper && reused && perLitre(rollsUsed + rolls) > MOST_ROLLS_PER_LITRE) {
    warnings.push('overused');
  }
  return {
    reuseMatters: percent > 0 && rollsUsed > 0,
    readyMixed: percent > 0 && reused === true,
    addedPercent: reused ? percent * perLitre(rollsUsed) : 0,
    warnings,
  };
}
