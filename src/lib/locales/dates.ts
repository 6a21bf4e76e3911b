import type { Locale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ja } from 'date-fns/locale/ja';
import { pl } from 'date-fns/locale/pl';
import { ptBR } from 'date-fns/locale/pt-BR';
import { zhCN } from 'date-fns/locale/zh-CN';

import type { Language } from '../schema/settings';

export const dateLocales: Readonly<Record<Language, Locale>> = {
  en: enUS,
  de,
  es,
  fr,
  it,
  pl,
  pt: ptBR,
  ja,
  zh: zhCN,
};
