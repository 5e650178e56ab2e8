import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import type { Finding } from '../types/wording';
import { RADIUS, SPACING } from '../utils/theme';
import { Text } from './Text';

export function Chip({ label, tone, testID }: Finding & { testID?: string }) {
  const palette = usePalette();
  const isNeutral = tone === 'neutral';
  const backgroundColor = isNeutral ? palette.surfaceVariant : palette[`${tone}Container`];
  return (
    <Text
      testID={testID}
      preset="captionStrong"
      color={isNeutral ? 'textSecondary' : tone}
      style={[styles.chip, { backgroundColor }]}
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
