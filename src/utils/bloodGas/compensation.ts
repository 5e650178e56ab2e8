import type {
  Chronicity,
  CompensationStep,
  Disorder,
  MetabolicCompensationStep,
  MetabolicDisorder,
  PrimaryStep,
  Range,
  RespiratoryCompensationStep,
  RespiratoryDisorder,
} from '../../types/bloodGas';
import { getLevel, roundTo } from '../numbers';
import {
  DISORDER_BY_HCO3_LEVEL,
  DISORDER_BY_PACO2_LEVEL,
  isAcidosis,
  isMetabolic,
} from './disorders';
import {
  ACCEPTED_PACO2_DEVIATION,
  calculateExpectedHco3,
  calculateExpectedPaco2,
  EXPECTED_PACO2_TOLERANCE,
} from './formulas';
import type { AcidBaseValues } from './primaryDisorder';

/** Step 2: compares the compensating component with what the leading disorder predicts. */
export function assessCompensation(
  values: AcidBaseValues,
  { pattern, disorders: [disorder] }: PrimaryStep,
): CompensationStep | null {
  if (!disorder || (pattern !== 'oneComponent' && pattern !== 'opposingComponents')) return null;
  return isMetabolic(disorder)
    ? assessMetabolicDisorder(disorder, values)
    : assessRespiratoryDisorder(disorder, values);
}

function assessMetabolicDisorder(
  disorder: MetabolicDisorder,
  { paco2, hco3 }: AcidBaseValues,
): MetabolicCompensationStep {
  const midpoint = roundTo(calculateExpectedPaco2(disorder, hco3));
  const expectedPaco2 = {
    min: midpoint - EXPECTED_PACO2_TOLERANCE,
    max: midpoint + EXPECTED_PACO2_TOLERANCE,
  };
  const isExpected = roundTo(Math.abs(paco2 - midpoint), 1) < ACCEPTED_PACO2_DEVIATION;
  const addedDisorder = isExpected ? null : DISORDER_BY_PACO2_LEVEL[getLevel(paco2, expectedPaco2)];

  return {
    kind: 'metabolic',
    disorder,
    expectedPaco2,
    addedDisorder,
    compensation: gradeCompensation(disorder, addedDisorder),
  };
}

function assessRespiratoryDisorder(
  disorder: RespiratoryDisorder,
  { paco2, hco3 }: AcidBaseValues,
): RespiratoryCompensationStep {
  const acuteHco3 = roundHco3Range(calculateExpectedHco3(disorder, 'acute', paco2));
  const chronicHco3 = roundHco3Range(calculateExpectedHco3(disorder, 'chronic', paco2));
  const expectedHco3 = {
    min: Math.min(acuteHco3.min, chronicHco3.min),
    max: Math.max(acuteHco3.max, chronicHco3.max),
  };
  const addedDisorder = DISORDER_BY_HCO3_LEVEL[getLevel(hco3, expectedHco3)];

  return {
    kind: 'respiratory',
    disorder,
    acuteHco3,
    chronicHco3,
    expectedHco3,
    chronicity: addedDisorder ? null : findChronicity(hco3, acuteHco3, chronicHco3),
    addedDisorder,
    compensation: gradeCompensation(disorder, addedDisorder),
  };
}

function roundHco3Range({ min, max }: Range): Range {
  return { min: roundTo(min, 1), max: roundTo(max, 1) };
}

function findChronicity(hco3: number, acuteHco3: Range, chronicHco3: Range): Chronicity {
  const fitsAcute = getLevel(hco3, acuteHco3) === 'normal';
  const fitsChronic = getLevel(hco3, chronicHco3) === 'normal';
  if (fitsAcute) return fitsChronic ? 'acuteOrChronic' : 'acute';
  return fitsChronic ? 'chronic' : 'acuteOnChronic';
}

function gradeCompensation(disorder: Disorder, addedDisorder: Disorder | null) {
  if (!addedDisorder) return 'appropriate';
  return isAcidosis(addedDisorder) === isAcidosis(disorder) ? 'inadequate' : 'excessive';
}
