import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../hooks/useSettings';
import type { Evaluation } from '../../types/records';
import { SPACING } from '../../utils/theme';
import { formatDate, formatTime } from '../../utils/wording/dates';
import { describeDiagnosis } from '../../utils/wording/diagnosis';
import { createGasView } from '../../utils/wording/gasView';
import { joinPhrases } from '../../utils/wording/phrases';
import { formatReadouts, TABLE_COLUMNS } from '../../utils/wording/readouts';
import { COLUMN_WIDTHS, DISORDER_WIDTH } from './tableColumns';

interface RowProps {
  evaluation: Evaluation;
  ageYears: number | null;
  style: ViewStyle;
}

function useRow(evaluation: Evaluation, ageYears: number | null) {
  const navigation = useNavigation();
  const { pressureUnit } = useSettings();
  const view = createGasView(evaluation, ageYears, pressureUnit);
  return {
    ...describeDiagnosis(view.result),
    readouts: formatReadouts(view),
    openResult: () => navigation.navigate('Result', { evaluationId: evaluation.id }),
  };
}

/** Stands for the whole row to a screen reader and the keyboard. */
export function TimeCell({ evaluation, ageYears, today, style }: RowProps & { today: number }) {
  const { t } = useTranslation();
  const { readouts, headline, subheadline, openResult } = useRow(evaluation, ageYears);
  const time = formatTime(evaluation.sampledAt);
  const date = formatDate(evaluation.sampledAt, today);
  const values = TABLE_COLUMNS.map(id => `${t(`readouts.${id}`)} ${readouts[id].text}`);

  return (
    <Touchable
      testID="evaluation-time"
      aria-label={joinPhrases([`${time} ${date}`, ...values, headline, subheadline])}
      onPress={openResult}
      style={[styles.time, style]}
    >
      <Text preset="detail">{time}</Text>
      <Text preset="caption" color="textSecondary">
        {date}
      </Text>
    </Touchable>
  );
}

export function ValueCells(props: RowProps & { fontScale: number }) {
  const { evaluation, ageYears, fontScale, style } = props;
  const { readouts, headline, subheadline, openResult } = useRow(evaluation, ageYears);

  return (
    <Touchable
      testID="evaluation-row"
      aria-hidden
      tabIndex={-1}
      onPress={openResult}
      style={[styles.row, style]}
    >
      {TABLE_COLUMNS.map(id => (
        <Text
          key={id}
          preset="detail"
          color={readouts[id].level === 'normal' ? 'text' : 'warning'}
          style={[styles.number, { width: COLUMN_WIDTHS[id] * fontScale }]}
        >
          {readouts[id].text}
        </Text>
      ))}
      <View style={[styles.disorder, { width: DISORDER_WIDTH * fontScale }]}>
        <Text preset="detail">{headline}</Text>
        {subheadline !== null && (
          <Text preset="caption" color="textSecondary">
            {subheadline}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  time: { justifyContent: 'center', paddingLeft: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  disorder: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
});
