import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useSaveSettings } from '../../hooks/useSettings';
import type { PressureUnit } from '../../types/records';
import { Notice } from '../Notice';
import { SectionHeader } from '../SectionHeader';
import { UnitSwitch } from '../UnitSwitch';
import { FieldGroup } from './FieldGroup';
import { UnitNotice } from './UnitNotice';

const FIELDS = ['pH', 'paco2', 'pao2'] as const;

/** pH and the two pressures, with the unit switch and its notice. */
export function GasFields() {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const { mutate: saveSettings, isError } = useSaveSettings();
  const changeUnit = (pressureUnit: PressureUnit) => saveSettings({ pressureUnit });

  return (
    <>
      <SectionHeader title={t('entry.bloodGas')}>
        <View style={{ width: 136 * fontScale, maxWidth: '100%' }}>
          <UnitSwitch onChange={changeUnit} />
        </View>
      </SectionHeader>
      {isError && <Notice kind="error" message={t('errors.unitNotSaved')} />}
      <FieldGroup fields={FIELDS} />
      <UnitNotice onUnitChange={changeUnit} />
    </>
  );
}
