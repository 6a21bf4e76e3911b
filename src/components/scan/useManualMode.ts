import { useState } from 'react';

import { useApp } from '../app/storeHooks';
import type { Exposure, ExposureLimits } from './camera';
import { loadManualCamera, type ManualCameraModule } from './loadManualCamera';

export interface ManualMode {
  /** False where the device or the library has no manual controls, which are then hidden. */
  readonly available: boolean;
  /** The manual camera, while manual mode is on. */
  readonly module: ManualCameraModule | null;
  readonly controls: { limits: ExposureLimits; exposure: Exposure } | null;
  setOn(on: boolean): void;
  /** Null says that the camera turned out to have none. */
  setControls(controls: ManualMode['controls']): void;
}

export function useManualMode(): ManualMode {
  const attempt = useApp((state) => state.attempt);
  const [available, setAvailable] = useState(loadManualCamera !== null);
  const [module, setModule] = useState<ManualCameraModule | null>(null);
  const [controls, setControls] = useState<ManualMode['controls']>(null);
  return {
    available,
    module: available ? module : null,
    controls: module && controls,
    setOn(on) {
      if (on && loadManualCamera)
        void attempt('scan', loadManualCamera, 'scan.noCamera').then(setModule);
      else setModule(null);
    },
    setControls(next) {
      setAvailable(next !== null);
      setControls(next);
    },
  };
}
