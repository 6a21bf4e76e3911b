import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../lib/format';
import { blankStep, stepText, type RecipeText } from '../../lib/forms/recipeForm';
import { readDuration } from '../../lib/input/duration';
import { limits } from '../../lib/limits';
import { partedFromBath } from '../../lib/recipes/revise';
import { useApp } from '../app/storeHooks';
import { AS_TYPED } from '../forms/useRecordForm';
import { Button } from '../ui/Button';
import { Card, Column, Row, Section } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { useStaysPut } from '../ui/scroller';
import { Text } from '../ui/Text';
import { StepFields } from './StepFields';

interface Props {
  /** One step is open at a time, which keeps a recipe of 500 quick to edit. */
  readonly open: number;
  readonly setOpen: (index: number) => void;
}

const ClosedStep = memo(function ClosedStep(
  props: Pick<Props, 'setOpen'> & { index: number; title: string; detail: string; note?: string },
): ReactElement {
  return (
    <ListRow
      title={props.title}
      detail={props.detail}
      note={props.note}
      onPress={() => props.setOpen(props.index)}
    />
  );
});

/** The kind that usually comes after each. */
const NEXT_KIND = {
  developer: 'stop',
  stop: 'fixer',
  fixer: 'wash',
  wash: 'other',
  other: 'other',
} as const;

export function StepList({ open, setOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const stamp = useApp((state) => state.stamp);
  const { getValues, setValue } = useFormContext<RecipeText>();
  const { errors } = useFormState<RecipeText>({ name: 'steps' });
  const { fields, append, move, remove } = useFieldArray<RecipeText, 'steps'>({ name: 'steps' });
  const steps = getValues('steps');
  const [buttons, holdButtons] = useStaysPut();

  function add(): void {
    const kind = NEXT_KIND[getValues('steps').at(-1)?.kind ?? 'other'];
    const name = kind === 'other' ? '' : t(`recipeEditor.kinds.${kind}`);
    append(stepText(blankStep(stamp().id, kind, name)), { shouldFocus: false });
    setOpen(fields.length);
  }
  /** Call before the open step moves to `index`, or goes. */
  function clearMarks(index?: number): void {
    const before = getValues('steps');
    const after = [...before];
    const taken = after.splice(open, 1);
    if (index !== undefined) after.splice(index, 0, ...taken);
    for (const parted of partedFromBath(before, after)) {
      setValue(`steps.${parted}.staysInBath`, false, AS_TYPED);
    }
  }
  function moveTo(index: number): void {
    holdButtons();
    clearMarks(index);
    move(open, index);
    setOpen(index);
  }
  function drop(): void {
    clearMarks();
    remove(open);
    setOpen(-1);
  }

  return (
    <Section title={t('recipe.steps')}>
      <Column style={{ gap: 0 }}>
        {fields.map((field, index) => {
          if (index !== open) {
            const { name, durationSec, staysInBath } = steps[index] ?? field;
            const sec = errors.steps?.[index] ? undefined : readDuration(durationSec).value;
            return (
              <ClosedStep
                key={field.id}
                index={index}
                title={t('recipeEditor.stepTitle', { number: index + 1, name })}
                detail={sec === undefined ? t('recipeEditor.stepInvalid') : formatDuration(sec)}
                note={staysInBath ? t('recipe.staysInBath') : undefined}
                setOpen={setOpen}
              />
            );
          }
          return (
            <Card key={field.id} gap="md">
              <Row gap="xs" ref={buttons}>
                <Text variant="strong" style={{ flex: 1 }}>
                  {t('timer.stepOf', { number: index + 1, total: fields.length })}
                </Text>
                <Button
                  layout="icon"
                  repeats
                  icon={ArrowUp}
                  label={t('recipeEditor.up')}
                  disabled={index === 0}
                  onPress={() => moveTo(index - 1)}
                />
                <Button
                  layout="icon"
                  repeats
                  icon={ArrowDown}
                  label={t('recipeEditor.down')}
                  disabled={index === fields.length - 1}
                  onPress={() => moveTo(index + 1)}
                />
                <Button
                  layout="icon"
                  kind="danger"
                  icon={Trash}
                  label={t('recipeEditor.deleteStep')}
                  disabled={fields.length === 1}
                  onPress={drop}
                />
              </Row>
              <StepFields index={index} />
            </Card>
          );
        })}
      </Column>
      {fields.length < limits.steps ? (
        <Button icon={Plus} label={t('recipeEditor.addStep')} onPress={add} />
      ) : (
        <Text tone="muted">{t('recipeEditor.stepLimit', { max: limits.steps })}</Text>
      )}
    </Section>
  );
}
