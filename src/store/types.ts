import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/types';
import type { AlertsSlice } from './alerts';
import type { BackupSlice } from './backup';
import type { CuesSlice } from './cues';
import type { LaunchSlice } from './launch';
import type { LibrarySlice } from './library';
import type { PhotosSlice } from './photos';
import type { ProblemsSlice } from './problems';
import type { RecipesSlice } from './recipes';
import type { RecordsSlice } from './records';
import type { RunSlice } from './run';
import type { SafelightSlice } from './safelight';
import type { ScanSlice } from './scan';
import type { SettingsSlice } from './settings';

export type AppState = AlertsSlice &
  BackupSlice &
  CuesSlice &
  LaunchSlice &
  LibrarySlice &
  PhotosSlice &
  ProblemsSlice &
  RecipesSlice &
  RecordsSlice &
  RunSlice &
  SafelightSlice &
  ScanSlice &
  SettingsSlice;

export interface AppStore extends StoreApi<AppState> {
  readonly i18n: i18n;
}

/** What each subject's part of the store is built from. */
export interface SliceContext {
  readonly set: AppStore['setState'];
  readonly get: AppStore['getState'];
  readonly subscribe: AppStore['subscribe'];
  readonly services: Services;
  readonly i18n: i18n;
}
