import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useLayout } from '../../hooks/useLayout';

/** Where the summary takes more of the window's height than this, it leaves no room for a plot. */
const MAX_SUMMARY_FRACTION = 0.36;

/** Brings a newly selected segment into view on a small screen, or with large text. */
export function useSegmentScroll() {
  const { isWide, windowHeight } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const summaryHeightRef = useRef(0);

  return {
    scrollRef,
    onSummaryLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      summaryHeightRef.current = nativeEvent.layout.height;
    },
    scrollPastSummary: () => {
      const y = summaryHeightRef.current;
      if (!isWide && y > windowHeight * MAX_SUMMARY_FRACTION) scrollRef.current?.scrollTo({ y });
    },
  };
}
