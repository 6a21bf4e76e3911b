import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cornerOf, corners, moved, resized } from '../../lib/scan/crop';
import { cropOf, type Point, type Size } from '../../lib/scan/geometry';
import type { Look } from '../../lib/scan/rendering';
import type { Capture } from '../../services/scan/types';
import { target } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Draggable } from './Draggable';
import type { Cropping } from './useCrop';
import type { Editing } from './useTreatment';

const GRIP = target.plain;

interface Props extends Size {
  readonly capture: Capture;
  readonly look: Look;
  readonly editing: Editing;
  readonly cropping: Cropping;
  /** Gives the spot as parts of the picture shown. */
  readonly onTap: (point: Point) => void;
}

/** The whole capture as a positive. Dragging it moves the crop, and dragging a corner resizes it. */
export function Preview(props: Props): ReactElement | null {
  const { capture, look, editing, cropping, width, height } = props;
  const { t } = useTranslation();
  const { colours } = useTheme();
  const picture = useMemo(
    () => capture.preview(look, { width, height }),
    [capture, look, width, height],
  );
  useEffect(() => () => picture.dispose(), [picture]);

  function tap({ x, y }: Point): void {
    if (x >= 0 && x <= width && y >= 0 && y <= height) props.onTap({ x: x / width, y: y / height });
  }
  const drag = (corner?: Point) => (points: Point, done: boolean) => {
    const from = cropOf(editing.settled, capture);
    const by = { x: points.x / width, y: points.y / height };
    const lockedIn = cropping.locked ? cropping.view : null;
    const crop = corner ? resized(from, corner, by, lockedIn) : moved(from, by);
    editing[done ? 'commit' : 'preview'](cropping.with(crop));
  };

  return width === 0 ? null : (
    <>
      <Draggable
        accessible
        role="img"
        aria-label={t('editor.preview')}
        onTap={tap}
        onDrag={drag()}
        testID="editor-preview"
        style={{ width, height }}
      >
        <capture.View picture={picture} pointerEvents="none" style={{ width, height }} />
      </Draggable>
      {corners.map((corner, index) => {
        const at = cornerOf(cropping.crop, corner);
        const [left, top] = [at.x * width - GRIP / 2, at.y * height - GRIP / 2];
        return (
          <Draggable
            key={index}
            aria-hidden
            onTap={({ x, y }) => tap({ x: left + x, y: top + y })}
            onDrag={drag(corner)}
            testID="editor-crop-corner"
            style={[styles.grip, { left, top }]}
          >
            <View
              style={[styles.mark, { backgroundColor: colours.text, borderColor: colours.ground }]}
            />
          </Draggable>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  grip: {
    position: 'absolute',
    zIndex: 1,
    width: GRIP,
    height: GRIP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: { width: 14, height: 14, borderRadius: 7, borderWidth: 1 },
});
