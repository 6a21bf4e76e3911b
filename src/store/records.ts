import type { Batch } from '../lib/schema/chemical';
import type { SliceContext } from './types';

export interface RecordsSlice {
  /** The id and time for a record that is being made now. */
  stamp(): { id: string; now: string };
  /** Saves an edit made to `before`, keeping any rolls that a run has added meanwhile. */
  saveBatch(before: Batch, edited: Batch): Promise<boolean>;
  /** Its batches go with it. Recipes keep its name. */
  deleteChemical(id: string): Promise<boolean>;
}

export function createRecordsSlice({ get, services }: SliceContext): RecordsSlice {
  return {
    stamp: () => ({ id: services.newId(), now: new Date(services.clock.now()).toISOString() }),
    saveBatch(before, edited) {
      const { rollsUsed, countedRunId } =
        get().library.batches.find(({ id }) => id === before.id) ?? before;
      const total = Math.max(0, edited.rollsUsed + rollsUsed - before.rollsUsed);
      return get().save('batches', { ...edited, rollsUsed: total, countedRunId });
    },
    // The chemical goes last, so a kill partway leaves nothing that points at a missing one.
    async deleteChemical(id) {
      const { library, save, remove } = get();
      for (const recipe of library.recipes.filter(({ chemicalId }) => chemicalId === id)) {
        if (!(await save('recipes', { ...recipe, chemicalId: null }))) return false;
      }
      for (const batch of library.batches.filter(({ chemicalId }) => chemicalId === id)) {
        if (!(await remove('batches', batch.id))) return false;
      }
      return remove('chemicals', id);
    },
  };
}
