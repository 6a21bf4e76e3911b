import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DateText, DilutionText } from '../../lib/forms/fields';
import { useApp } from '../app/storeHooks';
import { Button } from '../ui/Button';
import { Choice, type ChoiceProps } from '../ui/Choice';
import { Input } from '../ui/Input';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { FieldError, TextField } from '../ui/TextField';
import { ScaleOffer } from './ScaleOffer';
import { useField, type Bound } from './useField';

type Props<Form extends FieldValues, Value> = Bound<Form, Value> & { readonly label: string };

export function FormText<Form extends FieldValues>(
  props: Props<Form, string> & ComponentProps<typeof TextField>,
): ReactElement {
  const { control, name, onChangeText, ...input } = props;
  const { value, onChange, error } = useField<Form, string>({ control, name });
  return (
    <TextField
      {...input}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      error={error?.message}
    />
  );
}

export function FormTemperature<Form extends FieldValues>(
  props: Props<Form, string> & { readonly onChangeText?: () => void },
): ReactElement {
  const scale = useApp((state) => state.settings.tempScale);
  const { value, onChange } = useField<Form, string>(props);
  return (
    <Column>
      <FormText {...props} unit={`°${scale}`} inputMode="decimal" />
      <ScaleOffer text={value} onChange={onChange} />
    </Column>
  );
}

export function FormChoice<Form extends FieldValues, const Value>(
  props: Props<Form, NoInfer<Value>> &
    Pick<ChoiceProps<Value>, 'values' | 'nameOf'> & { onChange?: (value: Value) => void },
): ReactElement {
  const { value, onChange } = useField<Form, Value>(props);
  return (
    <Choice
      {...props}
      value={value}
      onChange={(chosen) => {
        props.onChange?.(chosen);
        onChange(chosen);
      }}
    />
  );
}

interface BoxesProps<Part extends string> {
  readonly label: string;
  readonly parts: readonly { part: Part; label: string; invalid: boolean }[];
  readonly value: Readonly<Record<Part, string>>;
  readonly onChange: (value: Readonly<Record<Part, string>>) => void;
  readonly inputMode: 'numeric' | 'decimal';
  /** A sign that stands between the boxes. */
  readonly joiner?: string;
  readonly error?: string;
}

/** One value that is typed in several boxes, with its error under all of them. */
function Boxes<Part extends string>(props: BoxesProps<Part>): ReactElement {
  const { label, value, onChange, inputMode, joiner } = props;
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Text aria-hidden>{label}</Text>
      <Row gap="sm" style={{ alignItems: 'flex-end' }}>
        {props.parts.map(({ part, ...box }, index) => (
          <Fragment key={part}>
            {joiner !== undefined && index > 0 && (
              <Text aria-hidden variant="figure" style={{ paddingBottom: 10 }}>
                {joiner}
              </Text>
            )}
            <Column gap="xs" grow>
              <Text aria-hidden variant="small" tone="muted">
                {box.label}
              </Text>
              <Input
                {...box}
                inputMode={inputMode}
                value={value[part]}
                onChangeText={(text) => onChange({ ...value, [part]: text })}
              />
            </Column>
          </Fragment>
        ))}
      </Row>
      <FieldError>{props.error}</FieldError>
    </Column>
  );
}

export function FormDilution<Form extends FieldValues>(
  props: Props<Form, DilutionText> & { readonly onChange?: () => void },
): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<Form, DilutionText>(props);
  const [twoPart, setTwoPart] = useState(false);
  if (value.a2 !== '' && !twoPart) setTwoPart(true);
  const labels = twoPart
    ? ([
        ['a', t('setup.part', { letter: 'A' })],
        ['a2', t('setup.part', { letter: 'B' })],
      ] as const)
    : ([['a', t('setup.concentrate')]] as const);
  const parts = [...labels, ['b', t('setup.water')] as const].map(([part, label]) => ({
    part,
    label,
    invalid: error?.[part] !== undefined,
  }));

  return (
    <Column gap="xs">
      <Boxes
        label={props.label}
        parts={parts}
        joiner="+"
        inputMode="decimal"
        value={value}
        onChange={(text) => {
          onChange(text);
          props.onChange?.();
        }}
        error={(error?.a ?? error?.a2 ?? error?.b)?.message}
      />
      {!twoPart && (
        <Button
          kind="bare"
          icon={Plus}
          label={t('form.secondConcentrate')}
          onPress={() => setTwoPart(true)}
          style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
        />
      )}
    </Column>
  );
}

export function FormDate<Form extends FieldValues>(props: Props<Form, DateText>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<Form, DateText>(props);
  const parts = (['year', 'month', 'day'] as const).map((part) => ({
    part,
    label: t(`form.parts.${part}`),
    invalid: error !== undefined,
  }));
  return (
    <Boxes
      label={props.label}
      parts={parts}
      inputMode="numeric"
      value={value}
      onChange={onChange}
      error={error?.message}
    />
  );
}
