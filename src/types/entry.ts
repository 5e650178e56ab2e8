import type { PressureUnit } from './records';

export type FieldName =
  'pH' | 'paco2' | 'pao2' | 'fio2' | 'na' | 'cl' | 'albumin' | 'age' | 'barometric';

export interface FieldState {
  text: string;
  /**
   * The value behind `text`, in storage units, where it was stored, converted or confirmed.
   * Null once the user types, after which `text` is parsed.
   */
  exactValue: number | null;
  isEdited: boolean;
}

export interface Draft {
  /** The id under which the draft is saved, so that saving it twice writes one row. */
  evaluationId: string;
  patientId: string | null;
  /** Null means "Now", which is `calculatedAt`. */
  sampledAt: string | null;
  calculatedAt: string | null;
  /** The unit of the text in the pressure fields. */
  unit: PressureUnit;
  fields: Record<FieldName, FieldState>;
  /** The field being typed in, whose error stays hidden while more keys could remove it. */
  editingField: FieldName | null;
  isUnitCheckDue: boolean;
}

export type FieldError = 'required' | 'notANumber' | 'outOfRange' | 'tooPrecise' | 'flowRate';

export interface FieldValidation {
  /** In storage units. Null if the field is empty or invalid. */
  value: number | null;
  error: FieldError | null;
}

/** Typed pressures that are more plausible in the other unit. */
export interface UnitMismatch {
  field: 'paco2' | 'pao2';
  likelyUnit: PressureUnit;
  /** The values are also in range in the current unit, so the user may keep it. */
  canKeepUnit: boolean;
}
