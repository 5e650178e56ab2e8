import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../utils/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a full-size target and press feedback. */
export function Touchable({ role = 'button', style, ...props }: Props) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && !props.disabled && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
