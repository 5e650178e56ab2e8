import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../hooks/useSettings';
import type { Evaluation } from '../../types/records';
import type { ReadoutId } from '../../types/wording';
import { SPACING } from '../../utils/theme';
import { formatDate, formatTime } from '../../utils/wording/dates';
import { describeDiagnosis } from '../../utils/wording/diagnosis';
import { createGasView } from '../../utils/wording/gasView';
import { joinPhrases } from '../../utils/wording/phrases';
import { formatReadouts, getColumnTitle, TABLE_COLUMNS } from '../../utils/wording/readouts';

/** Each fits its longest valid value, with its arrow. */
const COLUMN_WIDTHS: Record<ReadoutId, number> = {
  pH: 64,
  paco2: 62,
  pao2: 62,
  fio2: 48,
  hco3: 62,
  aa: 58,
  pf: 60,
  anionGap: 66,
};
const DISORDER_WIDTH = 280;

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

export function TimeHeader() {
  const { t } = useTranslation();
  return (
    <Text preset="caption" color="textSecondary" style={[styles.header, styles.padded]}>
      {t('table.time')}
    </Text>
  );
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
      style={[styles.time, styles.padded, style]}
    >
      <Text preset="detail">{time}</Text>
      <Text preset="caption" color="textSecondary">
        {date}
      </Text>
    </Touchable>
  );
}

export function ValueHeaders({ fontScale }: { fontScale: number }) {
  const { t } = useTranslation();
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
      <Text preset="caption" color="textSecondary" style={styles.disorder}>
        {t('working.primary.title')}
      </Text>
    </View>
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
  header: { paddingVertical: 10 },
  padded: { paddingHorizontal: SPACING.md },
  time: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  disorder: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
});
