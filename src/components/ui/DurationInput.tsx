import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DurationText } from '../../lib/input/duration';
import { Input } from './Input';
import { Column, Row } from './layout';

interface Props {
  /** What the time belongs to, for screen readers. */
  readonly name: string;
  readonly value: DurationText;
  readonly onChange: (value: DurationText) => void;
  readonly invalid?: boolean;
  /** The boxes get this with "-minutes" and "-seconds". */
  readonly testID: string;
}

export function DurationInput({ name, value, onChange, invalid, testID }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      {(['minutes', 'seconds'] as const).map((part) => (
        <Column key={part} grow>
          <Input
            label={t(`input.${part}Of`, { name })}
            unit={t(`input.${part}`)}
            inputMode="numeric"
            value={value[part]}
            onChangeText={(text) => onChange({ ...value, [part]: text })}
            invalid={invalid}
            testID={`${testID}-${part}`}
          />
        </Column>
      ))}
    </Row>
  );
}
