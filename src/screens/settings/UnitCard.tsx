import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { SplitRow } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Readout } from '../../components/result/Readout';
import { Text } from '../../components/Text';
import { UnitSwitch } from '../../components/UnitSwitch';
import { useSaveSettings, useSettings } from '../../hooks/useSettings';
import { NORMAL_RANGES } from '../../utils/bloodGas/thresholds';
import { SPACING } from '../../utils/theme';
import { formatPressureRange } from '../../utils/units';
import { formatPfBand } from '../../utils/wording/gasExchangeWorking';

/** The unit switch, with normal values by which a clinician recognises their unit. */
export function UnitCard() {
  const { t } = useTranslation();
  const unit = useSettings().pressureUnit;
  const { mutate: saveSettings, isError } = useSaveSettings();
  const normalValues = [
    ['paco2', formatPressureRange(NORMAL_RANGES.paco2, unit)],
    ['pao2', formatPressureRange(NORMAL_RANGES.pao2, unit)],
    ['pf', formatPfBand('normal', unit)],
  ] as const;

  return (
    <Card style={styles.card}>
      <UnitSwitch onChange={pressureUnit => saveSettings({ pressureUnit })} />
      {isError && <Notice kind="error" message={t('errors.unitNotSaved')} />}
      <SplitRow style={styles.normalValues}>
        {normalValues.map(([id, text]) => (
          <Readout
            key={id}
            label={t('settings.normal', { name: t(`readouts.${id}`) })}
            text={text}
          />
        ))}
      </SplitRow>
      <Text preset="caption" color="textSecondary">
        {t('settings.unitCaption')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.lg },
  normalValues: { columnGap: SPACING.sm },
});
