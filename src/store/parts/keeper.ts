import { applyChanges, isRemoval, placeOf, type Change } from '../../lib/library/changes';
import { Refusal } from '../../lib/refusal';
import type { UserData } from '../../lib/schema/stored';
import { createSerialQueue } from '../../lib/serialQueue';
import type { SliceContext } from '../types';
import { persistently } from './persistently';
import { createRestoreNote } from './restoreNote';
import { createSpareCopy } from './spareCopy';
import { survey, type Survey } from './survey';

/**
 * Keeps the records and the settings alike in three places: on screen, in the key-value store and
 * in the spare copy. One thing happens at a time, and never before the records have been read.
 */
export interface Keeper {
  /** Reads the records if that is still to do. It reports a failure, and keeps trying. */
  load(): Promise<void>;
  /** Stores the changes, and only then shows them. `make` sees the data as it is by its turn. */
  commit(make: (data: UserData) => readonly Change[]): Promise<void>;
  /** Shows the changes at once, and stores them as soon as it can. Rejects if that is not now. */
  owe(changes: readonly Change[]): Promise<void>;
  /** Resolves once the store is up to date, and the spare copy too if it can be read. */
  settle(): Promise<void>;
  /** Replaces everything in one step. */
  replace(data: UserData): Promise<void>;
}

export function createKeeper(context: SliceContext): Keeper {
  const { set, get, services, log } = context;
  const { repository, files } = services;
  const spare = createSpareCopy(context);
  const inTurn = createSerialQueue();
  /** What is on screen and not yet in the store, oldest first. */
  const owed = new Set<Change>();
  let last: Survey | null = null;
  let [stale, spareBehind] = [true, false];

  const show = (changes: readonly Change[], data: UserData = get()): void =>
    set(applyChanges(data, changes));

  async function read(): Promise<void> {
    const earlier = last;
    stale = false;
    last = await survey(context, spare).catch((error: unknown) => {
      stale = true;
      throw error;
    });
    for (const repair of earlier?.repairs ?? []) owed.delete(repair);
    const changes = [...last.repairs, ...owed];
    owed.clear();
    for (const change of changes) owed.add(change);
    show(changes, last.data);
    if (!earlier) await afterFirstRead(last);
  }

  async function afterFirstRead({ recovered, unreadable, sound }: Survey): Promise<void> {
    const { library, report } = get();
    if (recovered > 0) report('recovery', new Refusal('backup.recovered'));
    if (unreadable > 0) report('recovery', new Refusal('errors.unreadable', { count: unreadable }));
    if (recovered + unreadable > 0) log.note(`recovered ${recovered}, unreadable ${unreadable}`);
    // Leftovers only cost space, and the next launch tries again.
    await Promise.all([
      createRestoreNote(context).tidy(sound ? library : null),
      files.remove('exports'),
      files.remove('partial'),
    ]).catch(log.failure('tidying'));
    set({ libraryWhole: true });
    // The app may have been killed between a change and its spare copy.
    changed();
  }

  const whenRead = (job?: () => Promise<void>): Promise<void> =>
    inTurn(async () => {
      if (stale) await read();
      await job?.();
    });

  const payOwed = (): Promise<void> => repository.apply([...owed], (paid) => owed.delete(paid));

  /** The spare copy is replaced only once the store holds all that it held. */
  async function settle(): Promise<void> {
    if (!last?.spareSeen) await read();
    if (!last?.spareSeen) throw new Refusal('errors.storageFailed');
    await payOwed();
    await repository.claim();
    spareBehind = false;
    await spare.write(get()).catch((error: unknown) => {
      spareBehind = true;
      throw error;
    });
    await repository.setFlag('deleted', false);
  }

  const settleSoon = persistently(context, { doing: 'writing the spare copy' }, () =>
    whenRead(async () => {
      if (spareBehind) await settle();
      get().dismissProblem('settings');
    }),
  );

  function changed(): void {
    spareBehind = true;
    void settleSoon();
  }

  async function commit(changes: readonly Change[]): Promise<void> {
    // While lost records are still owed, the flag would pass them off as deleted.
    if (changes.some(isRemoval) && ![...owed].some((change) => last?.traceless.has(change))) {
      await repository.setFlag('deleted', true).catch(log.failure('noting a deletion'));
    }
    const stored: Change[] = [];
    try {
      await repository.apply(changes, (change) => stored.push(change));
    } finally {
      const places = new Set(stored.map(placeOf));
      for (const change of owed) if (places.has(placeOf(change))) owed.delete(change);
      if (stored.length > 0) {
        show(stored);
        changed();
      }
    }
  }

  const load = persistently(context, { doing: 'loading the records', topic: 'library' }, whenRead);
  services.followOtherTabs(() => {
    stale = true;
    if (last) void load();
  });

  return {
    load,
    commit: (make) => whenRead(() => commit(make(get()))),
    owe(changes) {
      for (const change of changes) owed.add(change);
      show(changes);
      return whenRead(payOwed).finally(changed);
    },
    settle: () => whenRead(() => (last?.spareSeen ? settle() : payOwed())),
    replace: (data) =>
      whenRead(async () => {
        await payOwed();
        // The spare copy goes first, so that nothing from before can ever come back from it.
        await repository.replaceAll(data, spare.remove).finally(changed);
        owed.clear();
        show([], data);
      }),
  };
}
