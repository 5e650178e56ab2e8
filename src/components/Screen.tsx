import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { usePalette } from '../hooks/usePalette';
import { MAX_CONTENT_WIDTH, SPACING } from '../utils/theme';
import { FixedBarText } from './Text';

interface Props {
  header?: ReactNode;
  /** A full-width strip above the footer. */
  banner?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  children?: ReactNode;
  hasColumns?: boolean;
  /** Set where `children` hold their own scrolling list. */
  hasList?: boolean;
  scrollRef?: Ref<ScrollView>;
  onScroll?: ScrollViewProps['onScroll'];
}

/** Owns the safe area, the keyboard, scrolling and the content width for every screen. */
export function Screen(props: Props) {
  const { header, banner, footer, children, hasColumns, hasList, scrollRef, onScroll } = props;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const centered = [styles.centered, hasColumns && isWide && styles.wide];

  return (
    // Android draws edge to edge, so it needs the same padding as iOS.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.fill,
        {
          backgroundColor: palette.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <FixedBarText>
        <View style={[centered, styles.header]}>{header}</View>
      </FixedBarText>
      {hasList ? (
        <View style={[centered, styles.fill, styles.content]}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          onScroll={onScroll}
          scrollEventThrottle={32}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            centered,
            styles.content,
            { paddingBottom: SPACING.lg + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </ScrollView>
      )}
      <FixedBarText>
        {banner}
        {footer ? (
          <View
            style={
              !isAboveTabBar && [
                styles.bar,
                {
                  backgroundColor: palette.surface,
                  borderColor: palette.border,
                  paddingBottom: bottomInset,
                },
              ]
            }
          >
            <View style={[centered, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </FixedBarText>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH.oneColumn + 2 * SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  wide: { maxWidth: MAX_CONTENT_WIDTH.twoColumns + 2 * SPACING.lg },
  header: { zIndex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  bar: { borderTopWidth: 1 },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
