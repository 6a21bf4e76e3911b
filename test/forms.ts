import type { Form, FormContext } from '../src/lib/forms/fields';
import { defaultSettings, type Settings } from '../src/lib/schema/settings';
import { t } from './fixtures';
import { formatFor } from './setup';

export const NOW = new Date(2028, 1, 29, 0, 5).toISOString();

export function context(change: Partial<Settings> = {}): FormContext {
  return {
    t,
    settings: { ...defaultSettings, ...change },
    format: formatFor(change),
    now: () => NOW,
  };
}

export function submit<Text, Value>(
  { text, schema }: Form<Text, Value>,
  change: Partial<Text> = {},
) {
  const { data, error } = schema.safeParse({ ...text, ...change });
  return {
    data,
    messages: error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`),
  };
}
