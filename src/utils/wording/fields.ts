import type { FieldError, FieldName } from '../../types/entry';
import type { PressureUnit } from '../../types/records';
import { getAcceptedRanges, isPressureField } from '../entry/fieldRules';
import { getFieldDecimals } from '../entry/fieldText';
import { t } from '../i18n';
import { formatRange } from '../numbers';
import { appendUnit, type UnitName } from './phrases';

const FIXED_UNITS: Partial<Record<FieldName, UnitName>> = {
  na: 'mmol',
  cl: 'mmol',
  albumin: 'gdl',
  age: 'years',
};

export function getFieldUnit(field: FieldName, unit: PressureUnit): UnitName | undefined {
  return isPressureField(field) ? unit : FIXED_UNITS[field];
}

export function appendFieldUnit(text: string, field: FieldName, unit: PressureUnit): string {
  const fieldUnit = getFieldUnit(field, unit);
  return fieldUnit ? appendUnit(text, fieldUnit) : text;
}

/** Every message names the field, its range and its unit. */
export function describeFieldError(
  field: FieldName,
  error: FieldError,
  unit: PressureUnit,
): string {
  const [range, alternativeRange] = getAcceptedRanges(field, unit);
  const mainRange = appendFieldUnit(formatRange(range, getFieldDecimals(field, unit)), field, unit);
  const values = {
    name: t(`fields.${field}`),
    range: alternativeRange
      ? t(field === 'fio2' ? 'fieldErrors.orPercent' : 'fieldErrors.orGramsPerLitre', {
          range: mainRange,
          alternative: formatRange(alternativeRange),
        })
      : mainRange,
  };
  const isFractionalAge = error === 'tooPrecise' && field === 'age';
  return t(`fieldErrors.${isFractionalAge ? 'notWhole' : error}`, values);
}
