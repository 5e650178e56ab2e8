import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Settings } from '../types/records';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './useServices';

const SETTINGS_KEY = ['settings'];

export const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');

/** Returns undefined until the settings have been read. */
export function useStoredSettings(): Settings | undefined {
  const { repository } = useServices();
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: () => repository.getSettings() }).data;
}

/** Applies a change before it is written, so that the next key press is already in the new unit. */
export function useSaveSettings() {
  const { repository } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => repository.saveSettings(changes),
    onMutate: changes => {
      queryClient.setQueryData<Settings>(SETTINGS_KEY, old => old && { ...old, ...changes });
    },
    onError: () => queryClient.invalidateQueries({ queryKey: SETTINGS_KEY }),
  });
}
