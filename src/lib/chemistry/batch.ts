import type { Batch } from '../schema/chemical';
import type { JournalEntry } from '../schema/journal';
import type { Run, Tally } from '../schema/run';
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
  const dayOf = ({ chemicalId, mixedAt }: Batch): string =>
    chemicalId + new Date(mixedAt).toDateString();
  const countByDay = new Map<string, number>();
  return sortedBy(batches, ({ mixedAt, id }) => mixedAt + id)
    .map((batch) => {
      const number = (countByDay.get(dayOf(batch)) ?? 0) + 1;
      countByDay.set(dayOf(batch), number);
      return { batch, number };
    })
    .reverse()
    .flatMap(({ batch, number }) => {
      const { id, chemicalId, mixedAt } = batch;
      const chemicalName = names.get(chemicalId);
      const hasTwin = countByDay.get(dayOf(batch)) !== 1;
      return chemicalName ? [{ id, chemicalName, mixedAt, ...(hasTwin && { number }) }] : [];
    });
}

/** Far more runs than can be waiting at once for storage to take their count. */
const RUNS_REMEMBERED = 20;

/** What the run means for its batch. Null if it has none. */
export function tallyOf({ id, batchId, rolls, position }: Run): Tally | null {
  const finished = position.state === 'finished';
  return batchId === null ? null : { runId: id, batchId, rolls, finished };
}

/**
 * The batch with a run's rolls counted if, and only if, the run is finished. Safe to repeat, and
 * it takes the rolls off again when a finish is undone.
 */
export function countRolls(batch: Batch, { runId, rolls, finished }: Tally): Batch {
  const { rollsUsed, countedRunIds } = batch;
  if (finished === countedRunIds.includes(runId)) return batch;
  return {
    ...batch,
    rollsUsed: Math.max(0, rollsUsed + (finished ? rolls : -rolls)),
    countedRunIds: finished
      ? [...countedRunIds, runId].slice(-RUNS_REMEMBERED)
      : countedRunIds.filter((id) => id !== runId),
  };
}
