import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { NewerSchemaError } from '../api/database';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';
import { DatabaseIcon } from './icons';
import { Screen } from './Screen';

/** Replaces its children with an error screen when a read fails. Retry reads again. */
export function StorageBoundary({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const removeFailedQueries = () =>
    queryClient.removeQueries({ predicate: ({ state }) => state.status === 'error' });
  return (
    <ErrorBoundary FallbackComponent={StorageError} onReset={removeFailedQueries}>
      {children}
    </ErrorBoundary>
  );
}

function StorageError({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const reason = error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable';
  const title = t(`storageErrors.${reason}.title`);
  useAnnouncement(title);
  return (
    <Screen>
      <EmptyState
        icon={DatabaseIcon}
        title={title}
        message={t(`storageErrors.${reason}.message`)}
        action={{ label: t('actions.retry'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
