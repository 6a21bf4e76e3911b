import { nodeImaging } from '../../scripts/nodeImaging';
import { launchApp, plan, settled } from '../../test/fixtures';
import { message, opened, type App } from '../../test/library';
import { negative } from '../../test/negative';
import { photoFiles } from '../lib/schema/photo';
import { sourceOf } from '../lib/source';
import { createFakeServices } from '../services/fakes/fakeServices';

const imaging = nodeImaging();

async function withCapture(width = 160) {
  const app = await launchApp({ ...createFakeServices(), loadImaging: () => imaging });
  await app.state().loadLibrary();
  app.services.exchange.offered = sourceOf(
    await negative(width, width * 0.75)
      .jpeg()
      .toBuffer(),
  );
  const photo = (await app.state().addCapture('camera'))!;
  const capture = (await app.state().openCapture(photo))!;
  await settled();
  const photoFilesOnDisk = () =>
    [...app.device.disk.keys()].filter((path) => path.startsWith('photos/'));
  return { ...app, photo, capture, photoFilesOnDisk };
}

test('a capture outlives a kill before it is converted', async () => {
  const app = await withCapture();
  const again = await app.relaunch();
  await again.state().loadLibrary();
  expect(again.state().library.photos).toEqual([app.photo]);
  expect(app.services.exchange.released).toBe(1);
});

test('a capture’s first crop is the guide as it was then', async () => {
  const app = await withCapture();
  await app.state().changeSettings({ guidePercent: 50, filmFormat: '6x6' });
  const photo = (await app.state().addCapture('camera'))!;
  await app.state().changeSettings({ guidePercent: 85, filmFormat: '135' });
  const saved = await app.state().savePositive(photo, app.capture, 'png');
  expect(saved?.output).toMatchObject({ width: 60, height: 60 });
});

describe('a roll', () => {
  /** Takes two frames and is killed before either is converted. */
  async function interrupted(second = negative(160, 120)) {
    const app = await opened(
      launchApp({ ...createFakeServices(), loadImaging: () => new Promise(() => {}) }),
    );
    await app.state().changeSettings({ filmType: 'bwNeg', roll: { id: 'roll', output: 'png' } });
    for (const picture of [negative(160, 120), second]) {
      app.services.exchange.offered = sourceOf(await picture.jpeg().toBuffer());
      await app.state().addCapture('camera');
    }
    Object.assign(app.services, { loadImaging: () => imaging });
    return opened(app.relaunch());
  }
  const frames = ({ state }: App) =>
    state().library.photos.map(({ frameNo, filmType, output }) => [
      frameNo,
      filmType,
      output?.format,
    ]);

  test('goes on after a relaunch, and its waiting frames are converted', async () => {
    const app = await interrupted();
    await app.state().convertWaiting();
    app.services.exchange.offered = sourceOf(await negative(160, 120).jpeg().toBuffer());
    await app.state().addCapture('camera');
    await app.state().releaseCapture(null, null);
    expect(frames(app)).toEqual([1, 2, 3].map((frame) => [frame, 'bwNeg', 'png']));
  });

  test('reports a blank frame once, not at every launch', async () => {
    const app = await interrupted(negative(160, 120).linear(0, 150));
    await app.state().convertWaiting();
    expect([frames(app)[1], message(app)]).toEqual([
      [2, 'bwNeg', undefined],
      expect.stringContaining('Frame 2 looks blank'),
    ]);
    const again = await opened(app.relaunch());
    await again.state().convertWaiting();
    expect(again.state().problem).toBeNull();
  });
});

test.each([0.5, 0.9, 1])(
  'a save that is stopped at %d of the way is whole or not at all',
  async (share) => {
    const app = await withCapture(800);
    const first = (await app.state().savePositive(app.photo, app.capture, 'jpeg'))!;
    const stopper = new AbortController();
    const second = await app.state().savePositive(first, app.capture, 'png', {
      signal: stopper.signal,
      onProgress: (done) => done >= share && stopper.abort(),
    });
    expect([second !== null, app.state().problem]).toEqual([share === 1, null]);
    expect([app.state().library.photos, app.photoFilesOnDisk()]).toEqual([
      [second ?? first],
      photoFiles(second ?? first),
    ]);
  },
);

test('saving again keeps the old file until the new one is stored', async () => {
  const app = await withCapture();
  const first = (await app.state().savePositive(app.photo, app.capture, 'jpeg'))!;
  await settled();
  app.device.storage.full = true;
  expect(await app.state().savePositive(first, app.capture, 'png')).toBeNull();
  expect(app.state().problem?.key).toBe('errors.saveFailed');
  expect([app.state().library.photos, app.photoFilesOnDisk()]).toEqual([
    [first],
    photoFiles(first),
  ]);

  app.device.storage.full = false;
  const second = (await app.state().savePositive(first, app.capture, 'png'))!;
  expect(app.photoFilesOnDisk()).toEqual(photoFiles(second));
});

test.each(['5 s', 'a relaunch'])('a deleted photo’s files are removed after %s', async (after) => {
  const app = await withCapture();
  await app.state().savePositive(app.photo, app.capture, 'jpeg');
  await app.state().deletePhotos([app.photo.id]);
  app.clock.run(4999);
  await app.state().undoDelete();
  app.clock.run(60_000);
  await app.state().deletePhotos([app.photo.id]);
  expect(app.photoFilesOnDisk()).toHaveLength(2);

  const later = after === '5 s' ? app : await app.relaunch();
  later.clock.run(after === '5 s' ? 5000 : 0);
  await later.state().loadLibrary();
  await settled();
  const left = [...later.device.disk.keys()].filter((path) => path.includes('/'));
  expect([later.state().library.photos, left]).toEqual([[], []]);
});

/** A save that needs more time than there is before the next cue. */
async function waitingSave(signal?: AbortSignal) {
  const app = await withCapture(800);
  await app.state().beginRun(plan());
  app.clock.run(59_000);
  const saving = app.state().savePositive(app.photo, app.capture, 'webp', { signal });
  for (let turn = 0; turn < 3; turn += 1) {
    await settled();
    app.clock.run(0);
  }
  expect([app.state().waitingForGap, app.state().library.photos[0]?.output]).toEqual([true, null]);
  return { app, saving };
}

test('an encode that would run into a cue waits until the cue has sounded', async () => {
  const { app, saving } = await waitingSave();
  app.clock.run(1000);
  expect(app.device.sounded.at(-1)).toEqual({ kind: 'agitate', at: app.clock.now() });
  expect((await saving)?.output?.format).toBe('webp');
});

test('a save can be stopped while it waits for a gap', async () => {
  const stopper = new AbortController();
  const { app, saving } = await waitingSave(stopper.signal);
  stopper.abort();
  expect([await saving, app.state().waitingForGap]).toEqual([null, false]);
});
