import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { languageNames } from '../../lib/locales/names';
import { settingsSchema } from '../../lib/schema/settings';
import { useApp } from '../app/storeHooks';
import { Notice } from '../ui/Notice';

/** Offers the phone's own language, in that language, until the user answers or picks one. */
export function LanguageOffer(): ReactElement | null {
  const { t } = useTranslation();
  const code = useApp(({ settings, deviceLocale }) =>
    settings.languageOffered ? null : deviceLocale.languageCode,
  );
  const change = useApp((state) => state.changeSettings);
  const language = settingsSchema.shape.language.safeParse(code).data;
  if (!language || language === 'en') return null;

  const name = languageNames[language];
  return (
    <Notice
      action={{ label: name, onPress: () => void change({ language, languageOffered: true }) }}
      onDismiss={() => void change({ languageOffered: true })}
      testID="language-offer"
    >
      {t('settings.languageOffer', { lng: language, language: name })}
    </Notice>
  );
}
