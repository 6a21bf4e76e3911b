import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isExhausted, namedBatches } from '../../lib/chemistry/batch';
import { useApp } from '../app/storeHooks';
import { BatchPicker } from '../chemicals/BatchPicker';
import { Column } from '../ui/layout';
import { Notice } from '../ui/Notice';
import type { SectionProps } from './sectionProps';

export function BatchSection({ draft, setup, setDraft }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const library = useApp((state) => state.library);
  if (library.batches.length === 0) return null;
  const batch = library.batches.find(({ id }) => id === draft.batchId);
  const overCapacity =
    batch && batch.rollsUsed + (setup.rolls.value ?? 1) > (batch.capacityRolls ?? Infinity);

  return (
    <Column>
      <BatchPicker
        chosen={namedBatches(library).find(({ id }) => id === draft.batchId) ?? null}
        onChange={(picked) => setDraft((before) => ({ ...before, batchId: picked?.id ?? null }))}
      />
      {overCapacity && (
        <Notice kind="warning">
          {t(isExhausted(batch) ? 'batches.exhaustedWarning' : 'batches.overCapacity')}
        </Notice>
      )}
    </Column>
  );
}
