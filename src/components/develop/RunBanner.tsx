import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCountdown } from '../../lib/format';
import { countdown, prompt } from '../../lib/timer/describe';
import { isActive, stepAt } from '../../lib/timer/position';
import { useApp, useRun } from '../app/storeHooks';
import { radius, space, target } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Banner(): ReactElement | null {
  const { t } = useTranslation();
  const setTimerOpen = useApp((state) => state.setTimerOpen);
  const shown = useRun((run, now) => {
    if (!isActive(run)) return { title: t('timer.finished'), detail: run.film, time: '' };
    const { kind } = prompt(run, now);
    const step = stepAt(run, run.position.stepIndex).name;
    return {
      title: step,
      detail: kind === 'rest' || kind === 'stand' ? run.film : t(`timer.prompts.${kind}`, { step }),
      time: formatCountdown(countdown(run, now)),
    };
  });
  if (!shown) return null;

  return (
    <Touchable
      label={`${t('develop.openTimer')}: ${shown.title}, ${shown.detail}`}
      onPress={() => setTimerOpen(true)}
      fill="accentFill"
      pressedFill="accentFillPressed"
      testID="run-banner"
      style={styles.banner}
    >
      <View style={styles.words}>
        <Text variant="strong" tone="onAccentFill" numberOfLines={1}>
          {shown.title}
        </Text>
        <Text variant="small" tone="onAccentFill" numberOfLines={1}>
          {shown.detail}
        </Text>
      </View>
      <Text variant="display" tone="onAccentFill">
        {shown.time}
      </Text>
      <Icon icon={ChevronRight} tone="onAccentFill" />
    </Touchable>
  );
}

/** The way back to a run. It does not tick behind the timer. */
export function RunBanner(): ReactElement | null {
  return useApp((state) => state.timerOpen) ? null : <Banner />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: target.timer,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius,
  },
  words: { flex: 1 },
});
