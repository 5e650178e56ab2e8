import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING, WIDE_BREAKPOINT } from '../utils/theme';
import { createRequiredContext } from './createRequiredContext';

type Layout = ReturnType<typeof useWindowLayout>;

export const [LayoutContext, useLayout] = createRequiredContext<Layout>('LayoutContext');

/** Below this content width, divided by the font scale, fields and readouts use smaller text. */
const COMPACT_WIDTH = 340;

/** Derives widths from the window, so that a plot is drawn at its size in the first frame. */
export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableWidth = width - insets.left - insets.right - 2 * SPACING.lg;

  const isWide = width >= WIDE_BREAKPOINT;
  const contentWidth = Math.min(availableWidth, MAX_CONTENT_WIDTH.oneColumn);
  const twoColumnWidth = Math.min(availableWidth, MAX_CONTENT_WIDTH.twoColumns);
  return {
    isWide,
    isCompact: contentWidth / fontScale < COMPACT_WIDTH,
    fontScale,
    windowHeight: height,
    /** The width of each child of `Columns`. */
    columnWidth: isWide ? (twoColumnWidth - SPACING.lg) / 2 : contentWidth,
  };
}
