import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { SPACING } from '../../utils/theme';
import { InfoIcon } from '../icons';
import { Text } from '../Text';

export function DecisionAidBanner() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.banner, { backgroundColor: palette.surfaceVariant }]}>
      <InfoIcon size={14} color={palette.textSecondary} />
      <Text preset="caption" color="textSecondary" style={styles.text}>
        {t('app.decisionAid')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
  },
  text: { flexShrink: 1 },
});
