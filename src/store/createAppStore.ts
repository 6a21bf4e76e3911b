import { createStore } from 'zustand/vanilla';

import { createI18n } from '../lib/i18n';
import type { Services } from '../services/types';
import { createAlertsSlice } from './alerts';
import { createBackupSlice } from './backup';
import { createCuesSlice } from './cues';
import { createLaunchSlice } from './launch';
import { createLibrarySlice } from './library';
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
  const store = createStore<AppState>()((set, get, { subscribe }) => {
    const context: SliceContext = { set, get, subscribe, services, i18n };
    return {
      ...createAlertsSlice(context),
      ...createBackupSlice(context),
      ...createCuesSlice(context),
      ...createLaunchSlice(context),
      ...createLibrarySlice(context),
      ...createPhotosSlice(context),
      ...createProblemsSlice(context),
      ...createRecipesSlice(context),
      ...createRecordsSlice(context),
      ...createRunSlice(context),
      ...createSafelightSlice(context),
      ...createScanSlice(context),
      ...createSettingsSlice(context),
    };
  });
  store.getState().listenForActions();
  return { ...store, i18n };
}
