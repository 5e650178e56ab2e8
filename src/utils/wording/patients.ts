import type { PatientDetails } from '../../types/records';
import { t } from '../i18n';
import { appendUnit, joinPhrases } from './phrases';

/** "ICU · 20417 · 24 y · F", leaving out what is not recorded. */
export function describePatient({ identifierNote, ageYears, sex }: PatientDetails): string {
  return joinPhrases([
    identifierNote,
    ageYears !== null && t('patient.age', { value: ageYears }),
    sex,
  ]);
}

/** "Bed 4 · ICU". The note tells apart two patients with one label. */
export function identifyPatient({ label, identifierNote }: PatientDetails): string {
  return joinPhrases([label, identifierNote]);
}

export function describeAge({ ageYears }: PatientDetails): string {
  return ageYears === null ? t('entry.notRecorded') : appendUnit(String(ageYears), 'years');
}
