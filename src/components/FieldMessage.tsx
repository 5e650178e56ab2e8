import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

interface Props {
  message: string;
  color?: 'error' | 'warning';
}

export function FieldMessage({ message, color = 'error' }: Props) {
  useAnnouncement(message);
  return (
    <Text role="alert" preset="smallControl" color={color}>
      {message}
    </Text>
  );
}
