import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { CauseListId } from '../../types/bloodGas';
import { SPACING } from '../../utils/theme';
import { CAUSE_LISTS } from '../../utils/wording/causeLists';

export function CauseCard({ listId }: { listId: CauseListId }) {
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
