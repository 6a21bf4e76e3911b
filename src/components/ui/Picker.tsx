import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { search, searchKey } from '../../lib/search';
import { Button } from './Button';
import { Input } from './Input';
import { Card, Column } from './layout';
import { ListRow } from './ListRow';
import { Text } from './Text';

const MOST_SHOWN = 16;

interface Option<Value> {
  readonly value: Value;
  readonly title: string;
  readonly detail?: string;
}

interface Props<Value> {
  readonly label: string;
  /** The name of what is chosen now, if anything is. */
  readonly chosen?: string;
  readonly options: readonly Option<Value>[];
  readonly onChange: (value: Value | null) => void;
  readonly testID?: string;
}

function Options<Value>({ options, onChange }: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [items] = useState(() =>
    options.map((option) => ({ ...option, key: searchKey(option.title + (option.detail ?? '')) })),
  );
  const found = search(items, query);
  return (
    <Card style={{ gap: 0 }}>
      {items.length > MOST_SHOWN && (
        <Input
          label={t('form.search')}
          placeholder={t('form.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ListRow title={t('form.none')} onPress={() => onChange(null)} />
      {found.slice(0, MOST_SHOWN).map(({ value, title, detail }, index) => (
        <ListRow key={index} title={title} detail={detail} onPress={() => onChange(value)} />
      ))}
      {found.length > MOST_SHOWN && <Text tone="muted">{t('form.narrow')}</Text>}
    </Card>
  );
}

/** One of any number of records, or none. The list opens in place. */
export function Picker<Value>(props: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = props.chosen ?? t('form.none');
  return (
    <Column gap="xs">
      <Text aria-hidden variant="small" tone="muted">
        {props.label}
      </Text>
      <Button
        icon={ChevronDown}
        label={chosen}
        spokenLabel={`${props.label}: ${chosen}`}
        onPress={() => setOpen(!open)}
        testID={props.testID}
        style={{ justifyContent: 'flex-start' }}
      />
      {open && (
        <Options
          {...props}
          onChange={(value) => {
            setOpen(false);
            props.onChange(value);
          }}
        />
      )}
    </Column>
  );
}
