import type { BloodGasInput, Range } from '../../types/bloodGas';
import type { FieldName } from '../../types/entry';
import type { PressureUnit } from '../../types/records';

/** A range that a field accepts as typed. `divisor` converts its values to the storage unit. */
export interface AcceptedRange extends Range {
  divisor?: number;
}

interface FieldRule {
  inputKey: keyof BloodGasInput;
  /** A pressure has one range for each unit. Other fields list the storage unit's range first. */
  ranges: Record<PressureUnit, Range> | [AcceptedRange, ...AcceptedRange[]];
  isRequired?: boolean;
  /** Decimals that a stored value is shown with, even where they are zero. */
  minDecimals?: number;
  maxDecimals?: number;
}

export const FIO2_FRACTION_RANGE = { min: 0.21, max: 1 };
export const FIO2_PERCENT_RANGE = { min: 21, max: 100, divisor: 100 };

export const FIELD_RULES: Record<FieldName, FieldRule> = {
  pH: {
    inputKey: 'pH',
    ranges: [{ min: 6.5, max: 8 }],
    isRequired: true,
    minDecimals: 2,
    maxDecimals: 3,
  },
  paco2: {
    inputKey: 'paco2MmHg',
    ranges: { mmHg: { min: 5, max: 200 }, kPa: { min: 0.7, max: 26.7 } },
    isRequired: true,
  },
  pao2: {
    inputKey: 'pao2MmHg',
    ranges: { mmHg: { min: 10, max: 700 }, kPa: { min: 1.3, max: 93.3 } },
  },
  fio2: {
    inputKey: 'fio2',
    ranges: [FIO2_FRACTION_RANGE, FIO2_PERCENT_RANGE],
    isRequired: true,
    minDecimals: 2,
  },
  na: { inputKey: 'naMmol', ranges: [{ min: 100, max: 180 }] },
  cl: { inputKey: 'clMmol', ranges: [{ min: 60, max: 140 }] },
  albumin: {
    inputKey: 'albuminGdl',
    ranges: [
      { min: 0.5, max: 6 },
      { min: 10, max: 60, divisor: 10 }, // g/L
    ],
    minDecimals: 1,
  },
  age: { inputKey: 'ageYears', ranges: [{ min: 0, max: 120 }], maxDecimals: 0 },
  barometric: {
    inputKey: 'barometricMmHg',
    ranges: { mmHg: { min: 400, max: 800 }, kPa: { min: 53.3, max: 106.7 } },
    isRequired: true,
  },
};

/** In the order of the form. */
export const FIELD_NAMES = Object.keys(FIELD_RULES) as FieldName[];
export const GAP_FIELD_NAMES = ['na', 'cl', 'albumin'] as const;
export const GAS_PRESSURE_FIELD_NAMES = ['paco2', 'pao2'] as const;

export function mapFields<Value>(getValue: (field: FieldName) => Value): Record<FieldName, Value> {
  const entries = FIELD_NAMES.map(field => [field, getValue(field)]);
  return Object.fromEntries(entries) as Record<FieldName, Value>;
}

export function isPressureField(field: FieldName): boolean {
  return !Array.isArray(FIELD_RULES[field].ranges);
}

export function isGasPressureField(field: FieldName): boolean {
  return GAS_PRESSURE_FIELD_NAMES.some(name => name === field);
}

export function getAcceptedRanges(
  field: FieldName,
  unit: PressureUnit,
): [AcceptedRange, ...AcceptedRange[]] {
  const { ranges } = FIELD_RULES[field];
  return Array.isArray(ranges) ? ranges : [ranges[unit]];
}
