import { settled } from '../../test/fixtures';
import { appWith, message, type App } from '../../test/library';

const kept = ({ state }: App) =>
  state().library.photos.flatMap(({ id, deletedAt }) => (deletedAt ? [] : id));

test.each([
  [1999, ['0a', '1b']],
  [2000, ['1b']],
  [5000, []],
])('of two deletions 3 s apart, Undo %d ms after the second brings back %j', async (ms, back) => {
  const app = await appWith(['a', 'b']);
  await app.state().deletePhotos(['0a']);
  app.clock.run(3000);
  await app.state().deletePhotos(['1b']);
  app.clock.run(ms);
  expect(app.state().justDeleted).toEqual(back);
  await app.state().undoDelete();
  app.clock.run(60_000);
  await settled();
  const files = [...app.device.disk.keys()].filter((path) => path.startsWith('photos/'));
  expect([kept(app), files.length]).toEqual([back, 2 * back.length]);
});

test('a photo that is deleted again after Undo has a fresh 5 s', async () => {
  const app = await appWith(['a', 'b']);
  await app.state().deletePhotos(['0a']);
  await app.state().deletePhotos(['1b']);
  app.clock.run(4000);
  await app.state().undoDelete();
  await app.state().deletePhotos(['0a']);
  app.clock.run(4999);
  await settled();
  await app.state().undoDelete();
  expect(kept(app)).toEqual(['0a', '1b']);
});

test('a failure to send names a missing file, and does not blame storage for the rest', async () => {
  const app = await appWith(['a']);
  const { sendPhotos, library } = app.state();
  app.services.exchange.share = () => Promise.reject(new Error('No activity'));
  await sendPhotos('share', library.photos);
  expect(message(app)).toMatch(/^The photos could not be sent. Share diagnostics/);
  app.device.disk.delete('photos/out0.png');
  await sendPhotos('share', library.photos);
  expect(message(app)).toContain('file is missing');
});
