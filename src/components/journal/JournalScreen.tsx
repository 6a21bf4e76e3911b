import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sortedBy } from '../../lib/sortedBy';
import { ListPage } from '../app/ListPage';
import { useApp, useFormat } from '../app/storeHooks';
import { ListRow } from '../ui/ListRow';

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { journal } = useApp((state) => state.library);
  const entries = useMemo(() => sortedBy(journal, ({ date }) => date).reverse(), [journal]);

  return (
    <ListPage
      title={t('journal.title')}
      items={entries}
      row={({ id, film, developerName, date, actualTempC, rating }) => (
        <ListRow
          title={[film, developerName].filter(Boolean).join(' · ')}
          detail={[
            format.date(Date.parse(date)),
            format.temperature(actualTempC),
            ...(rating === null ? [] : [t('journal.rated', { rating })]),
          ].join(' · ')}
          onPress={() => navigation.navigate('JournalEntry', { entryId: id })}
          testID="journal-entry"
        />
      )}
      empty={t('journal.empty')}
      add={{ label: t('journal.add'), onPress: () => navigation.navigate('JournalEntry', {}) }}
    />
  );
}
