import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { cueKinds } from '../../lib/timer/cueKinds';
import { createCuePlayer } from './cuePlayer';

const mockPlayedFrom: number[] = [];
jest.mock('./sounds', () => ({ sounds: { agitate: 1, rest: 2, drain: 3, change: 4 } }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    currentTime: 0,
    async seekTo(seconds: number) {
      this.currentTime = seconds;
    },
    play() {
      mockPlayedFrom.push(this.currentTime);
      this.currentTime = 0.5;
    },
  })),
}));

beforeEach(() => jest.clearAllMocks());

test('sounds play from their start, with the ringer off, over music, on reused players', async () => {
  const cues = createCuePlayer();
  expect(createAudioPlayer).not.toHaveBeenCalled();
  await cues.sound('agitate');
  await cues.sound('agitate');
  expect(mockPlayedFrom).toEqual([0, 0]);
  expect(createAudioPlayer).toHaveBeenCalledTimes(5);
  expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual([
    [expect.objectContaining({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' })],
  ]);
});

test('a failure to set up sound is reported, and the next cue tries again', async () => {
  const cues = createCuePlayer();
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('In a call'));
  await expect(cues.sound('drain')).rejects.toThrow('In a call');
  await expect(cues.sound('change')).resolves.toBeUndefined();
  expect(setAudioModeAsync).toHaveBeenCalledTimes(2);
});

test('each cue has its own number of pulses, and starts at once', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  const cues = createCuePlayer();
  for (const kind of cueKinds) await cues.vibrate(kind);
  const patterns = vibrate.mock.calls.map(([pattern]) => pattern as number[]);
  // iOS lists the wait before each pulse; Android lists the wait, then the pulse.
  const pulses = patterns.map(({ length }) => (Platform.OS === 'ios' ? length : length / 2));
  expect(pulses).toEqual([2, 1, 3, 4, 6]);
  expect(patterns.map(([wait]) => wait)).toEqual([0, 0, 0, 0, 0]);
  expect(impactAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 4 : 0);
});
