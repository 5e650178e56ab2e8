import type { Draft, FieldName } from '../../types/entry';
import type { PressureUnit, Settings } from '../../types/records';
import { createDraft, createExactField, hasTypedValues } from './draft';
import { isGasPressureField, isPressureField, mapFields } from './fieldRules';
import { findUnitMismatch } from './unitMismatch';
import { validateDraftField } from './validateEntry';

export type DraftAction =
  | { type: 'setText'; field: FieldName; text: string }
  | { type: 'setValue'; field: FieldName; value: number | null }
  | { type: 'blurField'; field: FieldName }
  | { type: 'setPatient'; patientId: string | null }
  | { type: 'setSampleTime'; sampledAt: string | null }
  | { type: 'switchUnit'; unit: PressureUnit }
  | { type: 'confirmUnit' }
  | { type: 'applyDefaults'; settings: Settings }
  | { type: 'submit'; calculatedAt: string }
  | { type: 'replace'; draft: Draft; onlyIfId?: string };

export function reduceDraft(draft: Draft, action: DraftAction): Draft {
  switch (action.type) {
    case 'setText': {
      const { field, text } = action;
      return {
        ...draft,
        fields: { ...draft.fields, [field]: { text, exactValue: null, isEdited: true } },
        editingField: field,
        isUnitCheckDue: draft.isUnitCheckDue && !isGasPressureField(field),
      };
    }
    case 'setValue':
      return setValue(draft, action.field, action.value);
    case 'blurField':
      return {
        ...draft,
        editingField: null,
        isUnitCheckDue: draft.isUnitCheckDue || action.field === 'pao2',
      };
    case 'setPatient': {
      // A patient's age replaces the age field, whose error would otherwise block Calculate unseen.
      const hidesInvalidAge = action.patientId !== null && validateDraftField(draft, 'age').error;
      const nextDraft = hidesInvalidAge ? setValue(draft, 'age', null) : draft;
      return { ...nextDraft, patientId: action.patientId };
    }
    case 'setSampleTime':
      return { ...draft, sampledAt: action.sampledAt };
    case 'switchUnit':
      return switchUnit(draft, action.unit);
    case 'confirmUnit':
      return convertFields(draft, draft.unit, isGasPressureField);
    case 'applyDefaults':
      // A default belongs to the gas once any part of that gas has been typed.
      return hasTypedValues(draft)
        ? draft
        : {
            ...createDraft({ id: draft.evaluationId }, action.settings),
            patientId: draft.patientId,
            sampledAt: draft.sampledAt,
          };
    case 'submit':
      return { ...draft, calculatedAt: action.calculatedAt, isUnitCheckDue: true };
    case 'replace':
      return (action.onlyIfId ?? draft.evaluationId) === draft.evaluationId ? action.draft : draft;
  }
}

function setValue(draft: Draft, field: FieldName, value: number | null): Draft {
  const state = createExactField(field, value, draft.unit, true);
  return { ...draft, fields: { ...draft.fields, [field]: state } };
}

/** Pressures that look as if they were typed in the new unit keep their digits. */
function switchUnit(draft: Draft, unit: PressureUnit): Draft {
  if (unit === draft.unit) return draft;
  const keepsDigits = findUnitMismatch(draft) !== null;
  return convertFields(draft, unit, field => {
    const isTypedGas = isGasPressureField(field) && draft.fields[field].exactValue === null;
    return isPressureField(field) && !(keepsDigits && isTypedGas);
  });
}

/** Gives each selected, valid field its exact value and its text in `unit`. */
function convertFields(
  draft: Draft,
  unit: PressureUnit,
  isSelected: (field: FieldName) => boolean,
): Draft {
  const fields = mapFields(field => {
    const state = draft.fields[field];
    const { value } = validateDraftField(draft, field);
    return isSelected(field) && value !== null
      ? createExactField(field, value, unit, state.isEdited)
      : state;
  });
  return { ...draft, unit, fields };
}
