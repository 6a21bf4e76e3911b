import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration, plainSpaces } from '../../lib/format';
import { developerSec, entryKey } from '../../lib/journal';
import { developerLine } from '../../lib/recipes/wording';
import type { JournalEntry } from '../../lib/schema/journal';
import { search } from '../../lib/search';
import { sortedBy } from '../../lib/sortedBy';
import { ListPage } from '../app/ListPage';
import { useApp, useFormat } from '../app/storeHooks';
import { ListRow } from '../ui/ListRow';
import { SearchInput } from '../ui/SearchInput';

function remembering<Item extends object>(make: (item: Item) => string): (item: Item) => string {
  const made = new WeakMap<Item, string>();
  return (item) => {
    if (!made.has(item)) made.set(item, make(item));
    return made.get(item) ?? '';
  };
}

/** The entries that match, newest first. Keys are made only once someone searches. */
function useEntries(query: string): readonly JournalEntry[] {
  const format = useFormat();
  const { journal } = useApp((state) => state.library);
  const searching = query !== '';
  const entries = useMemo(() => sortedBy(journal, ({ date }) => date).reverse(), [journal]);
  // Kept by entry, so that saving one does not make them all again.
  const keyOf = useMemo(
    () => remembering((entry: JournalEntry) => entryKey(entry, format)),
    [format],
  );
  const items = useMemo(
    () => (searching ? entries.map((entry) => ({ entry, key: keyOf(entry) })) : null),
    [entries, keyOf, searching],
  );
  return items ? search(items, query).map(({ entry }) => entry) : entries;
}

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const entries = useEntries(query);

  function row(entry: JournalEntry): ReactElement {
    const { id, film, developerName, development, date, actualTempC, rating } = entry;
    const sec = developerSec(entry);
    return (
      <ListRow
        title={film}
        detail={developerLine({ developerName, ...development }, t, format)}
        note={[
          format.date(Date.parse(date)),
          plainSpaces(format.temperature(actualTempC)),
          ...(rating === null ? [] : [t('journal.rated', { rating })]),
        ].join(' · ')}
        figure={sec > 0 ? formatDuration(sec) : undefined}
        onPress={() => navigation.navigate('JournalEntry', { entryId: id })}
        testID="journal-entry"
      />
    );
  }

  return (
    <ListPage
      title={t('journal.title')}
      search={
        (entries.length > 0 || typed !== '') && (
          <SearchInput
            label={t('journal.search')}
            value={typed}
            onChangeText={setTyped}
            testID="journal-search"
          />
        )
      }
      items={entries}
      row={row}
      empty={query === '' ? t('journal.empty') : t('journal.noMatch', { query })}
      add={{ label: t('journal.add'), onPress: () => navigation.navigate('JournalEntry', {}) }}
    />
  );
}
