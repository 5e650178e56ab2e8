import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { version } from '../../../package.json';
import { Card } from '../../components/Card';
import { StackHeader } from '../../components/Header';
import { WorkingCard } from '../../components/result/WorkingCard';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { buildLogoSvg } from '../../utils/logo';
import { SPACING } from '../../utils/theme';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('about.title')} />}>
      {/* The only focus stop in the content, from which a keyboard can scroll it. */}
      <View tabIndex={0} style={styles.identity}>
        <SvgXml xml={buildLogoSvg(64)} />
        <Text preset="diagnosis">{t('app.name')}</Text>
        <Text preset="caption" color="textSecondary">
          {t('about.version', { version })}
        </Text>
      </View>
      {(['disclaimer', 'privacy'] as const).map(topic => (
        <Card key={topic} style={styles.card}>
          <Text role="heading" preset="strong">
            {t(`about.${topic}.title`)}
          </Text>
          <Text preset="detail" color="textSecondary">
            {t(`about.${topic}.text`)}
          </Text>
        </Card>
      ))}
      <SectionHeader
        title={t('about.formulasTitle')}
        caption={t('units.pressuresIn', { unit: t('units.mmHg') })}
      />
      <WorkingCard rows={t('about.formulas', { returnObjects: true })} />
      <SectionHeader title={t('about.sourcesTitle')} />
      <WorkingCard rows={t('about.sources', { returnObjects: true })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
  card: { gap: SPACING.xs },
});
