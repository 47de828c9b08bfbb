import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Stack } from '@/components/common/Layout';
import { Loading } from '@/components/common/Loading';
import { Text } from '@/components/common/Text';
import { TickRow } from '@/components/common/TickRow';
import { SearchBox } from '@/components/form/SearchBox';
import type { Paged } from '@/hooks/server';
import type { Choosing } from './DialogField';

interface Match<Item> {
  item: Item;
  note?: string;
}

/** A search through a list that is too long to show whole. */
export interface Search<Item> {
  /** What is searched, in the plural. */
  things: string;
  text: string;
  onSearch: (text: string) => void;
  source: Paged<unknown>;
  matches: Match<Item>[];
}

interface Props<Item> {
  title: string;
  search: Search<Item>;
  row: (match: Match<Item>) => ReactElement;
  footer: ReactNode;
  onClose: () => void;
}

export function SearchDialog<Item>({
  search: { things, onSearch, source, matches },
  row,
  ...dialog
}: Props<Item>): ReactElement {
  return (
    <Dialog {...dialog}>
      <SearchBox label={`Search ${things}`} onSearch={onSearch} />
      {source.data ? <Stack>{matches.map(row)}</Stack> : <Loading source={source} />}
      {source.data && matches.length === 0 && <Text ink="muted" centred>{`No ${things} found`}</Text>}
      {!!source.data?.nextCursor && <Text ink="muted" centred>{`Search to find the other ${things}`}</Text>}
    </Dialog>
  );
}

const MOST_LISTED_FIRST = 100;

/** Ticks any number. Those ticked when it opens come first, so that they can be found to untick. */
export function TickDialog<Item extends { id: string }>({
  value,
  onChange,
  search,
  nameOf,
  ...dialog
}: Choosing<Item[]> & { search: Search<Item>; nameOf: (item: Item) => string }): ReactElement {
  const [atOpening] = useState(value.slice(0, MOST_LISTED_FIRST).map((item): Match<Item> => ({ item })));
  const listed = search.text ? search.matches : [...atOpening, ...search.matches];
  const matches = [...new Map(listed.map((match) => [match.item.id, match])).values()];
  return (
    <SearchDialog
      {...dialog}
      search={{ ...search, matches }}
      row={({ item, note }) => (
        <TickRow
          key={item.id}
          title={nameOf(item)}
          lines={[note]}
          ticked={value.some(({ id }) => id === item.id)}
          onChange={(ticked) =>
            onChange(ticked ? [...value, item] : value.filter(({ id }) => id !== item.id))
          }
        />
      )}
      footer={<Button label="Done" onPress={dialog.onClose} />}
    />
  );
}
