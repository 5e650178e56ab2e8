import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SquareCheckIcon, SquareIcon } from '../../components/icons';
import { SplitRow } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../hooks/usePalette';
import { useSettings } from '../../hooks/useSettings';
import type { Evaluation } from '../../types/records';
import { SPACING } from '../../utils/theme';
import { formatRelativeDateTime } from '../../utils/wording/dates';
import { describeDiagnosis } from '../../utils/wording/diagnosis';
import { createGasView } from '../../utils/wording/gasView';
import { describeGasBriefly } from '../../utils/wording/readouts';

interface Props {
  evaluation: Evaluation;
  index: number;
  today: number;
  isSelected: boolean;
  onToggle: (index: number) => void;
}

export const ExportRow = memo(function ExportRow({
  evaluation,
  index,
  today,
  isSelected,
  onToggle,
}: Props) {
  const palette = usePalette();
  const view = createGasView(evaluation, null, useSettings().pressureUnit);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(index)}
      style={styles.row}
    >
      <Card style={styles.card}>
        {isSelected ? (
          <SquareCheckIcon size={24} color={palette.primary} />
        ) : (
          <SquareIcon size={24} color={palette.textSecondary} />
        )}
        <View style={styles.content}>
          <SplitRow>
            <Text preset="strong" style={styles.text}>
              {formatRelativeDateTime(evaluation.sampledAt, today)}
            </Text>
            <Text preset="smallControl" style={styles.text}>
              {describeDiagnosis(view.result).headline}
            </Text>
          </SplitRow>
          <Text preset="caption" color="textSecondary">
            {describeGasBriefly(view)}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  content: { flex: 1, gap: 2 },
  text: { flexShrink: 1 },
});
