import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { space } from '../theme/metrics';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/layout';
import { useScrollProps } from '../ui/Scroll';
import { Page } from './Page';

interface Props<Item> {
  readonly title: string;
  readonly items: readonly Item[];
  readonly row: (item: Item) => ReactElement;
  readonly empty: string;
  readonly add: { readonly label: string; readonly onPress: () => void };
  /** Stays in view above the list. */
  readonly search?: ReactElement | false;
  readonly header?: ReactElement;
  readonly action?: ReactElement;
}

/** A screen that lists records, with the button that adds one. */
export function ListPage<Item extends { id: string }>(props: Props<Item>): ReactElement {
  return (
    <Page
      title={props.title}
      action={props.action}
      footer={<Button kind="primary" {...props.add} testID="list-add" />}
    >
      {props.search && (
        <Column style={{ paddingHorizontal: space.lg, paddingBottom: space.xs }}>
          {props.search}
        </Column>
      )}
      <FlatList
        {...useScrollProps()}
        data={props.items}
        initialNumToRender={14}
        renderItem={({ item }) => props.row(item)}
        ListHeaderComponent={props.header}
        ListEmptyComponent={<EmptyState>{props.empty}</EmptyState>}
      />
    </Page>
  );
}
