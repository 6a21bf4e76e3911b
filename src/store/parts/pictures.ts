import { Refusal } from '../../lib/refusal';
import { photoPath } from '../../lib/scan/photoPath';
import { extensions } from '../../lib/scan/pictureFile';
import { renderingFor } from '../../lib/scan/rendering';
import { thumbnailPath, type Photo } from '../../lib/schema/photo';
import type { OutputFormat } from '../../lib/schema/settings';
import { readAll, type Source } from '../../lib/source';
import type { Breathe, Capture, Imaging } from '../../services/scan/types';
import type { SliceContext } from '../types';
import { createBreathe } from './breathe';
import type { PhotoFiles } from './photoFiles';

export interface SaveOptions {
  /** Stops the save and leaves the photo as it was, at any time before the progress reaches 1. */
  readonly signal?: AbortSignal;
  readonly onProgress?: (share: number) => void;
}

/** The work on one picture. Each step rejects if it fails. */
export interface Pictures {
  open(source: Source | null): Promise<Capture>;
  withCapture<Value>(
    source: Source | null,
    work: (capture: Capture) => Value | Promise<Value>,
  ): Promise<Value>;
  /** Writes the positive. An earlier one is removed only after the new one is stored. */
  savePositive(
    photo: Photo,
    capture: Capture,
    format: OutputFormat,
    options?: SaveOptions,
  ): Promise<Photo | null>;
}

const STOPPED = new Error('The save was stopped');

export function createPictures(context: SliceContext, photoFiles: PhotoFiles): Pictures {
  const { set, get, services, log } = context;
  const { files, newId } = services;
  let imaging: Promise<Imaging> | undefined;

  /** Rejects with `STOPPED` as soon as the signal comes, even in a wait for a gap between cues. */
  function breatheUntil(signal?: AbortSignal): Breathe {
    const breathe = createBreathe(context, (waitingForGap) => {
      if (!signal?.aborted) set({ waitingForGap });
    });
    const stopped = new Promise((resolve) => signal?.addEventListener('abort', resolve));
    return async (ms) => {
      if (!signal?.aborted) await Promise.race([breathe(ms), stopped]);
      if (!signal?.aborted) return;
      set({ waitingForGap: false });
      throw STOPPED;
    };
  }

  async function open(source: Source | null): Promise<Capture> {
    if (!source) throw new Refusal('scan.errors.missing');
    imaging ??= services.loadImaging().catch((error: unknown) => {
      imaging = undefined;
      throw new Refusal('scan.errors.failed', undefined, error);
    });
    return (await imaging).open(await readAll(source), breatheUntil());
  }

  return {
    open,
    async withCapture(source, work) {
      const capture = await open(source);
      try {
        return await work(capture);
      } finally {
        capture.close();
      }
    },
    async savePositive(photo, capture, format, { signal, onProgress } = {}) {
      const rendering = renderingFor(capture, photo);
      const written = await capture
        .write(rendering, format, { breathe: breatheUntil(signal), onProgress })
        .catch((error: unknown) => (error === STOPPED ? null : Promise.reject(error)));
      if (!written) return null;
      const { parts, width, height } = written;
      const path = photoPath(photo, newId(), extensions[format]);
      await files.write(path, parts);
      try {
        await files.write(thumbnailPath(path), [capture.thumbnail(rendering)]);
      } catch (error) {
        // The photo is still saved, and the grid makes a thumbnail later.
        log.failure('making a thumbnail')(error);
      }

      const stored = get().library.photos.find(({ id }) => id === photo.id);
      if (!stored || signal?.aborted) return photoFiles.discard([path]).then(() => null);
      onProgress?.(1);
      const bytes = parts.reduce((sum, { length }) => sum + length, 0);
      const output = { path, format, width, height, bytes };
      const saved = await photoFiles.store(
        { ...photo, deletedAt: stored.deletedAt, convertTo: null, output },
        [path],
      );
      if (stored.output) await photoFiles.discard([stored.output.path]);
      return saved;
    },
  };
}
