import type { Draft, UnitMismatch } from '../../types/entry';
import type { PressureUnit } from '../../types/records';
import { getOtherUnit } from '../units';
import { GAS_PRESSURE_FIELD_NAMES } from './fieldRules';
import { parseNumber } from './parseNumber';
import { getVisibleError } from './validateEntry';
import { validateField } from './validateField';

type GasField = UnitMismatch['field'];

/** A typed number below this is more plausible as kPa; from this up, as mmHg. */
const MIN_PLAUSIBLE_MMHG = { paco2: 15, pao2: 25 };

/** Checks the typed PaCO2 and PaO2. A stored, converted or confirmed value counts as absent. */
export function findUnitMismatch({ fields, unit }: Draft): UnitMismatch | null {
  const likelyUnit = getOtherUnit(unit);
  const typedFields = GAS_PRESSURE_FIELD_NAMES.filter(
    field => fields[field].exactValue === null && fields[field].text.trim() !== '',
  );
  const findInvalidField = (candidateUnit: PressureUnit) =>
    typedFields.find(field => validateField(field, fields[field].text, candidateUnit).error);
  const looksLikeKpa = (field: GasField) =>
    Number(parseNumber(fields[field].text)?.value) < MIN_PLAUSIBLE_MMHG[field];

  if (findInvalidField(likelyUnit)) return null;

  const invalidField = findInvalidField(unit);
  const allLookLikeMmHg = typedFields.includes('paco2') && !typedFields.some(looksLikeKpa);
  const field =
    unit === 'mmHg'
      ? typedFields.find(looksLikeKpa)
      : (invalidField ?? (allLookLikeMmHg ? 'paco2' : undefined));

  return field ? { field, likelyUnit, canKeepUnit: !invalidField } : null;
}

/** The notice shows after leaving PaO2, on Calculate, and at once beside a range error. */
export function getVisibleUnitMismatch(draft: Draft): UnitMismatch | null {
  const isDue =
    draft.isUnitCheckDue || GAS_PRESSURE_FIELD_NAMES.some(field => getVisibleError(draft, field));
  return isDue ? findUnitMismatch(draft) : null;
}
