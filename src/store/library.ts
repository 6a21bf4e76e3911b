import { put, removal } from '../lib/library/changes';
import {
  emptyLibrary,
  type CollectionName,
  type Library,
  type Records,
} from '../lib/schema/stored';
import type { Keeper } from './parts/keeper';
import type { SliceContext } from './types';

/** The user's records. A change shows only once it is stored; one that fails is reported. */
export interface LibrarySlice {
  readonly library: Library;
  /** Whether loading has been tried, and whether it has succeeded. */
  readonly libraryLoaded: boolean;
  readonly libraryWhole: boolean;
  loadLibrary(): Promise<void>;
  /** Adds the record, or replaces the one with its id. */
  save<Name extends CollectionName>(name: Name, record: Records[Name]): Promise<boolean>;
  remove(name: CollectionName, id: string): Promise<boolean>;
}

/** Commits for a screen: reports a failure, and says whether all was stored. */
export async function commitRecords(
  { get }: SliceContext,
  keeper: Keeper,
  make: Parameters<Keeper['commit']>[0],
): Promise<boolean> {
  return (await get().attempt('records', () => keeper.commit(make))) !== null;
}

export function createLibrarySlice(
  context: SliceContext,
  { keeper, launch }: { keeper: Keeper; launch: () => Promise<void> },
): LibrarySlice {
  return {
    library: emptyLibrary,
    libraryLoaded: false,
    libraryWhole: false,
    async loadLibrary() {
      await launch();
      await keeper.load();
      context.set({ libraryLoaded: true });
    },
    save: (name, record) => commitRecords(context, keeper, () => [put(name, record)]),
    remove: (name, id) => commitRecords(context, keeper, () => [removal(name, id)]),
  };
}
