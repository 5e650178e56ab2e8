import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../Button';
import { EmptyState } from '../EmptyState';
import { SearchXIcon, UsersIcon } from '../icons';

interface Props {
  isSearching: boolean;
  action?: ButtonProps;
}

export function NoPatients({ isSearching, action }: Props) {
  const { t } = useTranslation();
  const reason = isSearching ? 'noMatch' : 'empty';
  return (
    <EmptyState
      icon={isSearching ? SearchXIcon : UsersIcon}
      title={t(`patients.${reason}.title`)}
      message={t(`patients.${reason}.message`)}
      action={action}
    />
  );
}
