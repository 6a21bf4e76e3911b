import type { Batch } from '../schema/chemical';
import type { Run } from '../schema/run';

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
