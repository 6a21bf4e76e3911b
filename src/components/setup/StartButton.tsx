import { StackActions, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { formatDuration } from '../../lib/format';
import { limits } from '../../lib/limits';
import type { RunPlan } from '../../lib/timer/commands';
import { isActive, stepAt } from '../../lib/timer/position';
import { useAppStore, useFormat } from '../app/storeHooks';
import { Button } from '../ui/Button';
import type { Question } from '../ui/Dialog';
import { useConfirm } from '../ui/DialogHost';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';
import { useBusy } from '../ui/useBusy';
import type { SectionProps } from './sectionProps';
import { unusualWording } from './TemperatureSection';

interface Props extends SectionProps {
  /** Scrolls to what stands in the way. */
  readonly showObstacle: () => void;
}

export function StartButton({ recipe, setup, showObstacle }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const format = useFormat();
  const confirm = useConfirm();
  const { value: plan, problem } = setup.plan;

  function questionsBefore({ actualTempC }: RunPlan): Question[] {
    const { run } = store.getState();
    const questions: Question[] = [];
    if (setup.unusualTemperature) {
      questions.push({
        ...unusualWording(recipe, actualTempC, t, format),
        confirm: t('setup.startAnyway'),
      });
    }
    if (run && isActive(run)) {
      questions.push({
        title: t('setup.replaceTitle'),
        body: t('setup.replaceBody', { film: run.film }),
        confirm: t('setup.replace'),
        destructive: true,
      });
    }
    return questions;
  }

  const start = useBusy(async () => {
    if (!plan) return;
    Keyboard.dismiss();
    for (const question of questionsBefore(plan)) {
      if (!(await confirm(question))) return;
    }
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Develop' }));
    await store.getState().beginRun(plan);
  });

  const first = plan && stepAt(plan, 0);
  return (
    <>
      {problem && (
        <StatusLine icon={CircleAlert} onPress={showObstacle}>
          {t(`setup.blocked.${problem}`, { days: limits.runDays })}
        </StatusLine>
      )}
      {typeof plan?.betweenBaths === 'number' && plan.betweenBaths > 0 && (
        <Text centred variant="small">
          {t('during.tapThenPour')}
        </Text>
      )}
      <Button
        large
        kind="primary"
        label={
          first
            ? t('setup.startWith', { step: first.name, time: formatDuration(first.durationSec) })
            : t('setup.start')
        }
        disabled={!plan}
        onPress={start}
        testID="setup-start"
      />
    </>
  );
}
