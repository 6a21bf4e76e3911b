import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import { BED_REPORT_MS } from '../../lib/alerts/live';
import { coalesced } from '../../lib/serialQueue';
import type { BeatingClock } from '../clock';
import { bedSound } from '../cues/sounds';
import type { CuePlayer } from '../cues/types';
import type { Presence } from '../presence';
import { createForegroundService } from './foregroundService';
import type { Need, Wakefulness, WakefulnessListener } from './types';

const BEAT_MS = 250;

/**
 * A looping, near-silent player keeps an iPhone's process running and holds Android's wake lock.
 * Its reports also drive the clock, since Android stops JavaScript's timers out of sight.
 */
export function createWakefulness(
  clock: BeatingClock,
  presence: Presence,
  cues: Pick<CuePlayer, 'prepare'>,
): Wakefulness {
  const service = createForegroundService();
  let listener: WakefulnessListener | undefined;
  let need: Need & { title: string } = { service: false, bed: false, title: '' };
  let bed: AudioPlayer | undefined;
  let [serviceAsked, bedAsked, broken] = [false, false, false];
  let reportedAt = -Infinity;
  let cancelWatch: (() => void) | undefined;

  const bedAgeMs = (): number => clock.uptime() - reportedAt;
  const onError = (error: unknown): void => listener?.onError(error);

  function createBed(): AudioPlayer {
    const player = createAudioPlayer(bedSound, {
      updateInterval: BEAT_MS,
      keepAudioSessionActive: true,
    });
    player.loop = true;
    player.addListener('playbackStatusUpdate', ({ playing, error }) => {
      const stopped = !playing && reportedAt > -Infinity;
      reportedAt = playing && bedAsked ? clock.uptime() : -Infinity;
      if (error) onError(new Error(error));
      broken ||= !!error;
      // Unplugging headphones pauses every player for good, and suspension follows in seconds.
      if (stopped) void matchBed();
      listener?.onReport();
      clock.beat();
    });
    return player;
  }

  const matchBed = coalesced(async (): Promise<void> => {
    cancelWatch?.();
    try {
      // Without the service, the app could not be heard out of sight anyway.
      if (need.bed && service?.isUp()) {
        cancelWatch = clock.after(BED_REPORT_MS, () => void matchBed());
        if (bedAgeMs() < BED_REPORT_MS) return;
        await cues.prepare();
        bedAsked = true;
        if (broken) bed?.replace(bedSound);
        broken = false;
        (bed ??= createBed()).play();
      } else if (bedAsked) {
        [bedAsked, reportedAt] = [false, -Infinity];
        bed?.pause();
      }
    } catch (error) {
      onError(error);
    }
  });

  const matchService = coalesced(async (): Promise<void> => {
    if (!service) return;
    if (need.service && !service.isUp() && presence.isInFront()) {
      serviceAsked = true;
      await service.start(need.title, () => void matchBed()).catch(onError);
    } else if (!need.service && serviceAsked) {
      serviceAsked = false;
      await service.stop().catch(onError);
    }
  });

  return {
    possible: service !== null,
    listen: (newListener) => void (listener = newListener),
    hold(newNeed, title) {
      need = { ...newNeed, title };
      void matchService();
      void matchBed();
    },
    status: () => ({ bedAgeMs: bedAgeMs(), serviceUp: service?.isUp() ?? false }),
  };
}
