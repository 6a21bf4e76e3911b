import { put, removal } from '../../lib/library/changes';
import { photoFiles, withThumbnails, type Photo } from '../../lib/schema/photo';
import type { SliceContext } from '../types';
import type { Keeper } from './keeper';

export interface PhotoFiles {
  /** Stores the record. If it cannot, it rejects, and takes back any files just written for it. */
  store(photo: Photo, newFiles?: readonly string[]): Promise<Photo>;
  /** Removes files that no record names, with their thumbnails. */
  discard(paths: readonly string[]): Promise<void>;
  /** Marks photos as deleted, or as not. It holds even on a full disk, where deleting must work. */
  mark(photos: readonly Photo[], deletedAt: string | null): Promise<void>;
  /** Removes photos and their files for good. */
  purge(photos: readonly Photo[]): Promise<void>;
}

export function createPhotoFiles(context: SliceContext, keeper: Keeper): PhotoFiles {
  const { get, services, log } = context;

  async function discard(paths: readonly string[]): Promise<void> {
    for (const path of withThumbnails(paths)) {
      // One that cannot be removed costs space and nothing else.
      await services.files.remove(path).catch(log.failure('removing a photo’s file'));
    }
  }

  const mark: PhotoFiles['mark'] = (photos, deletedAt) =>
    keeper
      .owe(photos.map((photo) => put('photos', { ...photo, deletedAt })))
      .catch(log.failure('marking photos'));

  return {
    async store(photo, newFiles = []) {
      try {
        await keeper.commit(() => [put('photos', photo)]);
        return photo;
      } catch (error) {
        await discard(newFiles);
        throw error;
      }
    },
    discard,
    mark,
    async purge(photos) {
      // Marked first and removed last, so that a kill partway is finished at the next launch.
      const unmarked = photos.filter(({ deletedAt }) => !deletedAt);
      if (unmarked.length > 0) await mark(unmarked, get().stamp().now);
      await discard(photos.flatMap(photoFiles));
      await keeper
        .commit(() => photos.map(({ id }) => removal('photos', id)))
        .catch(log.failure('removing photos'));
    },
  };
}
