import { Children, Fragment } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColorStyles } from '../hooks/useColorStyles';
import { RADIUS, SPACING } from '../utils/theme';

export function Card({ style, ...props }: ViewProps) {
  const { background, border } = useColorStyles();
  return <View style={[styles.card, background.surface, border.border, style]} {...props} />;
}

/** A card with a divider between its children. */
export function ListCard({ children, style, ...props }: ViewProps) {
  return (
    <Card style={[styles.list, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  const { background } = useColorStyles();
  return <View style={[styles.divider, background.border]} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
  },
  list: { paddingVertical: 0, gap: 0 },
  divider: { height: 1 },
});
