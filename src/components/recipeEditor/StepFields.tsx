import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RecipeText } from '../../lib/forms/recipeForm';
import type { DurationText } from '../../lib/input/duration';
import { stepSchema, type Step } from '../../lib/schema/recipe';
import { FormChoice, FormText } from '../forms/fields';
import { useField } from '../forms/useField';
import { AS_TYPED } from '../forms/useRecordForm';
import { DurationInput } from '../ui/DurationInput';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';

export function StepFields({ index }: { readonly index: number }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<RecipeText>();
  const path = `steps.${index}` as const;
  const time = useField<RecipeText, DurationText>({ control, name: `${path}.durationSec` });
  const stays = useField<RecipeText, boolean>({ control, name: `${path}.staysInBath` });
  const seconds = (part: 'initialSec' | 'everySec' | 'forSec'): ReactElement => (
    <FormText
      control={control}
      name={`${path}.agitation.${part}`}
      label={t(`recipeEditor.${part}`)}
      unit={t('input.seconds')}
      inputMode="numeric"
    />
  );

  /** The name follows the kind until the user writes one. */
  function nameAfter(kind: Step['kind']): void {
    const { name, kind: before } = getValues(path);
    const given = [
      '',
      t(`recipeEditor.kinds.${before}`),
      ...Object.values(t('recipe.stepNames', { returnObjects: true })),
    ];
    if (kind === before || !given.includes(name)) return;
    setValue(`${path}.name`, kind === 'other' ? '' : t(`recipeEditor.kinds.${kind}`));
  }

  /** The same bath holds the same chemical, and follows the temperature in the same way. */
  function markStaying(on: boolean): void {
    stays.onChange(on);
    if (!on) return;
    const { kind } = getValues(`steps.${index - 1}`);
    nameAfter(kind);
    setValue(`${path}.kind`, kind, AS_TYPED);
  }

  return (
    <>
      <FormChoice
        control={control}
        name={`${path}.kind`}
        label={t('recipeEditor.kind')}
        values={stepSchema.shape.kind.options}
        nameOf={(kind) => t(`recipeEditor.kinds.${kind}`)}
        onChange={nameAfter}
      />
      <Text variant="small" tone="muted">
        {t('recipeEditor.kindHint')}
      </Text>
      <FormText control={control} name={`${path}.name`} label={t('recipeEditor.stepName')} />
      <Column gap="xs">
        <Text aria-hidden variant="small" tone="muted">
          {t('recipeEditor.time')}
        </Text>
        <DurationInput
          name={t('recipeEditor.time')}
          value={time.value}
          onChange={time.onChange}
          invalid={time.error !== undefined}
          testID="step"
        />
        <FieldError>{time.error?.message}</FieldError>
      </Column>
      {index > 0 && (
        <Toggle
          label={t('recipe.staysInBath')}
          hint={t('recipeEditor.staysHint')}
          value={stays.value}
          onChange={markStaying}
          testID="step-stays"
        />
      )}
      {seconds('initialSec')}
      <Row style={{ alignItems: 'flex-start' }}>
        <Column grow>{seconds('everySec')}</Column>
        <Column grow>{seconds('forSec')}</Column>
      </Row>
    </>
  );
}
