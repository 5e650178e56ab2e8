import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../hooks/usePalette';
import { useToday } from '../../hooks/useToday';
import type { Evaluation } from '../../types/records';
import { TimeCell, ValueCells } from './TableCells';
import { getTimeColumnWidth } from './tableColumns';
import { TimeHeader, ValueHeaders } from './TableHeader';
import type { RowWindow } from './useRowWindow';

interface Props {
  evaluations: Evaluation[];
  ageYears: number | null;
  rowWindow: RowWindow;
  onColumnScroll: (offset: number) => void;
}

/** The time column is fixed, and the other nine scroll together beside it. */
export function EvaluationTable({ evaluations, ageYears, rowWindow, onColumnScroll }: Props) {
  const { t } = useTranslation();
  const { border } = usePalette();
  const { fontScale } = useLayout();
  const today = useToday();
  const { rowHeight, startIndex, endIndex } = rowWindow;
  const timeWidth = getTimeColumnWidth(evaluations, today) * fontScale;
  const mountedRows = evaluations.slice(startIndex, endIndex);
  const bodyStyle = { height: evaluations.length * rowHeight, paddingTop: startIndex * rowHeight };
  const rowStyle = { height: rowHeight, borderColor: border, borderTopWidth: 1 };

  return (
    <>
      <Card testID="evaluation-table" style={styles.table}>
        <View style={[styles.timeColumn, { borderColor: border, width: timeWidth }]}>
          <TimeHeader />
          <View style={bodyStyle}>
            {mountedRows.map(evaluation => (
              <TimeCell
                ageYears={ageYears}
                key={evaluation.id}
                evaluation={evaluation}
                today={today}
                style={rowStyle}
              />
            ))}
          </View>
        </View>
        <ScrollView
          testID="table-scroll"
          horizontal
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => onColumnScroll(nativeEvent.contentOffset.x)}
        >
          <View>
            <ValueHeaders />
            <View style={bodyStyle}>
              {mountedRows.map(evaluation => (
                <ValueCells
                  key={evaluation.id}
                  evaluation={evaluation}
                  ageYears={ageYears}
                  fontScale={fontScale}
                  style={rowStyle}
                />
              ))}
            </View>
          </View>
        </ScrollView>
      </Card>
      {evaluations.some(({ albuminGdl }) => albuminGdl !== null) && (
        <Text preset="caption" color="textSecondary">
          {t('table.correctedGap')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    overflow: 'hidden',
  },
  timeColumn: { borderRightWidth: 1 },
});
