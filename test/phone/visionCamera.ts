import { useEffect, useImperativeHandle, type Ref } from 'react';

/** Stands in for react-native-vision-camera 5, after its Swift source. The device outlasts a session. */
const fresh = () => ({
  startedAt: 0,
  /** What is locked, if anything. */
  exposure: null as [seconds: number, iso: number] | null,
  focus: null as number | null,
  redGain: null as number | null,
  maxISO: 3072,
  /** What the automatics choose. In dim light it is beyond the manual range. */
  autoISO: 100,
  /** Makes the device refuse to be configured. */
  busy: false,
  startFails: false,
});
export const lens = fresh();
export const resetLens = () => void Object.assign(lens, fresh());

/** The white balance takes a second to get here. */
export const SETTLED_GAIN = 2;
const MIN_SECONDS = 1 / 71_000;

function configure(valid: boolean, change: Partial<typeof lens>) {
  if (!valid || lens.busy) return Promise.reject(new Error('The value is not within the range'));
  Object.assign(lens, change);
  return Promise.resolve();
}

const controller = {
  device: {
    supportsExposureLocking: true,
    supportsFocusLocking: true,
    supportsWhiteBalanceLocking: true,
  },
  minExposureDuration: MIN_SECONDS,
  maxExposureDuration: 1,
  minISO: 32,
  get maxISO() {
    return lens.maxISO;
  },
  exposureDuration: 1 / 50,
  get iso() {
    return lens.autoISO;
  },
  lensPosition: 0.5,
  get whiteBalanceGains() {
    const redGain =
      lens.redGain ?? Math.min(SETTLED_GAIN, 1 + (Date.now() - lens.startedAt) / 1000);
    return { redGain, greenGain: 1, blueGain: 2 };
  },
  setExposureLocked(seconds: number, iso: number) {
    const valid = seconds >= MIN_SECONDS && seconds <= 1 && iso >= 32 && iso <= lens.maxISO;
    // The time is made a whole number of microseconds only after it has been checked.
    const whole = Math.floor(seconds * 1e6) / 1e6;
    return configure(valid && whole >= MIN_SECONDS, { exposure: [whole, iso] });
  },
  setFocusLocked: (focus: number) => configure(focus >= 0 && focus <= 1, { focus }),
  lockCurrentWhiteBalance: (): Promise<void> =>
    configure(true, { redGain: controller.whiteBalanceGains.redGain }),
  resetFocus: () => configure(true, { exposure: null, focus: null, redGain: null }),
};

function Camera({
  ref,
  ...props
}: {
  ref: Ref<unknown>;
  onPreviewStarted(): void;
  onError(error: Error): void;
}) {
  useImperativeHandle(ref, () => ({ controller }), []);
  useEffect(() => {
    lens.startedAt = Date.now();
    if (lens.startFails) props.onError(new Error('The session could not be configured'));
    else props.onPreviewStarted();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A session starts once
  }, []);
  return null;
}

export const library = { Camera, usePhotoOutput: () => ({}) };
