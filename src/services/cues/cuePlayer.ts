import { setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { cueKinds, type CueKind } from '../../lib/timer/cueKinds';
import { cuePulses, vibrationPattern } from '../../lib/timer/pulses';
import type { Clock } from '../clock';
import { sounds } from './sounds';
import type { CuePlayer } from './types';
import { createVoice, type Voice } from './voice';

/** An iPhone's pulses all last 400 ms, and its pattern lists the times from one to the next. */
function iosPattern(kind: CueKind): number[] {
  const { count, onMs, offMs } = cuePulses[kind];
  return Array.from({ length: count - 1 }, () => Math.max(onMs, 400) + offMs);
}

export function createCuePlayer(clock: Clock): CuePlayer {
  const voices: Partial<Record<CueKind, Voice>> = {};
  const voiceOf = (kind: CueKind): Voice => (voices[kind] ??= createVoice(sounds[kind], clock));
  let modeSet = false;

  async function prepare(): Promise<void> {
    cueKinds.forEach(voiceOf);
    if (modeSet) return;
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
      // Otherwise locking the phone would pause a cue, and unlocking it would play the rest.
      shouldPlayInBackground: true,
    });
    modeSet = true;
  }

  return {
    prepare,
    sound: async (kind) => voiceOf(kind)(prepare()),
    async vibrate(kind) {
      const ios = Platform.OS === 'ios';
      // iOS ignores a pattern while another is under way.
      Vibration.cancel();
      Vibration.vibrate([0, ...(ios ? iosPattern(kind) : vibrationPattern(kind))]);
      // On Android a haptic uses the same motor, and would cut the pattern short.
      if (ios) await impactAsync(ImpactFeedbackStyle.Heavy);
    },
  };
}
