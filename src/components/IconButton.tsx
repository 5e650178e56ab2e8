import { StyleSheet } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import type { Icon } from './icons';
import { Touchable } from './Touchable';

interface Props {
  icon: Icon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon: ButtonIcon, label, onPress, isDisabled }: Props) {
  const palette = usePalette();
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <ButtonIcon size={24} color={isDisabled ? palette.border : palette.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
