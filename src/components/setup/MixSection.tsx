import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { mix, volumeHolding } from '../../lib/chemistry/dilution';
import { volumeMessage } from '../../lib/input/messages';
import { limits } from '../../lib/limits';
import { exactMl } from '../../lib/recipes/wording';
import type { Recipe } from '../../lib/schema/recipe';
import { useApp, useFormat } from '../app/storeHooks';
import { RecipeAdvice } from '../develop/RecipeAdvice';
import { Card, Column, Row, Section } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import type { SectionProps } from './sectionProps';

function Amount(props: { name: string; amount: string; testID: string }): ReactElement {
  return (
    <Column grow accessible style={{ gap: 0 }}>
      <Text variant="small" tone="muted">
        {props.name}
      </Text>
      <Text variant="display" testID={props.testID}>
        {props.amount}
      </Text>
    </Column>
  );
}

function Amounts(props: { recipe: Recipe; tankMl: number; rolls: number }): ReactElement {
  const { recipe, tankMl, rolls } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useApp((state) => state.settings.volumeUnit);
  const { concentrate, water, concentrateMl, roundingMatters } = mix(tankMl, recipe.dilution, unit);
  const neededMl = (recipe.minConcentrateMlPerRoll ?? 0) * rolls;
  const enough = { min: volumeHolding(neededMl, recipe.dilution), max: limits.tankMl.max };

  return (
    <>
      <Card>
        <Row>
          <Amount
            name={t('setup.concentrate')}
            amount={format.measure(concentrate)}
            testID="setup-concentrate"
          />
          <Amount name={t('setup.water')} amount={format.measure(water)} testID="setup-water" />
        </Row>
        {roundingMatters && (
          <Row accessible>
            <Text variant="small" style={{ flex: 1 }}>
              {t('setup.exact')}
            </Text>
            <Text variant="figure" tone="accent" testID="setup-exact">
              {`${format.number(concentrateMl, 1, 1)} ml`}
            </Text>
          </Row>
        )}
      </Card>
      {concentrateMl < neededMl && (
        <Notice kind="warning">
          {t('setup.tooLittle', {
            count: rolls,
            needed: exactMl(neededMl, format),
            volume: format.volumeRange(enough).min,
          })}
        </Notice>
      )}
    </>
  );
}

export function MixSection({ recipe, draft, setup, setDraft }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { volumeUnit, tankMl: rememberedMl } = useApp((state) => state.settings);
  const { tankMl, rolls } = setup;

  return (
    <Section title={`${t('setup.mix')} · ${format.dilution(recipe.dilution)}`}>
      <Row style={{ alignItems: 'flex-start' }}>
        <Column grow>
          <TextField
            label={t('setup.volume')}
            unit={volumeUnit}
            inputMode="decimal"
            value={draft.volume ?? format.volumeNumber(rememberedMl)}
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
        <Amounts recipe={recipe} tankMl={tankMl.value} rolls={rolls.value ?? 1} />
      )}
      <RecipeAdvice recipe={recipe} />
    </Section>
  );
}
