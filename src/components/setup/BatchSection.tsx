import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { namedBatches } from '../../lib/chemistry/batch';
import { MOST_ROLLS_PER_LITRE } from '../../lib/chemistry/reuse';
import type { Batch } from '../../lib/schema/chemical';
import { useApp, useFormat } from '../app/storeHooks';
import { BatchPicker } from '../chemicals/BatchPicker';
import { batchState } from '../chemicals/batchWording';
import { Button } from '../ui/Button';
import { Card, Column, Row } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { useMark } from '../ui/scroller';
import { Text } from '../ui/Text';
import type { SectionProps } from './sectionProps';

function Reuse({
  batch,
  setDraft,
}: Pick<SectionProps, 'setDraft'> & { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const volume = useFormat().volume(batch.volumeMl);
  const setBatchReused = useApp((state) => state.setBatchReused);
  const [changing, setChanging] = useState(false);
  const mark = useMark();

  function answer(reused: boolean): void {
    setChanging(false);
    setDraft((before) => ({ ...before, reused }));
    void setBatchReused(batch.id, reused);
  }

  return batch.reused === null || changing ? (
    <Card ref={mark}>
      <Text live>{t('batches.reuseQuestion', { volume })}</Text>
      <Button
        label={t('batches.reuse.yes')}
        onPress={() => answer(true)}
        testID="setup-reuse-yes"
      />
      <Button label={t('batches.reuse.no')} onPress={() => answer(false)} testID="setup-reuse-no" />
    </Card>
  ) : (
    <Row>
      <Text variant="small" tone="muted" style={{ flex: 1 }}>
        {t(batch.reused ? 'batches.isReused' : 'batches.isFresh')}
      </Text>
      <Button label={t('batches.change')} onPress={() => setChanging(true)} />
    </Row>
  );
}

export function BatchSection({ setup: { chosen }, setDraft }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const library = useApp((state) => state.library);
  if (library.batches.length === 0) return null;

  return (
    <Column>
      <BatchPicker
        chosen={namedBatches(library).find(({ id }) => id === chosen?.batch.id) ?? null}
        detail={chosen ? batchState(chosen.batch, t, format) : undefined}
        onChange={(picked) =>
          setDraft((before) => ({ ...before, batchId: picked?.id ?? null, reused: null }))
        }
      />
      {chosen && (chosen.reuseMatters || chosen.readyMixed) && (
        <Reuse key={chosen.batch.id} batch={chosen.batch} setDraft={setDraft} />
      )}
      {chosen?.warnings.map((warning) => (
        <Notice key={warning} kind="warning">
          {t(`batches.warnings.${warning}`, { most: MOST_ROLLS_PER_LITRE })}
        </Notice>
      ))}
    </Column>
  );
}
