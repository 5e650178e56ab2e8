import type { FieldName } from '../../types/entry';
import type { PressureUnit } from '../../types/records';
import { EPSILON, formatNumber, roundTo } from '../numbers';
import { convertFromMmHg, formatPressure, PRESSURE_DECIMALS } from '../units';
import { FIELD_RULES, isPressureField } from './fieldRules';

const MAX_DECIMALS = 3;

export function getFieldDecimals(field: FieldName, unit: PressureUnit): number {
  return isPressureField(field) ? PRESSURE_DECIMALS[unit] : (FIELD_RULES[field].minDecimals ?? 0);
}

/**
 * Formats a value in storage units with the digits that were typed. A pressure that was typed in
 * the other unit has no short exact form, and gets the display precision.
 */
export function formatFieldValue(field: FieldName, value: number, unit: PressureUnit): string {
  const decimals = getFieldDecimals(field, unit);
  if (!isPressureField(field)) return formatNumber(value, decimals, MAX_DECIMALS);

  const converted = convertFromMmHg(value, unit);
  const isExact = Math.abs(roundTo(converted, MAX_DECIMALS) - converted) < EPSILON;
  return isExact ? formatNumber(converted, decimals, MAX_DECIMALS) : formatPressure(value, unit);
}
