import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../hooks/usePalette';
import { ROOM_AIR_FIO2 } from '../../utils/bloodGas/thresholds';
import { formatNumber } from '../../utils/numbers';
import { RADIUS, SPACING } from '../../utils/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MIN_FIELD_WIDTH } from './NumberField';

/** Room air, the usual Venturi valves and pure oxygen. */
const PRESET_ROWS = [
  [ROOM_AIR_FIO2, 0.24, 0.28, 0.35],
  [0.4, 0.5, 0.6, 1],
];

interface Props {
  value: number | null;
  onChange: (fio2: number) => void;
}

export function Fio2Presets({ value, onChange }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontScale } = useLayout();
  const idleColors = {
    backgroundColor: palette.surfaceVariant,
    borderColor: palette.surfaceVariant,
  };
  const selectedColors = {
    backgroundColor: palette.primaryContainer,
    borderColor: palette.primary,
  };

  return (
    <View
      role="radiogroup"
      aria-label={t('entry.fio2Presets')}
      style={[styles.grid, { flexBasis: 2 * MIN_FIELD_WIDTH * fontScale + SPACING.sm }]}
    >
      {PRESET_ROWS.map((presets, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {presets.map(fio2 => (
            <Touchable
              key={fio2}
              role="radio"
              aria-checked={fio2 === value}
              onPress={() => onChange(fio2)}
              style={[styles.preset, fio2 === value ? selectedColors : idleColors]}
            >
              <Text preset="smallControl" color={fio2 === value ? 'primary' : 'text'}>
                {fio2 === ROOM_AIR_FIO2
                  ? t('entry.air')
                  : t('entry.percent', { value: formatNumber(fio2 * 100) })}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 2, flexShrink: 1, gap: SPACING.xs },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.xs },
  preset: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
