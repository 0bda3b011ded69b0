import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GRID_GAP, SCREEN_PADDING } from "./tokens";

const TABLET_BREAKPOINT = 768;
const WIDE_BREAKPOINT = 1024;
const COMPACT_BREAKPOINT = 360;
const LARGE_TEXT_BREAKPOINT = 312;
const SHORT_HEIGHT = 700;
const LANDSCAPE_PHONE_HEIGHT = 480;

/** Maximum content widths, padding excluded. */
export const CONTENT_WIDTHS = { narrow: 600, split: 960, wide: 1200 } as const;
export const SIDE_PANE_WIDTH = 360;
export const PANE_GAP = 48;

/** Width at font scale 1 of the longest word in a card label, at 16 and at 18 points. */
const COMPACT_LABEL_WIDTH = 112;
const LABEL_WIDTH = 126;
/** Border and padding on both sides of a card label. */
const TILE_INSET = 22;
const PREFERRED_TABLET_TILE_WIDTH = 180;
const MAX_CARD_COLUMN_COUNT = 5;
const PREFERRED_PHRASE_WIDTH = 340;

/** Chooses the size of artwork. A short window comes first, whatever its width. */
export type SizeClass = "short" | "regular" | "tablet";

export interface Layout {
  sizeClass: SizeClass;
  /** Width of wide content between the screen paddings. */
  contentWidth: number;
  isCompact: boolean;
  /** Side-by-side controls stack. */
  isLargeText: boolean;
  isTablet: boolean;
  /** Seven board columns fit with every label unbroken. */
  isWide: boolean;
  isShort: boolean;
  /** A form has room for a second pane beside it. */
  hasSidePane: boolean;
  /** Width of narrow content, or of the pane beside the side pane. */
  mainPaneWidth: number;
  /** With large text, or on a phone in landscape, a fixed header would leave no room for content. */
  hasScrollingHeader: boolean;
  cardColumnCount: number;
  phraseColumnCount: number;
  hasCompactCardLabels: boolean;
}

/** Breakpoints apply to `width / fontScale`, so large text gets the layout of a narrower screen. */
export function calculateLayout(width: number, height: number, fontScale: number): Layout {
  const textScale = Math.max(fontScale, 1);
  const scaledWidth = width / textScale;
  const contentWidth = Math.min(width - 2 * SCREEN_PADDING, CONTENT_WIDTHS.wide);
  const countColumns = (minWidth: number): number =>
    Math.max(1, Math.floor((contentWidth + GRID_GAP) / (minWidth + GRID_GAP)));

  const phoneColumnCount = Math.min(2, countColumns(COMPACT_LABEL_WIDTH * textScale + TILE_INSET));
  const tabletColumnCount = Math.min(
    MAX_CARD_COLUMN_COUNT,
    countColumns(PREFERRED_TABLET_TILE_WIDTH * textScale),
  );
  const cardColumnCount = Math.max(phoneColumnCount, tabletColumnCount);
  const isTablet = scaledWidth >= TABLET_BREAKPOINT;
  const isWide = scaledWidth >= WIDE_BREAKPOINT;
  const isShort = height / textScale < SHORT_HEIGHT;
  const hasSidePane = isWide && !isShort;
  const tallSizeClass = isTablet ? "tablet" : "regular";
  return {
    sizeClass: isShort ? "short" : tallSizeClass,
    contentWidth,
    isCompact: scaledWidth < COMPACT_BREAKPOINT,
    isLargeText: scaledWidth < LARGE_TEXT_BREAKPOINT,
    isTablet,
    isWide,
    isShort,
    hasSidePane,
    mainPaneWidth: hasSidePane
      ? CONTENT_WIDTHS.split - SIDE_PANE_WIDTH - PANE_GAP
      : Math.min(contentWidth, CONTENT_WIDTHS.narrow),
    hasScrollingHeader: scaledWidth < LARGE_TEXT_BREAKPOINT || height < LANDSCAPE_PHONE_HEIGHT,
    cardColumnCount,
    phraseColumnCount: countColumns(PREFERRED_PHRASE_WIDTH * textScale),
    hasCompactCardLabels: countColumns(LABEL_WIDTH * textScale + TILE_INSET) < cardColumnCount,
  };
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return calculateLayout(width - left - right, height, fontScale);
}

/** Rounded down, so that floating-point error cannot push the last column onto a new line. */
export function getColumnWidth(columnCount: number): `${number}%` {
  return `${Math.floor(9999 / columnCount) / 100}%`;
}
