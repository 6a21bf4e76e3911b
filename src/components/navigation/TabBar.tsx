import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Scan from 'lucide-react-native/icons/scan';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { columnWidth } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const tabs = [
  { route: 'Develop', name: 'develop', icon: Timer },
  { route: 'Scan', name: 'scan', icon: Scan },
  { route: 'Photos', name: 'photos', icon: Images },
  { route: 'More', name: 'more', icon: Ellipsis },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <View style={{ backgroundColor: colours.surface, paddingBottom: insets.bottom }}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ route, name, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const tone = selected ? 'accent' : 'muted';
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={selected}
              label={label}
              onPress={() => navigation.navigate(route)}
              testID={`tab-${name}`}
              style={[styles.tab, { borderColor: selected ? colours.accent : colours.surface }]}
            >
              <Icon icon={icon} tone={tone} />
              <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', width: '100%', maxWidth: columnWidth, alignSelf: 'center' },
  tab: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderTopWidth: 2,
  },
});
