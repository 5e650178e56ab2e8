import { useTranslation } from 'react-i18next';
import { useDeletePatient } from '../../hooks/recordMutations';
import type { PatientSummary } from '../../types/records';
import { identifyPatient } from '../../utils/wording/patients';
import { Dialog } from '../Dialog';

interface Props {
  patient: PatientSummary;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeletePatientDialog({ patient, onDeleted, onCancel }: Props) {
  const { t } = useTranslation();
  const { mutate: deletePatient, isPending, isError } = useDeletePatient();
  return (
    <Dialog
      title={t('deletePatient.title', { count: patient.evaluationCount })}
      message={t('deletePatient.message', { patient: identifyPatient(patient) })}
      error={isError ? t('errors.deleteFailed') : null}
      action={{
        label: t('actions.delete'),
        variant: 'destructive',
        isBusy: isPending,
        onPress: () => deletePatient(patient.id, { onSuccess: onDeleted }),
      }}
      onCancel={onCancel}
    />
  );
}
