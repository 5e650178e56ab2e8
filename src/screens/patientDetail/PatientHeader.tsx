import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { TrashIcon } from '../../components/icons';
import { DeletePatientDialog } from '../../components/patients/DeletePatientDialog';
import type { PatientSummary } from '../../types/records';
import { describePatient } from '../../utils/wording/patients';

/** `patient` is absent while it is read, and between its deletion and the screen closing. */
export function PatientHeader({ patient }: { patient: PatientSummary | null | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [patientToDelete, setPatientToDelete] = useState<PatientSummary | null>(null);

  return (
    <>
      {patient && (
        <StackHeader title={patient.label} subtitle={describePatient(patient)}>
          <IconButton
            icon={TrashIcon}
            label={t('deletePatient.action')}
            onPress={() => setPatientToDelete(patient)}
          />
          <Button
            variant="text"
            label={t('actions.edit')}
            onPress={() =>
              navigation.navigate('PatientForm', { purpose: 'edit', patientId: patient.id })
            }
          />
        </StackHeader>
      )}
      {patientToDelete && (
        <DeletePatientDialog
          patient={patientToDelete}
          onDeleted={() => navigation.goBack()}
          onCancel={() => setPatientToDelete(null)}
        />
      )}
    </>
  );
}
