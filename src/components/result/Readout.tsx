import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { Text } from '../Text';

interface Props {
  label: string;
  text: string;
  isAbnormal?: boolean;
}

export function Readout({ label, text, isAbnormal }: Props) {
  const { isCompact } = useLayout();
  return (
    <View accessible>
      <Text preset="caption" color="textSecondary">
        {label}
      </Text>
      <Text preset={isCompact ? 'heading' : 'readout'} color={isAbnormal ? 'warning' : 'text'}>
        {text}
      </Text>
    </View>
  );
}
