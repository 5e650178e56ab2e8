import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { RADIUS, SPACING, type ColorName } from '../utils/theme';
import type { Icon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'onPrimary', background: 'primary' },
  secondary: { color: 'primary', background: 'primaryContainer' },
  surface: { color: 'text', background: 'surface' },
  neutral: { color: 'text', background: 'surfaceVariant' },
  destructive: { color: 'surface', background: 'error' },
  text: { color: 'primary', background: null },
} satisfies Record<string, { color: ColorName; background: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: Icon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  testID?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon: ButtonIcon, isDisabled, isBusy } = props;
  const palette = usePalette();
  const { background } = VARIANTS[variant];
  const color = isDisabled ? 'textSecondary' : VARIANTS[variant].color;

  return (
    <Touchable
      testID={props.testID}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        background && [
          styles.filled,
          { backgroundColor: palette[isDisabled ? 'surfaceVariant' : background] },
        ],
        variant === 'primary' && styles.primary,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={palette[color]} />}
      {!isBusy && ButtonIcon && <ButtonIcon size={18} color={palette[color]} />}
      <Text
        preset={background ? 'strong' : 'control'}
        color={color}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons share a line while their labels fit, and wrap otherwise. */
export function ButtonRow({ children }: Pick<ViewProps, 'children'>) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  filled: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: 48,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  primary: { flexGrow: 2 },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
