import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  usePhotoOutput,
  type CameraController,
  type CameraRef,
} from 'react-native-vision-camera';

import { PHONE_SHAPE, type CameraProps, type Exposure, type ExposureLimits } from './camera';
import { exposureOf, limitsOf, lockExposure, whenSettled, withinLimits } from './manualControl';

interface Props extends CameraProps {
  /** Null until `onLimits` has given one. */
  readonly exposure: Exposure | null;
  /** Gives the camera's range and a setting within it, or null if it has no manual controls. */
  readonly onLimits: (found: { limits: ExposureLimits; exposure: Exposure } | null) => void;
  /** The camera would not take a setting. It goes on working. */
  readonly onRefused: (error: unknown) => void;
  readonly onNotReset: (error: unknown) => void;
}

/** An iPhone's camera with locked exposure, focus and white balance. */
export function ManualCamera({ ref, exposure, onError, ...props }: Props): ReactElement {
  const view = useRef<CameraRef>(null);
  const [started, setStarted] = useState(false);
  const [camera, setCamera] = useState<CameraController | null>(null);
  const output = usePhotoOutput({ containerFormat: 'jpeg', quality: 1 });
  useImperativeHandle(ref, () => ({
    take: async () =>
      `file://${(await output.capturePhotoToFile({ flashMode: 'off' }, {})).filePath}`,
  }));

  const refused = useEffectEvent((error: unknown) => props.onRefused(error));
  const notReset = useEffectEvent((error: unknown) => props.onNotReset(error));
  const takeOver = useEffectEvent((settled: CameraController) => {
    const { device } = settled;
    if (!device.supportsExposureLocking || !device.supportsFocusLocking)
      return props.onLimits(null);
    if (device.supportsWhiteBalanceLocking)
      settled.lockCurrentWhiteBalance().catch(props.onRefused);
    const limits = limitsOf(settled);
    props.onLimits({ limits, exposure: withinLimits(exposure ?? exposureOf(settled), limits) });
    setCamera(settled);
    props.onReady(PHONE_SHAPE);
  });

  useEffect(
    () =>
      started
        ? whenSettled(
            () => view.current?.controller,
            (settled) => takeOver(settled),
          )
        : undefined,
    [started],
  );
  useEffect(() => {
    if (camera && exposure)
      lockExposure(camera, exposure).catch((error: unknown) => refused(error));
  }, [camera, exposure]);
  // The locks belong to the device and outlast this session. This one call frees all three.
  useEffect(
    () => () => void camera?.resetFocus().catch((error: unknown) => notReset(error)),
    [camera],
  );

  return (
    <Camera
      ref={view}
      isActive
      device="back"
      outputs={[output]}
      orientationSource="interface"
      onPreviewStarted={() => setStarted(true)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
