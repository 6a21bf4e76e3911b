import { spendsAlert, whoSounds } from '../../lib/alerts/live';
import type { CueKind } from '../../lib/timer/cueKinds';
import type { Cue } from '../../lib/timer/cues';
import type { SliceContext } from '../types';
import type { AlertSync } from './alertSync';
import type { Vigil } from './vigil';

/** After a long absence, the log keeps this many of the cues that passed. */
const MOST_LOGGED = 60;

export interface Speaker {
  prepare(): void;
  /** Plays a cue that has no alert, if the app is Live. Resolves to whether it was heard to start. */
  play(kind: CueKind): Promise<boolean>;
  /** Sounds the newest of the cues that have fallen due, or leaves it to its alert. */
  announce(due: readonly Cue[]): void;
}

export function createSpeaker(
  { set, get, subscribe, services, log }: SliceContext,
  { vigil, alerts }: { vigil: Vigil; alerts: AlertSync },
): Speaker {
  const { cues, clock, presence } = services;
  /** The newest cue, if it fell due in Fallback. */
  let passedOver: Cue | undefined;

  async function succeeds(attempt: Promise<void>): Promise<boolean> {
    const soundOff = await attempt.then(
      () => false,
      (error: unknown) => (log.failure('sound')(error), true),
    );
    if (soundOff !== get().soundOff) set({ soundOff });
    return !soundOff;
  }

  function sound(kind: CueKind): Promise<boolean> {
    const sounded = succeeds(cues.sound(kind));
    cues.vibrate(kind).catch(log.failure('vibration'));
    return sounded;
  }

  function note({ kind, at }: Pick<Cue, 'kind' | 'at'>, outcome: string): void {
    log.note(`cue ${kind} due ${new Date(at).toISOString()}: ${outcome}`);
    // Out of sight the app may be killed at any moment, and that is when the log matters.
    if (!presence.isInFront()) void log.save();
  }

  /** Resolves to whether it was played. */
  async function playAndNote(cue: Pick<Cue, 'kind' | 'at'>): Promise<boolean> {
    const lateMs = clock.now() - cue.at;
    const played = await sound(cue.kind);
    const confirmedMs = clock.now() - cue.at;
    note(cue, played ? `app, ${lateMs} ms late, confirmed at ${confirmedMs}` : 'the app failed');
    return played;
  }

  // In a browser, the tap that changed the run has also allowed sound.
  subscribe(({ run, soundOff }, before) => {
    if (soundOff && run !== before.run) void succeeds(cues.prepare());
  });
  subscribe(({ run }) => {
    if (passedOver && (!run || run.movedAt > passedOver.at)) passedOver = undefined;
  });

  return {
    prepare: () => void succeeds(cues.prepare()),
    play: async (kind) => vigil.isLive() && playAndNote({ kind, at: clock.now() }),
    announce(due) {
      const [now, live] = [clock.now(), vigil.isLive()];
      const alertsOn = get().alerts === 'ready';
      const newest = due.at(-1) ?? passedOver;
      // Not Live may last only a moment, as when headphones are unplugged.
      passedOver = live ? undefined : newest;
      for (const cue of due.length === 0 && newest ? [newest] : due.slice(-MOST_LOGGED)) {
        const who = whoSounds(cue, { now, alertsOn, live: live && cue === newest });
        if (who === 'app') {
          void playAndNote(cue).then((played) =>
            played && spendsAlert(cue, presence.isInFront()) ? alerts.spend(cue) : alerts.sync(),
          );
        } else if (due.length > 0) {
          const to = who === 'alert' ? 'its alert' : 'nobody';
          note(cue, `left to ${to}, seen ${now - cue.at} ms late`);
        }
      }
    },
  };
}
