import type { Language } from '../schema/settings';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ja } from './ja';
import { pl } from './pl';
import { pt } from './pt';
import { zh } from './zh';

export const resources: Record<Language, { translation: object }> = {
  en: { translation: en },
  de: { translation: de },
  es: { translation: es },
  fr: { translation: fr },
  it: { translation: it },
  pl: { translation: pl },
  pt: { translation: pt },
  ja: { translation: ja },
  zh: { translation: zh },
};
