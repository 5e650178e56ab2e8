import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RectButton, Swipeable } from 'react-native-gesture-handler';
import { Text } from '../../components/Text';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACING } from '../../utils/theme';

interface Props {
  /** One element, as `RectButton` requires. */
  children: ReactNode;
  onPress: () => void;
  /** Called by a swipe to the left, and by the screen reader's Delete action. */
  onDelete: () => void;
  testID: string;
}

export function SwipeToDelete({ children, onPress, onDelete, testID }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isPressed, setIsPressed] = useState(false);

  return (
    <Swipeable
      containerStyle={styles.container}
      overshootRight={false}
      useNativeAnimations={false}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: palette.error }]}>
          <Text preset="strong" color="surface">
            {t('actions.delete')}
          </Text>
        </View>
      )}
      onSwipeableOpen={(_, swipeable) => {
        swipeable.close();
        onDelete();
      }}
    >
      {/* A Pressable would also fire at the end of a swipe. */}
      <RectButton
        testID={testID}
        accessible
        accessibilityRole="button"
        accessibilityActions={[{ name: 'delete', label: t('actions.delete') }]}
        onAccessibilityAction={onDelete}
        onActiveStateChange={setIsPressed}
        onPress={onPress}
        style={isPressed && styles.pressed}
      >
        {children}
      </RectButton>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md, borderRadius: RADIUS.card },
  action: {
    justifyContent: 'center',
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.card,
  },
  pressed: { opacity: 0.6 },
});
