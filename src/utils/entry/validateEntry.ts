import type { BloodGasInput } from '../../types/bloodGas';
import type { Draft, FieldError, FieldName, FieldValidation } from '../../types/entry';
import { FIELD_NAMES, mapFields } from './fieldRules';
import { isIncomplete, validateField } from './validateField';

/** An exact value is not validated again, so a valid value stays valid after a unit switch. */
export function validateDraftField(draft: Draft, field: FieldName): FieldValidation {
  const { text, exactValue } = draft.fields[field];
  return exactValue === null
    ? validateField(field, text, draft.unit)
    : { value: exactValue, error: null };
}

/** Returns the field's error, unless the field is untouched or its text is still incomplete. */
export function getVisibleError(draft: Draft, field: FieldName): FieldError | null {
  const { text, isEdited } = draft.fields[field];
  const { error } = validateDraftField(draft, field);
  if (!error || !isEdited) return null;
  return draft.editingField === field && isIncomplete(field, text, error, draft.unit)
    ? null
    : error;
}

/** Returns the draft as engine input, or null if any field is invalid. */
export function validateEntry(draft: Draft): BloodGasInput | null {
  const hasError = FIELD_NAMES.some(field => validateDraftField(draft, field).error);
  return hasError ? null : readValidFields(draft);
}

/** For live previews: treats an invalid optional field as absent. */
export function readValidFields(draft: Draft): BloodGasInput | null {
  const values = mapFields(field => validateDraftField(draft, field).value);
  const { pH, paco2, fio2, barometric } = values;
  if (pH === null || paco2 === null || fio2 === null || barometric === null) return null;

  return {
    pH,
    paco2MmHg: paco2,
    pao2MmHg: values.pao2,
    fio2,
    barometricMmHg: barometric,
    naMmol: values.na,
    clMmol: values.cl,
    albuminGdl: values.albumin,
    ageYears: values.age,
  };
}
