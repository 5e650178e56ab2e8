import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TabHeader } from '../../components/Header';
import { PlusIcon } from '../../components/icons';
import { PagedList } from '../../components/PagedList';
import { DeletePatientDialog } from '../../components/patients/DeletePatientDialog';
import { NoPatients } from '../../components/patients/NoPatients';
import { SearchField } from '../../components/patients/SearchField';
import { Screen } from '../../components/Screen';
import { usePatientList } from '../../hooks/patientQueries';
import { useToday } from '../../hooks/useToday';
import type { PatientSummary } from '../../types/records';
import { PatientRow } from './PatientRow';

export function PatientListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [patientToDelete, setPatientToDelete] = useState<PatientSummary | null>(null);
  const patients = usePatientList(search);
  const isEmpty = search === '' && patients.items?.length === 0 && !patients.isOutdated;
  const addPatient = () => navigation.navigate('PatientForm', { purpose: 'add' });
  const closeDialog = () => setPatientToDelete(null);

  return (
    <Screen
      hasList={!isEmpty}
      header={
        <TabHeader title={t('patients.title')}>
          {!isEmpty && (
            <Button variant="text" icon={PlusIcon} label={t('patients.add')} onPress={addPatient} />
          )}
        </TabHeader>
      }
    >
      {isEmpty ? (
        <NoPatients
          isSearching={false}
          action={{ label: t('patients.empty.action'), icon: PlusIcon, onPress: addPatient }}
        />
      ) : (
        <>
          <SearchField value={search} onChange={setSearch} />
          <PagedList
            testID="patient-list"
            query={patients}
            search={search}
            ListEmptyComponent={<NoPatients isSearching />}
            renderItem={({ item }) => (
              <PatientRow patient={item} today={today} onDelete={setPatientToDelete} />
            )}
          />
          {patientToDelete && (
            <DeletePatientDialog
              patient={patientToDelete}
              onDeleted={closeDialog}
              onCancel={closeDialog}
            />
          )}
        </>
      )}
    </Screen>
  );
}
