import {
  collectionNames,
  emptyLibrary,
  type CollectionName,
  type Library,
  type Records,
} from '../lib/schema/stored';
import type { SliceContext } from './types';

/** The user's records. A change shows only once it is stored; one that fails is reported. */
export interface LibrarySlice {
  readonly library: Library;
  readonly libraryLoaded: boolean;
  loadCollection(name: CollectionName): Promise<void>;
  loadLibrary(): Promise<void>;
  /** Adds the record, or replaces the one with its id. */
  save<Name extends CollectionName>(name: Name, record: Records[Name]): Promise<boolean>;
  remove(name: CollectionName, id: string): Promise<boolean>;
}

export function createLibrarySlice({ set, get, services }: SliceContext): LibrarySlice {
  const { repository } = services;
  const loads: Partial<Record<CollectionName, Promise<void>>> = {};

  function replace(name: CollectionName, records: readonly { readonly id: string }[]): void {
    set({ library: { ...get().library, [name]: records } });
  }

  async function load(name: CollectionName): Promise<void> {
    await get().launch();
    const loaded = await get().reportRead(repository.list(name));
    replace(name, loaded?.value ?? []);
  }

  const loadCollection = (name: CollectionName): Promise<void> => (loads[name] ??= load(name));

  return {
    library: emptyLibrary,
    libraryLoaded: false,
    loadCollection,
    async loadLibrary() {
      await Promise.all(collectionNames.map(loadCollection));
      set({ libraryLoaded: true });
    },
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
