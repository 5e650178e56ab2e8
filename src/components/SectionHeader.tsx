import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SplitRow } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  caption?: string;
  children?: ReactNode;
}

export function SectionHeader({ title, caption, children }: Props) {
  return (
    <SplitRow style={styles.header}>
      <Text role="heading" preset="strong" style={styles.text}>
        {title}
      </Text>
      {caption !== undefined && (
        <Text preset="caption" color="textSecondary" style={styles.text}>
          {caption}
        </Text>
      )}
      {children}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 28 },
  text: { flexShrink: 1 },
});
