import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { speedsOf } from '../../lib/recipes/speeds';
import { atSpeed } from '../../lib/setup';
import { Choice } from '../ui/Choice';
import type { SectionProps } from './sectionProps';

export function SpeedChoice({ recipe, draft, setDraft }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const speeds = speedsOf(recipe);
  return speeds.length === 1 ? null : (
    <Choice
      label={t('recipe.exposureIndex')}
      values={speeds}
      nameOf={(speed) => String(speed ?? t('recipe.boxSpeed'))}
      value={draft.exposureIndex}
      onChange={(speed) => setDraft((before) => atSpeed(before, recipe, speed))}
      testID="setup-speed"
    />
  );
}
