import type { FieldError, FieldName, FieldValidation } from '../../types/entry';
import type { PressureUnit } from '../../types/records';
import { getLevel, roundTo } from '../numbers';
import { convertToMmHg } from '../units';
import {
  FIELD_RULES,
  FIO2_FRACTION_RANGE,
  FIO2_PERCENT_RANGE,
  getAcceptedRanges,
  isPressureField,
} from './fieldRules';
import { canExtendInto, parseNumber, type ParsedNumber } from './parseNumber';

function reject(error: FieldError): FieldValidation {
  return { value: null, error };
}

/** Validates `text` in the unit that it was typed in, and converts it to the storage unit. */
export function validateField(field: FieldName, text: string, unit: PressureUnit): FieldValidation {
  const { isRequired, maxDecimals } = FIELD_RULES[field];
  if (text.trim() === '') return { value: null, error: isRequired ? 'required' : null };

  const parsed = parseNumber(text);
  if (!parsed || (parsed.hasPercentSign && field !== 'fio2')) return reject('notANumber');
  if (field === 'fio2' && isLikelyFlowRate(parsed)) return reject('flowRate');

  const { value } = parsed;
  const range = getAcceptedRanges(field, unit).find(item => getLevel(value, item) === 'normal');
  if (!range) return reject('outOfRange');
  if (maxDecimals !== undefined && roundTo(value, maxDecimals) !== value) {
    return reject('tooPrecise');
  }

  if (isPressureField(field)) return { value: convertToMmHg(value, unit), error: null };
  return { value: value / (range.divisor ?? 1), error: null };
}

/** Tells whether further keys can remove `error`, as with PaCO2 "4" on the way to "40". */
export function isIncomplete(
  field: FieldName,
  text: string,
  error: FieldError,
  unit: PressureUnit,
): boolean {
  if (error === 'tooPrecise') return false;
  return getAcceptedRanges(field, unit).some(range => canExtendInto(text, range));
}

function isLikelyFlowRate({ value, hasPercentSign }: ParsedNumber): boolean {
  return value < FIO2_PERCENT_RANGE.min && (hasPercentSign || value > FIO2_FRACTION_RANGE.max);
}
