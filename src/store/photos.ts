import type { Photo } from '../lib/schema/photo';
import type { Files } from '../services/files/types';
import type { PhotoFiles } from './parts/photoFiles';
import type { SliceContext } from './types';

const UNDO_DELETE_MS = 5000;

type Way = 'share' | 'copyToFolder' | 'addToGallery';

export interface PhotosSlice {
  /** The ids of the latest deletion, while it can be undone. */
  readonly justDeleted: readonly string[];
  deletePhotos(ids: readonly string[]): Promise<void>;
  undoDelete(): Promise<void>;
  /** Sends the positives out of the app. Resolves to true if the app should say that it is done. */
  sendPhotos(way: Way, photos: readonly Photo[]): Promise<boolean>;
  readonly fileAddress: Files['address'];
}

export function createPhotosSlice(context: SliceContext, photoFiles: PhotoFiles): PhotosSlice {
  const { set, get, subscribe, services, log } = context;
  const { files, exchange, clock } = services;
  const withIds = (ids: readonly string[]): Photo[] =>
    get().library.photos.filter(({ id }) => ids.includes(id));
  const purgeDeleted = (photos: readonly Photo[]): Promise<void> =>
    photoFiles.purge(photos.filter(({ deletedAt }) => deletedAt));
  let keep: (() => void) | undefined;

  subscribe(({ libraryWhole, library }, before) => {
    if (libraryWhole && !before.libraryWhole) void purgeDeleted(library.photos);
  });

  return {
    justDeleted: [],
    fileAddress: (path) =>
      files.address(path).catch((error: unknown) => {
        log.failure('showing a photo')(error);
        return null;
      }),
    deletePhotos(justDeleted) {
      set({ justDeleted });
      keep = clock.after(UNDO_DELETE_MS, () => {
        if (get().justDeleted === justDeleted) set({ justDeleted: [] });
        void purgeDeleted(withIds(justDeleted));
      });
      return photoFiles.mark(withIds(justDeleted), get().stamp().now);
    },
    undoDelete() {
      keep?.();
      const photos = withIds(get().justDeleted);
      set({ justDeleted: [] });
      return photoFiles.mark(photos, null);
    },
    async sendPhotos(way, photos) {
      const paths = photos.map(({ output, sourcePath }) => output?.path ?? sourcePath);
      const send = (): Promise<boolean | void> => exchange[way](paths);
      return (await get().attempt('photos', send, 'photos.sendFailed')) === true;
    },
  };
}
