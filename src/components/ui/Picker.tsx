import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { keyOf, search } from '../../lib/search';
import { radius, space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { Card, Column } from './layout';
import { ListRow } from './ListRow';
import { SearchInput } from './SearchInput';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  /** A line under that name. */
  readonly detail?: string;
  readonly options: readonly Option<Value>[];
  readonly onChange: (value: Value | null) => void;
  readonly testID?: string;
}

function Options<Value>({ options, onChange }: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [items] = useState(() =>
    options.map((option) => ({ ...option, key: keyOf(option.title, option.detail) })),
  );
  const found = search(items, query);
  return (
    <Card style={{ gap: 0 }}>
      {items.length > MOST_SHOWN && (
        <SearchInput label={t('form.search')} value={query} onChangeText={setQuery} />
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
  const { colours } = useTheme();
  const [open, setOpen] = useState(false);
  const chosen = props.chosen ?? t('form.none');
  return (
    <Column gap="xs">
      <Text aria-hidden variant="small" tone="muted">
        {props.label}
      </Text>
      <Touchable
        label={[`${props.label}: ${chosen}`, props.detail].filter(Boolean).join(', ')}
        aria-expanded={open}
        fill="surface"
        onPress={() => setOpen(!open)}
        testID={props.testID}
        style={[styles.control, { borderColor: colours.outline }]}
      >
        <Column grow style={{ gap: 0 }}>
          <Text variant="strong">{chosen}</Text>
          {props.detail !== undefined && (
            <Text variant="small" tone="muted">
              {props.detail}
            </Text>
          )}
        </Column>
        <Icon icon={ChevronDown} tone="text" />
      </Touchable>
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

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius,
  },
});
