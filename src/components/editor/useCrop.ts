import { useState } from 'react';

import { isInProportion } from '../../lib/scan/crop';
import { cropOf, viewSize, type Size } from '../../lib/scan/geometry';
import type { Rect, Treatment } from '../../lib/schema/photo';
import type { Editing } from './useTreatment';

export interface Cropping {
  readonly crop: Rect;
  /** The size of the picture as shown. */
  readonly view: Size;
  /** Whether the crop keeps to the format's proportions. One that has left them never does. */
  readonly locked: boolean;
  setLocked(locked: boolean): void;
  /** What is shown, with another crop. */
  with(crop: Rect): Treatment;
}

export function useCrop({ shown, settled }: Editing, source: Size): Cropping {
  const view = viewSize(source, shown.edits);
  const inProportion = isInProportion(cropOf(settled, source), settled.format, view);
  const [wanted, setLocked] = useState(inProportion);
  return {
    crop: cropOf(shown, source),
    view,
    locked: wanted && inProportion,
    setLocked,
    with: (crop) => ({ ...shown, edits: { ...shown.edits, crop } }),
  };
}
