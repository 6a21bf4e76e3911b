import { Refusal } from '../../lib/refusal';
import type { SliceContext } from '../types';
import type { Backlight } from './backlight';
import type { Keeper } from './keeper';
import { persistently } from './persistently';
import type { RunSaver } from './runSaver';
import type { Timer } from './timer';

interface Parts {
  readonly keeper: Keeper;
  readonly saver: RunSaver;
  readonly timer: Timer;
  readonly backlight: Backlight;
}

/** A read that fails once should not cost a glimpse of an error. */
const TRIES_BEFORE_SHOWING = 3;

/** Gives the function that starts the app, once. */
export function createLaunch(context: SliceContext, parts: Parts): () => Promise<void> {
  const { set, get, services, log } = context;
  const { keeper, saver, timer, backlight } = parts;
  const { repository, presence } = services;
  let restored = false;
  let launched: Promise<void> | undefined;

  /** Everything is read before anything is restored, so a failure leaves nothing half done. */
  async function restore(): Promise<void> {
    if (restored) return;
    const emptied = !(await repository.hasRoot());
    const light = await backlight.read();
    const { value: settings } = await repository.read('settings', log.failure('reading settings'));
    const { value: run, damaged } = await saver.read();
    const running = await repository.flag('running');
    restored = true;
    const runLost = !run && (damaged || (running ?? emptied));
    repository
      .setFlag('running', !!(run ?? get().run) || runLost)
      .catch(log.failure('noting the run'));

    // 1. The settings, since alerts are worded in their language. Lost ones need the spare copy.
    if (!settings) await keeper.load();
    else if (!get().libraryWhole) set({ settings });

    // 2. The light, before there is anything to draw. When in doubt, it is dark.
    const { libraryWhole, settings: recovered } = get();
    const dark = light.dark ?? (emptied && (recovered.safelightNoteSeen || !libraryWhole));
    const begunMeanwhile = get().run !== null;
    if (!begunMeanwhile && !run) set({ strandedInSafelight: dark });

    // 3. The run, and with it the cues and the alerts.
    if (damaged) get().report('recovery', new Refusal('errors.unreadable', { count: 1 }));
    if (!begunMeanwhile) {
      timer.restore(run && dark && !run.safelight ? { ...run, safelight: true } : run, runLost);
    }

    // 4. The brightness, which follows from both.
    backlight.follow(light);
  }

  const keepRestoring = persistently(context, { doing: 'launching', topic: 'launch' }, restore);

  async function launch(): Promise<void> {
    log.note(`launched ${presence.isInFront() ? 'in front' : 'out of sight'}`);
    for (let tries = 0; tries < TRIES_BEFORE_SHOWING && !restored; tries += 1)
      await keepRestoring();
    if (!restored) {
      set({ strandedInSafelight: true });
      backlight.follow(null);
      presence.onChange(() => void (restored || keepRestoring()));
    }
    set({ ready: true });
  }

  return () => (launched ??= launch());
}
