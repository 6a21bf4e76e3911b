import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../app/storeHooks';
import { Choice } from '../ui/Choice';
import { Slider } from '../ui/Slider';
import type { Exposure } from './camera';
import type { ManualMode } from './useManualMode';

export function ManualControls({ manual }: { readonly manual: ManualMode }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { controls } = manual;
  if (!manual.available) return null;

  function slider(
    name: keyof Exposure,
    label: string,
    show: (value: number) => string,
  ): ReactElement | null {
    if (!controls) return null;
    const { min, max } = controls.limits[name];
    const value = controls.exposure[name];
    // Shutter and ISO go in stops, so their sliders are logarithmic.
    const share = min === 0 ? value / max : Math.log(value / min) / Math.log(max / min);
    const at = (percent: number): number =>
      Math.min(max, min === 0 ? (percent / 100) * max : min * (max / min) ** (percent / 100));
    return (
      <Slider
        label={label}
        shown={show(value)}
        min={0}
        max={100}
        value={Math.round(share * 100)}
        onChange={(percent) =>
          manual.setControls({
            ...controls,
            exposure: { ...controls.exposure, [name]: at(percent) },
          })
        }
      />
    );
  }

  return (
    <>
      <Choice<'auto' | 'manual'>
        label={t('scan.exposure')}
        values={['auto', 'manual'] as const}
        nameOf={(mode) => t(`scan.modes.${mode}`)}
        value={manual.module ? 'manual' : 'auto'}
        onChange={(mode) => manual.setOn(mode === 'manual')}
      />
      {slider(
        'seconds',
        t('scan.shutterSpeed'),
        (sec) => `1/${format.number(1 / sec, sec > 0.1 ? 1 : 0)}`,
      )}
      {slider('iso', t('scan.iso'), (iso) => format.number(iso, 0))}
      {slider('focus', t('scan.focus'), (focus) => format.number(focus, 2))}
    </>
  );
}
