import { countRolls, tallyOf } from '../../lib/chemistry/batch';
import { put } from '../../lib/library/changes';
import { Refusal } from '../../lib/refusal';
import type { Run, Tally } from '../../lib/schema/run';
import { advance } from '../../lib/timer/advance';
import { isActive } from '../../lib/timer/position';
import type { Single } from '../../services/storage/repository';
import type { SliceContext } from '../types';
import type { Keeper } from './keeper';
import { persistently } from './persistently';

export interface RunSaver {
  /** Finds the stored run. Rejects if storage cannot be read. */
  read(): Promise<Single<Run>>;
  /** Makes storage and the batches match the run in the store. Writes nothing if they already do. */
  sync(): Promise<void>;
  /** Forgets rolls that are still to be counted, since their batches have been replaced. */
  forgetTallies(): void;
}

export function createRunSaver(context: SliceContext, keeper: Keeper): RunSaver {
  const { get, services, log } = context;
  const { repository, clock, presence } = services;
  /** What storage holds. Undefined until that is known. */
  let stored: { run: Run | null | 'damaged'; tallies: readonly Tally[] } | undefined;
  /** The run as of the last sync, which storage may have refused. */
  let latest: Run | null = null;
  /** What batches may not know yet, by run. Counting one again does no harm. */
  const tallies = new Map<string, Tally>();

  function owe(run: Run | null): void {
    const tally = run && tallyOf(run);
    if (tally) tallies.set(tally.runId, tally);
  }

  async function read(): Promise<Single<Run>> {
    const onDamage = log.failure('reading the run');
    const run = await repository.read('run', onDamage);
    const uncounted = (await repository.read('uncounted', onDamage)).value?.tallies ?? [];
    if (stored) return run;
    stored = { run: run.damaged ? 'damaged' : run.value, tallies: uncounted };
    for (const tally of uncounted) tallies.set(tally.runId, tally);
    // If a run has been started while storage could not be read, the stored one is over.
    if (latest) owe(run.value && advance(run.value, clock.now()));
    return run;
  }

  async function count(): Promise<void> {
    for (const tally of [...tallies.values()]) {
      await keeper.commit(({ library }) => {
        const batch = library.batches.find(({ id }) => id === tally.batchId);
        const counted = batch && countRolls(batch, tally);
        return counted && counted !== batch ? [put('batches', counted)] : [];
      });
      if (tallies.get(tally.runId) === tally) tallies.delete(tally.runId);
    }
  }

  /** A run leaves storage only once its rolls are counted, or noted as still to count. */
  async function write(known: NonNullable<typeof stored>): Promise<void> {
    const run = latest;
    const storedId = known.run === 'damaged' ? null : known.run?.id;
    if (run && run.id !== storedId) await repository.setFlag('running', true);
    const closed = [...tallies.values()].filter(({ runId }) => runId !== run?.id);
    if (closed.length + known.tallies.length > 0) {
      await repository.write('uncounted', closed.length > 0 ? { tallies: closed } : null);
      known.tallies = closed;
    }
    // A damaged run stays until there has been someone to tell.
    const keep = known.run === 'damaged' && !run && !presence.isInFront();
    if (run === known.run || keep) return;
    try {
      await repository.write('run', run);
    } catch (error) {
      // The run that this one replaced would come back, and give its cues to the wrong film.
      if (run && storedId && storedId !== run.id) {
        await repository.write('run', null);
        known.run = null;
      }
      throw error;
    }
    known.run = run;
    if (!run && storedId)
      await repository.setFlag('running', false).catch(log.failure('noting the run'));
  }

  const sync = persistently(context, { doing: 'saving the run', topic: 'run' }, async () => {
    const blame = (key: Refusal['key']) => (error: unknown) => new Refusal(key, undefined, error);
    const save = async (): Promise<void> => {
      if (!stored) await read();
      if (stored) await write(stored);
    };
    // A run in progress does not wait for the counting, which may have the library to read.
    if (latest && tallies.size > 0) await save().catch(log.failure('saving the run'));
    const uncounted = await count().catch(blame('errors.rollsNotCounted'));
    const unsaved = await save().catch(blame('errors.runSaveFailed'));
    const failure = latest ? (unsaved ?? uncounted) : (uncounted ?? unsaved);
    if (failure) throw failure;
  });

  return {
    read,
    forgetTallies: () => tallies.clear(),
    sync() {
      const { run } = get();
      // A finish counts, an undone finish takes the count back, and a closed run is checked again.
      if (latest && latest.id !== run?.id) owe(latest);
      if (run && (!isActive(run) || (latest?.id === run.id && !isActive(latest)))) owe(run);
      latest = run;
      return stored || run ? sync() : Promise.resolve();
    },
  };
}
