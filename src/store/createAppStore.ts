import { createStore } from 'zustand/vanilla';

import { createI18n } from '../lib/i18n';
import type { Services } from '../services/types';
import { createAlertsSlice } from './alerts';
import { createBackupSlice } from './backup';
import { createCuesSlice } from './cues';
import { createLibrarySlice } from './library';
import { createAlertSync } from './parts/alertSync';
import { createBacklight } from './parts/backlight';
import { createKeeper } from './parts/keeper';
import { createLaunch } from './parts/launch';
import { createLog } from './parts/log';
import { createPhotoFiles } from './parts/photoFiles';
import { createRunSaver } from './parts/runSaver';
import { createSpeaker } from './parts/speaker';
import { createTimer } from './parts/timer';
import { createVigil } from './parts/vigil';
import { createPhotosSlice } from './photos';
import { createProblemsSlice } from './problems';
import { createRecipesSlice } from './recipes';
import { createRecordsSlice } from './records';
import { createRunSlice } from './run';
import { createSafelightSlice } from './safelight';
import { createScanSlice } from './scan';
import { createSettingsSlice } from './settings';
import type { AppState, AppStore, SliceContext } from './types';

/** Creating the store reads nothing, sounds nothing and dims nothing; `launch` starts it. */
export function createAppStore(services: Services): AppStore {
  const i18n = createI18n();
  const { setState: set, ...store } = createStore<AppState>()(() => ({}) as AppState);
  const { getState: get, subscribe } = store;
  const log = createLog(services, get);
  const context: SliceContext = { set, get, subscribe, services, i18n, log };

  services.presence.onChange(() => set({ inFront: services.presence.isInFront() }));

  const keeper = createKeeper(context);
  const photoFiles = createPhotoFiles(context, keeper);
  const saver = createRunSaver(context, keeper);
  const vigil = createVigil(context);
  const alerts = createAlertSync(context, vigil);
  const speaker = createSpeaker(context, { vigil, alerts });
  const timer = createTimer(context, { saver, alerts, speaker, vigil });
  const backlight = createBacklight(context);
  const launch = createLaunch(context, { keeper, saver, timer, backlight });

  // Filled in without `set`, since subscribers expect a whole state before each change.
  Object.assign(get(), {
    ready: false,
    inFront: services.presence.isInFront(),
    ...createAlertsSlice(context, { alerts, timer, launch }),
    ...createBackupSlice(context, { keeper, saver }),
    ...createCuesSlice(context, { speaker, vigil, alerts }),
    ...createLibrarySlice(context, { keeper, launch }),
    ...createPhotosSlice(context, photoFiles),
    ...createProblemsSlice(context),
    ...createRecipesSlice(context),
    ...createRecordsSlice(context, keeper),
    ...createRunSlice(context, timer),
    ...createSafelightSlice(context),
    ...createScanSlice(context, photoFiles),
    ...createSettingsSlice(context, keeper),
  } satisfies AppState);
  return { ...store, i18n, launch };
}
