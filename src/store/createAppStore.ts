import { createStore } from 'zustand/vanilla';

import { createI18n } from '../lib/i18n';
import type { Services } from '../services/types';
import { createCuesSlice } from './cues';
import { createLaunchSlice } from './launch';
import { createLibrarySlice } from './library';
import { createProblemsSlice } from './problems';
import { createRecipesSlice } from './recipes';
import { createRunSlice } from './run';
import { createSafelightSlice } from './safelight';
import { createSettingsSlice } from './settings';
import type { AppState, AppStore, SliceContext } from './types';

/** Creating the store reads nothing, sounds nothing and dims nothing; `launch` starts it. */
export function createAppStore(services: Services): AppStore {
  const i18n = createI18n();
  const store = createStore<AppState>()((set, get, { subscribe }) => {
    const context: SliceContext = { set, get, subscribe, services, i18n };
    return {
      ...createCuesSlice(context),
      ...createLaunchSlice(context),
      ...createLibrarySlice(context),
      ...createProblemsSlice(context),
      ...createRecipesSlice(context),
      ...createRunSlice(context),
      ...createSafelightSlice(context),
      ...createSettingsSlice(context),
    };
  });
  return { ...store, i18n };
}
