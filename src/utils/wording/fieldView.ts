import type { Level } from '../../types/bloodGas';
import type { Draft, FieldName } from '../../types/entry';
import { getPao2Level, isRoomAir } from '../bloodGas/gasExchange';
import { NORMAL_RANGES, ROOM_AIR_FIO2, SEA_LEVEL_MMHG } from '../bloodGas/thresholds';
import { getAcceptedRanges } from '../entry/fieldRules';
import { formatFieldValue, getFieldDecimals } from '../entry/fieldText';
import { parseNumber } from '../entry/parseNumber';
import { getVisibleError, validateDraftField } from '../entry/validateEntry';
import { t } from '../i18n';
import { formatNumber, formatRange, getLevel } from '../numbers';
import { formatPressure, formatPressureRange, roundGasPressure } from '../units';
import { getFieldUnit } from './fields';
import { appendUnit, type UnitName } from './phrases';

/** Everything that a number field shows. Only primitives, so that it compares shallowly. */
export interface FieldView {
  field: FieldName;
  name: string;
  unit: string;
  text: string;
  hint: string;
  level: Level;
  hasError: boolean;
  /** The text is a default or a stored value, which typing should replace whole. */
  isPrefilled: boolean;
}

export function describeField(draft: Draft, field: FieldName): FieldView {
  const { text, exactValue } = draft.fields[field];
  const unit = getTypedUnit(draft, field);
  return {
    field,
    name: t(`fields.${field}`),
    unit: unit ? t(`units.${unit}`) : '',
    text,
    hint: describeFieldHint(draft, field),
    level: getFieldLevel(draft, field),
    hasError: getVisibleError(draft, field) !== null,
    isPrefilled: exactValue !== null,
  };
}

/** The line under a field: its normal range, or how an FiO2 or albumin was understood. */
function describeFieldHint(draft: Draft, field: FieldName): string {
  const { unit } = draft;
  const { value } = validateDraftField(draft, field);

  switch (field) {
    case 'age':
      return t('fieldHints.age');
    case 'barometric':
      return t('fieldHints.seaLevel', { value: formatPressure(SEA_LEVEL_MMHG, unit) });
    case 'paco2':
      return formatPressureRange(NORMAL_RANGES.paco2, unit);
    case 'pao2': {
      // Beside an arrow the longer form would wrap, and move the controls below while typing.
      const range = formatPressureRange(NORMAL_RANGES.pao2, unit);
      return getFieldLevel(draft, field) === 'normal' ? t('fieldHints.onAir', { range }) : range;
    }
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
function getTypedUnit(draft: Draft, field: FieldName): UnitName | undefined {
  const [, alternativeRange] = getAcceptedRanges(field, draft.unit);
  const typed = parseNumber(draft.fields[field].text);
  const isAlternative =
    typed && alternativeRange && getLevel(typed.value, alternativeRange) === 'normal';
  return field === 'albumin' && isAlternative ? 'gl' : getFieldUnit(field, draft.unit);
}

function getFieldLevel(draft: Draft, field: FieldName): Level {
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
