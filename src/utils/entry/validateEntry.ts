import type { BloodGasInput } from '../../types/bloodGas';
import type { Draft, FieldError, FieldName, FieldValidation } from '../../types/entry';
import { mapFields } from './fieldRules';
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
  const fields = mapFields(field => validateDraftField(draft, field));
  const { pH, paco2, fio2, barometric } = fields;
  if (
    Object.values(fields).some(({ error }) => error) ||
    pH.value === null ||
    paco2.value === null ||
    fio2.value === null ||
    barometric.value === null
  ) {
    return null;
  }

  return {
    pH: pH.value,
    paco2MmHg: paco2.value,
    pao2MmHg: fields.pao2.value,
    fio2: fio2.value,
    barometricMmHg: barometric.value,
    naMmol: fields.na.value,
    clMmol: fields.cl.value,
    albuminGdl: fields.albumin.value,
    ageYears: fields.age.value,
  };
}
