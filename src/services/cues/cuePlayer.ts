import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { cueKinds, type CueKind } from '../../lib/timer/cueKinds';
import { cuePulses, vibrationPattern } from '../../lib/timer/pulses';
import { sounds } from './sounds';
import type { CuePlayer } from './types';

/** An iPhone's pulses all last 400 ms, and its pattern lists the times from one to the next. */
function iosPattern(kind: CueKind): number[] {
  const { count, onMs, offMs } = cuePulses[kind];
  return Array.from({ length: count - 1 }, () => Math.max(onMs, 400) + offMs);
}

export function createCuePlayer(): CuePlayer {
  const players: Partial<Record<CueKind, AudioPlayer>> = {};
  // Without `keepAudioSessionActive`, iOS shuts the session after each cue and starts the next late.
  const playerOf = (kind: CueKind): AudioPlayer =>
    (players[kind] ??= createAudioPlayer(sounds[kind], { keepAudioSessionActive: true }));
  let modeSet = false;

  async function prepare(): Promise<void> {
    cueKinds.forEach(playerOf);
    if (modeSet) return;
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: false,
    });
    modeSet = true;
  }

  return {
    playsOutOfSight: false,
    prepare,
    async sound(kind) {
      await prepare();
      const player = playerOf(kind);
      if (player.currentTime > 0) await player.seekTo(0);
      player.play();
    },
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
