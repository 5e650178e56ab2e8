import type { PatientDetails, Sex } from '../../types/records';
import { validateField } from './validateField';

export const MAX_PATIENT_TEXT_LENGTH = 60;

export interface PatientFormValues {
  label: string;
  identifierNote: string;
  age: string;
  sex: Sex | null;
}

export type PatientTextError = 'blank' | 'tooLong';

/** Matches text of only white space and zero-width characters. */
const BLANK_PATTERN = /^[\s\p{Cf}]*$/u;

/** Replaces control characters, which pasted text can hold and at which SQLite can truncate. */
function cleanText(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ').trim();
}

/** Counts code points, so that an emoji or a rare CJK character counts once. */
function validateLength(text: string): PatientTextError | null {
  return Array.from(text.normalize()).length > MAX_PATIENT_TEXT_LENGTH ? 'tooLong' : null;
}

export function validatePatient(values: PatientFormValues) {
  const label = cleanText(values.label);
  const identifierNote = cleanText(values.identifierNote);
  const age = validateField('age', values.age, 'mmHg');

  const errors = {
    label: BLANK_PATTERN.test(label) ? ('blank' as const) : validateLength(label),
    identifierNote: validateLength(identifierNote),
    age: age.error,
  };
  const details: PatientDetails | null = Object.values(errors).some(Boolean)
    ? null
    : { label, identifierNote: identifierNote || null, ageYears: age.value, sex: values.sex };
  return { details, errors };
}
