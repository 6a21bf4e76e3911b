import { strFromU8 } from 'fflate';

import { plan, settled } from '../../test/fixtures';
import { entry, message, opened, type App } from '../../test/library';

async function diagnostics(app: App) {
  await app.state().shareDiagnostics();
  return strFromU8(app.device.disk.get(app.services.exchange.shared.at(-1)!)!);
}

test('a fault in the app is not blamed on storage, and its cause outlasts a relaunch', async () => {
  const app = await opened();
  await app.state().attempt('records', async () => (undefined as never as App).state());
  await settled();
  expect(message(app)).toMatch(/^Something went wrong in the app/);
  expect(app.services.exchange.shared).toEqual([]);
  expect(await diagnostics(await app.relaunch())).toContain(
    '2027-01-06T12:00:00.000Z records failed: TypeError: Cannot read properties of undefined (reading state)',
  );
});

test('a full disk is blamed, and is in the log once there is room', async () => {
  const app = await opened();
  app.device.storage.full = true;
  await app.state().save('journal', entry('one'));
  expect(message(app)).toContain('Free some storage space');
  app.device.storage.full = false;
  expect(await diagnostics(app)).toMatch(/records failed: StorageFailure.* disk is full/);
});

test('a success clears its own error and no other', async () => {
  const app = await opened();
  app.device.storage.full = true;
  await app.state().save('journal', entry('one'));
  app.device.storage.full = false;
  await app.state().changeSettings({ tempScale: 'F' });
  await settled();
  expect(message(app)).not.toBeNull();
  await app.state().save('journal', entry('one'));
  expect(message(app)).toBeNull();
});

test('the log holds nothing that the user wrote', async () => {
  const app = await opened();
  await app.state().beginRun(plan({ film: 'Secret film' }));
  const errors = [
    new Error('Cannot store {"notes":"Secret"}'),
    new Error("No such file 'Secret.jpg'"),
    new Error('Cannot open content://files/Secret.zip now'),
    new Error('Bad title Secret film', {
      cause: new Error('Key film:1:journal:Secret\n    at Secret:1:2'),
    }),
    'Secret',
  ];
  for (const error of errors) await app.state().attempt('records', () => Promise.reject(error));
  await app.state().save('journal', { ...entry('Secret'), rating: 9, notes: 'Secret' });
  app.device.storage.data.set('film:1:journal:Secret', 'Secret notes');
  await settled();
  const text = await diagnostics(await opened(app.relaunch()));
  expect(text.match(/ failed: /g)).toHaveLength(7);
  expect(text).toContain('too_big at rating');
  expect(text).not.toContain('Secret');
});

test('the log keeps only its newest lines', async () => {
  const app = await opened();
  for (let index = 0; index < 700; index += 1) app.state().logFailure(`job ${index}`)(null);
  const lines = (await diagnostics(app)).split('\n');
  expect(lines).toHaveLength(601);
  expect(lines.at(-1)).toContain('job 699 failed');
});
