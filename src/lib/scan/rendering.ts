import type { Rect, Treatment } from '../schema/photo';
import { cropOf, inSource, type Orientation, type Size } from './geometry';
import type { Pixels } from './pixels';
import { analyse, toneCurves, type Analysis, type Curves } from './tone';

/** A picture's full size, and the small copy on which preview and export are both analysed. */
export interface Analysable extends Size {
  readonly pixels: Pixels;
}

/** How a capture is shown. */
export interface Look {
  readonly curves: Curves;
  readonly edits: Orientation;
}

/** What to draw of a capture. `crop` is in the picture as shown. */
export interface Rendering extends Look {
  readonly crop: Rect;
}

export function analysisFor(capture: Analysable, treatment: Treatment): Analysis {
  const crop = inSource(cropOf(treatment, capture), treatment.edits);
  return analyse(capture.pixels, crop, treatment.filmType);
}

export function renderingFor(
  capture: Analysable,
  treatment: Treatment,
  analysis = analysisFor(capture, treatment),
): Rendering {
  return {
    curves: toneCurves(analysis, treatment),
    edits: treatment.edits,
    crop: cropOf(treatment, capture),
  };
}
