import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import type { Evaluation } from '../../types/records';
import type { GasView } from '../../types/wording';
import { buildNomogramSvg, type NomogramData } from '../../utils/plots/buildNomogramSvg';
import { SPACING } from '../../utils/theme';
import { describeNomogram } from '../../utils/wording/plotSummaries';
import { Plot, usePlotOptions } from '../Plot';
import { Text } from '../Text';

/** A trend on a phone shows this many samples, the current one included. */
export const MAX_TREND_SAMPLES = 30;

const MIN_HEIGHTS = { full: 324, fitted: 260 };

interface Props {
  view: GasView;
  /** Newest first. */
  earlierEvaluations: Evaluation[];
  extent: NomogramData['extent'];
  /** The legend's name for the sample in `view`. */
  currentLabel: string;
}

export function Nomogram({ view, earlierEvaluations, extent, currentLabel }: Props) {
  const { t } = useTranslation();
  const options = usePlotOptions(MIN_HEIGHTS[extent]);
  const samples = [view.input, ...earlierEvaluations].slice(0, MAX_TREND_SAMPLES).reverse();
  const count = samples.length - 1;
  const isTruncated = count < earlierEvaluations.length;

  return (
    <>
      <Plot
        testID="plot-nomogram"
        svg={buildNomogramSvg({ samples, unit: view.unit, extent }, options)}
        summary={describeNomogram(view, count)}
      />
      {count > 0 && (
        <View style={styles.legend}>
          <LegendItem isSolid label={currentLabel} />
          <LegendItem
            label={isTruncated ? t('trend.truncated', { count }) : t('trend.earlier', { count })}
          />
        </View>
      )}
    </>
  );
}

function LegendItem({ label, isSolid }: { label: string; isSolid?: boolean }) {
  const { text } = usePalette();
  return (
    <View style={styles.item}>
      <View style={[styles.marker, { borderColor: text }, isSolid && { backgroundColor: text }]} />
      <Text preset="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  item: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  marker: { width: 9, height: 9, borderRadius: 5, borderWidth: 1.25 },
  label: { flexShrink: 1 },
});
