import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UNDILUTED } from '../../lib/chemistry/dilution';
import { volumeMessage } from '../../lib/input/messages';
import { limits } from '../../lib/limits';
import { useApp, useFormat } from '../app/storeHooks';
import { RecipeAdvice } from '../develop/RecipeAdvice';
import { Column, Row, Section } from '../ui/layout';
import { TextField } from '../ui/TextField';
import { Amounts } from './Amounts';
import type { SectionProps } from './sectionProps';

export function MixSection({ recipe, draft, setup, setDraft }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const volumeUnit = useApp((state) => state.settings.volumeUnit);
  const { tankMl, rolls, chosen } = setup;
  const poured = chosen?.readyMixed
    ? { dilution: UNDILUTED, minConcentrateMlPerRoll: null }
    : recipe;

  return (
    <Section title={`${t('setup.mix')} · ${format.dilution(recipe.dilution)}`}>
      <Row style={{ alignItems: 'flex-start' }}>
        <Column grow>
          <TextField
            label={t('setup.volume')}
            unit={volumeUnit}
            inputMode="decimal"
            value={draft.volume ?? format.volumeNumber(draft.tankMl)}
            onChangeText={(volume) => setDraft((before) => ({ ...before, volume }))}
            error={tankMl.problem && volumeMessage(tankMl.problem, limits.tankMl, t, format)}
            testID="setup-volume"
          />
        </Column>
        <Column grow>
          <TextField
            label={t('setup.rolls')}
            inputMode="numeric"
            value={draft.rolls}
            onChangeText={(text) => setDraft((before) => ({ ...before, rolls: text }))}
            error={rolls.problem && t('input.wholeNumber', limits.rolls)}
            testID="setup-rolls"
          />
        </Column>
      </Row>
      {!tankMl.problem && (
        <Amounts recipe={poured} tankMl={tankMl.value} rolls={rolls.value ?? 1} />
      )}
      <RecipeAdvice recipe={recipe} reuseAdded={!!chosen?.addedPercent} />
    </Section>
  );
}
