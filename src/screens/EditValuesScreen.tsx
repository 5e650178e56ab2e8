import { useTranslation } from 'react-i18next';
import { DiscardDialog } from '../components/DiscardDialog';
import { EvaluationForm } from '../components/entry/EvaluationForm';
import { StackHeader } from '../components/Header';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { useSaveEvaluation } from '../hooks/recordMutations';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useDraftReducer } from '../hooks/useDraft';
import { useGas, type Gas } from '../hooks/useGas';
import type { RootScreenProps } from '../types/navigation';
import type { Patient } from '../types/records';
import { hasChangedValues } from '../utils/entry/draft';
import { identifyPatient } from '../utils/wording/patients';

export function EditValuesScreen({ route }: RootScreenProps<'EditValues'>) {
  const gas = useGas(route.params.evaluationId);
  return gas?.patient ? <EditValues record={gas.record} patient={gas.patient} /> : <Screen />;
}

/** Edits a saved evaluation in a draft of its own, so a half-typed new gas is not overwritten. */
function EditValues({ record, patient }: { record: Gas['record']; patient: Patient }) {
  const { t } = useTranslation();
  const store = useDraftReducer(record);
  const { mutate: saveEvaluation, isPending, isError } = useSaveEvaluation();
  const { dialogProps, leaveScreen } = useDiscardGuard(
    hasChangedValues(store.draft, record) || store.draft.sampledAt !== record.sampledAt,
  );

  return (
    <>
      <EvaluationForm
        store={store}
        header={<StackHeader title={t('result.editValues')} />}
        patientRow={<ListRow label={t('entry.patient')} value={identifyPatient(patient)} />}
        patient={patient}
        submitButton={{
          label: t('actions.saveChanges'),
          testID: 'button-save-changes',
          isBusy: isPending,
          hasFailed: isError,
        }}
        onSubmit={(input, sampledAt) =>
          saveEvaluation(
            { ...record, ...input, sampledAt, patientId: patient.id },
            { onSuccess: leaveScreen },
          )
        }
      />
      {dialogProps && <DiscardDialog {...dialogProps} />}
    </>
  );
}
