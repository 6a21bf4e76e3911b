import type { ReactElement } from 'react';

import { Input, type InputProps } from './Input';
import { Column } from './layout';
import { Text } from './Text';

export function FieldError({ children }: { readonly children?: string }): ReactElement | null {
  return children ? (
    <Text live variant="small" tone="danger">
      {children}
    </Text>
  ) : null;
}

interface Props extends Omit<InputProps, 'invalid'> {
  readonly error?: string;
}

export function TextField({ error, ...input }: Props): ReactElement {
  return (
    <Column gap="xs">
      <Text aria-hidden variant="small" tone="muted">
        {input.label}
      </Text>
      <Input {...input} invalid={error !== undefined} />
      <FieldError>{error}</FieldError>
    </Column>
  );
}
