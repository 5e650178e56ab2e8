import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { DiagnosisHeading } from '../../components/result/DiagnosisHeading';
import { Readout } from '../../components/result/Readout';
import { Text } from '../../components/Text';
import type { Evaluation } from '../../types/records';
import type { GasView, ReadoutId } from '../../types/wording';
import { SPACING } from '../../utils/theme';
import { formatTimeBefore } from '../../utils/wording/dates';
import { createGasView } from '../../utils/wording/gasView';
import { describeGasBriefly, formatReadouts } from '../../utils/wording/readouts';

const READOUT_COLUMNS: ReadoutId[][] = [
  ['pH', 'hco3'],
  ['paco2', 'anionGap'],
  ['pao2', 'aa'],
  ['fio2', 'pf'],
];

interface Props extends Pick<ViewProps, 'onLayout'> {
  view: GasView;
  sampledAt: string;
  previous: Evaluation | undefined;
}

export function SummaryCard({ view, sampledAt, previous, onLayout }: Props) {
  const { t } = useTranslation();
  const readouts = formatReadouts(view);
  const isGapCorrected = view.result.agCorrected !== null;

  return (
    <Card testID="result-summary" onLayout={onLayout}>
      <DiagnosisHeading
        view={view}
        caption={t('units.pressuresIn', { unit: t(`units.${view.unit}`) })}
      />
      <Divider />
      <View style={styles.readouts}>
        {READOUT_COLUMNS.map((ids, columnIndex) => (
          <View key={columnIndex} style={styles.readoutColumn}>
            {ids.map(id => (
              <Readout
                key={id}
                label={t(`readouts.${id === 'anionGap' && isGapCorrected ? 'correctedGap' : id}`)}
                text={readouts[id].text}
                isAbnormal={readouts[id].level !== 'normal'}
              />
            ))}
          </View>
        ))}
      </View>
      {previous && (
        <>
          <Divider />
          <Text testID="previous-gas" preset="caption" color="textSecondary">
            {t('result.previous', {
              time: formatTimeBefore(previous.sampledAt, sampledAt),
              gas: describeGasBriefly(createGasView(previous, null, view.unit)),
            })}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  readouts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  readoutColumn: { flexGrow: 1, gap: SPACING.xs },
});
