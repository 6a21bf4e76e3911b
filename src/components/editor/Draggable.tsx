import { useRef, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';

import type { Point } from '../../lib/scan/geometry';
import { useTouchGuard } from '../ui/touch/TouchArea';
import { useDisabled } from '../ui/Touchable';

/** A finger that strays less than this many points has tapped. */
const SLOP = 6;

interface Props extends ViewProps {
  /** Gives the spot within this view, in points. */
  readonly onTap: (spot: Point) => void;
  /** Gives how far the finger is from where it came down, as it moves and as it lifts. */
  readonly onDrag: (by: Point, done: boolean) => void;
}

interface Touch {
  readonly start: Point;
  readonly spot: Point;
  /** Null until it is a drag. */
  by: Point | null;
}

/** Takes each touch as a tap or as a drag, and never as both. */
export function Draggable({ onTap, onDrag, style, ...rest }: Props): ReactElement {
  const guard = useTouchGuard();
  const disabled = useDisabled();
  const current = useRef<Touch | null>(null);

  function begin({
    nativeEvent: { pageX, pageY, locationX, locationY },
  }: GestureResponderEvent): void {
    const spot = { x: locationX, y: locationY };
    current.current = { start: { x: pageX, y: pageY }, spot, by: null };
  }
  function move({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const touch = current.current;
    if (!touch) return;
    const by = { x: pageX - touch.start.x, y: pageY - touch.start.y };
    if (!touch.by && (Math.hypot(by.x, by.y) < SLOP || guard.ignoresTap())) return;
    onDrag((touch.by = by), false);
  }
  function end(lifted: boolean): void {
    const touch = current.current;
    current.current = null;
    if (touch?.by) onDrag(touch.by, true);
    else if (touch && lifted && !guard.ignoresTap()) onTap(touch.spot);
  }

  return (
    <View
      {...rest}
      onStartShouldSetResponder={() => !disabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderRelease={() => end(true)}
      onResponderTerminate={() => end(false)}
      style={[styles.area, style]}
    />
  );
}

const styles = StyleSheet.create({
  area: {
    pointerEvents: 'box-only',
    ...(Platform.OS === 'web' && { touchAction: 'none', userSelect: 'none' }),
  },
});
