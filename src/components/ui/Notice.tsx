import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const looks = {
  info: { icon: Info, tone: 'muted', edge: 'line' },
  warning: { icon: TriangleAlert, tone: 'accent', edge: 'accent' },
  error: { icon: CircleAlert, tone: 'danger', edge: 'danger' },
} as const;

interface Props {
  readonly kind?: keyof typeof looks;
  /** A string, or lines of `Text`. */
  readonly children: ReactNode;
  readonly action?: { readonly label: string; readonly onPress: () => void; testID?: string };
  readonly onDismiss?: () => void;
  readonly testID?: string;
}

/** A message that takes its own room and covers nothing. */
export function Notice({
  kind = 'info',
  children,
  action,
  onDismiss,
  testID,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colours, safelight } = useTheme();
  const { icon, tone, edge } = looks[kind];
  return (
    <View
      testID={testID}
      style={[
        styles.notice,
        { backgroundColor: colours.surface, borderColor: colours[safelight ? 'outline' : edge] },
      ]}
    >
      <View style={styles.message}>
        <Icon icon={icon} tone={tone} size={18} />
        <View style={styles.words}>
          {typeof children === 'string' ? (
            <Text
              variant="small"
              live={kind !== 'info'}
              role={kind === 'error' ? 'alert' : undefined}
            >
              {children}
            </Text>
          ) : (
            children
          )}
        </View>
        {onDismiss && (
          <Button
            kind="bare"
            layout="icon"
            icon={X}
            label={t('common.dismiss')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1, borderRadius: radius },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  words: { flex: 1, paddingVertical: space.sm },
  dismiss: { marginHorizontal: -space.sm },
  action: { marginHorizontal: space.sm, marginBottom: space.sm },
});
