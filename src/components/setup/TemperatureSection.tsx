import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isCompensated,
  risksUnevenDevelopment,
  usualRange,
} from '../../lib/chemistry/compensation';
import { formatDuration, type Format } from '../../lib/format';
import { temperatureMessage } from '../../lib/input/messages';
import { likelierReading } from '../../lib/input/temperature';
import type { Recipe } from '../../lib/schema/recipe';
import { useApp, useFormat } from '../app/storeHooks';
import { Button } from '../ui/Button';
import { Card, Column } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import type { SectionProps } from './sectionProps';

export function unusualMessage(
  recipe: Recipe,
  tempC: number,
  t: TFunction,
  format: Format,
): string {
  const { min, max } = usualRange(recipe.stdTempC);
  return t('setup.unusual', {
    temperature: format.temperature(tempC),
    min: format.temperature(min),
    max: format.temperature(max),
  });
}

/** The sum behind each developer time, so that it can be checked against the maker's chart. */
function Arithmetic(
  props: Pick<SectionProps, 'recipe' | 'setup'> & { tempC: number },
): ReactElement {
  const { recipe, setup, tempC } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const sums = setup.steps.flatMap(({ step, standardSec: { value }, adjustedSec }) =>
    isCompensated(step) && value !== undefined && adjustedSec !== null
      ? [{ step, standardSec: value, adjustedSec }]
      : [],
  );
  const factor = format.factor(recipe.compFactor);

  return (
    <>
      {sums.map(({ step, standardSec, adjustedSec }) => (
        <Card key={step.id} gap="xs" accessible>
          <Text variant="small" tone="muted">
            {step.name}
          </Text>
          <Text variant="strong">
            {t(tempC === recipe.stdTempC ? 'setup.atStandard' : 'setup.arithmetic', {
              standardTime: formatDuration(standardSec),
              standard: format.temperature(recipe.stdTempC),
              time: formatDuration(adjustedSec),
              temperature: format.temperature(tempC),
            })}
          </Text>
          <Text variant="small" tone="muted">
            {recipe.compFactor === 1
              ? t('setup.notAdjusted', { factor })
              : t(tempC > recipe.stdTempC ? 'setup.warmer' : 'setup.cooler', { factor })}
          </Text>
        </Card>
      ))}
      {sums.some((sum) => risksUnevenDevelopment(sum.standardSec, sum.adjustedSec)) && (
        <Notice>{t('setup.uneven')}</Notice>
      )}
    </>
  );
}

export function TemperatureSection({ recipe, draft, setup, setDraft }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const scale = useApp((state) => state.settings.tempScale);
  const { value: tempC, problem } = setup.tempC;
  const likelier = likelierReading(draft.temperature ?? '', scale, recipe.stdTempC);
  const reading = likelier && format.degrees(likelier.amount, likelier.scale);
  const setTemperature = (temperature: string): void =>
    setDraft((before) => ({ ...before, temperature }));

  return (
    <Column>
      <TextField
        large
        label={t('setup.temperature')}
        // A unit typed into the field replaces the one beside it.
        unit={/[a-z℃℉]/i.test(draft.temperature ?? '') ? undefined : `°${scale}`}
        inputMode="decimal"
        value={draft.temperature ?? format.temperatureNumber(recipe.stdTempC)}
        onChangeText={setTemperature}
        error={problem && temperatureMessage(problem, t, format)}
        testID="setup-temperature"
      />
      {reading !== null && (
        <Button
          label={t('setup.didYouMean', { reading })}
          onPress={() => setTemperature(reading)}
        />
      )}
      {tempC !== undefined && setup.unusualTemperature && (
        <Notice kind="warning" testID="setup-warning">
          {unusualMessage(recipe, tempC, t, format)}
        </Notice>
      )}
      {tempC !== undefined && <Arithmetic recipe={recipe} setup={setup} tempC={tempC} />}
    </Column>
  );
}
