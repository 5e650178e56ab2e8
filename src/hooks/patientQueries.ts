import { skipToken, useQuery } from '@tanstack/react-query';
import type { PatientSummary } from '../types/records';
import { RECORDS_KEY } from './queryClient';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

export function usePatientList(search: string) {
  const { repository } = useServices();
  return usePagedQuery([RECORDS_KEY, 'patients', search], page =>
    repository.listPatients({ search, ...page }),
  );
}

/** Returns undefined while reading, and null if `id` is null or names no patient. */
export function usePatient(id: string | null): PatientSummary | null | undefined {
  const { repository } = useServices();
  const { data } = useQuery({
    queryKey: [RECORDS_KEY, 'patient', id],
    queryFn: id === null ? skipToken : () => repository.getPatient(id),
  });
  return id === null ? null : data;
}

export function useIsLabelInUse(label: string, excludedPatientId: string): boolean {
  const { repository } = useServices();
  const { data = false } = useQuery({
    queryKey: [RECORDS_KEY, 'isLabelInUse', label, excludedPatientId],
    queryFn: () => repository.isLabelInUse(label, excludedPatientId),
  });
  return data;
}
