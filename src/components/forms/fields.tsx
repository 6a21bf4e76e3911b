import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DateText } from '../../lib/forms/fields';
import { useApp } from '../app/storeHooks';
import { Choice, type ChoiceProps } from '../ui/Choice';
import { Input } from '../ui/Input';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { FieldError, TextField } from '../ui/TextField';

/** `name` is the field's path in the form around it. */
interface Named {
  readonly name: string;
  readonly label: string;
}

export function FormText({
  name,
  ...input
}: Named & ComponentProps<typeof TextField>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      {...input}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        input.onChangeText?.(text);
      }}
      error={fieldState.error?.message}
    />
  );
}

export function FormTemperature(props: Named): ReactElement {
  const scale = useApp((state) => state.settings.tempScale);
  return <FormText {...props} unit={`°${scale}`} inputMode="decimal" />;
}

export function FormChoice<Value>(
  props: Named &
    Pick<ChoiceProps<Value>, 'values' | 'nameOf'> & { onChange?: (value: Value) => void },
): ReactElement {
  const { field } = useController({ name: props.name });
  return (
    <Choice
      {...props}
      value={field.value}
      onChange={(value) => {
        props.onChange?.(value);
        field.onChange(value);
      }}
    />
  );
}

export function FormDilution({ name, label }: Named): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Text aria-hidden>{label}</Text>
      <Row style={{ alignItems: 'flex-start' }}>
        <Column grow>
          <FormText name={`${name}.a`} label={t('setup.concentrate')} inputMode="decimal" />
        </Column>
        <Text aria-hidden variant="figure" style={{ paddingTop: 32 }}>
          +
        </Text>
        <Column grow>
          <FormText name={`${name}.b`} label={t('setup.water')} inputMode="decimal" />
        </Column>
      </Row>
    </Column>
  );
}

export function FormDate({ name, label }: Named): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<string, DateText>>({ name });
  const date = field.value as DateText;
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Text aria-hidden>{label}</Text>
      <Row gap="sm">
        {(['year', 'month', 'day'] as const).map((part) => (
          <Column key={part} gap="xs" grow>
            <Text aria-hidden variant="small" tone="muted">
              {t(`form.parts.${part}`)}
            </Text>
            <Input
              label={t(`form.parts.${part}`)}
              inputMode="numeric"
              value={date[part]}
              onChangeText={(text) => field.onChange({ ...date, [part]: text })}
              invalid={fieldState.invalid}
            />
          </Column>
        ))}
      </Row>
      <FieldError>{fieldState.error?.message}</FieldError>
    </Column>
  );
}
