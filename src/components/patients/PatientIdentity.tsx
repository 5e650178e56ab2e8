import { StyleSheet, View } from 'react-native';
import type { PatientSummary } from '../../types/records';
import { formatRelativeDateTime } from '../../utils/wording/dates';
import { describePatient } from '../../utils/wording/patients';
import { SplitRow } from '../layout';
import { Text } from '../Text';

/** The label, details and last sample time by which a patient is recognised in a list. */
export function PatientIdentity({ patient, today }: { patient: PatientSummary; today: number }) {
  const { label, latestEvaluation } = patient;
  const details = describePatient(patient);
  return (
    <View style={styles.identity}>
      <SplitRow>
        <Text preset="heading" style={styles.label}>
          {label}
        </Text>
        {latestEvaluation && (
          <Text preset="caption" color="textSecondary">
            {formatRelativeDateTime(latestEvaluation.sampledAt, today)}
          </Text>
        )}
      </SplitRow>
      {details !== '' && (
        <Text preset="detail" color="textSecondary">
          {details}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 2 },
  label: { flexShrink: 1 },
});
