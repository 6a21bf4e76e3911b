import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { trustedRange } from '../../lib/chemistry/compensation';
import type { Format } from '../../lib/format';
import { temperatureMessage } from '../../lib/input/messages';
import type { Recipe } from '../../lib/schema/recipe';
import { useApp, useFormat } from '../app/storeHooks';
import { ScaleOffer } from '../forms/ScaleOffer';
import { Column } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { Arithmetic } from './Arithmetic';
import type { SectionProps } from './sectionProps';

/** The warning about a temperature that the recipe cannot be trusted at, and its question. */
export function unusualWording(
  recipe: Recipe,
  tempC: number,
  t: TFunction,
  format: Format,
): { title: string; body: string } {
  const { min, max } = trustedRange(recipe);
  const degrees = format.temperatureAmong([min, max, tempC]);
  const values = { temperature: degrees(tempC), min: degrees(min), max: degrees(max) };
  return { title: t('setup.unusualTitle', values), body: t('setup.unusual', values) };
}

export function TemperatureSection(props: SectionProps): ReactElement {
  const { recipe, draft, setup, setDraft } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const scale = useApp((state) => state.settings.tempScale);
  const { value: tempC, problem } = setup.tempC;
  const setTemperature = (temperature: string): void =>
    setDraft((before) => ({ ...before, temperature }));

  return (
    <Column>
      <TextField
        large
        label={t('setup.temperature')}
        unit={`°${scale}`}
        inputMode="decimal"
        value={draft.temperature ?? format.temperatureNumber(recipe.stdTempC)}
        onChangeText={setTemperature}
        error={problem && temperatureMessage(problem, t, format)}
        testID="setup-temperature"
      />
      <ScaleOffer text={draft.temperature ?? ''} onChange={setTemperature} />
      {tempC !== undefined && setup.unusualTemperature && (
        <Notice kind="warning" testID="setup-warning">
          {unusualWording(recipe, tempC, t, format).body}
        </Notice>
      )}
      {tempC !== undefined && <Arithmetic {...props} tempC={tempC} />}
    </Column>
  );
}
