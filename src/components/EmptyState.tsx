import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { SPACING } from '../utils/theme';
import { Button, type ButtonProps } from './Button';
import type { Icon } from './icons';
import { Text } from './Text';

interface Props {
  icon: Icon;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon: StateIcon, title, message, action }: Props) {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: palette.primaryContainer }]}>
        <StateIcon size={28} color={palette.primary} />
      </View>
      <Text role="heading" preset="heading" style={styles.text}>
        {title}
      </Text>
      <Text preset="detail" color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: 32,
    marginBottom: SPACING.xs,
  },
  text: { width: '100%', maxWidth: 300, textAlign: 'center' },
  action: { flexDirection: 'row', minWidth: 168, maxWidth: '100%', marginTop: SPACING.sm },
});
