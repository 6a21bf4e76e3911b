import type { CameraController } from 'react-native-vision-camera';

import type { Range } from '../../lib/limits';
import type { Exposure, ExposureLimits } from './camera';

/** The library rounds a shutter time to this after checking it, and iOS aborts on one out of range. */
const TICK_SEC = 1e-6;
const SAMPLE_MS = 200;
/** The automatics have settled when this many samples in a row agree, or after the most. */
const [STEADY_SAMPLES, MOST_SAMPLES] = [3, 15];

export function limitsOf(camera: CameraController): ExposureLimits {
  return {
    seconds: {
      min: camera.minExposureDuration + TICK_SEC,
      max: camera.maxExposureDuration - TICK_SEC,
    },
    iso: { min: camera.minISO, max: camera.maxISO },
    focus: { min: 0, max: 1 },
  };
}

/** The automatics may go beyond the manual range, and the range changes with the camera's format. */
export function withinLimits(exposure: Exposure, limits: ExposureLimits): Exposure {
  const held = (value: number, { min, max }: Range): number => Math.max(min, Math.min(max, value));
  return {
    seconds: held(exposure.seconds, limits.seconds),
    iso: held(exposure.iso, limits.iso),
    focus: held(exposure.focus, limits.focus),
  };
}

export function exposureOf(camera: CameraController): Exposure {
  return { seconds: camera.exposureDuration, iso: camera.iso, focus: camera.lensPosition };
}

export async function lockExposure(camera: CameraController, wanted: Exposure): Promise<void> {
  const { seconds, iso, focus } = withinLimits(wanted, limitsOf(camera));
  await Promise.all([camera.setExposureLocked(seconds, iso), camera.setFocusLocked(focus)]);
}

/**
 * Calls back once there is a camera and its white balance, exposure and focus have come to rest.
 * Returns what stops the watch.
 */
export function whenSettled(
  find: () => CameraController | undefined,
  onSettled: (camera: CameraController) => void,
): () => void {
  let [last, steady, samples] = [[] as number[], 0, 0];
  const timer = setInterval(() => {
    const camera = find();
    if (!camera) return;
    const { redGain, blueGain } = camera.whiteBalanceGains;
    const now = [redGain, blueGain, camera.exposureDuration * camera.iso, 1 + camera.lensPosition];
    steady = now.every((value, at) => Math.abs(value / (last[at] ?? NaN) - 1) < 0.01)
      ? steady + 1
      : 1;
    last = now;
    samples += 1;
    if (steady < STEADY_SAMPLES && samples < MOST_SAMPLES) return;
    clearInterval(timer);
    onSettled(camera);
  }, SAMPLE_MS);
  return () => clearInterval(timer);
}
