import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { en } from './locales/en';
import { resources } from './locales/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // Nothing here renders HTML, and escaping would show "Fix &amp; rinse".
    interpolation: { escapeValue: false },
  });
  return instance;
}
