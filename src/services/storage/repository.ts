import { z } from 'zod';

import type { UserData } from '../../lib/backup/data';
import {
  collectionNames,
  recordSchemas,
  SCHEMA_VERSION,
  singleSchemas,
  type CollectionName,
  type Records,
  type SingleName,
  type Singles,
} from '../../lib/schema/stored';
import { createSerialQueue } from '../../lib/serialQueue';
import { createGuardedStore, type Loaded } from './guardedStore';
import type { KeyValueStore } from './keyValue';

/** Everything the app stores. Each call rejects if the storage fails, or until `open` succeeds. */
export interface Repository {
  /** Finds the data. What a newer version of the app wrote stays closed, and so untouched. */
  open(): Promise<Loaded<'open' | 'newer'>>;
  read<Name extends SingleName>(name: Name): Promise<Loaded<Singles[Name] | null>>;
  write<Name extends SingleName>(name: Name, value: Singles[Name] | null): Promise<void>;
  list<Name extends CollectionName>(name: Name): Promise<Loaded<Records[Name][]>>;
  put<Name extends CollectionName>(name: Name, record: Records[Name]): Promise<void>;
  remove(name: CollectionName, id: string): Promise<void>;
  /** Whether `open` found no root: a first launch, or a store that was emptied or damaged. */
  wasLost(): boolean;
  generation(): number;
  /** Writes the next generation, and makes it the live one with a single last write. */
  replaceAll(data: UserData): Promise<void>;
  /** Removes a generation that is not the live one. */
  dropGeneration(generation: number): Promise<void>;
}

/** Names the format and the generation whose keys are live, so that one write can switch them all. */
const ROOT_KEY = 'film:root';
const rootSchema = z.object({ schemaVersion: z.int().positive(), generation: z.int().positive() });

/** Records are parsed this many at a time, so that a long journal cannot hold up the countdown. */
const RECORDS_PER_READ = 250;

/** With no root to go by, the oldest generation is the one known to be complete. */
function oldestGeneration(keys: readonly string[]): number {
  const found = new Set(keys.flatMap((key) => /^film:(\d+):/.exec(key)?.[1] ?? []));
  return found.size > 0 ? Math.min(...[...found].map(Number)) : 1;
}

export function createRepository(store: KeyValueStore, newId: () => string): Repository {
  const guarded = createGuardedStore(store, (key) => `film:aside:${newId()}:${key}`);
  const inTurn = createSerialQueue();
  let generation: number | null = null;
  let rootStored = false;
  let lost = false;

  function liveGeneration(): number {
    if (generation === null) throw new Error('The repository is not open');
    return generation;
  }

  const keyIn = (within: number, ...path: string[]): string => ['film', within, ...path].join(':');
  const keyOf = (...path: string[]): string => keyIn(liveGeneration(), ...path);

  async function makeLive(next: number): Promise<void> {
    await guarded.write(ROOT_KEY, rootSchema, { schemaVersion: SCHEMA_VERSION, generation: next });
    generation = next;
    rootStored = true;
  }

  async function dropGeneration(old: number): Promise<void> {
    if (old === generation) throw new Error('The live generation cannot be dropped');
    const keys = (await store.getAllKeys()).filter((key) => key.startsWith(keyIn(old, '')));
    for (const key of keys) await guarded.remove(key);
  }

  /** Writes a value, or removes it if null. Nothing is stored before the root that names its format. */
  function write<Value>(
    path: string[],
    schema: z.ZodType<Value>,
    value: Value | null,
  ): Promise<void> {
    return inTurn(async () => {
      const key = keyOf(...path);
      if (value === null) return guarded.remove(key);
      if (!rootStored) await makeLive(liveGeneration());
      return guarded.write(key, schema, value);
    });
  }

  return {
    async open() {
      const { value, unreadable } = await guarded.read([ROOT_KEY], rootSchema);
      const [root] = value;
      if (root && root.schemaVersion > SCHEMA_VERSION) return { value: 'newer', unreadable };
      rootStored = root !== undefined;
      lost = !rootStored;
      generation = root?.generation ?? oldestGeneration(await store.getAllKeys());
      return { value: 'open', unreadable };
    },
    wasLost: () => lost,
    generation: liveGeneration,
    dropGeneration,
    replaceAll: ({ settings, library }) =>
      inTurn(async () => {
        // Without a root, a kill would leave the half-written generation as the only one to find.
        if (!rootStored) await makeLive(liveGeneration());
        const next = liveGeneration() + 1;
        await dropGeneration(next);
        await guarded.write(keyIn(next, 'settings'), singleSchemas.settings, settings);
        for (const name of collectionNames) {
          for (const record of library[name]) {
            await guarded.write<unknown>(keyIn(next, name, record.id), recordSchemas[name], record);
          }
        }
        await makeLive(next);
      }),
    async read(name) {
      const { value, unreadable } = await guarded.read([keyOf(name)], singleSchemas[name]);
      return { value: value[0] ?? null, unreadable };
    },
    write: (name, value) => write([name], singleSchemas[name], value),
    async list<Name extends CollectionName>(name: Name) {
      const prefix = keyOf(name, '');
      const keys = (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
      const value: Records[Name][] = [];
      let unreadable = 0;
      for (let from = 0; from < keys.length; from += RECORDS_PER_READ) {
        const part = keys.slice(from, from + RECORDS_PER_READ);
        const loaded = await guarded.read(part, recordSchemas[name]);
        value.push(...loaded.value);
        unreadable += loaded.unreadable;
      }
      return { value, unreadable };
    },
    put: (name, record) => write([name, record.id], recordSchemas[name], record),
    remove: (name, id) => write<unknown>([name, id], recordSchemas[name], null),
  };
}
