import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../components/Button';
import { EvaluationForm } from '../components/entry/EvaluationForm';
import { NewDraftButton } from '../components/entry/NewDraftButton';
import { TabHeader } from '../components/Header';
import { ListRow } from '../components/ListRow';
import { PatientPicker } from '../components/patients/PatientPicker';
import { usePatient } from '../hooks/patientQueries';
import { useDraft } from '../hooks/useDraft';
import type { Patient } from '../types/records';
import { identifyPatient } from '../utils/wording/patients';

export function NewEvaluationScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useDraft();
  const { evaluationId, patientId } = store.draft;
  const patient = usePatient(patientId) ?? null;

  return (
    <EvaluationForm
      store={store}
      header={
        <TabHeader title={t('entry.title')}>
          <NewDraftButton variant="text" label={t('entry.clear')} />
        </TabHeader>
      }
      patientRow={<PatientRow patient={patient} />}
      patient={patient}
      lastFio2={patient?.latestEvaluation?.fio2}
      submitButton={{ label: t('entry.calculate'), testID: 'button-calculate' }}
      onSubmit={() => navigation.navigate('Result', { evaluationId })}
    />
  );
}

function PatientRow({ patient }: { patient: Patient | null }) {
  const { t } = useTranslation();
  const { dispatch } = useDraft();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectPatient = (patientId: string | null) => {
    dispatch({ type: 'setPatient', patientId });
    setIsPickerOpen(false);
  };

  return (
    <>
      <ListRow
        testID="row-patient"
        label={t('entry.patient')}
        value={patient ? identifyPatient(patient) : t('entry.quickEvaluation')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PatientPicker
          title={t('picker.choose')}
          newPatientParams={{ purpose: 'selectForDraft' }}
          onSelect={selectPatient}
          onClose={() => setIsPickerOpen(false)}
        >
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('picker.quickEvaluation')}
              onPress={() => selectPatient(null)}
            />
          </ButtonRow>
        </PatientPicker>
      )}
    </>
  );
}
