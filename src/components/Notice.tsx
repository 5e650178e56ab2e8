import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePalette } from '../hooks/usePalette';
import { RADIUS, SPACING } from '../utils/theme';
import { CircleAlertIcon, CircleCheckIcon, InfoIcon, TriangleAlertIcon } from './icons';
import { Text } from './Text';

const KINDS = {
  info: { color: 'textSecondary', background: 'surfaceVariant', KindIcon: InfoIcon },
  success: { color: 'normal', background: 'normalContainer', KindIcon: CircleCheckIcon },
  warning: { color: 'warning', background: 'warningContainer', KindIcon: TriangleAlertIcon },
  error: { color: 'error', background: 'errorContainer', KindIcon: CircleAlertIcon },
} as const;

interface Props {
  /** Every kind but `info` is announced when it appears. */
  kind: keyof typeof KINDS;
  message: string;
  children?: ReactNode;
  testID?: string;
}

export function Notice({ kind, message, children, testID }: Props) {
  const palette = usePalette();
  const { color, background, KindIcon } = KINDS[kind];
  const isAlert = kind !== 'info';
  useAnnouncement(isAlert ? message : null);

  return (
    <View testID={testID} style={[styles.notice, { backgroundColor: palette[background] }]}>
      <View style={styles.line}>
        <KindIcon size={20} color={palette[color]} />
        <Text
          role={isAlert ? 'alert' : undefined}
          preset="detail"
          color={isAlert ? color : 'text'}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, gap: SPACING.md, borderRadius: RADIUS.control },
  line: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
});
