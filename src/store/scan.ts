import { limits } from '../lib/limits';
import { Refusal } from '../lib/refusal';
import { guideRect } from '../lib/scan/geometry';
import { photoPath } from '../lib/scan/photoPath';
import { checkedSize, extensions, PICTURE_TYPES, pictureKind } from '../lib/scan/pictureFile';
import { histograms, mean } from '../lib/scan/pixels';
import { analysisFor, renderingFor } from '../lib/scan/rendering';
import { nextFrame } from '../lib/scan/roll';
import { isBlank } from '../lib/scan/tone';
import { noEdits, thumbnailPath, type Photo } from '../lib/schema/photo';
import type { Settings } from '../lib/schema/settings';
import { createSerialQueue } from '../lib/serialQueue';
import { sortedBy } from '../lib/sortedBy';
import { readAll, sourceOf } from '../lib/source';
import type { Incoming } from '../services/files/types';
import type { Capture } from '../services/scan/types';
import type { PhotoFiles } from './parts/photoFiles';
import { createPictures, type Pictures } from './parts/pictures';
import type { SliceContext } from './types';

/** Turns captures into positives. Each action reports its own failure and resolves to null. */
export interface ScanSlice {
  /** Whether picture work is waiting for a gap between a run's cues. */
  readonly waitingForGap: boolean;
  /** Stores the camera's picture before anything else happens to it. A roll's is then converted. */
  addCapture(uri: string): Promise<Photo | null>;
  addPickedPicture(from: 'library' | 'files'): Promise<Photo | null>;
  openCapture(photo: Photo): Promise<Capture | null>;
  /** Closes it once any save is over. The photo with `dropId` goes too, unless it was converted. */
  releaseCapture(capture: Capture | null, dropId: string | null): Promise<void>;
  readonly savePositive: Pictures['savePositive'];
  /** Converts the frames that wait for it, in order. One that fails waits for the next launch. */
  convertWaiting(): Promise<unknown>;
  /** Does nothing if, when its turn comes, the photo has scrolled away. */
  remakeThumbnail(photo: Photo, stillWanted: () => boolean): Promise<unknown>;
  /** The mean brightness inside the frame guide, from 0 to 255. */
  measureLight(uri: string): Promise<number | null>;
  /** Keeps the screen on until the function that it returns is called. */
  keepPanelLit(): () => void;
}

export function createScanSlice(context: SliceContext, photoFiles: PhotoFiles): ScanSlice {
  const { get, services, log } = context;
  const { files, exchange } = services;
  const pictures = createPictures(context, photoFiles);
  /** One picture at a time, since each may hold hundreds of megabytes. */
  const inTurn = createSerialQueue();
  const queued = new Set<string>();
  const stored = (id: string | null): Photo | undefined =>
    get().library.photos.find((photo) => photo.id === id);

  async function bytesOf(incoming: Incoming): Promise<Uint8Array> {
    try {
      const max = limits.pictureMegabytes;
      if (incoming.size > max * 1e6) throw new Refusal('scan.errors.fileTooLarge', { max });
      return await readAll(incoming);
    } finally {
      try {
        incoming.release();
      } catch (error) {
        log.failure('removing a picture’s copy')(error);
      }
    }
  }

  async function add(bytes: Uint8Array, roll: Settings['roll']): Promise<Photo> {
    const { settings, library, stamp } = get();
    const { id, now: createdAt } = stamp();
    const frameNo = roll && nextFrame(library.photos, roll.id);
    const sourcePath = photoPath({ frameNo, createdAt }, id, extensions[pictureKind(bytes)]);
    await files.write(sourcePath, [bytes]);
    const photo: Photo = {
      id,
      sourcePath,
      output: null,
      convertTo: roll && roll.output,
      format: settings.filmFormat,
      filmType: settings.filmType,
      base: null,
      edits: { ...noEdits, guidePercent: settings.guidePercent },
      rollId: roll && roll.id,
      frameNo,
      createdAt,
      deletedAt: null,
    };
    return photoFiles.store(photo, [sourcePath]);
  }

  async function convert(id: string): Promise<unknown> {
    // The user may have converted or deleted it while it waited.
    const photo = stored(id);
    const format = photo?.convertTo;
    if (!photo || !format) return null;
    return pictures.withCapture(await files.open(photo.sourcePath), async (capture) => {
      if (!isBlank(analysisFor(capture, photo)))
        return pictures.savePositive(photo, capture, format);
      const blank = stored(id);
      if (blank) await photoFiles.store({ ...blank, convertTo: null });
      throw new Refusal('scan.errors.blankFrame', { frame: photo.frameNo ?? 1 });
    });
  }

  function convertWaiting(): Promise<unknown> {
    const waiting = get().library.photos.filter(
      ({ id, convertTo, deletedAt }) => convertTo && !deletedAt && !queued.has(id),
    );
    return Promise.all(
      sortedBy(waiting, ({ createdAt }) => createdAt).map(({ id }) => {
        queued.add(id);
        return get().attempt('convert', () => inTurn(() => convert(id)));
      }),
    );
  }

  return {
    waitingForGap: false,
    convertWaiting,
    keepPanelLit() {
      const hold = (on: boolean): void =>
        void services.keepAwake('lightPanel', on).catch(log.failure('keeping the screen on'));
      hold(true);
      return () => hold(false);
    },
    addCapture: (uri) =>
      get().attempt('scan', async () => {
        const photo = await add(await bytesOf(await exchange.captured(uri)), get().settings.roll);
        void convertWaiting();
        return photo;
      }),
    addPickedPicture: (from) =>
      get().attempt(
        'scan',
        async () => {
          const picked = await (from === 'library'
            ? exchange.pickPhoto()
            : exchange.pick(PICTURE_TYPES));
          if (!picked) return null;
          const bytes = await bytesOf(picked);
          checkedSize(bytes);
          return add(bytes, null);
        },
        'scan.errors.failed',
      ),
    openCapture: (photo) =>
      get().attempt(
        'scan',
        async () => pictures.open(await files.open(photo.sourcePath)),
        'scan.errors.failed',
      ),
    releaseCapture: (capture, dropId) =>
      inTurn(async () => {
        capture?.close();
        const photo = stored(dropId);
        if (photo && !photo.output) await photoFiles.purge([photo]);
      }),
    savePositive: (...args) =>
      get().attempt('scan', () => inTurn(() => pictures.savePositive(...args))),
    remakeThumbnail: (photo, stillWanted) =>
      inTurn(async () => {
        const path = photo.output && thumbnailPath(photo.output.path);
        if (!path || !stillWanted() || (await files.open(path))) return;
        const thumbnail = await pictures.withCapture(
          await files.open(photo.sourcePath),
          (capture) => capture.thumbnail(renderingFor(capture, photo)),
        );
        await files.write(path, [thumbnail]);
        // The grid shows a blank tile, and opening the photo says what is wrong.
      }).catch(log.failure('making a thumbnail')),
    measureLight: (uri) =>
      get().attempt(
        'scan',
        async () => {
          const { filmFormat, guidePercent } = get().settings;
          return pictures.withCapture(
            sourceOf(await bytesOf(await exchange.captured(uri))),
            ({ pixels }) =>
              mean(histograms(pixels, guideRect(filmFormat, guidePercent, pixels)).luma),
          );
        },
        'scan.errors.failed',
      ),
  };
}
