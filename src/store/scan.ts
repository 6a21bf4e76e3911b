import { limits } from '../lib/limits';
import { Refusal } from '../lib/refusal';
import { photoPath } from '../lib/scan/photoPath';
import { extensions, pictureKind } from '../lib/scan/pictureFile';
import { histograms, mean } from '../lib/scan/pixels';
import { guideRect } from '../lib/scan/geometry';
import { analysisFor, renderingFor } from '../lib/scan/rendering';
import { isBlank } from '../lib/scan/tone';
import { noEdits, thumbnailPath, type Photo } from '../lib/schema/photo';
import type { OutputFormat } from '../lib/schema/settings';
import { createSerialQueue } from '../lib/serialQueue';
import { readAll, type Source } from '../lib/source';
import type { Capture, Imaging } from '../services/scan/types';
import { createBreathe } from './parts/breathe';
import type { PhotoFiles } from './parts/photoFiles';
import type { SliceContext } from './types';

export type ScanOptions = Pick<Photo, 'format' | 'filmType' | 'rollId' | 'frameNo'>;

/** Turns captures into positives. Each action reports its own failure and resolves to null. */
export interface ScanSlice {
  /** Whether picture work is waiting for a gap between a run's cues. */
  readonly waitingForGap: boolean;
  /** Stores the camera's picture before anything else happens to it. */
  addCapture(uri: string, options: ScanOptions): Promise<Photo | null>;
  addPickedPicture(options: ScanOptions): Promise<Photo | null>;
  openCapture(photo: Photo): Promise<Capture | null>;
  /** Closes it once any save is over. The photo with `dropId` goes too, unless it was converted. */
  releaseCapture(capture: Capture | null, dropId: string | null): Promise<void>;
  /** Writes the positive. An earlier one is removed only after the new one is stored. */
  savePositive(
    photo: Photo,
    capture: Capture,
    format: OutputFormat,
    onProgress?: (share: number) => void,
  ): Promise<Photo | null>;
  /** Converts with the automatic base, after any frames before it. A blank frame is left as it is. */
  convertInTurn(photo: Photo, format: OutputFormat): Promise<Photo | null>;
  /** Does nothing if, when its turn comes, the photo has scrolled away. */
  remakeThumbnail(photo: Photo, stillWanted: () => boolean): Promise<unknown>;
  /** The mean brightness inside the frame guide, from 0 to 255. */
  measureLight(uri: string, format: Photo['format']): Promise<number | null>;
  /** Keeps the screen on until the function that it returns is called. */
  keepPanelLit(): () => void;
}

export function createScanSlice(context: SliceContext, photoFiles: PhotoFiles): ScanSlice {
  const { set, get, services, log } = context;
  const { files, exchange, newId } = services;
  const breathe = createBreathe(context, (waitingForGap) => set({ waitingForGap }));
  /** One picture at a time, since each may hold hundreds of megabytes. */
  const inTurn = createSerialQueue();
  let imaging: Promise<Imaging> | undefined;

  const loaded = (): Promise<Imaging> =>
    (imaging ??= services.loadImaging().catch((error: unknown) => {
      imaging = undefined;
      throw new Refusal('scan.errors.failed', undefined, error);
    }));

  async function decode(source: Source | null): Promise<Capture> {
    if (!source) throw new Refusal('scan.errors.missing');
    return (await loaded()).open(await readAll(source), breathe);
  }

  async function withCapture<Value>(
    source: Source | null,
    work: (capture: Capture) => Value | Promise<Value>,
  ): Promise<Value> {
    const capture = await decode(source);
    try {
      return await work(capture);
    } finally {
      capture.close();
    }
  }

  /** Stores the record, or takes back the files that were written for it. */
  async function commit(photo: Photo, newFiles: string[]): Promise<Photo | null> {
    if (await get().save('photos', photo)) return photo;
    await photoFiles.discard(newFiles);
    return null;
  }

  async function add(bytes: Uint8Array, options: ScanOptions): Promise<Photo | null> {
    const extension = extensions[pictureKind(bytes)];
    const { id, now: createdAt } = get().stamp();
    const sourcePath = photoPath({ ...options, createdAt }, id, extension);
    await files.write(sourcePath, [bytes]);
    return commit(
      {
        ...options,
        id,
        sourcePath,
        output: null,
        base: null,
        edits: noEdits,
        createdAt,
        deletedAt: null,
      },
      [sourcePath],
    );
  }

  async function savePositive(
    photo: Photo,
    capture: Capture,
    format: OutputFormat,
    onProgress?: (share: number) => void,
  ): Promise<Photo | null> {
    const rendering = renderingFor(capture, photo);
    const { parts, width, height } = await capture.write(
      rendering,
      format,
      onProgress ?? (() => undefined),
    );
    const path = photoPath(photo, newId(), extensions[format]);
    await files.write(path, parts);
    // With no room for the thumbnail, the photo is still saved, and the grid makes one later.
    await files
      .write(thumbnailPath(path), [capture.thumbnail(rendering)])
      .catch(log.failure('making a thumbnail'));

    const stored = get().library.photos.find(({ id }) => id === photo.id);
    if (!stored) return photoFiles.discard([path]).then(() => null);
    const bytes = parts.reduce((sum, { length }) => sum + length, 0);
    const output = { path, format, width, height, bytes };
    const saved = await commit({ ...photo, deletedAt: stored.deletedAt, output }, [path]);
    if (saved && stored.output) await photoFiles.discard([stored.output.path]);
    return saved;
  }

  return {
    waitingForGap: false,
    keepPanelLit() {
      const hold = (on: boolean): void =>
        void services.keepAwake('lightPanel', on).catch(log.failure('keeping the screen on'));
      hold(true);
      return () => hold(false);
    },
    addCapture: (uri, options) =>
      get().attempt('scan', async () => add(await readAll(await exchange.captured(uri)), options)),
    addPickedPicture: (options) =>
      get().attempt('scan', async () => {
        const source = await exchange.pick(['image/jpeg', 'image/png', 'image/webp']);
        if (!source) return null;
        const max = limits.pictureMegabytes;
        if (source.size > max * 1e6) throw new Refusal('scan.errors.fileTooLarge', { max });
        const bytes = await readAll(source);
        (await loaded()).check(bytes);
        return add(bytes, options);
      }),
    openCapture: (photo) =>
      get().attempt(
        'scan',
        async () => decode(await files.open(photo.sourcePath)),
        'scan.errors.failed',
      ),
    releaseCapture: (capture, dropId) =>
      inTurn(async () => {
        capture?.close();
        const photo = get().library.photos.find(({ id }) => id === dropId);
        if (photo && !photo.output) await photoFiles.purge([photo]);
      }),
    savePositive: (...args) => get().attempt('scan', () => inTurn(() => savePositive(...args))),
    convertInTurn: (photo, format) =>
      get().attempt('convert', () =>
        inTurn(async () => {
          const source = await files.open(photo.sourcePath);
          // The user may have converted or deleted it while it waited.
          if (get().library.photos.find(({ id }) => id === photo.id) !== photo) return null;
          return withCapture(source, (capture) => {
            if (!isBlank(analysisFor(capture, photo))) return savePositive(photo, capture, format);
            throw new Refusal('scan.errors.blankFrame', { frame: photo.frameNo ?? 1 });
          });
        }),
      ),
    remakeThumbnail: (photo, stillWanted) =>
      inTurn(async () => {
        const path = photo.output && thumbnailPath(photo.output.path);
        if (!path || !stillWanted() || (await files.open(path))) return;
        const source = await files.open(photo.sourcePath);
        await files.write(path, [
          await withCapture(source, (capture) => capture.thumbnail(renderingFor(capture, photo))),
        ]);
        // The grid shows a blank tile, and opening the photo says what is wrong.
      }).catch(log.failure('making a thumbnail')),
    measureLight: (uri, format) =>
      get().attempt(
        'scan',
        async () =>
          withCapture(await exchange.captured(uri), ({ pixels }) =>
            mean(histograms(pixels, guideRect(format, pixels)).luma),
          ),
        'scan.errors.failed',
      ),
  };
}
