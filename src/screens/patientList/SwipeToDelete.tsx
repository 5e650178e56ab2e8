import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { TrashIcon } from '../../components/icons';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACING } from '../../utils/theme';

const ACTIVATION_DISTANCE = 15;
const DELETE_DISTANCE = 60;

interface Props {
  children: ReactNode;
  onPress: () => void;
  /** Called by a swipe to the left, and by the screen reader's Delete action. */
  onDelete: () => void;
  testID: string;
}

/** One pan gesture. The library's Swipeable mounts three handlers and four animated views a row. */
export function SwipeToDelete({ children, onPress, onDelete, testID }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const requestDelete = useLatestCallback(onDelete);
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setIsSwiping(true))
    .onUpdate(({ translationX }) => translateX.setValue(Math.min(0, translationX)))
    .onEnd(({ translationX }, wasCompleted) => {
      if (wasCompleted && translationX < -DELETE_DISTANCE) requestDelete();
      Animated.timing(translateX, { toValue: 0, duration: 200, useNativeDriver: false }).start(() =>
        setIsSwiping(false),
      );
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.row}>
        {isSwiping && (
          <View
            style={[StyleSheet.absoluteFill, styles.action, { backgroundColor: palette.error }]}
          >
            <TrashIcon size={24} color={palette.surface} />
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX }] }}>
          <Touchable
            testID={testID}
            disabled={isSwiping}
            accessibilityActions={[{ name: 'delete', label: t('actions.delete') }]}
            onAccessibilityAction={requestDelete}
            onPress={onPress}
          >
            {children}
          </Touchable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.md },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    borderRadius: RADIUS.card,
  },
});
