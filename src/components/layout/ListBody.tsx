import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { PAGE_COLUMN_STYLE } from '../../theme/tokens';

interface ListBodyProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'getItemType' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  renderRow: (item: Item) => ReactNode;
  /** Identifies the active filter. The list returns to its top when this changes. */
  filterKey?: string;
  paddingTop?: number;
  paddingBottom?: number;
}

/** A virtualized column of cards: about one screenful is mounted, whatever the length of `data`. */
export function ListBody<Item>({
  renderRow,
  filterKey,
  paddingTop = 12,
  paddingBottom = 16,
  ...listProps
}: ListBodyProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      renderItem={({ item }) => <View className="pb-2.5">{renderRow(item)}</View>}
      // When enabled, a row inserted at the top, such as one restored by Undo, lands above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...PAGE_COLUMN_STYLE, paddingTop, paddingBottom }}
    />
  );
}
