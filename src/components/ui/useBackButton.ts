import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while the component is mounted. The newest to mount wins. */
export function useBackButton(onBack: () => void): void {
  // Not `useEffectEvent`: in React 19.2 it keeps its first callback inside a `memo` component.
  const handle = useRef(onBack);
  useEffect(() => {
    handle.current = onBack;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle.current();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
