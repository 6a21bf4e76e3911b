import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Missed, Run } from '../../lib/schema/run';
import { stepToStartAfresh } from '../../lib/timer/commands';
import { secondsSince } from '../../lib/timer/describe';
import { stepAt } from '../../lib/timer/position';
import { spanText } from '../../lib/timer/spanText';
import { useApp } from '../app/storeHooks';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const MOST_NAMES = 6;

function EndedAgo({ step, endedAt }: { step: string; endedAt: number }): ReactElement {
  const { t } = useTranslation();
  const sec = useApp(({ now }) => secondsSince(endedAt, now));
  return <Text variant="label">{t('timer.missed.ended', { step, time: spanText(sec, t) })}</Text>;
}

/** Says which steps ended while the app was away, and offers the next one afresh. */
export function MissedNotice({ run, missed }: { run: Run; missed: Missed }): ReactElement {
  const { t } = useTranslation();
  const command = useApp((state) => state.command);
  const afresh = stepToStartAfresh(run);
  const later = run.stepsSnapshot.slice(missed.stepIndex + 1, missed.lastIndex + 1);
  const names = later.slice(0, MOST_NAMES).map(({ name }) => name);
  const unnamed = later.length - names.length;
  const listed = names.join(t('timer.missed.separator'));
  const steps = unnamed > 0 ? t('timer.missed.more', { steps: listed, number: unnamed }) : listed;

  return (
    <Notice
      kind="warning"
      onDismiss={() => void command('dismissNotice')}
      action={
        afresh === null
          ? undefined
          : {
              label: t('timer.missed.afresh', { step: stepAt(run, afresh).name }),
              onPress: () => void command('startAfresh'),
              testID: 'timer-afresh',
            }
      }
      testID="timer-notice"
    >
      <EndedAgo step={stepAt(run, missed.stepIndex).name} endedAt={missed.endedAt} />
      <Text live variant="small">
        {later.length > 0 ? t('timer.missed.others', { steps }) : t('timer.missed.alone')}
      </Text>
    </Notice>
  );
}
