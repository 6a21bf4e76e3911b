import type { Edits, Rect, Treatment } from '../schema/photo';
import { cropOf, inSource, type Size } from './geometry';
import type { Pixels } from './pixels';
import { analyse, toneCurves, type Analysis, type Curves } from './tone';

/** A picture's full size, and the small copy on which preview and export are both analysed. */
export interface Analysable extends Size {
  readonly pixels: Pixels;
}

/** What to draw of a capture. `crop` is in the picture as shown. */
export interface Rendering {
  readonly curves: Curves;
  readonly edits: Edits;
  readonly crop: Rect;
}

export function analysisFor(capture: Analysable, treatment: Treatment): Analysis {
  return analyse(capture.pixels, inSource(cropOf(treatment, capture), treatment.edits));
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
