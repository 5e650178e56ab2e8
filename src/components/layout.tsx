import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { SPACING } from '../utils/theme';

/** Pushes its children to opposite ends of a line, and wraps them when they do not fit. */
export function SplitRow({ style, ...props }: ViewProps) {
  return <View style={[styles.splitRow, style]} {...props} />;
}

export function Stack({ style, ...props }: ViewProps) {
  return <View style={[styles.stack, style]} {...props} />;
}

/** Sets its two children side by side in a wide window, and stacks them in a narrow one. */
export function Columns({ children }: { children: [ReactNode, ReactNode] }) {
  const { isWide } = useLayout();
  return (
    <View style={isWide ? styles.columns : styles.stack}>
      {Children.map(children, child => (
        <Stack style={isWide && styles.column}>{child}</Stack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
});
