import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface Props {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardDialog({ onDiscard, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('discard.title')}
      message={t('discard.message')}
      action={{ label: t('discard.confirm'), variant: 'destructive', onPress: onDiscard }}
      cancelLabel={t('discard.cancel')}
      onCancel={onCancel}
    />
  );
}
