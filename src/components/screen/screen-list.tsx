import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, useCallback, useMemo } from "react";
import { View } from "react-native";

import { CONTENT_WIDTHS, getColumnWidth } from "@/design-system/layout";
import { GRID_GAP, SCREEN_PADDING } from "@/design-system/tokens";

import { packRows, type Row } from "./pack-rows";
import { CONTENT_BOTTOM_PADDING } from "./screen-body";

/** Each cell carries half the gap on every side, so the list's own padding is that much smaller. */
const CELL_PADDING = GRID_GAP / 2;
const LIST_PADDING = SCREEN_PADDING - CELL_PADDING;

interface ScreenListProps<Item> {
  items: Item[];
  columnCount: number;
  getKey: (item: Item) => string;
  /** Rows are recycled among those whose first item has the same type. */
  getType: (item: Item) => string;
  /** Keep `getSpan` and `renderItem` referentially stable, or every visible row renders again. */
  getSpan: (item: Item) => number;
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
  // FlashList's own grid keeps stale row heights when its data changes, which makes rows overlap.
  const rows = useMemo(() => packRows(items, columnCount, getSpan), [items, columnCount, getSpan]);
  const renderRow = useCallback<ListRenderItem<Row<Item>>>(
    ({ item: row }) => (
      <View className="flex-row">
        {row.map((item, columnIndex) => (
          <View
            key={columnIndex}
            style={{ width: getColumnWidth(columnCount / getSpan(item)), padding: CELL_PADDING }}
          >
            {renderItem(item)}
          </View>
        ))}
      </View>
    ),
    [renderItem, columnCount, getSpan],
  );
  return (
    <View
      className="w-full flex-1 self-center"
      style={{ maxWidth: CONTENT_WIDTHS.wide + 2 * SCREEN_PADDING }}
    >
      <FlashList
        data={rows}
        keyExtractor={([firstItem]) => getKey(firstItem)}
        getItemType={([firstItem]) => getType(firstItem)}
        renderItem={renderRow}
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
