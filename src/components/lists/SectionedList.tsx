import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { Card } from '../layout/Card';
import { SectionHeader } from '../text/SectionHeader';
import { Text } from '../text/Text';
import type { ItemListProps } from './ItemList';
import { ListCell } from './ListCell';
import { useListProps } from './useListProps';

export interface ListSection<Item> {
  key: string;
  title: string;
  count?: number;
  countColor?: ColorName;
  /** Shown in place of the rows when `data` is empty. */
  emptyText?: string;
  data: readonly Item[];
}

interface SectionedListProps<Item> extends Omit<ItemListProps<Item>, 'items'> {
  sections: ListSection<Item>[];
}

export function SectionedList<Item>({
  sections,
  getKey,
  renderItem,
  variant = 'grouped',
  ...listOptions
}: SectionedListProps<Item>): ReactElement {
  return (
    <SectionList<Item, ListSection<Item>>
      {...useListProps(listOptions)}
      sections={sections}
      initialNumToRender={24}
      stickySectionHeadersEnabled={false}
      keyExtractor={getKey}
      renderSectionHeader={({ section }) => (
        <View style={[styles.header, section.key !== sections[0].key && styles.laterHeader]}>
          <SectionHeader
            title={section.title}
            count={section.count}
            countColor={section.countColor}
          />
          {section.data.length === 0 && section.emptyText !== undefined && (
            <Card>
              <Text color="textMuted">{section.emptyText}</Text>
            </Card>
          )}
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ListCell variant={variant} index={index} itemCount={section.data.length}>
          {renderItem(item)}
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingBottom: 8 },
  laterHeader: { paddingTop: 20 },
});
