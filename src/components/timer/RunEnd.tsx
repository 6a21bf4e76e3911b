import { StackActions } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../lib/format';
import type { Run } from '../../lib/schema/run';
import { secondsSince } from '../../lib/timer/describe';
import { isActive } from '../../lib/timer/position';
import { useApp, useAppStore, useFormat } from '../app/storeHooks';
import { whenNavigable } from '../navigation/navigationRef';
import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Card, Column, Fact, Row } from '../ui/layout';
import { Scroll } from '../ui/Scroll';
import { Text } from '../ui/Text';
import { useBusy } from '../ui/useBusy';
import { useCrowded } from './Messages';
import { UndoButton, useCanUndo } from './UndoButton';
import { useLightUp } from './useLightUp';

/** The screen after the last step, or after abandoning a run in safelight. */
export function RunEnd({ run, endedAt }: { run: Run; endedAt: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useAppStore();
  const lightUp = useLightUp();
  const closeRun = useApp((state) => state.closeRun);
  const endedToday = useApp(({ now }) => isSameDay(now, endedAt));
  const crowded = useCrowded();
  const canUndo = useCanUndo();
  const finished = run.position.state === 'finished';
  const skippedToEnd = canUndo || run.history.at(-1)?.at === endedAt;
  const time = format.time(endedAt);

  function openEntry(): void {
    whenNavigable((navigation) =>
      navigation.dispatch(StackActions.push('JournalEntry', { entryId: run.id })),
    );
    void closeRun();
  }
  const writeJournal = useBusy(async () => {
    const stored = await store.getState().addToJournal(run);
    // Undo may have brought the run back while the entry was being stored.
    if (stored && !isActive(store.getState().run)) lightUp(openEntry);
  });

  return (
    <>
      <Scroll style={styles.summary} contentContainerStyle={styles.content}>
        <Column gap="xs" style={styles.centred} testID={finished ? 'timer-finished' : undefined}>
          {!crowded && <Icon icon={finished ? CircleCheck : CircleStop} tone="accent" size={48} />}
          <Text live centred role="heading" variant={crowded ? 'heading' : 'title'}>
            {t(finished ? 'timer.finished' : 'timer.abandoned')}
          </Text>
          <Text centred tone="muted">
            {[run.film, run.developerName].filter(Boolean).join(' · ')}
          </Text>
          <Card style={styles.facts}>
            <Fact
              name={t('timer.endedAt')}
              value={endedToday ? time : `${format.date(endedAt)}, ${time}`}
            />
            {!crowded && (
              <>
                <Fact
                  name={t('timer.took')}
                  value={formatDuration(secondsSince(run.startedAt, endedAt))}
                />
                <Fact name={t('timer.temperature')} value={format.temperature(run.actualTempC)} />
              </>
            )}
          </Card>
        </Column>
      </Scroll>
      <Column gap="md">
        {/* Undo is where Skip was, so a second tap on Skip cannot close the run. */}
        <Row>
          <Button
            large
            label={t('common.done')}
            onPress={() => lightUp(closeRun)}
            testID="timer-done"
            style={styles.grow}
          />
          {/* Its place stays empty once it has gone, so that a late tap does not land on Done. */}
          {skippedToEnd && <View style={styles.grow}>{canUndo && <UndoButton />}</View>}
        </Row>
        {finished && (
          <Button
            large
            kind="primary"
            label={t('timer.journal')}
            onPress={writeJournal}
            testID="timer-journal"
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: 96 },
  content: { flexGrow: 1, justifyContent: 'center' },
  centred: { alignItems: 'center' },
  facts: { alignSelf: 'stretch', marginTop: space.md },
  grow: { flex: 1 },
});
