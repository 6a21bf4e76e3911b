import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isInTable, tableAgitation } from '../../lib/chemistry/compensation';
import { linesOf, risksUnevenDevelopment, type SumLine } from '../../lib/chemistry/stepTime';
import { formatDuration } from '../../lib/format';
import { agitationLine, sumLine } from '../../lib/recipes/wording';
import { useFormat } from '../app/storeHooks';
import { Card, Column } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import type { SectionProps } from './sectionProps';

/** Any more developer steps are worked out in the same way, and are listed under Times. */
const MOST_SHOWN = 4;

function Aside({ children }: { readonly children: string }): ReactElement {
  return (
    <Text variant="small" tone="muted">
      {children}
    </Text>
  );
}

/** The sum behind each developer time, so that it can be checked against the maker's chart. */
export function Arithmetic(props: SectionProps & { readonly tempC: number }): ReactElement | null {
  const { recipe, draft, setup, tempC } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const sums = setup.steps.flatMap(({ time }) =>
    time?.sum ? [{ step: time.step, lines: linesOf(time.sum) }] : [],
  );
  if (sums.length === 0) return null;
  const { stdTempC, table, compFactor } = recipe;
  const degrees = format.temperatureAmong([stdTempC, tempC]);
  const factor = format.factor(compFactor);

  function cause(line: SumLine): string {
    if (line.cause === 'speed') return t('recipe.ei', { speed: draft.exposureIndex });
    if (line.cause !== 'reuse' || !setup.chosen) return t(`recipe.causes.${line.cause}`);
    const { addedPercent, batch } = setup.chosen;
    return t('setup.reuse', {
      percent: format.percent(Math.round(addedPercent * 10) / 10),
      count: batch.rollsUsed,
      volume: format.volume(batch.volumeMl),
    });
  }
  function rule(): string {
    if (table)
      return t(isInTable(recipe, tempC) ? 'setup.byTable' : 'setup.beyondTable', {
        maker: table.maker,
        factor,
      });
    if (compFactor === 1) return t('setup.notAdjusted', { factor });
    return t(tempC > stdTempC ? 'setup.warmer' : 'setup.cooler', { factor });
  }

  return (
    <>
      <Card gap="xs">
        {sums.slice(0, MOST_SHOWN).map(({ step, lines }) => {
          const byTemperature = lines.find((line) => line.cause === 'temperature');
          return (
            <Column key={step.id} accessible style={{ gap: 0 }}>
              {sums.length > 1 && <Aside>{step.name}</Aside>}
              {lines
                .filter((line) => line !== byTemperature)
                .map((line) => (
                  <Text key={line.cause} variant="small">
                    {sumLine(cause(line), line, t)}
                  </Text>
                ))}
              <Text variant="strong">
                {t(byTemperature ? 'setup.arithmetic' : 'setup.atStandard', {
                  standardTime: byTemperature && formatDuration(byTemperature.fromSec),
                  standard: degrees(stdTempC),
                  time: formatDuration(step.durationSec),
                  temperature: degrees(tempC),
                })}
              </Text>
              {tableAgitation(recipe, step, tempC) && <Aside>{agitationLine(step, t)}</Aside>}
            </Column>
          );
        })}
        <Aside>{rule()}</Aside>
      </Card>
      {sums.some(({ lines }) => lines.some(risksUnevenDevelopment)) && (
        <Notice>{t('setup.uneven')}</Notice>
      )}
    </>
  );
}
