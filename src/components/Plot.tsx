import { StyleSheet, View, type ViewProps } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useLayout } from '../hooks/useLayout';
import { usePalette } from '../hooks/usePalette';
import type { PlotOptions } from '../utils/plots/svg';
import { SPACING } from '../utils/theme';
import { Card } from './Card';

/** The horizontal padding and border of a `PlotCard`. */
const CARD_INSET = 2 * (SPACING.md + 1);

/** Returns the options for a plot that fills a `PlotCard`, and grows taller in a wide one. */
export function usePlotOptions(minHeight: number): PlotOptions {
  const { columnWidth, isWide } = useLayout();
  const palette = usePalette();
  const width = columnWidth - CARD_INSET;
  return {
    width,
    height: Math.round(minHeight * Math.max(isWide ? 1.3 : 1, width / 380)),
    palette,
  };
}

export function PlotCard({ style, ...props }: ViewProps) {
  return <Card style={[styles.card, style]} {...props} />;
}

interface Props {
  svg: string;
  /** What a screen reader says in place of the plot. */
  summary: string;
  testID: string;
}

export function Plot({ svg, summary, testID }: Props) {
  return (
    <View testID={testID} accessible role="img" aria-label={summary}>
      <SvgXml xml={svg} width="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
});
