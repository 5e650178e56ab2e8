import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../api/createId';
import { DiscardDialog } from '../../components/DiscardDialog';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SubmitBar } from '../../components/SubmitBar';
import { usePatient } from '../../hooks/patientQueries';
import { useSavePatient } from '../../hooks/recordMutations';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDraft } from '../../hooks/useDraft';
import { useGas, type Gas } from '../../hooks/useGas';
import type { RootScreenProps } from '../../types/navigation';
import type { Patient } from '../../types/records';
import { validatePatient, type PatientFormValues } from '../../utils/entry/validatePatient';
import { PatientFields } from './PatientFields';

export function PatientFormScreen({ route: { params } }: RootScreenProps<'PatientForm'>) {
  const patient = usePatient(params.purpose === 'edit' ? params.patientId : null);
  const gas = useGas(params.purpose === 'saveGas' ? params.evaluationId : null);
  if (patient === undefined || (params.purpose === 'saveGas' && !gas)) return <Screen />;
  return (
    <PatientForm
      patient={patient}
      gas={gas}
      selectsForDraft={params.purpose === 'selectForDraft'}
    />
  );
}

interface Props {
  /** Null for a new patient. */
  patient: Patient | null;
  /** Saved under the patient, in the same transaction. */
  gas: Gas | null;
  selectsForDraft: boolean;
}

function PatientForm({ patient, gas, selectsForDraft }: Props) {
  const { t } = useTranslation();
  const { dispatch } = useDraft();
  const { mutate: savePatient, isPending, isError } = useSavePatient();

  // The id is fixed when the form opens, so that saving twice writes one row.
  const [id] = useState(() => patient?.id ?? createId());
  const [initialValues] = useState(() => createInitialValues(patient, gas));
  const [values, setValues] = useState(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { dialogProps, leaveScreen } = useDiscardGuard(
    JSON.stringify(values) !== JSON.stringify(initialValues),
  );

  const submitForm = () => {
    setWasSubmitted(true);
    const { details } = validatePatient(values);
    if (!details) return;

    const updatedAt = new Date().toISOString();
    const changes = {
      patient: { ...details, id, createdAt: patient?.createdAt ?? updatedAt, updatedAt },
      evaluation: gas ? { ...gas.record, patientId: id } : undefined,
    };
    savePatient(changes, {
      onSuccess: () => {
        if (selectsForDraft) dispatch({ type: 'setPatient', patientId: id });
        leaveScreen();
      },
    });
  };

  return (
    <Screen
      header={<StackHeader title={t(patient ? 'patientForm.editTitle' : 'patientForm.newTitle')} />}
      footer={
        <SubmitBar
          testID="button-save-patient"
          label={t(gas ? 'patientForm.saveWithGas' : 'actions.save')}
          isBusy={isPending}
          hasFailed={isError}
          onPress={submitForm}
        />
      }
    >
      <PatientFields
        patientId={id}
        values={values}
        wasSubmitted={wasSubmitted}
        onChange={changes => setValues({ ...values, ...changes })}
        onSubmit={submitForm}
      />
      {dialogProps && <DiscardDialog {...dialogProps} />}
    </Screen>
  );
}

/** A new patient starts with the age that was typed for a quick evaluation. */
function createInitialValues(patient: Patient | null, gas: Gas | null): PatientFormValues {
  const ageYears = gas && !gas.patient ? gas.view.input.ageYears : patient?.ageYears;
  return {
    label: patient?.label ?? '',
    identifierNote: patient?.identifierNote ?? '',
    age: String(ageYears ?? ''),
    sex: patient?.sex ?? null,
  };
}
