import type { ReactElement } from 'react';

import { Input, type InputProps } from './Input';
import { Column } from './layout';
import { useMark } from './scroller';
import { Text } from './Text';

function ShownError({ children }: { readonly children: string }): ReactElement {
  return (
    <Column ref={useMark()}>
      <Text live variant="small" tone="danger">
        {children}
      </Text>
    </Column>
  );
}

/** The page around it can scroll to it. */
export function FieldError({ children }: { readonly children?: string }): ReactElement | null {
  return children ? <ShownError>{children}</ShownError> : null;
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
