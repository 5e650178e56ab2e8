import type { BloodGasInput, BloodGasResult, Verdict } from '../../types/bloodGas';
import { roundTo } from '../numbers';
import { roundGasPressure } from '../units';
import { assessAnionGap } from './anionGap';
import { selectAlternativeCauses, selectCauses } from './causes';
import { assessCompensation } from './compensation';
import { calculateHco3 } from './formulas';
import { assessGasExchange } from './gasExchange';
import { selectNotes } from './notes';
import { findPrimaryDisorder } from './primaryDisorder';

/** Interprets one valid gas by the rules in docs/clinical-method.md. */
export function evaluateBloodGas(input: BloodGasInput): BloodGasResult {
  const verdict = deriveVerdict(input);
  return {
    ...verdict,
    causes: selectCauses(verdict),
    alsoConsider: selectAlternativeCauses(verdict),
    notes: selectNotes(verdict),
  };
}

function deriveVerdict(input: BloodGasInput): Verdict {
  const values = {
    pH: input.pH,
    paco2: roundGasPressure(input.paco2MmHg),
    hco3: roundTo(calculateHco3(input.pH, input.paco2MmHg), 1),
  };

  const primary = findPrimaryDisorder(values);
  const compensation = assessCompensation(values, primary);
  const gasDisorders = primary.disorders.concat(compensation?.addedDisorder ?? []);
  const anionGap = assessAnionGap(input, values, gasDisorders);
  const gasExchange = assessGasExchange(input);

  const disorders = gasDisorders.concat(anionGap?.addedDisorders ?? []);
  const primaryDisorder =
    anionGap?.flagsAcidosis && primary.levels.pH === 'normal'
      ? 'compensatedOrMixed'
      : primary.primaryDisorder;

  // Where the gap reveals a metabolic disorder, HCO3 no longer measures renal compensation.
  const isHco3Confounded =
    compensation?.kind === 'respiratory' &&
    compensation.compensation === 'appropriate' &&
    disorders.length > 1;
  const validCompensation = isHco3Confounded ? null : compensation;

  return {
    hco3Calc: values.hco3,
    aaGradient: gasExchange?.aaGradient ?? null,
    aaExpected: gasExchange?.aaExpected ?? null,
    pfRatio: gasExchange?.pfRatio ?? null,
    pfCategory: gasExchange?.pfCategory ?? null,
    anionGap: anionGap?.anionGap ?? null,
    agCorrected: anionGap?.agCorrected ?? null,
    deltaRatio: anionGap?.deltaRatio ?? null,
    primaryDisorder,
    compensation: validCompensation?.compensation ?? 'n/a',
    mixedFlags: disorders.filter(disorder => disorder !== primaryDisorder),
    chronicity: validCompensation?.kind === 'respiratory' ? validCompensation.chronicity : null,
    gapTypes: anionGap?.gapTypes ?? [],
    disorders,
    fitsOneDisorder: primary.pattern === 'opposingComponents' && disorders.length === 1,
    steps: { primary, compensation, anionGap, gasExchange },
  };
}
