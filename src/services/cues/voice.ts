import { createAudioPlayer } from 'expo-audio';

import type { Clock } from '../clock';

/** Often enough to hear of the shortest cue's progress while it lasts. */
const REPORT_MS = 100;
/** A sound that has not begun by then is given up, before its alert rings. */
const PATIENCE_MS = 1200;

/** Plays once `ready`, and resolves when the player reports progress. `play` alone proves nothing. */
export type Voice = (ready: Promise<void>) => Promise<void>;

/** One reused player, for one sound. */
export function createVoice(source: number, clock: Clock): Voice {
  // Without `keepAudioSessionActive`, iOS shuts the session after each cue and starts the next late.
  const player = createAudioPlayer(source, {
    updateInterval: REPORT_MS,
    keepAudioSessionActive: true,
  });
  /** Told of progress, or of an error, once `play` has been called. */
  let onReport: ((error: string | null) => void) | null = null;
  let starting: Promise<void> | null = null;
  let [sounding, broken] = [false, false];

  /** An iPhone resumes a player that a call cut off, and the rest would pass for a new cue. */
  function hush(): void {
    sounding = false;
    player.volume = 0;
    player.pause();
  }

  player.addListener('playbackStatusUpdate', ({ playing, currentTime, didJustFinish, error }) => {
    broken ||= !!error;
    if (onReport && (error || didJustFinish || (playing && currentTime > 0))) {
      onReport(error);
      [onReport, sounding] = [null, true];
    }
    if (sounding && !playing) hush();
  });

  async function start(ready: Promise<void>): Promise<void> {
    let cancel = (): void => undefined;
    const tooLate = new Promise<never>((_, reject) => {
      cancel = clock.after(PATIENCE_MS, () => reject(new Error('The sound did not start')));
    });
    try {
      // Its last sound may still be going, and must not pass for this one's progress.
      if (sounding) hush();
      // A player that has failed stays that way until it is given its source again.
      if (broken) player.replace(source);
      broken = false;
      await Promise.race([ready, tooLate]);
      if (player.currentTime > 0) await Promise.race([player.seekTo(0, 0, 0), tooLate]);
      const reported = new Promise<string | null>((resolve) => (onReport = resolve));
      player.volume = 1;
      player.play();
      const error = await Promise.race([reported, tooLate]);
      if (error) throw new Error(error);
    } catch (error) {
      hush();
      throw error;
    } finally {
      [onReport, starting] = [null, null];
      cancel();
    }
  }

  // A sound that is about to start serves a second call too.
  return (ready) => (starting ??= start(ready));
}
