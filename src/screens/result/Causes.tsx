import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { BloodGasResult, CauseListId } from '../../types/bloodGas';
import { SPACING } from '../../utils/theme';
import { CAUSE_LISTS } from '../../utils/wording/causeLists';

export function Causes({ result }: { result: BloodGasResult }) {
  const { t } = useTranslation();
  const { causes, alsoConsider, anionGap } = result;
  const needsGap = anionGap === null && [...causes, ...alsoConsider].includes('highGapAcidosis');

  return (
    <>
      <SectionHeader
        title={t('causes.title')}
        caption={needsGap ? t('causes.needsGap') : undefined}
      />
      {causes.length === 0 && <Text color="textSecondary">{t('causes.none')}</Text>}
      {causes.map(listId => (
        <CauseCard key={listId} listId={listId} />
      ))}
      {alsoConsider.length > 0 && <SectionHeader title={t('causes.alsoConsider')} />}
      {alsoConsider.map(listId => (
        <CauseCard key={listId} listId={listId} />
      ))}
    </>
  );
}

function CauseCard({ listId }: { listId: CauseListId }) {
  const { title, hint, causes } = CAUSE_LISTS[listId];
  return (
    <Card testID="cause-list" style={styles.card}>
      <Text role="heading" preset="strong">
        {title}
      </Text>
      {hint !== undefined && (
        <Text preset="caption" color="textSecondary">
          {hint}
        </Text>
      )}
      {causes.map(({ name, examples }) => (
        <View key={name} style={styles.cause}>
          <Text aria-hidden color="textSecondary">
            •
          </Text>
          <Text style={styles.text}>
            {name}
            {examples !== undefined && (
              <Text preset="detail" color="textSecondary">
                {'  '}
                {examples}
              </Text>
            )}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  cause: { flexDirection: 'row', gap: SPACING.sm, paddingTop: 2 },
  text: { flex: 1 },
});
