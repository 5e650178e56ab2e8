import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { FileTextIcon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { PatientPicker } from '../../components/patients/PatientPicker';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useEvaluationList } from '../../hooks/evaluationQueries';
import { usePatient } from '../../hooks/patientQueries';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../types/navigation';
import type { PatientSummary } from '../../types/records';
import { SPACING } from '../../utils/theme';
import { identifyPatient } from '../../utils/wording/patients';
import { BatchButtons } from './BatchButtons';
import { ExportActions } from './ExportActions';
import { ExportRow } from './ExportRow';
import { selectRange, toggleIndex } from './selection';

export function ExportScreen({ route, navigation }: RootScreenProps<'Export'>) {
  const patient = usePatient(route.params.patientId);
  if (!patient) return <Screen />;
  return (
    <Export
      key={patient.id}
      patient={patient}
      onPatientChange={patientId => navigation.setParams({ patientId })}
    />
  );
}

interface Props {
  patient: PatientSummary;
  onPatientChange: (patientId: string) => void;
}

function Export({ patient, onPatientChange }: Props) {
  const { evaluationCount } = patient;
  const { t } = useTranslation();
  const today = useToday();
  const evaluations = useEvaluationList(patient.id);
  const [selection, setSelection] = useState(() => selectRange(0, evaluationCount));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const toggleRow = (index: number) => setSelection(current => toggleIndex(current, index));

  return (
    <Screen
      hasList
      header={<StackHeader title={t('export.title')} />}
      footer={<ExportActions patient={patient} selection={selection} />}
    >
      <PagedList
        query={evaluations}
        ListHeaderComponent={
          <Stack style={styles.header}>
            <ListCard>
              <ListRow
                label={t('entry.patient')}
                value={identifyPatient(patient)}
                onPress={() => setIsPickerOpen(true)}
              />
            </ListCard>
            {evaluationCount > 0 && (
              <SegmentedControl
                role="radio"
                label={t('export.scope')}
                options={[
                  { value: true, label: t('export.all') },
                  { value: false, label: t('export.selected') },
                ]}
                value={selection.size === evaluationCount}
                onChange={selectsAll =>
                  setSelection(selectRange(0, selectsAll ? evaluationCount : 0))
                }
              />
            )}
            <BatchButtons evaluationCount={evaluationCount} onSelect={setSelection} />
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState
            icon={FileTextIcon}
            title={t('export.empty.title')}
            message={t('export.empty.message')}
          />
        }
        renderItem={({ item, index }) => (
          <ExportRow
            evaluation={item}
            index={index}
            today={today}
            isSelected={selection.has(index)}
            onToggle={toggleRow}
          />
        )}
      />
      {isPickerOpen && (
        <PatientPicker
          title={t('picker.choose')}
          onSelect={onPatientChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
});
