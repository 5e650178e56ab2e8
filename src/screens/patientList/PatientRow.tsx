import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChipList } from '../../components/Chip';
import { SplitRow } from '../../components/layout';
import { PatientIdentity } from '../../components/patients/PatientIdentity';
import { Text } from '../../components/Text';
import type { PatientsStackParams } from '../../types/navigation';
import type { PatientSummary } from '../../types/records';
import { evaluateBloodGas } from '../../utils/bloodGas/evaluateBloodGas';
import { listDisorderFindings } from '../../utils/wording/findings';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  patient: PatientSummary;
  today: number;
  onDelete: (patient: PatientSummary) => void;
}

export const PatientRow = memo(function PatientRow({ patient, today, onDelete }: Props) {
  const { id, ageYears, latestEvaluation, evaluationCount } = patient;
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<PatientsStackParams>>();
  const result = latestEvaluation && evaluateBloodGas({ ...latestEvaluation, ageYears });

  return (
    <SwipeToDelete
      testID="patient-row"
      onPress={() => navigation.navigate('PatientDetail', { patientId: id })}
      onDelete={() => onDelete(patient)}
    >
      <Card>
        <PatientIdentity patient={patient} today={today} />
        <SplitRow style={styles.footer}>
          {result && (
            <View style={styles.findings}>
              <ChipList findings={listDisorderFindings(result)} />
            </View>
          )}
          <Text preset="caption" color="textSecondary">
            {t('patients.evaluationCount', { count: evaluationCount })}
          </Text>
        </SplitRow>
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-end', columnGap: 0 },
  findings: { flexGrow: 1, flexBasis: '60%' },
});
