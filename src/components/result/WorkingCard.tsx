import { StyleSheet, View } from 'react-native';
import type { WorkingRow } from '../../types/wording';
import { SPACING } from '../../utils/theme';
import { ListCard } from '../Card';
import { Chip } from '../Chip';
import { SplitRow } from '../layout';
import { Text } from '../Text';

export function WorkingCard({ rows }: { rows: WorkingRow[] }) {
  return (
    <ListCard testID="working">
      {rows.map(({ title, lines, value, finding, prompt }) => (
        <View key={title} accessible style={styles.row}>
          <SplitRow>
            <Text style={styles.text}>{title}</Text>
            <View style={styles.outcome}>
              {value !== undefined && (
                <Text preset="strong" style={styles.text}>
                  {value}
                </Text>
              )}
              {prompt !== undefined && (
                <Text preset="detail" color="textSecondary" style={styles.text}>
                  {prompt}
                </Text>
              )}
              {finding && <Chip {...finding} />}
            </View>
          </SplitRow>
          {lines.length > 0 && (
            <Text preset="caption" color="textSecondary" style={styles.lines}>
              {lines.join('\n')}
            </Text>
          )}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 10 },
  outcome: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
  lines: { lineHeight: 18 },
});
