import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDuration } from '../../lib/format';
import type { Run } from '../../lib/schema/run';
import { finishesAt, heldSec } from '../../lib/timer/describe';
import { useFormat } from '../app/storeHooks';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

/** Where the run stands as a whole. */
export function Progress({ run }: { readonly run: Run }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const end = finishesAt(run);
  const number = run.position.stepIndex + 1;
  const total = run.stepsSnapshot.length;
  const mayWait = run.betweenBaths === 'wait' && number < total;

  return (
    <Row style={styles.row}>
      <Text variant="small" tone="muted" numberOfLines={1}>
        {t('timer.stepOf', { number, total })}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={1} testID="timer-finish-time">
        {end === null
          ? t('timer.toGo', { time: formatDuration(heldSec(run)) })
          : t(mayWait ? 'timer.finishesAtEarliest' : 'timer.finishesAt', {
              time: format.time(end),
            })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
