import { looseEnds, put, removal } from '../lib/library/changes';
import type { Batch } from '../lib/schema/chemical';
import { commitRecords } from './library';
import type { Keeper } from './parts/keeper';
import type { SliceContext } from './types';

export interface RecordsSlice {
  /** The id and time for a record that is being made now. */
  stamp(): { id: string; now: string };
  /** Saves an edit made to `before`, keeping any rolls that a run has added meanwhile. */
  saveBatch(before: Batch, edited: Batch): Promise<boolean>;
  /** Its batches go with it. Recipes keep its name. */
  deleteChemical(id: string): Promise<boolean>;
}

export function createRecordsSlice(context: SliceContext, keeper: Keeper): RecordsSlice {
  const { get, services, log } = context;
  return {
    stamp: () => ({ id: services.newId(), now: new Date(services.clock.now()).toISOString() }),
    saveBatch: (before, edited) =>
      commitRecords(context, keeper, ({ library }) => {
        const { rollsUsed, countedRunIds } =
          library.batches.find(({ id }) => id === before.id) ?? before;
        const total = Math.max(0, edited.rollsUsed + rollsUsed - before.rollsUsed);
        return [put('batches', { ...edited, rollsUsed: total, countedRunIds })];
      }),
    // The chemical's removal decides it. If the rest is cut short, the next launch finishes it.
    async deleteChemical(id) {
      const removed = await commitRecords(context, keeper, ({ library }) => [
        removal('chemicals', id),
        ...library.batches
          .filter(({ chemicalId }) => chemicalId === id)
          .map((batch) => removal('batches', batch.id)),
      ]);
      await keeper.owe(looseEnds(get().library)).catch(log.failure('unlinking a chemical'));
      return removed;
    },
  };
}
