import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUndiluted } from '../../lib/chemistry/dilution';
import { formatDuration, plainSpaces } from '../../lib/format';
import { agitationLine } from '../../lib/recipes/wording';
import type { Recipe } from '../../lib/schema/recipe';
import { totalSec } from '../../lib/timer/describe';
import { Page } from '../app/Page';
import { useApp, useFormat } from '../app/storeHooks';
import { Button } from '../ui/Button';
import { Card, Column, Fact, Row, Section } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Scroll } from '../ui/Scroll';
import { Text } from '../ui/Text';
import { useBusy } from '../ui/useBusy';
import { RecipeAdvice } from './RecipeAdvice';
import { RecipeGone } from './RecipeGone';
import { useRecipe } from './recipeHooks';

function Figures({ recipe }: { readonly recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { exposureIndex, dilution, compFactor, table, reusePercent } = recipe;
  const strength = isUndiluted(dilution) ? `, ${t('recipe.undiluted')}` : '';
  return (
    <Card>
      {(exposureIndex !== null || recipe.builtIn) && (
        <Fact
          name={t('recipe.exposureIndex')}
          value={exposureIndex === null ? t('recipe.boxSpeed') : String(exposureIndex)}
        />
      )}
      <Fact name={t('recipe.dilution')} value={format.dilution(dilution) + strength} />
      <Fact
        name={t('recipe.standardTemperature')}
        value={plainSpaces(format.temperature(recipe.stdTempC))}
      />
      <Fact
        name={t('recipe.factor')}
        value={t(compFactor === 1 ? 'recipe.factorNone' : 'recipe.factorValue', {
          factor: format.factor(compFactor),
        })}
      />
      {!!reusePercent && (
        <Fact
          name={t('recipe.causes.reuse')}
          value={t('recipe.reuseValue', { percent: format.percent(reusePercent) })}
        />
      )}
      {table && (
        <Text variant="small" tone="muted">
          {t(table.agitation ? 'recipe.tableWithAgitation' : 'recipe.table', {
            maker: table.maker,
          })}
        </Text>
      )}
    </Card>
  );
}

function OtherSpeeds({ recipe }: { readonly recipe: Recipe }): ReactElement | null {
  const { t } = useTranslation();
  const others = recipe.speeds.filter(([speed]) => speed !== recipe.exposureIndex);
  return others.length === 0 ? null : (
    <Section title={t('recipe.otherSpeeds')} gap="xs">
      {others.map(([speed, sec]) => (
        <Fact key={speed} name={t('recipe.ei', { speed })} value={formatDuration(sec)} />
      ))}
    </Section>
  );
}

function Steps({ recipe }: { readonly recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('recipe.steps')}>
      {recipe.steps.map((step) => (
        <Row key={step.id} accessible>
          <Column grow style={{ gap: 0 }}>
            <Text variant="strong">{step.name}</Text>
            <Text variant="small" tone="muted">
              {(step.staysInBath ? `${t('recipe.staysInBath')}\n` : '') + agitationLine(step, t)}
            </Text>
          </Column>
          <Text variant="figure" testID="recipe-step-time">
            {formatDuration(step.durationSec)}
          </Text>
        </Row>
      ))}
      <Fact name={t('recipe.total')} value={formatDuration(totalSec(recipe.steps))} />
    </Section>
  );
}

type Props = StaticScreenProps<{ recipeId: string; justCopied?: boolean }>;

export function RecipeScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recipe = useRecipe(params.recipeId);
  const duplicateRecipe = useApp((state) => state.duplicateRecipe);
  const duplicate = useBusy(async () => {
    const copy = recipe && (await duplicateRecipe(recipe));
    if (copy) {
      navigation.dispatch(StackActions.replace('Recipe', { recipeId: copy.id, justCopied: true }));
    }
  });
  if (!recipe) return <RecipeGone />;

  return (
    <Page
      title={t(recipe.builtIn ? 'develop.builtIn' : 'develop.mine')}
      action={
        !recipe.builtIn && (
          <Button
            label={t('common.edit')}
            onPress={() => navigation.navigate('RecipeEditor', { recipeId: recipe.id })}
            testID="recipe-edit"
          />
        )
      }
      footer={
        <Button
          large
          kind="primary"
          label={t('recipe.start')}
          onPress={() => navigation.navigate('Setup', { recipeId: recipe.id })}
          testID="recipe-start"
        />
      }
    >
      <Scroll padded>
        <Column gap="md">
          {params.justCopied && <Notice>{t('recipe.copy')}</Notice>}
          <Column gap="xs">
            <Text variant="title">{recipe.film}</Text>
            {recipe.developerName !== '' && <Text tone="muted">{recipe.developerName}</Text>}
          </Column>
          <Figures recipe={recipe} />
          <RecipeAdvice recipe={recipe} />
        </Column>
        <Steps recipe={recipe} />
        <OtherSpeeds recipe={recipe} />
        {recipe.notes !== '' && (
          <Section title={t('form.notes')} gap="xs">
            <Text>{recipe.notes}</Text>
          </Section>
        )}
        {recipe.sources.length > 0 && (
          <Section title={t(recipe.builtIn ? 'recipe.sources' : 'recipe.basedOn')} gap="xs">
            <Text variant="small" tone="muted">
              {recipe.sources.join('\n')}
            </Text>
          </Section>
        )}
        <Button label={t('recipe.duplicate')} onPress={duplicate} testID="recipe-duplicate" />
      </Scroll>
    </Page>
  );
}
