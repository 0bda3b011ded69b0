import { type ReactElement, useCallback, useMemo, useRef } from "react";
import { FlatList, type ListRenderItem, useWindowDimensions, View } from "react-native";

import { CONTENT_WIDTHS, getColumnWidth } from "@/design-system/layout";
import { GRID_GAP, SCREEN_PADDING } from "@/design-system/tokens";

import { packRows } from "./pack-rows";
import { CONTENT_BOTTOM_PADDING } from "./screen-body";
import { useFocusedInputScroll } from "./use-focused-input-scroll";

/** Each cell carries half the gap on every side, so the list's own padding is that much smaller. */
const CELL_PADDING = GRID_GAP / 2;
const LIST_PADDING = SCREEN_PADDING - CELL_PADDING;
const MIN_HEADER_HEIGHT = 200;
/** Room for the filters and the first row of results. */
const SEARCH_MARGINS = { above: 8, below: 280 };

interface ScreenListProps<Item> {
  items: Item[];
  columnCount: number;
  /** Decides how many rows the first render mounts. */
  minRowHeight: number;
  /** Keep `getSpan` and `renderItem` referentially stable, or every visible row renders again. */
  getSpan: (item: Item) => number;
  renderItem: (item: Item) => ReactElement;
  /** Spans the screen's width and scrolls with the items. */
  header: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

/** The virtualized counterpart of `ScreenBody`. Rows are keyed by index, so a search reuses the mounted ones. */
export function ScreenList<Item>({
  items,
  columnCount,
  minRowHeight,
  getSpan,
  renderItem,
  header,
  footer,
  emptyState,
}: ScreenListProps<Item>): ReactElement {
  const { height } = useWindowDimensions();
  const listRef = useRef<FlatList<Item[]>>(null);
  const { containerProps, scrollViewProps } = useFocusedInputScroll(SEARCH_MARGINS, (offset) =>
    listRef.current?.scrollToOffset({ offset }),
  );
  const rows = useMemo(() => packRows(items, columnCount, getSpan), [items, columnCount, getSpan]);
  const renderRow = useCallback<ListRenderItem<Item[]>>(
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
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialNumToRender={Math.ceil((height - MIN_HEADER_HEIGHT) / minRowHeight)}
        maxToRenderPerBatch={3}
        windowSize={5}
        // Clipping would detach the header's search field on Android while it has the focus.
        removeClippedSubviews={false}
        ListHeaderComponent={<View {...containerProps}>{header}</View>}
        ListHeaderComponentStyle={{ marginHorizontal: -LIST_PADDING }}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
        contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: CONTENT_BOTTOM_PADDING }}
        indicatorStyle="white"
        {...scrollViewProps}
      />
    </View>
  );
}

function getRowKey(_row: unknown, rowIndex: number): string {
  return String(rowIndex);
}
