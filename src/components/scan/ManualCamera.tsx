import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { Camera, usePhotoOutput, type CameraRef } from 'react-native-vision-camera';

import { PHONE_SHAPE, type CameraProps, type Exposure, type ExposureLimits } from './camera';

interface Props extends CameraProps {
  /** Null until `onLimits` has given one. */
  readonly exposure: Exposure | null;
  /** Gives the camera's range and what it had chosen itself, or null if it has no manual controls. */
  readonly onLimits: (found: { limits: ExposureLimits; exposure: Exposure } | null) => void;
}

/** An iPhone's camera with locked exposure, focus and white balance. */
export function ManualCamera({ ref, exposure, onLimits, onReady, onError }: Props): ReactElement {
  const camera = useRef<CameraRef>(null);
  const [started, setStarted] = useState(false);
  const output = usePhotoOutput({ containerFormat: 'jpeg', quality: 1 });
  useImperativeHandle(ref, () => ({
    take: async () =>
      `file://${(await output.capturePhotoToFile({ flashMode: 'off' }, {})).filePath}`,
  }));

  // The controller reaches the ref a render after the session starts, hence an effect.
  const apply = useEffectEvent(async () => {
    const controller = camera.current?.controller;
    if (!controller) return;
    const { device } = controller;
    if (!device.supportsExposureLocking || !device.supportsFocusLocking) return onLimits(null);
    if (!exposure) {
      onLimits({
        limits: {
          seconds: { min: controller.minExposureDuration, max: controller.maxExposureDuration },
          iso: { min: controller.minISO, max: controller.maxISO },
          focus: { min: 0, max: 1 },
        },
        exposure: {
          seconds: controller.exposureDuration,
          iso: controller.iso,
          focus: controller.lensPosition,
        },
      });
      return;
    }
    await Promise.all([
      controller.setExposureLocked(exposure.seconds, exposure.iso),
      controller.setFocusLocked(exposure.focus),
      device.supportsWhiteBalanceLocking && controller.lockCurrentWhiteBalance(),
    ]).catch(onError);
  });
  useEffect(() => {
    if (started) void apply();
  }, [started, exposure]);

  return (
    <Camera
      ref={camera}
      isActive
      device="back"
      outputs={[output]}
      orientationSource="interface"
      onPreviewStarted={() => {
        setStarted(true);
        onReady(PHONE_SHAPE);
      }}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
