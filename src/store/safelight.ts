import type { Singles } from '../lib/schema/stored';
import { createSerialQueue } from '../lib/serialQueue';
import type { Loaded } from '../services/storage/guardedStore';
import type { AppState, SliceContext } from './types';

type Dimmed = Singles['dimmed'];

export interface SafelightSlice {
  /** Safelight was on, but its run could not be saved or read. The room may still be dark. */
  readonly strandedInSafelight: boolean;
  readonly dimmingFailed: boolean;
  restoreSafelight(dimmed: Loaded<Dimmed | null> | null): void;
  leaveStrandedSafelight(): void;
}

export function isSafelightOn({ run, strandedInSafelight }: AppState): boolean {
  return run?.safelight ?? strandedInSafelight;
}

export function createSafelightSlice(context: SliceContext): SafelightSlice {
  const { set, get, subscribe, services } = context;
  const { brightness, presence, repository } = services;
  const inTurn = createSerialQueue();
  let dimmed: Dimmed | null = null;

  async function dim(): Promise<void> {
    // The user's level is stored before the screen changes, and is never replaced while it is dim.
    const ownBrightness = dimmed?.ownBrightness ?? (await brightness.ownLevel());
    if (ownBrightness !== dimmed?.ownBrightness) {
      dimmed = { ownBrightness };
      // A storage failure shows when the run is saved. It is no reason to leave the screen bright.
      await repository.write('dimmed', dimmed).catch(() => undefined);
    }
    await brightness.dim();
  }

  async function restore(): Promise<void> {
    if (!dimmed) return;
    await brightness.restore(dimmed.ownBrightness);
    dimmed = null;
    await repository.write('dimmed', null);
  }

  /** Makes the backlight match the mode. A failure is tried again on the next return to the app. */
  function sync(): void {
    void inTurn(async () => {
      if (!presence.isInFront()) return;
      const on = isSafelightOn(get());
      const failed = await (on ? dim() : restore()).then(
        () => false,
        () => true,
      );
      set({ dimmingFailed: on && failed });
    });
  }

  return {
    strandedInSafelight: false,
    dimmingFailed: false,
    restoreSafelight(stored) {
      dimmed = stored?.value ?? null;
      const wasOn = stored !== null && (dimmed !== null || stored.unreadable > 0);
      set({ strandedInSafelight: wasOn && get().run === null });
      subscribe((state, before) => {
        if (isSafelightOn(state) !== isSafelightOn(before)) sync();
      });
      presence.onChange(sync);
      sync();
    },
    leaveStrandedSafelight: () => set({ strandedInSafelight: false }),
  };
}
