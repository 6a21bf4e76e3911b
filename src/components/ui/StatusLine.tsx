import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  readonly icon: LucideIcon;
  readonly children: string;
  /** Makes the line a button that puts the matter right. */
  readonly onPress?: () => void;
  readonly testID?: string;
}

/** Something about the device that lasts the whole run, in as little room as will do. */
export function StatusLine({ icon, children, onPress, testID }: Props): ReactElement {
  const content = (
    <>
      <Icon icon={icon} tone="accent" size={16} />
      <Text variant="small" tone={onPress ? 'accent' : 'muted'} style={styles.words}>
        {children}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable label={children} onPress={onPress} testID={testID} style={styles.line}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={styles.line}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius,
  },
  words: { flexShrink: 1 },
});
