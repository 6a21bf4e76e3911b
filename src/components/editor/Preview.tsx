import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { WHOLE, type Point, type Size } from '../../lib/scan/geometry';
import type { Rendering } from '../../lib/scan/rendering';
import type { Capture } from '../../services/scan/types';

interface Props extends Size {
  readonly capture: Capture;
  readonly rendering: Rendering;
  /** Gives the spot as parts of the picture shown. */
  readonly onTap: (point: Point) => void;
}

/** The whole capture as a positive, with the film base around the frame in view. */
export function Preview({ capture, rendering, width, height, onTap }: Props): ReactElement | null {
  const { t } = useTranslation();
  const picture = useMemo(
    () => capture.preview({ ...rendering, crop: WHOLE }, { width, height }),
    [capture, rendering, width, height],
  );
  useEffect(() => () => picture.dispose(), [picture]);
  const tap = ({ nativeEvent }: GestureResponderEvent): void =>
    onTap({ x: nativeEvent.locationX / width, y: nativeEvent.locationY / height });

  return width === 0 ? null : (
    <View
      accessible
      role="img"
      aria-label={t('editor.preview')}
      onStartShouldSetResponder={() => true}
      onResponderRelease={tap}
      testID="editor-preview"
      style={{ width, height }}
    >
      <capture.View picture={picture} pointerEvents="none" style={{ width, height }} />
    </View>
  );
}
