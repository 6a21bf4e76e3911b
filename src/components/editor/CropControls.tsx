import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { around, centreOf, cropOf, frameRect, viewSize, type Size } from '../../lib/scan/geometry';
import type { Photo, Rect } from '../../lib/schema/photo';
import { FormatChoice } from '../scan/choices';
import { Button } from '../ui/Button';
import { Section } from '../ui/layout';
import { Toggle } from '../ui/Toggle';
import { EditSlider } from './EditSlider';
import type { Editing } from './useTreatment';

export function CropControls({
  editing,
  source,
}: {
  editing: Editing;
  source: Size;
}): ReactElement {
  const { t } = useTranslation();
  const [locked, setLocked] = useState(true);
  const { shown } = editing;
  const view = viewSize(source, shown.edits);
  const crop = cropOf(shown, source);
  const { x, y, w, h } = crop;
  const isWide = w * view.width >= h * view.height;
  const frame = (share = Math.max(w, h), wide = isWide, format = shown.format): Rect =>
    frameRect(format, view, wide, share, centreOf(crop));
  const reframe = (wide: boolean, format: Photo['format']): void =>
    editing.commit({
      ...shown,
      format,
      edits: { ...shown.edits, crop: frame(undefined, wide, format) },
    });
  const slider = (
    name: 'size' | 'width' | 'height' | 'across' | 'down',
    share: number,
    min: number,
    rect: (share: number) => Rect,
  ): ReactElement => (
    <EditSlider
      editing={editing}
      label={t(`editor.${name}`)}
      min={min}
      value={share * 100}
      apply={(percent) => ({ crop: rect(percent / 100) })}
    />
  );

  return (
    <Section title={t('editor.crop')} gap="sm">
      {locked && slider('size', Math.max(w, h), 10, frame)}
      {!locked && slider('width', w, 10, (share) => around(centreOf(crop), share, h))}
      {!locked && slider('height', h, 10, (share) => around(centreOf(crop), w, share))}
      {slider('across', w < 1 ? x / (1 - w) : 0.5, 0, (share) => ({ ...crop, x: share * (1 - w) }))}
      {slider('down', h < 1 ? y / (1 - h) : 0.5, 0, (share) => ({ ...crop, y: share * (1 - h) }))}
      <Toggle
        label={t('editor.lockRatio')}
        value={locked}
        onChange={(on) => {
          setLocked(on);
          if (on) reframe(isWide, shown.format);
        }}
      />
      <Button label={t('editor.turnFrame')} onPress={() => reframe(!isWide, shown.format)} />
      <FormatChoice
        value={shown.format}
        onChange={(format) => reframe(isWide, format)}
        testID="editor-format"
      />
    </Section>
  );
}
