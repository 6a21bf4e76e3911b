import { defaultSettings } from '../lib/schema/settings';
import type { SliceContext } from './types';

export interface LaunchSlice {
  /** Whether the run and the settings are known. Until then the screen stays black. */
  readonly ready: boolean;
  /** Reads what the timer needs, once. The library follows when something asks for it. */
  launch(): Promise<void>;
}

export function createLaunchSlice({ set, get, services }: SliceContext): LaunchSlice {
  const { repository } = services;
  let launched: Promise<void> | undefined;

  async function launch(): Promise<void> {
    const { reportRead, report, restoreRun, restoreSafelight } = get();
    const opened = await reportRead(repository.open());
    if (opened?.value === 'newer') report('errors.newerVersion');
    const [settings, run, dimmed] = await Promise.all([
      reportRead(repository.read('settings')),
      reportRead(repository.read('run')),
      reportRead(repository.read('dimmed')),
    ]);
    set({ settings: settings?.value ?? defaultSettings });
    restoreRun(run?.value ?? null);
    restoreSafelight(dimmed);
    set({ ready: true });
  }

  return { ready: false, launch: () => (launched ??= launch()) };
}
