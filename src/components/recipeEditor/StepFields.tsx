import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RecipeText } from '../../lib/forms/recipeForm';
import { stepSchema, type Step } from '../../lib/schema/recipe';
import { FormChoice, FormText } from '../forms/fields';
import { DurationInput } from '../ui/DurationInput';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';

export function StepFields({ index }: { readonly index: number }): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<RecipeText>();
  const path = `steps.${index}` as const;
  const { field, fieldState } = useController<RecipeText, `${typeof path}.durationSec`>({
    name: `${path}.durationSec`,
  });
  const seconds = (part: 'initialSec' | 'everySec' | 'forSec'): ReactElement => (
    <FormText
      name={`${path}.agitation.${part}`}
      label={t(`recipeEditor.${part}`)}
      unit={t('input.seconds')}
      inputMode="numeric"
    />
  );

  /** The name follows the kind until the user writes one. */
  function nameAfter(kind: Step['kind']): void {
    const { name, kind: before } = getValues(path);
    if (name !== '' && name !== t(`recipeEditor.kinds.${before}`)) return;
    setValue(`${path}.name`, kind === 'other' ? '' : t(`recipeEditor.kinds.${kind}`));
  }

  return (
    <>
      <FormChoice
        name={`${path}.kind`}
        label={t('recipeEditor.kind')}
        values={stepSchema.shape.kind.options}
        nameOf={(kind) => t(`recipeEditor.kinds.${kind}`)}
        onChange={nameAfter}
      />
      <Text variant="small" tone="muted">
        {t('recipeEditor.kindHint')}
      </Text>
      <FormText name={`${path}.name`} label={t('recipeEditor.stepName')} />
      <Column gap="xs">
        <Text aria-hidden variant="small" tone="muted">
          {t('recipeEditor.time')}
        </Text>
        <DurationInput
          name={t('recipeEditor.time')}
          value={field.value}
          onChange={field.onChange}
          invalid={fieldState.invalid}
          testID="step"
        />
        <FieldError>{fieldState.error?.message}</FieldError>
      </Column>
      {seconds('initialSec')}
      <Row style={{ alignItems: 'flex-start' }}>
        <Column grow>{seconds('everySec')}</Column>
        <Column grow>{seconds('forSec')}</Column>
      </Row>
    </>
  );
}
