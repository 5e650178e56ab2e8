import { useTranslation } from 'react-i18next';
import { useSettings } from '../hooks/useSettings';
import type { PressureUnit } from '../types/records';
import { PRESSURE_UNITS } from '../utils/units';
import { SegmentedControl } from './SegmentedControl';

export function UnitSwitch({ onChange }: { onChange: (unit: PressureUnit) => void }) {
  const { t } = useTranslation();
  const { pressureUnit } = useSettings();
  return (
    <SegmentedControl
      role="radio"
      label={t('settings.pressureUnit')}
      options={PRESSURE_UNITS.map(unit => ({
        value: unit,
        label: t(`units.${unit}`),
        testID: `unit-${unit.toLowerCase()}`,
      }))}
      value={pressureUnit}
      onChange={onChange}
    />
  );
}
