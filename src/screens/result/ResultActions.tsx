import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { PatientPicker } from '../../components/patients/PatientPicker';
import { SaveErrorNotice } from '../../components/SubmitBar';
import { useSaveEvaluation } from '../../hooks/recordMutations';
import type { Gas } from '../../hooks/useGas';

export function ResultActions({ gas, onEditValues }: { gas: Gas; onEditValues: () => void }) {
  const { record, patient, isSaved } = gas;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: saveEvaluation, isPending, isError } = useSaveEvaluation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const saveToPatient = (patientId: string) => saveEvaluation({ ...record, patientId });

  return (
    <>
      {isError && !isSaved && <SaveErrorNotice />}
      <ButtonRow>
        <Button variant="secondary" label={t('result.editValues')} onPress={onEditValues} />
        <Button
          variant="secondary"
          label={t('anionGap.title')}
          onPress={() => navigation.navigate('AnionGap', { evaluationId: record.id })}
        />
        {/* The button stays after saving, so that a second tap lands on nothing else. */}
        <Button
          testID="button-save"
          label={
            patient
              ? t(isSaved ? 'result.savedTo' : 'result.saveTo', { label: patient.label })
              : t('actions.save')
          }
          isDisabled={isSaved}
          isBusy={isPending}
          onPress={() => (patient ? saveToPatient(patient.id) : setIsPickerOpen(true))}
        />
      </ButtonRow>
      {isPickerOpen && (
        <PatientPicker
          title={t('picker.save')}
          newPatientParams={{ purpose: 'saveGas', evaluationId: record.id }}
          onSelect={saveToPatient}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
