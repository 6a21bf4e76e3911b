import { removal, type Change, type RecordChange } from '../../lib/library/changes';
import type { Found } from '../../lib/library/recovery';
import { defaultSettings } from '../../lib/schema/settings';
import {
  collectionNames,
  emptyLibrary,
  SCHEMA_VERSION,
  schemas,
  type CollectionName,
  type Records,
  type SingleName,
  type Singles,
  type Stored,
  type UserData,
} from '../../lib/schema/stored';
import { upgrade } from '../../lib/schema/upgrade';
import { createSerialQueue } from '../../lib/serialQueue';
import { createGuardedStore, type Entry } from './guardedStore';
import type { KeyValueStore } from './keyValue';
import { generationOf, keyIn, readRoot, writeRoot, type Root } from './root';

/**
 * Something that must be noted even on a full disk, and so is raised by removing a key.
 * `deleted`: a record was deleted since the spare copy was written. `dark`: safelight is on.
 * `running`: there is a run, stored or not. `late`: an alert of the latest run came late.
 */
export type Flag = 'deleted' | 'dark' | 'running' | 'late';

export interface Single<Value> {
  readonly value: Value | null;
  readonly damaged: boolean;
}

/** Told why a stored value could not be read. */
type OnDamage = (cause: unknown) => void;

/**
 * Everything in the key-value store, always in the current format. Each call rejects with a
 * `Refusal` if the storage fails, or holds a version that this app cannot read.
 */
export interface Repository {
  /** False on a first launch, and in a store that was emptied. */
  hasRoot(): Promise<boolean>;
  read<Name extends SingleName>(name: Name, onDamage: OnDamage): Promise<Single<Singles[Name]>>;
  write<Name extends SingleName>(name: Name, value: Singles[Name] | null): Promise<void>;
  readAll(onDamage: OnDamage): Promise<Found>;
  /** Makes the changes in order, and tells of each one that is stored. */
  apply(changes: readonly Change[], onStored: (change: Change) => void): Promise<void>;
  /** Null if it has never been set in this store. */
  flag(flag: Flag): Promise<boolean | null>;
  setFlag(flag: Flag, raised: boolean): Promise<void>;
  /** Names the current version in the root, as every write does first. */
  claim(): Promise<void>;
  /** Writes the next generation, and makes it the live one with a single last write. */
  replaceAll(data: UserData, beforeSwitch: () => Promise<void>): Promise<void>;
  dropOtherGenerations(): Promise<void>;
}

/** Records are parsed this many at a time, so that a long journal cannot hold up the countdown. */
const RECORDS_PER_READ = 250;

const flagKeys = (flag: Flag): { inUse: string; down: string } => ({
  inUse: `film:flag:${flag}`,
  down: `film:flag:${flag}:down`,
});

export function createRepository(keyValues: KeyValueStore, newId: () => string): Repository {
  const store = createGuardedStore(keyValues, (key) => `film:aside:${newId()}:${key}`);
  const inTurn = createSerialQueue();

  /** The root is read each time, since another browser tab may have restored a backup. */
  const withRoot = <Result>(job: (root: Root) => Promise<Result>): Promise<Result> =>
    inTurn(async () => job(await readRoot(store)));

  /** Gives a function that writes. Nothing is stored before the root that names its format. */
  function writerFor(root: Root): (key: string, value: object | null) => Promise<void> {
    let named = root.schemaVersion === SCHEMA_VERSION;
    return async (key, value) => {
      if (value && !named) await writeRoot(store, root.generation);
      named ||= value !== null;
      await store.write(key, value);
    };
  }

  /** Each value names its own version, so an upgrade has no step at which it could be cut short. */
  function encode(name: keyof Stored, value: unknown): object | null {
    return value === null ? null : { ...schemas[name].parse(value), v: SCHEMA_VERSION };
  }
  function read<Name extends keyof Stored>(
    name: Name,
    keys: readonly string[],
  ): Promise<Entry<Stored[Name]>[]> {
    return store.read(keys, (json) => upgrade(name, json, (json as { v?: number }).v ?? 1));
  }

  async function readSingle<Name extends SingleName>(
    { generation }: Root,
    name: Name,
    onDamage?: OnDamage,
  ): Promise<Single<Singles[Name]>> {
    const [entry] = await read(name, [keyIn(generation, name)]);
    if (entry?.damaged) onDamage?.(entry.cause);
    const value = entry?.damaged === false ? (entry.value as Singles[Name]) : null;
    return { value, damaged: entry?.damaged ?? false };
  }

  async function readAll(onDamage: OnDamage): Promise<Found> {
    // Out of turn, so that saving the run never waits for a long journal.
    const root = await withRoot(async (found) => found);
    const allKeys = await store.keys();
    const library = { ...emptyLibrary };
    const damaged: RecordChange[] = [];
    for (const name of collectionNames) {
      const prefix = keyIn(root.generation, name, '');
      const keys = allKeys.filter((key) => key.startsWith(prefix));
      const records: Records[CollectionName][] = [];
      for (let from = 0; from < keys.length; from += RECORDS_PER_READ) {
        for (const entry of await read(name, keys.slice(from, from + RECORDS_PER_READ))) {
          if (entry.damaged) {
            onDamage(entry.cause);
            damaged.push(removal(name, entry.key.slice(prefix.length)));
          } else {
            records.push(entry.value);
          }
        }
      }
      Object.assign(library, { [name]: records });
    }
    const settings = await readSingle(root, 'settings', onDamage);
    return { library, damaged, settings: settings.value, settingsDamaged: settings.damaged };
  }

  async function readFlag(flag: Flag): Promise<{ inUse: boolean; down: boolean }> {
    const { inUse, down } = flagKeys(flag);
    const held = (await store.read([inUse, down], () => null)).map(({ key }) => key);
    return { inUse: held.includes(inUse), down: held.includes(down) };
  }

  async function dropOthers({ generation }: Root): Promise<void> {
    const keys = (await store.keys()).filter(
      (key) => (generationOf(key) || generation) !== generation,
    );
    // Without its settings, what is left of a generation is never taken for a complete one.
    const isSettings = (key: string): boolean => key === keyIn(generationOf(key), 'settings');
    for (const key of new Set([...keys.filter(isSettings), ...keys])) await store.write(key, null);
  }

  return {
    readAll,
    hasRoot: () => withRoot(async (root) => root.schemaVersion !== null),
    read: (name, onDamage) => withRoot((root) => readSingle(root, name, onDamage)),
    write: (name, value) =>
      withRoot((root) => writerFor(root)(keyIn(root.generation, name), encode(name, value))),
    async apply(changes, onStored) {
      // A few at a time, so that saving the run never waits for a long recovery.
      for (let from = 0; from < changes.length; from += RECORDS_PER_READ) {
        await withRoot(async (root) => {
          const write = writerFor(root);
          for (const change of changes.slice(from, from + RECORDS_PER_READ)) {
            const { name } = change;
            if (name === 'settings') {
              const stored = (await readSingle(root, name)).value ?? defaultSettings;
              await write(keyIn(root.generation, name), encode(name, { ...stored, ...change.to }));
            } else {
              await write(keyIn(root.generation, name, change.id), encode(name, change.record));
            }
            onStored(change);
          }
        });
      }
    },
    flag: (flag) =>
      withRoot(async () => {
        const { inUse, down } = await readFlag(flag);
        return inUse || down ? !down : null;
      }),
    setFlag: (flag, raised) =>
      withRoot(async (root) => {
        const [keys, held, write] = [flagKeys(flag), await readFlag(flag), writerFor(root)];
        if (held.down === raised) await write(keys.down, raised ? null : {});
        if (!held.inUse) await write(keys.inUse, {});
      }),
    claim: () =>
      withRoot(async ({ schemaVersion, generation }) => {
        if (schemaVersion !== SCHEMA_VERSION) await writeRoot(store, generation);
      }),
    replaceAll: ({ settings, library }, beforeSwitch) =>
      withRoot(async (root) => {
        const [next, write] = [root.generation + 1, writerFor(root)];
        await dropOthers(root);
        for (const name of collectionNames) {
          for (const record of library[name]) {
            await write(keyIn(next, name, record.id), encode(name, record));
          }
        }
        await beforeSwitch();
        await write(keyIn(next, 'settings'), encode('settings', settings));
        await writeRoot(store, next);
      }),
    dropOtherGenerations: () => withRoot(dropOthers),
  };
}
