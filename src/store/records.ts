import { namedBatches } from '../lib/chemistry/batch';
import { entryOfRun } from '../lib/journal';
import { looseEnds, put, removal } from '../lib/library/changes';
import type { Batch, Chemical } from '../lib/schema/chemical';
import type { Run } from '../lib/schema/run';
import { commitRecords } from './library';
import type { Keeper } from './parts/keeper';
import type { SliceContext } from './types';

export interface RecordsSlice {
  /** The id and time for a record that is being made now. */
  stamp(): { id: string; now: string };
  /** Saves an edit made to `before`, keeping any rolls that a run has added meanwhile. */
  saveBatch(before: Batch, edited: Batch): Promise<boolean>;
  setBatchReused(id: string, reused: boolean): Promise<boolean>;
  /** The recipes that are linked to it take its name. */
  saveChemical(chemical: Chemical): Promise<boolean>;
  /** Stores the run's entry, under the run's id. Doing it again keeps what the user has written. */
  addToJournal(run: Run): Promise<boolean>;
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
    setBatchReused: (id, reused) =>
      commitRecords(context, keeper, ({ library }) =>
        library.batches
          .filter((batch) => batch.id === id)
          .map((batch) => put('batches', { ...batch, reused })),
      ),
    saveChemical: (chemical) =>
      commitRecords(context, keeper, ({ library }) => [
        put('chemicals', chemical),
        ...library.recipes
          .filter((each) => each.chemicalId === chemical.id && each.developerName !== chemical.name)
          .map((recipe) => put('recipes', { ...recipe, developerName: chemical.name })),
      ]),
    addToJournal: (run) =>
      commitRecords(context, keeper, ({ library }) => {
        const entry = entryOfRun(run, namedBatches(library));
        const earlier = library.journal.find(({ id }) => id === entry.id);
        return [put('journal', { ...(earlier ?? entry), development: entry.development })];
      }),
    // The chemical's removal decides it. If the rest is cut short, the next launch finishes it.
    async deleteChemical(id) {
      const removed = await commitRecords(context, keeper, ({ library }) => [
        removal('chemicals', id),
        ...library.batches
          .filter(({ chemicalId }) => chemicalId === id)
          .map((batch) => removal('batches', batch.id)),
      ]);
      await keeper.owe(looseEnds(get().library, id)).catch(log.failure('unlinking a chemical'));
      return removed;
    },
  };
}
