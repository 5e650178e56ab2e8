import type { Level } from '../../types/bloodGas';
import type { Draft, FieldError, FieldName } from '../../types/entry';
import type { PressureUnit } from '../../types/records';
import { getPao2Level, isRoomAir } from '../bloodGas/gasExchange';
import { NORMAL_RANGES, ROOM_AIR_FIO2, SEA_LEVEL_MMHG } from '../bloodGas/thresholds';
import { getAcceptedRanges, isPressureField } from '../entry/fieldRules';
import { formatFieldValue, getFieldDecimals } from '../entry/fieldText';
import { parseNumber } from '../entry/parseNumber';
import { validateDraftField } from '../entry/validateEntry';
import { t } from '../i18n';
import { formatNumber, formatRange, getLevel } from '../numbers';
import { formatPressure, formatPressureRange, roundGasPressure } from '../units';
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

/** The line under a field: its normal range, or how an FiO2 or albumin was understood. */
export function describeFieldHint(draft: Draft, field: FieldName): string {
  const { unit } = draft;
  const { value } = validateDraftField(draft, field);

  switch (field) {
    case 'age':
      return t('fieldHints.age');
    case 'barometric':
      return t('fieldHints.seaLevel', { value: formatPressure(SEA_LEVEL_MMHG, unit) });
    case 'paco2':
      return formatPressureRange(NORMAL_RANGES.paco2, unit);
    case 'pao2':
      return t('fieldHints.onAir', { range: formatPressureRange(NORMAL_RANGES.pao2, unit) });
    case 'fio2':
      return value === null ? t('fieldHints.fio2') : echoFio2(value, draft);
    default:
      return field === 'albumin' && value !== null
        ? echoAlbumin(value, draft)
        : formatRange(NORMAL_RANGES[field], getFieldDecimals(field, unit));
  }
}

function echoFio2(fio2: number, { fields, unit }: Draft): string {
  if (isRoomAir(fio2)) return t('fieldHints.roomAir');
  const fraction = formatFieldValue('fio2', fio2, unit);
  const percent = formatNumber(fio2 * 100, 0, 1);
  return fio2 === 1 || fields.fio2.text === fraction
    ? t('fieldHints.oxygen', { percent })
    : t('fieldHints.fraction', { fraction, percent });
}

function echoAlbumin(albuminGdl: number, draft: Draft): string {
  const gdl = appendUnit(formatFieldValue('albumin', albuminGdl, draft.unit), 'gdl');
  const gl = appendUnit(formatNumber(albuminGdl * 10, 0, 2), 'gl');
  return getTypedUnit(draft, 'albumin') === 'gl' ? `${gl} = ${gdl}` : gdl;
}

/** The unit shown beside a field, which for albumin follows the size of the typed number. */
export function getTypedUnit(draft: Draft, field: FieldName): UnitName | undefined {
  const [, alternativeRange] = getAcceptedRanges(field, draft.unit);
  const typed = parseNumber(draft.fields[field].text);
  const isAlternative =
    typed && alternativeRange && getLevel(typed.value, alternativeRange) === 'normal';
  return field === 'albumin' && isAlternative ? 'gl' : getFieldUnit(field, draft.unit);
}

export function getFieldLevel(draft: Draft, field: FieldName): Level {
  const { value } = validateDraftField(draft, field);
  if (value === null) return 'normal';

  switch (field) {
    case 'fio2':
    case 'age':
    case 'barometric':
      return 'normal';
    case 'paco2':
      return getLevel(roundGasPressure(value), NORMAL_RANGES.paco2);
    case 'pao2':
      return getPao2Level(value, validateDraftField(draft, 'fio2').value ?? ROOM_AIR_FIO2);
    default:
      return getLevel(value, NORMAL_RANGES[field]);
  }
}
