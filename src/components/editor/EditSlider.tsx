import type { ReactElement } from 'react';

import type { Range } from '../../lib/limits';
import type { Edits } from '../../lib/schema/photo';
import { Slider } from '../ui/Slider';
import type { Editing } from './useTreatment';

interface Props extends Partial<Range> {
  readonly editing: Editing;
  readonly label: string;
  readonly value: number;
  readonly apply: (value: number) => Partial<Edits>;
}

/** A slider whose whole gesture is one step of undo. */
export function EditSlider({
  editing,
  apply,
  value,
  label,
  min = -100,
  max = 100,
}: Props): ReactElement {
  const { shown } = editing;
  const at = (next: number): Editing['shown'] => ({
    ...shown,
    edits: { ...shown.edits, ...apply(next) },
  });
  return (
    <Slider
      label={label}
      min={min}
      max={max}
      value={Math.round(value)}
      onChange={(next) => next !== Math.round(value) && editing.preview(at(next))}
      onDone={(next) => editing.commit(next === Math.round(value) ? shown : at(next))}
    />
  );
}
