import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface Room {
  readonly width: number;
  readonly height: number;
}

interface Measured {
  readonly ref: RefObject<View | null>;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * The size of the view that is given the returned props. It is known before the first paint, where
 * `onLayout` alone would draw one frame at the wrong size.
 */
export function useRoom(): [Room, Measured] {
  const ref = useRef<View>(null);
  const [room, setRoom] = useState<Room>({ width: 0, height: 0 });

  function update({ width, height }: Room): void {
    if (Math.abs(width - room.width) + Math.abs(height - room.height) > 1)
      setRoom({ width, height });
  }
  useLayoutEffect(() => {
    const size = ref.current?.getBoundingClientRect?.();
    if (size) update(size);
  });

  return [room, { ref, onLayout: (event) => update(event.nativeEvent.layout) }];
}
