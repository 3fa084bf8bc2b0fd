import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ListCell } from './ListCell';
import type { ListVariant } from './ListCell';
import { useListProps } from './useListProps';
import type { ListOptions } from './useListProps';

export interface ItemListProps<Item> extends ListOptions {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  variant?: ListVariant;
}

export function ItemList<Item>({
  items,
  getKey,
  renderItem,
  variant = 'grouped',
  ...listOptions
}: ItemListProps<Item>): ReactElement {
  return (
    <FlatList
      {...useListProps(listOptions)}
      data={items}
      initialNumToRender={16}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListCell variant={variant} index={index} itemCount={items.length}>
          {renderItem(item)}
        </ListCell>
      )}
    />
  );
}
