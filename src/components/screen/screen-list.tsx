import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, useCallback } from "react";
import { View } from "react-native";

import { CONTENT_WIDTHS } from "@/design-system/layout";
import { GRID_GAP, SCREEN_PADDING } from "@/design-system/tokens";

import { CONTENT_BOTTOM_PADDING } from "./screen-body";

/** Each cell carries half the gap on every side, so the list's own padding is that much smaller. */
const CELL_PADDING = GRID_GAP / 2;
const LIST_PADDING = SCREEN_PADDING - CELL_PADDING;

interface ScreenListProps<Item> {
  items: Item[];
  columnCount: number;
  getKey: (item: Item) => string;
  /** Cells are recycled among items of the same type. */
  getType: (item: Item) => string;
  getSpan: (item: Item) => number;
  /** Keep it referentially stable, or every visible cell renders again. */
  renderItem: (item: Item) => ReactElement;
  /** Spans the screen's width and scrolls with the items. */
  header: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

/** The virtualized counterpart of `ScreenBody`. */
export function ScreenList<Item>({
  items,
  columnCount,
  getKey,
  getType,
  getSpan,
  renderItem,
  header,
  footer,
  emptyState,
  onEndReached,
}: ScreenListProps<Item>): ReactElement {
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item }) => <View style={{ flexGrow: 1, padding: CELL_PADDING }}>{renderItem(item)}</View>,
    [renderItem],
  );
  return (
    <View
      className="w-full flex-1 self-center"
      style={{ maxWidth: CONTENT_WIDTHS.wide + 2 * SCREEN_PADDING }}
    >
      <FlashList
        data={items}
        numColumns={columnCount}
        keyExtractor={getKey}
        getItemType={getType}
        overrideItemLayout={(layout, item) => {
          layout.span = getSpan(item);
        }}
        renderItem={renderCell}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ marginHorizontal: -LIST_PADDING }}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
        contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: CONTENT_BOTTOM_PADDING }}
        maintainVisibleContentPosition={{ disabled: true }}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
      />
    </View>
  );
}
