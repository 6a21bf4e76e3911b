import type { Language } from '../schema/settings';

/** Each language in its own words, so that it can be found from any other. */
export const languageNames: Readonly<Record<Language, string>> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pl: 'Polski',
  pt: 'Português',
  ja: '日本語',
  zh: '简体中文',
};
