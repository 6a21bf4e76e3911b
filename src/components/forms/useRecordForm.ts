import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Form, FormContext } from '../../lib/forms/fields';
import { useApp, useFormat } from '../app/storeHooks';

export function useWording(): FormContext {
  const { t } = useTranslation();
  return { t, format: useFormat(), settings: useApp((state) => state.settings) };
}

/** A form over one record. `describe` is asked once, when the screen opens. */
export function useRecordForm<Text extends FieldValues, Value>(
  describe: (context: FormContext) => Form<Text, Value>,
): UseFormReturn<Text, unknown, Value> {
  const context = useWording();
  const [{ text, schema }] = useState(() => describe(context));
  return useForm<Text, unknown, Value>({
    defaultValues: text as DefaultValues<Text>,
    resolver: zodResolver(schema),
  });
}
