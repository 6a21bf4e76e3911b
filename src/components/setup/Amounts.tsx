import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUndiluted, mix, shortage } from '../../lib/chemistry/dilution';
import { plainSpaces } from '../../lib/format';
import { limits } from '../../lib/limits';
import type { Recipe } from '../../lib/schema/recipe';
import { useApp, useFormat } from '../app/storeHooks';
import { Card, Column, Row } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface Props {
  readonly recipe: Pick<Recipe, 'dilution' | 'minConcentrateMlPerRoll'>;
  readonly tankMl: number;
  readonly rolls: number;
}

/** What to measure out. */
export function Amounts({ recipe, tankMl, rolls }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useApp((state) => state.settings.volumeUnit);
  const { concentrate, second, water } = mix(tankMl, recipe.dilution, unit);
  const short = shortage(recipe, { tankMl, rolls, unit });
  const alone = t(isUndiluted(recipe.dilution) ? 'setup.workingSolution' : 'setup.concentrate');
  const parts = second
    ? [
        { ...concentrate, name: t('setup.part', { letter: 'A' }), suffix: '' },
        { ...second, name: t('setup.part', { letter: 'B' }), suffix: '-b' },
      ]
    : [{ ...concentrate, name: alone, suffix: '' }];
  const readouts = [
    ...parts.map((part) => ({ ...part, testID: `setup-concentrate${part.suffix}` })),
    { name: t('setup.water'), rounded: water, testID: 'setup-water' },
  ];

  return (
    <>
      <Card>
        <Row style={{ alignItems: 'flex-end' }}>
          {readouts.map(({ name, rounded, testID }) => (
            <Column key={testID} grow accessible style={{ gap: 0 }}>
              <Text variant="small" tone="muted">
                {name}
              </Text>
              <Text variant={second ? 'figure' : 'display'} testID={testID}>
                {plainSpaces(format.measure(rounded))}
              </Text>
            </Column>
          ))}
        </Row>
        {parts
          .filter(({ roundingMatters }) => roundingMatters)
          .map(({ name, exactMl, suffix }) => (
            <Row key={suffix} accessible>
              <Text variant="small" style={{ flex: 1 }}>
                {t('setup.exact', { name })}
              </Text>
              <Text variant="figure" tone="accent" testID={`setup-exact${suffix}`}>
                {plainSpaces(format.exactMl(exactMl, 1, 1))}
              </Text>
            </Row>
          ))}
      </Card>
      {short && (
        <Notice kind="warning">
          {[
            t('setup.tooLittle', {
              count: rolls,
              needed: format.exactMl(short.neededMl, 2),
              volume: format.volumeRange({ ...limits.tankMl, min: short.enoughMl }).min,
            }),
            t('setup.holds', { held: format.exactMl(short.heldMl, 1) }),
          ].join(' ')}
        </Notice>
      )}
    </>
  );
}
