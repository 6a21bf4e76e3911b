import { whoSounds } from '../lib/alerts/live';
import type { CueKind } from '../lib/timer/cueKinds';
import { isActive } from '../lib/timer/position';
import type { AlertSync } from './parts/alertSync';
import type { Speaker } from './parts/speaker';
import type { Vigil } from './parts/vigil';
import type { SliceContext } from './types';

/** When the test's two sounds come: long enough to lock the phone, and to tell them apart. */
export const TEST_SEC = { app: 6, alert: 12 };

/** A trial of both ways in which a locked phone sounds a cue: the app's own, then an alert. */
interface LockedTest {
  readonly alertAt: number;
  readonly appCue: 'ahead' | 'played' | 'notLocked' | 'silent';
}

export interface CuesSlice {
  /** Whether the last attempt at sound failed. */
  readonly soundOff: boolean;
  /** Whether the app can play its own cues out of sight, as far as is known. */
  readonly staysAwake: boolean;
  readonly lockedTest: LockedTest | null;
  prepareSound(): void;
  /** Plays a cue for the user to learn. */
  playCue(kind: CueKind): void;
  /** Does nothing during a run, where its sounds would be taken for cues. */
  startLockedTest(): Promise<void>;
}

export function createCuesSlice(
  { set, get, subscribe, services }: SliceContext,
  { speaker, vigil, alerts }: { speaker: Speaker; vigil: Vigil; alerts: AlertSync },
): CuesSlice {
  const { clock, presence } = services;
  let timeouts: (() => void)[] = [];

  function stopTest(): void {
    for (const cancel of timeouts) cancel();
    vigil.hold('test', { service: false, bed: false });
  }

  async function playTestCue(test: LockedTest): Promise<void> {
    const at = test.alertAt - (TEST_SEC.alert - TEST_SEC.app) * 1000;
    const circumstances = { now: clock.now(), live: vigil.isLive(), alertsOn: true };
    const locked = !presence.isInFront();
    const inTime = whoSounds({ kind: 'agitate', at }, circumstances) === 'app';
    const played = inTime && (await speaker.play('agitate'));
    const appCue = played ? (locked ? 'played' : 'notLocked') : 'silent';
    if (get().lockedTest === test) set({ lockedTest: { ...test, appCue } });
  }

  // Timeouts stand still while a phone sleeps.
  presence.onChange(() => {
    const { lockedTest } = get();
    if (lockedTest?.appCue !== 'ahead' || clock.now() < lockedTest.alertAt) return;
    stopTest();
    set({ lockedTest: { ...lockedTest, appCue: 'silent' } });
  });

  subscribe(({ run, lockedTest }, before) => {
    if (!lockedTest || !run || run.id === before.run?.id) return;
    set({ lockedTest: null });
    // After the run has taken its own hold, so that the service stays up.
    void Promise.resolve().then(stopTest);
  });

  return {
    soundOff: false,
    staysAwake: services.wakefulness.possible,
    lockedTest: null,
    prepareSound: speaker.prepare,
    playCue: (kind) => void speaker.play(kind),
    async startLockedTest() {
      if (isActive(get().run)) return;
      const now = clock.now();
      const test: LockedTest = { alertAt: now + TEST_SEC.alert * 1000, appCue: 'ahead' };
      for (const cancel of timeouts) cancel();
      timeouts = [
        clock.after(TEST_SEC.app * 1000, () => void playTestCue(test)),
        // Asleep again before the alert, which must ring with no help from the app.
        clock.after((TEST_SEC.app + 2) * 1000, stopTest),
      ];
      vigil.hold('test', { service: true, bed: true });
      set({ lockedTest: test });
      await alerts.sync();
    },
  };
}
