import type { Singles } from '../../lib/schema/stored';
import { coalesced } from '../../lib/serialQueue';
import { isSafelightOn } from '../safelight';
import type { SliceContext } from '../types';
import { persistently } from './persistently';

type Dimmed = Singles['dimmed'];

/** To go back to when the user's own level was never stored. */
const MIDDLE_BRIGHTNESS = 0.5;

/** What storage says of the light when the app was last running. */
export interface LastLight {
  /** Null if storage cannot tell. */
  readonly dark: boolean | null;
  readonly dimmed: Dimmed | null;
}

/** Keeps the screen's brightness, and storage's note of it, in step with safelight. */
export interface Backlight {
  /** Rejects if storage cannot be read. */
  read(): Promise<LastLight>;
  /** From now on, follows safelight. Nothing is stored until `read` has succeeded. */
  follow(last: LastLight | null): void;
}

export function createBacklight(context: SliceContext): Backlight {
  const { set, get, subscribe, services, log } = context;
  const { brightness, presence, repository } = services;
  let dimmed: Dimmed | null = null;
  let stored: Pick<LastLight, 'dimmed'> | null = null;
  /** The screen may still be dim from before this launch. */
  let mayBeDim = true;

  const save = persistently(context, { doing: 'noting safelight' }, async () => {
    if (!stored) return;
    const level = dimmed;
    await repository.setFlag('dark', isSafelightOn(get()));
    if (level !== stored.dimmed) await repository.write('dimmed', level);
    stored = { dimmed: level };
  });

  async function dim(): Promise<void> {
    // The user's level is stored before the screen changes, and is never replaced while it is dim.
    const ownBrightness =
      dimmed?.ownBrightness ??
      (await brightness.ownLevel()) ??
      (mayBeDim && !dimmed ? MIDDLE_BRIGHTNESS : null);
    if (ownBrightness !== dimmed?.ownBrightness) dimmed = { ownBrightness };
    await save();
    await brightness.dim();
  }

  async function restore(): Promise<void> {
    try {
      if (dimmed) await brightness.restore(dimmed.ownBrightness);
      [dimmed, mayBeDim] = [null, false];
    } finally {
      await save();
    }
  }

  /** A failure is tried again on the next return to the app. */
  const match = coalesced(async () => {
    if (!presence.isInFront()) return;
    const on = isSafelightOn(get());
    try {
      await (on ? dim() : restore());
      set({ dimmingFailed: false });
    } catch (error) {
      log.failure('setting the brightness')(error);
      set({ dimmingFailed: on });
    }
  });

  subscribe((state, before) => {
    if (!before.ready || isSafelightOn(state) === isSafelightOn(before)) return;
    void save();
    void match();
  });
  presence.onChange(() => get().ready && void match());

  return {
    async read() {
      const found = await repository.read('dimmed', log.failure('reading the brightness'));
      const flag = await repository.flag('dark');
      // Version 1 had no flag, and kept the brightness for as long as safelight was on.
      return { dark: flag ?? (found.value || found.damaged ? true : null), dimmed: found.value };
    },
    follow(last) {
      stored = last;
      dimmed = last?.dimmed ?? dimmed;
      // A start with no screen leaves the brightness alone, but must still note what it found.
      if (isSafelightOn(get())) void save();
      void match();
    },
  };
}
