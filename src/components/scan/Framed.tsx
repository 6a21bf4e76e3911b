import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../lib/scan/geometry';
import type { Rect } from '../../lib/schema/photo';
import { useTheme } from '../theme/ThemeContext';
import { useRoom } from '../ui/useRoom';

interface Props {
  readonly shape: Size;
  /** The part to outline. */
  readonly frame: Rect;
  readonly children: (size: Size) => ReactNode;
}

/** A picture as large as fits, with a frame drawn over it. */
export function Framed({ shape, frame, children }: Props): ReactElement {
  const { colours } = useTheme();
  const [room, measured] = useRoom();
  const scale = Math.min(room.width / shape.width, room.height / shape.height);
  const [width, height] = [Math.floor(shape.width * scale), Math.floor(shape.height * scale)];
  const place = {
    left: frame.x * width,
    top: frame.y * height,
    width: frame.w * width,
    height: frame.h * height,
  };
  return (
    <View {...measured} style={styles.room}>
      <View style={{ position: 'absolute', width, height }}>
        {children({ width, height })}
        <View
          testID="frame-guide"
          style={[styles.frame, place, { borderColor: colours.text, outlineColor: colours.ground }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    borderWidth: 1,
    outlineWidth: 1,
    outlineStyle: 'solid',
    pointerEvents: 'none',
  },
});
