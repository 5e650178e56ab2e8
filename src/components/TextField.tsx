import { StyleSheet, View } from 'react-native';
import { useInputFrame } from '../hooks/useInputFrame';
import { usePalette } from '../hooks/usePalette';
import { SPACING } from '../utils/theme';
import { FieldMessage } from './FieldMessage';
import { Input, type InputProps } from './Input';
import { SplitRow } from './layout';
import { Text } from './Text';

interface LabelProps {
  label: string;
  caption?: string;
}

interface Props extends Omit<InputProps, 'onFocus' | 'onBlur'>, LabelProps {
  error?: string | null;
  warning?: string | null;
}

export function TextField({ label, caption, error, warning, ...inputProps }: Props) {
  const { surface } = usePalette();
  const { frameStyle, setIsFocused } = useInputFrame(Boolean(error), 'border');

  return (
    <View style={styles.field}>
      <FieldLabel label={label} caption={caption} />
      <Input
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, frameStyle, { backgroundColor: surface }]}
        {...inputProps}
      />
      {error ? <FieldMessage message={error} /> : null}
      {warning ? <FieldMessage message={warning} color="warning" /> : null}
    </View>
  );
}

export function FieldLabel({ label, caption }: LabelProps) {
  return (
    <SplitRow>
      <Text preset="label" style={styles.text}>
        {label}
      </Text>
      <Text preset="caption" color="textSecondary" style={styles.text}>
        {caption}
      </Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: { minHeight: 48, paddingHorizontal: SPACING.md },
  text: { flexShrink: 1 },
});
