import { Refusal } from '../lib/refusal';
import type { Photo } from '../lib/schema/photo';
import type { Files } from '../services/files/types';
import type { PhotoFiles } from './parts/photoFiles';
import type { SliceContext } from './types';

const UNDO_DELETE_MS = 5000;

type Way = 'share' | 'copyToFolder' | 'addToGallery';

export interface PhotosSlice {
  /** The photos whose deletion can still be undone. Each deletion has its own time. */
  readonly justDeleted: readonly string[];
  deletePhotos(ids: readonly string[]): Promise<void>;
  /** Brings back all of `justDeleted`. */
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
  /** What cancels each purge that is to come. */
  const purges = new Set<() => void>();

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
    deletePhotos(ids) {
      set({ justDeleted: [...get().justDeleted, ...ids] });
      const cancel = clock.after(UNDO_DELETE_MS, () => {
        purges.delete(cancel);
        set({ justDeleted: get().justDeleted.filter((id) => !ids.includes(id)) });
        void purgeDeleted(withIds(ids));
      });
      purges.add(cancel);
      return photoFiles.mark(withIds(ids), get().stamp().now);
    },
    undoDelete() {
      for (const cancel of purges) cancel();
      purges.clear();
      const photos = withIds(get().justDeleted);
      set({ justDeleted: [] });
      return photoFiles.mark(photos, null);
    },
    async sendPhotos(way, photos) {
      const paths = photos.map(({ output, sourcePath }) => output?.path ?? sourcePath);
      async function send(): Promise<boolean | void> {
        for (const path of paths) {
          if (!(await files.open(path))) throw new Refusal('photos.missing');
        }
        return exchange[way](paths);
      }
      return (await get().attempt('photos', send, 'photos.sendFailed')) === true;
    },
  };
}
