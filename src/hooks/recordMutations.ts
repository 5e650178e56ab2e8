import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Evaluation, Patient } from '../types/records';
import type { Repository } from '../types/services';
import { RECORDS_KEY } from './queryClient';
import { useResetDraft } from './useDraft';
import { useServices } from './useServices';

type Write<Variables> = (repository: Repository, variables: Variables) => Promise<void>;

/** Settles after every open screen has read the change. */
function useWrite<Variables>(write: Write<Variables>) {
  const { repository } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => write(repository, variables),
    onSettled: () => {
      // An unused entry is removed, or the next screen to use it would show it once more.
      queryClient.removeQueries({ queryKey: [RECORDS_KEY], type: 'inactive' });
      return queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] });
    },
  });
}

/** Exported PDFs hold the same data, so every delete removes them first. */
function useDelete<Variables>(write: Write<Variables>) {
  const { pdfExporter } = useServices();
  return useWrite<Variables>(async (repository, variables) => {
    await pdfExporter.deletePdfs();
    await write(repository, variables);
  });
}

/** Like `useSaveEvaluation`, empties the New evaluation form if `evaluation` came from it. */
export function useSavePatient() {
  const resetDraft = useResetDraft();
  return useWrite<{ patient: Patient; evaluation?: Evaluation }>(
    async (repository, { patient, evaluation }) => {
      await repository.savePatient(patient, evaluation);
      if (evaluation) resetDraft({ onlyIfId: evaluation.id });
    },
  );
}

export function useSaveEvaluation() {
  const resetDraft = useResetDraft();
  return useWrite<Evaluation>(async (repository, evaluation) => {
    await repository.saveEvaluation(evaluation);
    resetDraft({ onlyIfId: evaluation.id });
  });
}

export function useDeletePatient() {
  return useDelete<string>((repository, id) => repository.deletePatient(id));
}

export function useDeleteEvaluation() {
  return useDelete<string>((repository, id) => repository.deleteEvaluation(id));
}

export function useDeleteAll() {
  return useDelete<undefined>(repository => repository.deleteAll());
}
