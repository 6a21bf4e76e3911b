import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  FormProvider,
  useFormState,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Page } from '../app/Page';
import { useLeaveGuard } from '../app/useLeaveGuard';
import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/DialogHost';
import { Scroll } from '../ui/Scroll';
import type { Scroller } from '../ui/scroller';
import { FieldError } from '../ui/TextField';
import { useBusy } from '../ui/useBusy';

interface Deletion {
  readonly name: string;
  readonly body?: string;
  /** How many screens to go back: two, where the one beneath shows the deleted record. */
  readonly back: 1 | 2;
  readonly remove: () => Promise<boolean>;
}

interface Props<Text extends FieldValues, Value> {
  readonly title: string;
  readonly form: UseFormReturn<Text, unknown, Value>;
  /** Resolves to whether it was stored. If not, the form stays as it is. */
  readonly save: (value: Value) => Promise<boolean>;
  /** Where to go once saved, if not back. */
  readonly onSaved?: () => void;
  readonly onInvalid?: (errors: FieldErrors<Text>) => void;
  /** False for a record that is not stored yet. */
  readonly deletion: Deletion | false;
  /** A way on to another screen, in the header. It saves any changes first. */
  readonly onward?: { readonly label: string; readonly go: () => void; readonly testID: string };
  /** Stays in view above Save, while nothing is wrong. */
  readonly note?: ReactNode;
  readonly children: ReactNode;
}

/** A screen that edits one record, with Save kept in view. */
export function FormPage<Text extends FieldValues, Value>(props: Props<Text, Value>): ReactElement {
  const { form, deletion, onward } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty, errors, submitCount } = useFormState({ control: form.control });
  const allowLeaving = useLeaveGuard(isDirty);
  const scroller = useRef<Scroller>(null);
  useEffect(() => scroller.current?.revealFirst(), [submitCount]);

  function saveThen(leave: () => void): Promise<void> {
    Keyboard.dismiss();
    return form.handleSubmit(async (value) => {
      if (!(await props.save(value))) return;
      allowLeaving();
      leave();
    }, props.onInvalid)();
  }
  const save = useBusy(() => saveThen(props.onSaved ?? navigation.goBack));
  const goOn = useBusy(async () => onward && (isDirty ? saveThen(onward.go) : onward.go()));
  const remove = useBusy(async () => {
    if (!deletion) return;
    const confirmed = await confirm({
      title: t('form.deleteTitle', { name: deletion.name }),
      body: deletion.body ?? t('form.deleteBody'),
      confirm: t('common.delete'),
      destructive: true,
    });
    if (!confirmed || !(await deletion.remove())) return;
    allowLeaving();
    navigation.dispatch(StackActions.pop(deletion.back));
  });

  return (
    <Page
      title={props.title}
      action={onward && <Button label={onward.label} onPress={goOn} testID={onward.testID} />}
      footer={
        <>
          {Object.keys(errors).length > 0 ? (
            <FieldError>{t('form.invalid')}</FieldError>
          ) : (
            props.note
          )}
          <Button kind="primary" label={t('common.save')} onPress={save} testID="form-save" />
        </>
      }
    >
      <Scroll padded scroller={scroller} contentContainerStyle={{ gap: space.lg }}>
        <FormProvider {...form}>{props.children}</FormProvider>
        {deletion && (
          <Button kind="danger" label={t('common.delete')} onPress={remove} testID="form-delete" />
        )}
      </Scroll>
    </Page>
  );
}
