import { skipToken, useQuery } from '@tanstack/react-query';
import type { Evaluation } from '../types/records';
import type { EvaluationSortKey } from '../types/services';
import { RECORDS_KEY } from './queryClient';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

/** Newest first. */
export function useEvaluationList(patientId: string) {
  const { repository } = useServices();
  return usePagedQuery([RECORDS_KEY, 'evaluations', patientId], page =>
    repository.listEvaluations(patientId, page),
  );
}

/** Returns undefined while reading, and if `id` is null or names no evaluation. */
export function useEvaluation(id: string | null): Evaluation | undefined {
  const { repository } = useServices();
  const { data } = useQuery({
    queryKey: [RECORDS_KEY, 'evaluation', id],
    queryFn: id === null ? skipToken : () => repository.getEvaluation(id),
  });
  return data ?? undefined;
}

/** Returns up to `limit` evaluations that precede the given one, newest first. */
export function useEarlierEvaluations(
  patientId: string | null,
  { sampledAt, createdAt, id }: EvaluationSortKey,
  limit: number,
): Evaluation[] | undefined {
  const { repository } = useServices();
  const query = { before: { sampledAt, createdAt, id }, limit };
  return useQuery({
    queryKey: [RECORDS_KEY, 'earlierEvaluations', patientId, query],
    queryFn: patientId === null ? skipToken : () => repository.listEvaluations(patientId, query),
  }).data;
}
