import type { Batch } from '../schema/chemical';
import type { JournalEntry } from '../schema/journal';
import type { Run } from '../schema/run';
import type { Library } from '../schema/stored';
import { sortedBy } from '../sortedBy';

export function isExhausted({ capacityRolls, rollsUsed }: Batch): boolean {
  return capacityRolls !== null && rollsUsed >= capacityRolls;
}

export type NamedBatch = NonNullable<JournalEntry['batch']>;

/** Every batch with its chemical's name, the most recently mixed first. */
export function namedBatches({
  batches,
  chemicals,
}: Pick<Library, 'batches' | 'chemicals'>): NamedBatch[] {
  const names = new Map(chemicals.map(({ id, name }) => [id, name]));
  return sortedBy(batches, ({ mixedAt }) => mixedAt)
    .reverse()
    .flatMap(({ id, chemicalId, mixedAt }) => {
      const chemicalName = names.get(chemicalId);
      return chemicalName === undefined ? [] : [{ id, chemicalName, mixedAt }];
    });
}

/**
 * The batch with this run's rolls counted if, and only if, the run is finished. Safe to repeat,
 * and it takes the rolls off again when a finish is undone.
 */
export function countRolls(batch: Batch, run: Run): Batch {
  const finished = run.position.state === 'finished';
  if (finished === (batch.countedRunId === run.id)) return batch;
  return finished
    ? { ...batch, rollsUsed: batch.rollsUsed + run.rolls, countedRunId: run.id }
    : { ...batch, rollsUsed: Math.max(0, batch.rollsUsed - run.rolls), countedRunId: null };
}
