import { countRolls } from '../lib/chemistry/batch';
import type { Run } from '../lib/schema/run';
import { createSerialQueue } from '../lib/serialQueue';
import type { SliceContext } from './types';

export interface RunSaver {
  /** Tells the saver which run was found in storage. */
  restored(run: Run | null): void;
  /** Makes storage match the run in the store. Writes nothing if it already does. */
  sync(): Promise<void>;
}

export function createRunSaver({ get, services }: SliceContext): RunSaver {
  const inTurn = createSerialQueue();
  let stored: Run | null = null;
  /** The run as of the last sync, which storage may have refused. */
  let latest: Run | null = null;

  async function updateBatch(run: Run | null): Promise<void> {
    if (!run?.batchId) return;
    await get().loadCollection('batches');
    const batch = get().library.batches.find(({ id }) => id === run.batchId);
    const counted = batch && countRolls(batch, run);
    if (counted && counted !== batch) await get().save('batches', counted);
  }

  async function sync(run: Run | null, replaced: Run | null): Promise<void> {
    // A run leaves storage only after its rolls are counted, so a kill in between loses none.
    await updateBatch(replaced);
    if (run !== stored) {
      const write = services.repository.write('run', run);
      if (await get().reportWrite(write, run ? 'errors.runSaveFailed' : undefined)) stored = run;
    }
    await updateBatch(run);
  }

  return {
    restored(run) {
      stored = run;
    },
    sync() {
      const { run } = get();
      const replaced = latest?.id === run?.id ? null : latest;
      latest = run;
      return inTurn(() => sync(run, replaced));
    },
  };
}
