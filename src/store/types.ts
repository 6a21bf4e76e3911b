import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/types';
import type { AlertsSlice } from './alerts';
import type { BackupSlice } from './backup';
import type { CuesSlice } from './cues';
import type { LibrarySlice } from './library';
import type { Log } from './parts/log';
import type { PhotosSlice } from './photos';
import type { ProblemsSlice } from './problems';
import type { RecipesSlice } from './recipes';
import type { RecordsSlice } from './records';
import type { RunSlice } from './run';
import type { SafelightSlice } from './safelight';
import type { ScanSlice } from './scan';
import type { SettingsSlice } from './settings';

/** All that a screen can see and do. The workings are in `parts`, out of its reach. */
export type AppState = AlertsSlice &
  BackupSlice &
  CuesSlice &
  LibrarySlice &
  PhotosSlice &
  ProblemsSlice &
  RecipesSlice &
  RecordsSlice &
  RunSlice &
  SafelightSlice &
  ScanSlice &
  SettingsSlice & {
    /** Whether launching has found out what it can. Until then the screen stays black. */
    readonly ready: boolean;
    readonly inFront: boolean;
  };

export interface AppStore extends Omit<StoreApi<AppState>, 'setState'> {
  readonly i18n: i18n;
  /** Reads what the timer needs, once. The library follows when something asks for it. */
  launch(): Promise<void>;
}

/** What each slice and part is built from. */
export interface SliceContext {
  readonly set: StoreApi<AppState>['setState'];
  readonly get: StoreApi<AppState>['getState'];
  readonly subscribe: StoreApi<AppState>['subscribe'];
  readonly services: Services;
  readonly i18n: i18n;
  readonly log: Log;
}
