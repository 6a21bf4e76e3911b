import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PHONE_SHAPE, type CameraProps } from './camera';

export function AutoCamera({ ref, onReady, onError }: CameraProps): ReactElement {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async take(rough) {
      const picture = await camera.current?.takePictureAsync({
        quality: rough ? 0.3 : 1,
        shutterSound: !rough,
      });
      if (!picture) throw new Error('The camera is not there');
      return picture.uri;
    },
  }));

  function ready(): void {
    const video = Platform.OS === 'web' ? document.querySelector('video') : null;
    if (!video) return onReady(PHONE_SHAPE);
    // A browser's camera says that it is ready before it has a frame to give.
    const measure = (): void => onReady({ width: video.videoWidth, height: video.videoHeight });
    if (video.readyState === video.HAVE_ENOUGH_DATA) measure();
    else video.addEventListener('canplaythrough', measure, { once: true });
  }

  return (
    <CameraView
      ref={camera}
      facing="back"
      ratio="4:3"
      onCameraReady={ready}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
