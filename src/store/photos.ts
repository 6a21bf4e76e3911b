import { photoFiles, withThumbnails, type Photo } from '../lib/schema/photo';
import type { Files } from '../services/files/types';
import type { SliceContext } from './types';

const UNDO_DELETE_MS = 5000;

type Way = 'share' | 'copyToFolder' | 'addToGallery';

export interface PhotosSlice {
  /** The ids of the latest deletion, while it can be undone. */
  readonly justDeleted: readonly string[];
  deletePhotos(ids: readonly string[]): Promise<void>;
  undoDelete(): Promise<void>;
  /** Removes a photo and its files for good. */
  purgePhoto(id: string): Promise<void>;
  /** Removes files that no record names, with their thumbnails. */
  discardFiles(paths: readonly string[]): Promise<void>;
  /** Sends the positives out of the app. Resolves to true if the app should say that it is done. */
  sendPhotos(way: Way, photos: readonly Photo[]): Promise<boolean>;
  readonly fileAddress: Files['address'];
}

export function createPhotosSlice({ set, get, subscribe, services }: SliceContext): PhotosSlice {
  const { files, exchange, clock } = services;
  const find = (id: string): Photo | undefined =>
    get().library.photos.find((photo) => photo.id === id);
  let keep: (() => void) | undefined;

  async function mark(ids: readonly string[], deletedAt: string | null): Promise<void> {
    for (const id of ids) {
      const photo = find(id);
      if (photo && !(await get().save('photos', { ...photo, deletedAt }))) return;
    }
  }

  async function purgeDeleted(ids: readonly string[]): Promise<void> {
    for (const id of ids) if (find(id)?.deletedAt) await get().purgePhoto(id);
  }

  subscribe(({ libraryLoaded, library }, before) => {
    if (libraryLoaded && !before.libraryLoaded)
      void purgeDeleted(library.photos.flatMap(({ id, deletedAt }) => (deletedAt ? [id] : [])));
  });

  return {
    justDeleted: [],
    fileAddress: (path) => files.address(path).catch(() => null),
    async deletePhotos(ids) {
      await mark(ids, get().stamp().now);
      set({ justDeleted: ids.filter((id) => find(id)?.deletedAt) });
      const { justDeleted } = get();
      keep = clock.after(UNDO_DELETE_MS, () => {
        if (get().justDeleted === justDeleted) set({ justDeleted: [] });
        void purgeDeleted(justDeleted);
      });
    },
    async undoDelete() {
      keep?.();
      await mark(get().justDeleted, null);
      // Any that could not be brought back stay on offer.
      set({ justDeleted: get().justDeleted.filter((id) => find(id)?.deletedAt) });
    },
    async purgePhoto(id) {
      const photo = find(id);
      if (!photo) return;
      // Marked first and removed last, so that a kill partway is finished at the next launch.
      if (!photo.deletedAt) await mark([id], get().stamp().now);
      await get().discardFiles(photoFiles(photo));
      await get().remove('photos', id);
    },
    async discardFiles(paths) {
      for (const path of withThumbnails(paths)) {
        // One that cannot be removed costs space and nothing else.
        await files.remove(path).catch(() => undefined);
      }
    },
    async sendPhotos(way, photos) {
      const paths = photos.map(({ output, sourcePath }) => output?.path ?? sourcePath);
      return (
        (await get().attempt<boolean | void>(() => exchange[way](paths), 'photos.sendFailed')) ===
        true
      );
    },
  };
}
