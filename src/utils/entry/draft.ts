import type { BloodGasInput } from '../../types/bloodGas';
import type { Draft, FieldName, FieldState } from '../../types/entry';
import type { PressureUnit, Settings } from '../../types/records';
import { FIELD_NAMES, FIELD_RULES, mapFields } from './fieldRules';
import { formatFieldValue } from './fieldText';
import { validateDraftField } from './validateEntry';

/** The values that a draft starts from. A saved `Evaluation` is one. */
export interface DraftSource extends Partial<BloodGasInput> {
  id: string;
  patientId?: string | null;
  sampledAt?: string;
}

export function createExactField(
  field: FieldName,
  exactValue: number | null,
  unit: PressureUnit,
  isEdited: boolean,
): FieldState {
  const text = exactValue === null ? '' : formatFieldValue(field, exactValue, unit);
  return { text, exactValue, isEdited };
}

/** FiO2 and barometric pressure come from `settings` where `source` has none. */
export function createDraft(source: DraftSource, settings: Settings): Draft {
  const unit = settings.pressureUnit;
  const values = {
    fio2: settings.defaultFio2,
    barometricMmHg: settings.defaultBarometricMmHg,
    ...source,
  };
  return {
    evaluationId: source.id,
    patientId: source.patientId ?? null,
    sampledAt: source.sampledAt ?? null,
    calculatedAt: null,
    unit,
    fields: mapFields(field =>
      createExactField(field, values[FIELD_RULES[field].inputKey] ?? null, unit, false),
    ),
    editingField: null,
    isUnitCheckDue: false,
  };
}

export function hasTypedValues({ fields }: Draft): boolean {
  return Object.values(fields).some(({ text, isEdited }) => isEdited && text.trim() !== '');
}

/** Tells whether any field is invalid or holds a different value than `source`. */
export function hasChangedValues(draft: Draft, source: Partial<BloodGasInput>): boolean {
  return FIELD_NAMES.some(field => {
    const { value, error } = validateDraftField(draft, field);
    return error !== null || value !== (source[FIELD_RULES[field].inputKey] ?? null);
  });
}
