import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { namedBatches, type NamedBatch } from '../../lib/chemistry/batch';
import { useApp, useFormat } from '../app/storeHooks';
import { Picker } from '../ui/Picker';
import { batchName, batchStates } from './batchWording';

interface Props {
  readonly chosen: NamedBatch | null;
  readonly detail?: string;
  readonly onChange: (batch: NamedBatch | null) => void;
}

/** Shows nothing to someone who keeps no batches. */
export function BatchPicker({ chosen, detail, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const library = useApp((state) => state.library);
  if (library.batches.length === 0 && !chosen) return null;
  const states = batchStates(library.batches, t, format);

  return (
    <Picker
      label={t('batches.batch')}
      chosen={chosen ? batchName(chosen, format) : undefined}
      detail={detail}
      options={namedBatches(library).map((value) => ({
        value,
        title: batchName(value, format),
        detail: states.get(value.id),
      }))}
      onChange={onChange}
      testID="batch-picker"
    />
  );
}
