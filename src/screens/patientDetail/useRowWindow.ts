import { startTransition, useEffect, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../utils/theme';

export interface RowWindow {
  rowHeight: number;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

const ROW_HEIGHT = 54;
const SECTION_HEADER_HEIGHT = 44;
const ESTIMATED_TREND_HEIGHT = 400;

/** The least height that the bars and the table's headings take from the window. */
const MIN_BARS_HEIGHT = 240;

/** The rows kept mounted beyond each edge of the screen, and the rows scrolled between two updates. */
const OVERSCAN_ROW_COUNT = 6;
const STEP_ROW_COUNT = 3;

/**
 * Virtualises the evaluation table inside the screen's ScrollView. A FlatList cannot: its rows
 * would each need a horizontal ScrollView of their own beside the fixed time column.
 */
export function useRowWindow(loadedRowCount: number, loadNextPage: () => void) {
  const { isWide, fontScale, windowHeight } = useLayout();
  const [trendHeight, setTrendHeight] = useState<number | null>(null);
  const [scrollOffset, setScrollOffset] = useState(0);
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);

  const rowHeight = Math.ceil(ROW_HEIGHT * Math.max(1, fontScale));
  const stepHeight = STEP_ROW_COUNT * rowHeight;
  const sectionTop = isWide ? 0 : (trendHeight ?? ESTIMATED_TREND_HEIGHT) + SPACING.md;
  const tableOffset = scrollOffset - sectionTop;
  // The first render has the visible rows only.
  const overscan = trendHeight === null ? 0 : OVERSCAN_ROW_COUNT;
  const startIndex = Math.max(0, Math.floor(tableOffset / rowHeight) - STEP_ROW_COUNT - overscan);
  const endIndex = Math.max(
    1,
    Math.ceil((tableOffset + windowHeight - MIN_BARS_HEIGHT) / rowHeight) + overscan,
  );

  const needsMoreRows = endIndex + OVERSCAN_ROW_COUNT >= loadedRowCount;
  useEffect(() => {
    if (needsMoreRows) loadNextPage();
  }, [needsMoreRows, loadedRowCount, loadNextPage]);

  const rowWindow: RowWindow = { rowHeight, startIndex, endIndex };
  return {
    rowWindow,
    /** The table's column titles have scrolled off the screen. */
    isHeaderHidden,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const { y } = nativeEvent.contentOffset;
      setScrollOffset(Math.ceil(y / stepHeight) * stepHeight);
      setIsHeaderHidden(y > sectionTop + SECTION_HEADER_HEIGHT);
    },
    onTrendLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      // A screen that is covered by another reports a height of 0.
      const { height } = nativeEvent.layout;
      if (height > 0) startTransition(() => setTrendHeight(height));
    },
  };
}
