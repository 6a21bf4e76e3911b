import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while the component is mounted. The newest to mount wins. */
export function useBackButton(onBack: () => void): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
