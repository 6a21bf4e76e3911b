import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Text } from './Text';

interface Props extends ViewProps {
  readonly gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  readonly grow?: boolean;
  readonly ref?: Ref<View>;
}

export function Column({ gap = 'sm', grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[{ gap: space[gap] }, grow && { flex: 1 }, style]} />;
}

export function Row({ gap = 'md', style, ...rest }: Props): ReactElement {
  return (
    <Column gap={gap} {...rest} style={[{ flexDirection: 'row', alignItems: 'center' }, style]} />
  );
}

export function Card({ style, ...rest }: Props): ReactElement {
  const backgroundColor = useTheme().colours.surface;
  return (
    <Column
      {...rest}
      style={[{ backgroundColor, borderRadius: radius, padding: space.md }, style]}
    />
  );
}

export function SectionTitle({ children }: { readonly children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="label" tone="accent">
      {children}
    </Text>
  );
}

export function Section({ title, children, ...rest }: Props & { title: string }): ReactElement {
  return (
    <Column gap="md" {...rest}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </Column>
  );
}

/** A name and its value on one line. */
export function Fact({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <Row accessible style={{ justifyContent: 'space-between', alignItems: 'flex-start' }}>
      <Text tone="muted" style={{ flexShrink: 1 }}>
        {name}
      </Text>
      <Text style={{ flexShrink: 1, textAlign: 'right' }}>{value}</Text>
    </Row>
  );
}
