import { AppState } from 'react-native';

/** Whether the user can see the app. */
export interface Presence {
  isInFront(): boolean;
  /** Calls back on every change of the app's state, even one that leaves it in front. */
  onChange(listener: () => void): void;
}

export const appPresence: Presence = {
  // Under the iPhone's Control Centre the app is `inactive`, but still runs and plays its cues.
  isInFront: () => AppState.currentState !== 'background',
  onChange(listener) {
    AppState.addEventListener('change', listener);
  },
};
