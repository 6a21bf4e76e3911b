import { nodeImaging } from '../../scripts/nodeImaging';
import { launchApp, plan, settled } from '../../test/fixtures';
import { negative } from '../../test/negative';
import { photoFiles } from '../lib/schema/photo';
import { sourceOf } from '../lib/source';
import { createFakeServices } from '../services/fakes/fakeServices';

const imaging = nodeImaging();
const options = { format: '135', filmType: 'colorNeg', rollId: null, frameNo: null } as const;

async function withCapture(width = 160) {
  const app = await launchApp({ ...createFakeServices(), loadImaging: () => imaging });
  await app.state().loadLibrary();
  app.services.exchange.offered = sourceOf(
    await negative(width, width * 0.75)
      .jpeg()
      .toBuffer(),
  );
  const photo = (await app.state().addCapture('camera', options))!;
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
  expect(await again.state().convertInTurn(again.state().library.photos[0]!, 'png')).toMatchObject({
    output: { format: 'png', width: 136 },
  });
});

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
  expect([later.state().library.photos, [...later.device.disk.keys()]]).toEqual([
    [],
    ['snapshot.json'],
  ]);
});

test('an encode that would run into a cue waits until the cue has sounded', async () => {
  const app = await withCapture(800);
  await app.state().beginRun(plan());
  app.clock.run(59_000);
  const saving = app.state().savePositive(app.photo, app.capture, 'webp');
  for (let turn = 0; turn < 3; turn += 1) {
    await settled();
    app.clock.run(0);
  }
  expect([app.state().waitingForGap, app.state().library.photos[0]?.output]).toEqual([true, null]);
  app.clock.run(1000);
  expect(app.device.sounded.at(-1)).toEqual({ kind: 'agitate', at: app.clock.now() });
  expect((await saving)?.output?.format).toBe('webp');
});
