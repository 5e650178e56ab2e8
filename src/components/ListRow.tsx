import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { SPACING, type ColorName } from '../utils/theme';
import { ChevronRightIcon, type Icon } from './icons';
import { SplitRow } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value?: string;
  color?: ColorName;
  /** Replaces the chevron. */
  icon?: Icon;
  /** Without it, the row is read-only. */
  onPress?: () => void;
  testID?: string;
}

export function ListRow({ label, value, color, icon, onPress, testID }: Props) {
  const palette = usePalette();
  const RowIcon = icon ?? ChevronRightIcon;
  const content = (
    <SplitRow style={styles.content}>
      <Text color={color} style={styles.text}>
        {label}
      </Text>
      {value !== undefined && (
        <Text preset="control" color={onPress ? 'primary' : 'textSecondary'} style={styles.text}>
          {value}
        </Text>
      )}
    </SplitRow>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable testID={testID} onPress={onPress} style={styles.row}>
      {content}
      <RowIcon size={18} color={palette[color ?? 'primary']} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 48 },
  content: { flex: 1, paddingVertical: SPACING.sm },
  text: { flexShrink: 1 },
});
