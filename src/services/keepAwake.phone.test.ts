import { createKeepAwake } from './keepAwake';

/** As on Android: the window's flag is set only by the first tag to be taken. */
const mockWindow = { tags: new Set<string>(), staysOn: false };
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag: string) {
    if (mockWindow.tags.size === 0) mockWindow.staysOn = true;
    mockWindow.tags.add(tag);
  },
  async deactivateKeepAwake(tag: string) {
    if (!mockWindow.tags.delete(tag)) throw new Error('Not held');
    mockWindow.staysOn = false;
  },
}));

test('a re-created window is kept awake again, and let go at the end', async () => {
  const keepAwake = createKeepAwake();
  await keepAwake('run', true);
  mockWindow.staysOn = false;
  await keepAwake('run', true);
  expect(mockWindow.staysOn).toBe(true);
  await keepAwake('lightPanel', true);
  await keepAwake('lightPanel', false);
  expect(mockWindow.staysOn).toBe(true);
  await keepAwake('run', false);
  expect(mockWindow.staysOn).toBe(false);
});
