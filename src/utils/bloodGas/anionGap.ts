import type {
  AnionGapStep,
  BloodGasInput,
  DeltaReading,
  Disorder,
  GapType,
  MetabolicDisorder,
} from '../../types/bloodGas';
import { getLevel, roundTo } from '../numbers';
import { calculateExpectedHco3, GAP_PER_ALBUMIN_GDL } from './formulas';
import type { AcidBaseValues } from './primaryDisorder';
import { BASELINE, DELTA_THRESHOLDS, GAP_THRESHOLDS, NORMAL_RANGES } from './thresholds';

/** Step 3: finds the metabolic disorders that the gap reveals, besides `flaggedDisorders`. */
export function assessAnionGap(
  { naMmol, clMmol, albuminGdl }: BloodGasInput,
  values: AcidBaseValues,
  flaggedDisorders: Disorder[],
): AnionGapStep | null {
  if (naMmol === null || clMmol === null) return null;

  const { hco3 } = values;
  const anionGap = roundTo(naMmol - (clMmol + hco3), 1);
  const agCorrected =
    albuminGdl === null
      ? null
      : roundTo(anionGap + GAP_PER_ALBUMIN_GDL * (BASELINE.albumin - albuminGdl), 1);
  const effectiveGap = agCorrected ?? anionGap;
  const excessGap = effectiveGap - BASELINE.anionGap;
  const level = getLevel(effectiveGap, NORMAL_RANGES.anionGap);

  const isGapHigh = level === 'high';
  const isHco3Low = hco3 < NORMAL_RANGES.hco3.min;
  const flagsAcidosis = effectiveGap > GAP_THRESHOLDS.acidosis;
  const hasAcidosis = flagsAcidosis || flaggedDisorders.includes('metabolicAcidosis');

  const deltaRatio =
    hasAcidosis && hco3 < BASELINE.hco3 ? roundTo(excessGap / (BASELINE.hco3 - hco3), 2) : null;
  const deltaReading =
    deltaRatio === null ? null : readDeltaRatio(deltaRatio, isGapHigh, isHco3Low);
  const correctedHco3 =
    hasAcidosis && isGapHigh && !isHco3Low ? correctHco3(values, excessGap) : null;
  const hasAlkalosis = correctedHco3
    ? correctedHco3.value > correctedHco3.limit
    : deltaReading === 'addedAlkalosis';

  const disorders: MetabolicDisorder[] = [];
  if (hasAcidosis) disorders.push('metabolicAcidosis');
  if (hasAlkalosis) disorders.push('metabolicAlkalosis');
  const addedDisorders = disorders.filter(disorder => !flaggedDisorders.includes(disorder));

  return {
    naMmol,
    clMmol,
    anionGap,
    agCorrected,
    effectiveGap,
    level,
    flagsAcidosis,
    isAcidosisUncertain:
      addedDisorders.includes('metabolicAcidosis') &&
      effectiveGap <= GAP_THRESHOLDS.uncertainAcidosis &&
      !isHco3Low,
    gapTypes: hasAcidosis ? listGapTypes(isGapHigh, deltaReading) : [],
    deltaRatio,
    deltaReading,
    correctedHco3,
    addedDisorders,
  };
}

function readDeltaRatio(deltaRatio: number, isGapHigh: boolean, isHco3Low: boolean): DeltaReading {
  if (!isGapHigh) return 'fitsNormalGap';
  if (!isHco3Low) return 'notMeaningful';
  if (deltaRatio < DELTA_THRESHOLDS.addedNormalGap) return 'addedNormalGap';
  if (deltaRatio < DELTA_THRESHOLDS.possibleNormalGap) return 'possibleNormalGap';
  return deltaRatio > DELTA_THRESHOLDS.addedAlkalosis ? 'addedAlkalosis' : 'noSecondDisorder';
}

/** Adds the excess gap back to HCO3. Chronic hypercapnia raises the limit for the sum. */
function correctHco3({ paco2, hco3 }: AcidBaseValues, excessGap: number) {
  const chronicLimit =
    paco2 > NORMAL_RANGES.paco2.max
      ? calculateExpectedHco3('respiratoryAcidosis', 'chronic', paco2).max
      : 0;
  return {
    value: roundTo(hco3 + excessGap, 1),
    limit: roundTo(Math.max(GAP_THRESHOLDS.correctedHco3, chronicLimit), 1),
  };
}

function listGapTypes(isGapHigh: boolean, deltaReading: DeltaReading | null): GapType[] {
  if (!isGapHigh) return ['normal'];
  return deltaReading === 'addedNormalGap' ? ['high', 'normal'] : ['high'];
}
