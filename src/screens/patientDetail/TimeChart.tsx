import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// The package root also loads the bar charts, which throw without a gradient library.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { EmptyState } from '../../components/EmptyState';
import { WindIcon } from '../../components/icons';
import { SplitRow } from '../../components/layout';
import { usePlotOptions } from '../../components/Plot';
import { MAX_TREND_SAMPLES } from '../../components/result/Nomogram';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import type { Evaluation } from '../../types/records';
import { FONT_SIZE } from '../../utils/plots/svg';
import { createTimeSeries, type SeriesId } from '../../utils/plots/timeSeries';
import { FONTS, SPACING } from '../../utils/theme';
import { formatRelativeDateTime } from '../../utils/wording/dates';

const EDGE_SPACING = 10;

interface Props {
  seriesId: SeriesId;
  /** Newest first. */
  evaluations: Evaluation[];
}

/** One value over time, with dashed lines at its normal limits. */
export function TimeChart({ seriesId, evaluations }: Props) {
  const { t } = useTranslation();
  const { pressureUnit } = useSettings();
  const { fontScale } = useLayout();
  const { width, height, palette } = usePlotOptions(204);
  const today = useToday();

  const axisWidth = 34 * fontScale;
  const chartWidth = width - axisWidth;
  const shownEvaluations = evaluations.slice(0, MAX_TREND_SAMPLES).reverse();
  const series = createTimeSeries(
    seriesId,
    shownEvaluations,
    pressureUnit,
    chartWidth - 2 * EDGE_SPACING,
  );
  if (!series) {
    return (
      <EmptyState icon={WindIcon} title={t('trend.noPf.title')} message={t('trend.noPf.message')} />
    );
  }

  const { title, points, tickLabels, normalLimits, first, last } = series;
  const [firstTime, lastTime] = [first, last].map(({ time }) =>
    formatRelativeDateTime(time, today),
  );
  const limitLine = {
    color: palette.normal,
    width: chartWidth,
    type: 'dashed' as const,
    dashWidth: 4,
    dashGap: 4,
  };

  return (
    <View
      testID="plot-time"
      accessible
      role="img"
      aria-label={t('plotSummaries.timeSeries', {
        title,
        first: first.text,
        firstTime,
        last: last.text,
        lastTime,
      })}
      style={styles.chart}
    >
      <SplitRow style={styles.header}>
        <Text preset="captionStrong" color="textSecondary">
          {title}
        </Text>
        <Text preset="caption" color="normal">
          {t('working.normalRange', { range: series.normalText })}
        </Text>
      </SplitRow>
      <LineChart
        data={points.map(({ value, x }, index) => ({
          value,
          spacing: (points[index + 1]?.x ?? x) - x,
        }))}
        initialSpacing={EDGE_SPACING + (points[0]?.x ?? 0)}
        endSpacing={EDGE_SPACING}
        width={chartWidth - EDGE_SPACING}
        height={height}
        disableScroll
        maxValue={series.axisSpan}
        stepValue={series.axisSpan / (tickLabels.length - 1)}
        noOfSections={tickLabels.length - 1}
        yAxisLabelTexts={tickLabels}
        yAxisLabelWidth={axisWidth}
        yAxisTextStyle={[styles.tick, { color: palette.textSecondary }]}
        yAxisThickness={0}
        xAxisColor={palette.border}
        xAxisLabelsHeight={0}
        rulesType="solid"
        rulesColor={palette.border}
        color={palette.primary}
        dataPointsColor={palette.primary}
        dataPointsRadius={3.5}
        showReferenceLine1
        referenceLine1Position={normalLimits[0]}
        referenceLine1Config={limitLine}
        showReferenceLine2={normalLimits.length > 1}
        referenceLine2Position={normalLimits[1]}
        referenceLine2Config={limitLine}
      />
      <SplitRow style={[{ paddingLeft: axisWidth }, firstTime === lastTime && styles.centered]}>
        {[...new Set([firstTime, lastTime])].map(time => (
          <Text key={time} preset="caption" color="textSecondary">
            {time}
          </Text>
        ))}
      </SplitRow>
      {evaluations.length > MAX_TREND_SAMPLES && (
        <Text preset="caption" color="textSecondary" style={styles.footnote}>
          {t('trend.latestOnly', { count: MAX_TREND_SAMPLES })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: 'hidden' },
  header: { marginBottom: SPACING.sm },
  tick: { fontFamily: FONTS.regular, fontSize: FONT_SIZE },
  centered: { justifyContent: 'center' },
  footnote: { marginTop: SPACING.xs, textAlign: 'center' },
});
