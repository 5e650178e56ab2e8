import { StyleSheet, View } from 'react-native';
import { useColorStyles } from '../hooks/useColorStyles';
import type { Finding } from '../types/wording';
import { RADIUS, SPACING } from '../utils/theme';
import { Text } from './Text';

export function Chip({ label, tone, testID }: Finding & { testID?: string }) {
  const { background } = useColorStyles();
  const isNeutral = tone === 'neutral';

  return (
    <Text
      testID={testID}
      preset="captionStrong"
      color={isNeutral ? 'textSecondary' : tone}
      style={[styles.chip, isNeutral ? background.surfaceVariant : background[`${tone}Container`]]}
    >
      {label}
    </Text>
  );
}

export function ChipList({ findings }: { findings: Finding[] }) {
  return (
    <View style={styles.list}>
      {findings.map(finding => (
        <Chip key={finding.label} {...finding} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
  list: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
