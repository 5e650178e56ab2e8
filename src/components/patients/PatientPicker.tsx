import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePatientList } from '../../hooks/patientQueries';
import { useToday } from '../../hooks/useToday';
import type { PatientFormParams } from '../../types/navigation';
import { SPACING } from '../../utils/theme';
import { Divider } from '../Card';
import { Dialog } from '../Dialog';
import { PlusIcon } from '../icons';
import { PagedList } from '../PagedList';
import { Touchable } from '../Touchable';
import { NoPatients } from './NoPatients';
import { PatientIdentity } from './PatientIdentity';
import { SearchField } from './SearchField';

interface Props {
  title: string;
  /** Adds a New patient button that opens the patient form with these parameters. */
  newPatientParams?: PatientFormParams;
  /** Shown above the search field. */
  children?: ReactNode;
  onSelect: (patientId: string) => void;
  /** Called on Cancel, and before `onSelect`. */
  onClose: () => void;
}

export function PatientPicker({ title, newPatientParams, children, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const patients = usePatientList(search);

  const newPatientAction = newPatientParams && {
    testID: 'button-new-patient',
    label: t('patientForm.newTitle'),
    icon: PlusIcon,
    onPress: () => {
      onClose();
      navigation.navigate('PatientForm', newPatientParams);
    },
  };

  return (
    <Dialog hasList title={title} action={newPatientAction} onCancel={onClose}>
      {children}
      <SearchField value={search} onChange={setSearch} />
      <PagedList
        query={patients}
        search={search}
        style={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoPatients isSearching={search !== ''} />}
        renderItem={({ item }) => (
          <Touchable
            testID="picker-row"
            onPress={() => {
              onClose();
              onSelect(item.id);
            }}
            style={styles.row}
          >
            <PatientIdentity patient={item} today={today} />
          </Touchable>
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the rows from moving under the finger as results arrive.
  list: { height: 320 },
  row: { justifyContent: 'center', paddingVertical: SPACING.md },
});
