import type { UserData } from '../lib/backup/data';
import {
  collectionNames,
  emptyLibrary,
  type CollectionName,
  type Library,
  type Records,
} from '../lib/schema/stored';
import { createSnapshot } from './snapshot';
import { createSwitchover } from './switchover';
import type { SliceContext } from './types';

/** The user's records. A change shows only once it is stored; one that fails is reported. */
export interface LibrarySlice {
  readonly library: Library;
  readonly libraryLoaded: boolean;
  /** False if some of it could not be loaded, in which case no copy of it would be complete. */
  readonly libraryWhole: boolean;
  loadCollection(name: CollectionName): Promise<void>;
  loadLibrary(): Promise<void>;
  /** Shows data that has just replaced everything in storage. */
  adopt(data: UserData): void;
  /** Adds the record, or replaces the one with its id. */
  save<Name extends CollectionName>(name: Name, record: Records[Name]): Promise<boolean>;
  remove(name: CollectionName, id: string): Promise<boolean>;
}

export function createLibrarySlice(context: SliceContext): LibrarySlice {
  const { set, get } = context;
  const { repository, files } = context.services;
  const snapshot = createSnapshot(context);
  const found = { failed: false, damaged: false };
  let libraryLoad: Promise<void> | undefined;
  const loads: Partial<Record<CollectionName, Promise<void>>> = {};

  function replace(name: CollectionName, records: readonly { readonly id: string }[]): void {
    set({ library: { ...get().library, [name]: records } });
  }

  async function load(name: CollectionName): Promise<void> {
    await get().launch();
    const loaded = await get().reportRead(repository.list(name));
    found.failed ||= loaded === null;
    found.damaged ||= !!loaded?.unreadable;
    replace(name, loaded?.value ?? []);
  }

  const loadCollection = (name: CollectionName): Promise<void> => (loads[name] ??= load(name));

  async function loadLibrary(): Promise<void> {
    await Promise.all(collectionNames.map(loadCollection));
    const libraryWhole =
      !found.failed && (await get().reportWrite(snapshot.recover(found.damaged)));
    if (libraryWhole) {
      // Leftovers only cost space, and the next launch tries again.
      await Promise.allSettled([
        createSwitchover(context).tidy(!repository.wasLost()),
        files.remove('exports'),
        files.remove('partial'),
      ]);
      snapshot.follow();
    }
    set({ libraryLoaded: true, libraryWhole });
  }

  return {
    library: emptyLibrary,
    libraryLoaded: false,
    loadCollection,
    libraryWhole: false,
    loadLibrary: () => (libraryLoad ??= loadLibrary()),
    adopt: ({ settings, library }) => set({ settings, library }),
    async save(name, record) {
      await loadCollection(name);
      if (!(await get().reportWrite(repository.put(name, record)))) return false;
      const records = get().library[name];
      replace(
        name,
        records.some(({ id }) => id === record.id)
          ? records.map((each) => (each.id === record.id ? record : each))
          : [...records, record],
      );
      return true;
    },
    async remove(name, id) {
      await loadCollection(name);
      if (!(await get().reportWrite(repository.remove(name, id)))) return false;
      const records: readonly { readonly id: string }[] = get().library[name];
      replace(
        name,
        records.filter((record) => record.id !== id),
      );
      return true;
    },
  };
}
