import { notifyManager, QueryClient } from '@tanstack/react-query';

/** The first key element of every patient and evaluation query. Each write invalidates them all. */
export const RECORDS_KEY = 'records';

// The default is a timer, which delays each result by up to a frame.
notifyManager.setScheduler(callback => void Promise.resolve().then(callback));

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The database is local, and only this app writes to it. StorageBoundary shows read errors.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
