import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Form, FormContext } from '../../lib/forms/fields';
import { useApp, useFormat } from '../app/storeHooks';

/** For `setValue`, so that leaving asks first. */
export const AS_TYPED = { shouldDirty: true };

export function useWording(): FormContext {
  const { t } = useTranslation();
  const { settings, stamp } = useApp(({ settings, stamp }) => ({ settings, stamp }));
  return { t, format: useFormat(), settings, now: () => stamp().now };
}

/** A form over one record. `describe` is asked once, when the screen opens. */
export function useRecordForm<Text extends FieldValues, Value>(
  describe: (context: FormContext) => Form<Text, Value>,
): UseFormReturn<Text, unknown, Value> {
  const context = useWording();
  const [{ text, schema }] = useState(() => describe(context));
  const form = useForm<Text, unknown, Value>({
    defaultValues: text as DefaultValues<Text>,
    resolver: zodResolver(schema),
    reValidateMode: 'onSubmit',
    shouldFocusError: false,
  });

  // After a failed save every change checks the whole form, since one field can put another right.
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return form.subscribe({ formState: { values: true }, callback: () => void form.trigger() });
  }, [form, isSubmitted]);
  return form;
}
