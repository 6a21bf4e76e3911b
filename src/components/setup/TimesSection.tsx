import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../lib/format';
import type { DurationProblem, DurationText } from '../../lib/input/duration';
import { speedsOf, withTimes } from '../../lib/recipes/speeds';
import type { Recipe, Step } from '../../lib/schema/recipe';
import { useApp, useFormat } from '../app/storeHooks';
import { useConfirm } from '../ui/DialogHost';
import { DurationInput } from '../ui/DurationInput';
import { Column, Row, Section } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';
import { useBusy } from '../ui/useBusy';
import type { SectionProps } from './sectionProps';
import { useGradually } from './useGradually';

interface StepProps extends DurationText, Pick<SectionProps, 'setDraft'> {
  readonly step: Step;
  readonly problem?: DurationProblem;
  readonly adjustedSec: number | null;
}

/** Its props are plain values, so that typing in one of 500 steps draws one. */
const StepTime = memo(function StepTime(props: StepProps): ReactElement {
  const { step, minutes, seconds, problem, adjustedSec, setDraft } = props;
  const { t } = useTranslation();
  const adjusted = adjustedSec !== null && adjustedSec !== step.durationSec;
  return (
    <Column gap="xs">
      <Text>{step.name}</Text>
      <Row>
        <Column grow>
          <DurationInput
            name={step.name}
            value={{ minutes, seconds }}
            onChange={(text) =>
              setDraft((draft) => ({
                ...draft,
                overrides: { ...draft.overrides, [step.id]: text },
              }))
            }
            invalid={problem !== undefined}
            testID="setup"
          />
        </Column>
        <Text
          variant="figure"
          tone={adjusted ? 'accent' : 'text'}
          testID="setup-adjusted"
          style={{ minWidth: 76, textAlign: 'right' }}
        >
          {adjustedSec === null ? '–' : formatDuration(adjustedSec)}
        </Text>
      </Row>
      <FieldError>{problem && t(`input.duration.${problem}`)}</FieldError>
    </Column>
  );
});

interface Props extends SectionProps {
  readonly onSaved: (recipe: Recipe) => void;
}

export function TimesSection({ recipe, draft, setup, setDraft, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const saveRecipe = useApp((state) => state.saveRecipe);
  const [saved, setSaved] = useState(false);
  const standard = useFormat().temperature(recipe.stdTempC);
  const { overrides } = setup;
  const speed = draft.exposureIndex;
  const steps = useGradually(setup.steps);

  const save = useBusy(async () => {
    const confirmed = await confirm({
      title: t('setup.saveTitle'),
      body: [
        t(recipe.builtIn ? 'setup.saveCopy' : 'setup.saveOwn', { standard }),
        ...(speed && speedsOf(recipe).length > 1 ? [t('setup.saveSpeed', { speed })] : []),
      ].join('\n'),
      confirm: t('common.save'),
    });
    const stored =
      confirmed && overrides && (await saveRecipe(withTimes(recipe, speed, overrides)));
    if (!stored) return;
    setSaved(true);
    onSaved(stored);
  });

  return (
    <Section title={t('setup.times')}>
      <Text variant="small" tone="muted">
        {t('setup.timesHint', { standard })}
      </Text>
      {steps.map(({ step, text, problem, time }) => (
        <StepTime
          key={step.id}
          step={step}
          {...text}
          problem={problem}
          adjustedSec={time?.step.durationSec ?? null}
          setDraft={setDraft}
        />
      ))}
      {overrides ? (
        <Notice action={{ label: t('setup.saveTimes'), onPress: save, testID: 'setup-save' }}>
          {t('setup.thisRunOnly')}
        </Notice>
      ) : (
        saved && <Notice>{t('setup.saved')}</Notice>
      )}
    </Section>
  );
}
