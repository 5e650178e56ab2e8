import type { BloodGasInput } from './bloodGas';

export type PressureUnit = 'mmHg' | 'kPa';

export interface Settings {
  pressureUnit: PressureUnit;
  defaultFio2: number;
  defaultBarometricMmHg: number;
}

export type Sex = 'F' | 'M' | 'X';

export interface PatientDetails {
  label: string;
  identifierNote: string | null;
  ageYears: number | null;
  sex: Sex | null;
}

/** Timestamps here and in `Evaluation` are UTC ISO 8601 strings, which sort as text. */
export interface Patient extends PatientDetails {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** The stored part of a `BloodGasInput`. The age belongs to the patient. */
export type Measurements = Omit<BloodGasInput, 'ageYears'>;

/** Holds inputs only: `evaluateBloodGas` derives everything else on read. */
export interface Evaluation extends Measurements {
  id: string;
  patientId: string;
  sampledAt: string;
  createdAt: string;
}

export interface PatientSummary extends Patient {
  evaluationCount: number;
  latestEvaluation: Evaluation | null;
}
