import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isWide, LEAST_CROP, reframed } from '../../lib/scan/crop';
import { around, centreOf, frameRect } from '../../lib/scan/geometry';
import type { Rect } from '../../lib/schema/photo';
import { FormatChoice } from '../scan/choices';
import { Button } from '../ui/Button';
import { Section } from '../ui/layout';
import { Toggle } from '../ui/Toggle';
import { EditSlider } from './EditSlider';
import type { Cropping } from './useCrop';
import type { Editing } from './useTreatment';

interface Props {
  readonly editing: Editing;
  readonly cropping: Cropping;
}

/** The sliders do all that dragging does, for screen readers and keyboards. */
export function CropControls({ editing, cropping }: Props): ReactElement {
  const { t } = useTranslation();
  const { crop, view, locked } = cropping;
  const { x, y, w, h } = crop;
  const wide = isWide(crop, view);
  const reframe = (turn: boolean, format = editing.shown.format): void =>
    editing.commit({ ...cropping.with(reframed(crop, format, view, wide !== turn)), format });
  const sized = (share: number): Rect =>
    frameRect(editing.shown.format, view, wide, share, centreOf(crop));
  const slider = (
    name: 'size' | 'width' | 'height' | 'across' | 'down',
    share: number,
    rect: (share: number) => Rect,
  ): ReactElement => (
    <EditSlider
      editing={editing}
      label={t(`editor.${name}`)}
      min={name === 'across' || name === 'down' ? 0 : LEAST_CROP * 100}
      value={share * 100}
      apply={(percent) => ({ crop: rect(percent / 100) })}
    />
  );

  return (
    <Section title={t('editor.crop')} gap="sm">
      <Button label={t('editor.turnFrame')} onPress={() => reframe(true)} />
      <Toggle
        label={t('editor.lockRatio')}
        value={locked}
        onChange={(on) => {
          cropping.setLocked(on);
          if (on) reframe(false);
        }}
      />
      <FormatChoice
        value={editing.shown.format}
        onChange={(format) => reframe(false, format)}
        testID="editor-format"
      />
      {locked && slider('size', Math.max(w, h), sized)}
      {!locked && slider('width', w, (share) => around(centreOf(crop), share, h))}
      {!locked && slider('height', h, (share) => around(centreOf(crop), w, share))}
      {slider('across', w < 1 ? x / (1 - w) : 0.5, (share) => ({ ...crop, x: share * (1 - w) }))}
      {slider('down', h < 1 ? y / (1 - h) : 0.5, (share) => ({ ...crop, y: share * (1 - h) }))}
    </Section>
  );
}
