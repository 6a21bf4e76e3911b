import { Platform } from 'react-native';

import { launchApp, plan, settled } from '../../../test/fixtures';
import { createFakeServices } from '../fakes/fakeServices';
import { brightness } from './brightness';

const OWN = 0.6;
const ios = Platform.OS === 'ios';
const DIM = ios ? 0 : 0.01;

/** The backlight, and every level that the app has asked for. */
const mockScreen = { level: OWN, sent: [] as number[], broken: false, ios };
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.level,
  async setBrightnessAsync(level: number) {
    if (mockScreen.broken) throw new Error('No window');
    mockScreen.sent.push((mockScreen.level = level));
  },
  async restoreSystemBrightnessAsync() {
    if (!mockScreen.ios) mockScreen.level = 0.6;
  },
}));

beforeEach(() => Object.assign(mockScreen, { level: OWN, sent: [], broken: false }));

type App = Awaited<ReturnType<typeof launchApp>>;

/** A launch after a kill. An iPhone keeps the level it was left at; Android's went with the window. */
function launch(killed?: App) {
  if (killed) killed.device.storage.writesLeft = 0;
  if (!ios) mockScreen.level = OWN;
  return launchApp({ ...createFakeServices(new Map(killed?.device.storage.data)), brightness });
}

async function dimmed() {
  const app = await launch();
  await app.state().beginRun(plan({ safelight: true }));
  await settled();
  return app;
}

async function switchOff(app: App) {
  await app.state().command('safelightOff');
  await settled();
}

test('through lock, unlock, kill and relaunch it stays dim, and ends at the user’s level', async () => {
  const app = await dimmed();
  expect(mockScreen.level).toBe(DIM);

  app.device.setInFront(false);
  await settled();
  expect(mockScreen.level).toBe(DIM);
  mockScreen.level = OWN; // Locking resets it.
  app.device.setInFront(true);
  await settled();
  expect(mockScreen.level).toBe(DIM);

  const again = await launch(app);
  expect(mockScreen.level).toBe(DIM);
  expect(new Set(mockScreen.sent)).toEqual(new Set([DIM]));
  await switchOff(again);
  expect(mockScreen.level).toBe(OWN);
});

test('out of sight, another app’s screen is never dimmed', async () => {
  const app = await dimmed();
  mockScreen.sent = [];
  app.device.setInFront(false);
  await settled();
  expect(mockScreen.sent).toEqual([]);
});

test('the user’s level comes back after a crash while switching off', async () => {
  const app = await dimmed();
  mockScreen.broken = true;
  await switchOff(app);
  mockScreen.broken = false;
  await launch(app);
  expect(mockScreen.level).toBe(OWN);
});

test('a later safelight goes back to the level the user has by then', async () => {
  const app = await dimmed();
  await switchOff(app);
  mockScreen.level = 0.3;
  await app.state().command('safelightOn');
  await settled();
  await switchOff(app);
  expect(mockScreen.level).toBe(ios ? 0.3 : OWN);
});

test('it dims even when storage is full', async () => {
  const app = await launch();
  app.device.storage.full = true;
  await app.state().beginRun(plan({ safelight: true }));
  await settled();
  expect(mockScreen.level).toBe(DIM);
  await switchOff(app);
  expect(mockScreen.level).toBe(OWN);
});

test('a failure to dim is shown, and tried again on the next return', async () => {
  mockScreen.broken = true;
  const app = await dimmed();
  expect(app.state().dimmingFailed).toBe(true);
  mockScreen.broken = false;
  app.device.setInFront(true);
  await settled();
  expect([app.state().dimmingFailed, mockScreen.level]).toEqual([false, DIM]);
});

test.each([
  ['is stored once there is room', 1000, OWN],
  ['could never be stored, the screen goes to the middle', 0, ios ? 0.5 : OWN],
])('if the user’s level %s', async (_, ms, level) => {
  const app = await launch();
  app.device.storage.full = true;
  await app.state().beginRun(plan({ safelight: true }));
  await settled();
  app.device.storage.full = false;
  app.clock.run(ms * 30);
  await settled();
  const again = await launch(app);
  expect(mockScreen.level).toBe(DIM);
  again.state().leaveStrandedSafelight();
  await switchOff(again);
  expect(mockScreen.level).toBe(level);
});
