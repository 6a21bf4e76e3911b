import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useApp } from '../app/storeHooks';

/** Asks for the camera at once, and looks again on each return from the system's settings. */
export function useCameraAccess(): boolean | null {
  const logFailure = useApp((state) => state.logFailure);
  const [granted, setGranted] = useState<boolean | null>(null);
  useEffect(() => {
    const note = (answer: Promise<{ granted: boolean }>): void =>
      void answer.then(
        (permission) => setGranted(permission.granted),
        (error: unknown) => {
          logFailure('asking for the camera')(error);
          setGranted(false);
        },
      );
    const asked = Camera.requestCameraPermissionsAsync();
    note(asked);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') note(asked.then(() => Camera.getCameraPermissionsAsync()));
    });
    return () => subscription.remove();
  }, [logFailure]);
  return granted;
}
