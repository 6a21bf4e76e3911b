import type { ReactElement } from 'react';

import { limits } from '../../lib/limits';
import { Input, type InputProps } from './Input';

export function SearchInput(props: InputProps): ReactElement {
  return (
    <Input
      placeholder={props.label}
      inputMode="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={limits.nameLength}
      {...props}
    />
  );
}
