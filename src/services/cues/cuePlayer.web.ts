import { Asset } from 'expo-asset';

import { cueKinds, type CueKind } from '../../lib/timer/cueKinds';
import { vibrationPattern } from '../../lib/timer/pulses';
import { sounds } from './sounds';
import type { CuePlayer } from './types';

/** Uses audio elements directly: expo-audio's web player hides a browser's refusal to play. */
export function createCuePlayer(): CuePlayer {
  const players: Partial<Record<CueKind, HTMLAudioElement>> = {};
  const playerOf = (kind: CueKind): HTMLAudioElement =>
    (players[kind] ??= new Audio(Asset.fromModule(sounds[kind]).uri));

  return {
    async prepare() {
      cueKinds.forEach(playerOf);
      if (!navigator.userActivation.hasBeenActive) {
        throw new Error('The browser plays no sound until the page is touched');
      }
    },
    async sound(kind) {
      const player = playerOf(kind);
      if (player.error) player.load();
      player.currentTime = 0;
      await player.play();
    },
    async vibrate(kind) {
      // Safari and Firefox have none.
      navigator.vibrate?.(vibrationPattern(kind));
    },
  };
}
