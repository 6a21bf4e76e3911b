import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { cueKinds } from '../../lib/timer/cueKinds';
import { systemClock } from '../clock';
import { createCuePlayer } from './cuePlayer';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('expo-audio', () => jest.requireActual('../../../test/phone/expoAudio'));

test('each cue has its own number of pulses, and starts at once', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  const cues = createCuePlayer(systemClock);
  for (const kind of cueKinds) await cues.vibrate(kind);
  const patterns = vibrate.mock.calls.map(([pattern]) => pattern as number[]);
  // iOS lists the wait before each pulse; Android lists the wait, then the pulse.
  const pulses = patterns.map(({ length }) => (Platform.OS === 'ios' ? length : length / 2));
  expect(pulses).toEqual([2, 1, 3, 4, 6]);
  expect(patterns.map(([wait]) => wait)).toEqual([0, 0, 0, 0, 0]);
  expect(impactAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 5 : 0);
});
