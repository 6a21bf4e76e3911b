import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { plainSpaces } from '../../lib/format';
import { likelierReading } from '../../lib/input/temperature';
import { useApp, useFormat } from '../app/storeHooks';
import { Button } from '../ui/Button';

interface Props {
  readonly text: string;
  readonly onChange: (text: string) => void;
}

/** Corrects a temperature that was plainly typed in the other scale. Otherwise it shows nothing. */
export function ScaleOffer({ text, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const scale = useApp((state) => state.settings.tempScale);
  const likelier = likelierReading(text, scale);
  if (!likelier) return null;
  const reading = plainSpaces(format.degrees(likelier.amount, likelier.scale));
  return <Button label={t('setup.didYouMean', { reading })} onPress={() => onChange(reading)} />;
}
