import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { linesOf } from '../../lib/chemistry/stepTime';
import { formatDuration, plainSpaces } from '../../lib/format';
import { sumLine } from '../../lib/recipes/wording';
import type { AsRun } from '../../lib/schema/journal';
import { useFormat } from '../app/storeHooks';
import { Card, Column, Fact, Section } from '../ui/layout';
import { Text } from '../ui/Text';

function Step({
  step,
  speed,
}: {
  step: AsRun['steps'][number];
  speed: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const [name, sec, sum] = step;
  const lines = sum ? linesOf(sum) : [];
  const plannedSec = lines.at(-1)?.toSec ?? sum?.recipe ?? sec;
  const said = lines.map((line) =>
    sumLine(
      line.cause === 'speed' ? t('recipe.ei', { speed }) : t(`recipe.causes.${line.cause}`),
      line,
      t,
    ),
  );
  if (plannedSec !== sec) {
    said.push(sumLine(t('recipe.causes.extended'), { fromSec: plannedSec, toSec: sec }, t));
  }
  return (
    <Column style={{ gap: 0 }}>
      <Fact name={name} value={formatDuration(sec)} />
      {said.length > 0 && (
        <Text variant="small" tone="muted">
          {said.join('\n')}
        </Text>
      )}
    </Column>
  );
}

/** How a run developed the film. It is a record of what happened, and cannot be edited. */
export function AsRunCard({ asRun }: { readonly asRun: AsRun }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { exposureIndex, dilution, tankMl, rolls, steps } = asRun;
  return (
    <Section title={t('journal.asRun')}>
      <Card>
        {exposureIndex !== null && (
          <Fact name={t('recipe.exposureIndex')} value={String(exposureIndex)} />
        )}
        {dilution && <Fact name={t('recipe.dilution')} value={format.dilution(dilution)} />}
        <Fact name={t('setup.volume')} value={plainSpaces(format.volume(tankMl))} />
        <Fact name={t('setup.rolls')} value={String(rolls)} />
      </Card>
      <Card>
        {steps.map((step, index) => (
          <Step key={index} step={step} speed={exposureIndex} />
        ))}
      </Card>
    </Section>
  );
}
