import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type GestureResponderEvent, type ViewProps } from 'react-native';

import type { Tap, TouchGuard } from './touchGuard';

/** Tells the guard of every touch inside the view that is given the returned props. */
export function useTouches(guard: TouchGuard): ViewProps {
  // VoiceOver presses a control by making up a touch at its centre.
  const screenReader = useRef(false);
  useEffect(() => {
    const note = (on: boolean): void => void (screenReader.current = on);
    void AccessibilityInfo.isScreenReaderEnabled().then(note);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', note);
    return () => subscription.remove();
  }, []);

  return {
    onTouchStart: ({ nativeEvent: { pageX: x, pageY: y, timestamp: at } }) =>
      guard.down(screenReader.current ? null : { x, y, at }),
    onTouchMove: ({ nativeEvent: { pageX: x, pageY: y } }) => guard.move({ x, y }),
  };
}

/** When a finger ended this press. Null if it came from a keyboard. */
export function releasedAt(event?: GestureResponderEvent): number | null {
  return event?.nativeEvent.touches ? event.nativeEvent.timestamp : null;
}

/** A phone has no page whose controls a driver could inspect. */
export const showHold: (tap: Tap | null, release: () => void) => void = () => undefined;
