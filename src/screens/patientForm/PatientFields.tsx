import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FieldLabel, TextField } from '../../components/TextField';
import { useIsLabelInUse } from '../../hooks/patientQueries';
import { useFocusChain } from '../../hooks/useFocusChain';
import {
  MAX_PATIENT_TEXT_LENGTH,
  validatePatient,
  type PatientFormValues,
} from '../../utils/entry/validatePatient';
import { SPACING } from '../../utils/theme';
import { describeFieldError } from '../../utils/wording/fields';

const INPUT_ORDER = ['label', 'identifierNote', 'age'] as const;
const SEXES = [null, 'F', 'M', 'X'] as const;

interface Props {
  patientId: string;
  values: PatientFormValues;
  /** A blank label is reported only once the user has tried to save. */
  wasSubmitted: boolean;
  onChange: (changes: Partial<PatientFormValues>) => void;
  onSubmit: () => void;
}

export function PatientFields({ patientId, values, wasSubmitted, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  const { registerInput, focusNext } = useFocusChain(INPUT_ORDER);
  const isLabelInUse = useIsLabelInUse(values.label, patientId);
  const { errors } = validatePatient(values);
  const labelError = errors.label === 'blank' && !wasSubmitted ? null : errors.label;
  const limit = MAX_PATIENT_TEXT_LENGTH;

  return (
    <View style={styles.fields}>
      <TextField
        testID="input-label"
        label={t('patientForm.label')}
        caption={t('patientForm.labelCaption')}
        error={labelError && t(`patientForm.labelErrors.${labelError}`, { limit })}
        warning={isLabelInUse ? t('patientForm.labelInUse') : null}
        value={values.label}
        autoFocus={values.label === ''}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={label => onChange({ label })}
        onSubmitEditing={() => focusNext('label')}
      />
      <TextField
        ref={input => registerInput('identifierNote', input)}
        testID="input-note"
        label={t('patientForm.note')}
        caption={t('entry.optional')}
        error={errors.identifierNote && t('patientForm.noteTooLong', { limit })}
        value={values.identifierNote}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={identifierNote => onChange({ identifierNote })}
        onSubmitEditing={() => focusNext('identifierNote')}
      />
      <TextField
        ref={input => registerInput('age', input)}
        testID="input-patient-age"
        label={t('patientForm.age')}
        caption={t('patientForm.ageCaption')}
        error={errors.age && describeFieldError('age', errors.age, 'mmHg')}
        value={values.age}
        keyboardType="number-pad"
        returnKeyType="done"
        onChangeText={age => onChange({ age })}
        onSubmitEditing={onSubmit}
      />
      <View style={styles.field}>
        <FieldLabel label={t('patientForm.sex')} caption={t('entry.optional')} />
        <SegmentedControl
          role="radio"
          label={t('patientForm.sex')}
          options={SEXES.map(value => ({ value, label: t(`patient.sexes.${value ?? 'none'}`) }))}
          value={values.sex}
          onChange={sex => onChange({ sex })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 20 },
  field: { gap: SPACING.sm },
});
