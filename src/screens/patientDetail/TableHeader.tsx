import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useColorStyles } from '../../hooks/useColorStyles';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import type { Evaluation } from '../../types/records';
import { SPACING } from '../../utils/theme';
import { getColumnTitle, TABLE_COLUMNS } from '../../utils/wording/readouts';
import { COLUMN_WIDTHS, DISORDER_WIDTH, getTimeColumnWidth } from './tableColumns';

export function TimeHeader() {
  const { t } = useTranslation();
  return (
    <Text preset="caption" color="textSecondary" style={[styles.header, styles.time]}>
      {t('table.time')}
    </Text>
  );
}

export function ValueHeaders() {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  return (
    <View style={[styles.row, styles.header]}>
      {TABLE_COLUMNS.map(id => (
        <Text
          key={id}
          preset="caption"
          color="textSecondary"
          style={[styles.number, { width: COLUMN_WIDTHS[id] * fontScale }]}
        >
          {getColumnTitle(id)}
        </Text>
      ))}
      <Text
        preset="caption"
        color="textSecondary"
        style={[styles.disorder, { width: DISORDER_WIDTH * fontScale }]}
      >
        {t('working.primary.title')}
      </Text>
    </View>
  );
}

interface Props {
  evaluations: Evaluation[];
  /** The negated horizontal scroll offset of the table. */
  translateX: Animated.Value;
}

/** Repeats the column titles below the screen's header, once the table's own have scrolled off. */
export function PinnedTableHeader({ evaluations, translateX }: Props) {
  const { background, border } = useColorStyles();
  const { columnWidth, fontScale } = useLayout();
  const timeWidth = getTimeColumnWidth(evaluations, useToday()) * fontScale;

  return (
    <View
      testID="pinned-header"
      aria-hidden
      style={[styles.pinned, styles.row, background.surface, border.border, { width: columnWidth }]}
    >
      <View style={[styles.timeColumn, border.border, { width: timeWidth }]}>
        <TimeHeader />
      </View>
      <View style={[styles.viewport, styles.row]}>
        <Animated.View style={{ transform: [{ translateX }] }}>
          <ValueHeaders />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  header: { paddingVertical: 10 },
  time: { paddingLeft: SPACING.md },
  number: { textAlign: 'right' },
  disorder: { paddingLeft: SPACING.lg },
  pinned: { position: 'absolute', top: '100%', right: SPACING.lg, borderWidth: 1 },
  timeColumn: { borderRightWidth: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
});
