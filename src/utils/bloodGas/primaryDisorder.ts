import type { Disorder, PrimaryStep } from '../../types/bloodGas';
import { EPSILON, getLevel } from '../numbers';
import { DISORDER_BY_HCO3_LEVEL, DISORDER_BY_PACO2_LEVEL, isAcidosis } from './disorders';
import { BASELINE, NORMAL_RANGES } from './thresholds';

/** The values that the acid-base rules compare, with PaCO2 and HCO3 rounded to 0.1. */
export interface AcidBaseValues {
  pH: number;
  paco2: number;
  hco3: number;
}

type Classification = Omit<PrimaryStep, 'levels'>;

/** Step 1: names the primary disorder from the pH and its two components. */
export function findPrimaryDisorder(values: AcidBaseValues): PrimaryStep {
  const levels = {
    pH: getLevel(values.pH, NORMAL_RANGES.pH),
    paco2: getLevel(values.paco2, NORMAL_RANGES.paco2),
    hco3: getLevel(values.hco3, NORMAL_RANGES.hco3),
  };
  const components = [
    DISORDER_BY_HCO3_LEVEL[levels.hco3],
    DISORDER_BY_PACO2_LEVEL[levels.paco2],
  ].filter(disorder => disorder !== null);

  const classification =
    levels.pH === 'normal'
      ? classifyNormalPh(values.pH, components)
      : classifyAbnormalPh(values, components);
  return { ...classification, levels };
}

function classifyAbnormalPh(values: AcidBaseValues, components: Disorder[]): Classification {
  const isAcidaemia = values.pH < BASELINE.pH;
  const disorders = components.filter(disorder => isAcidosis(disorder) === isAcidaemia);
  const [first, second] = disorders;

  if (second) {
    const primaryDisorder = isAcidaemia ? 'mixedAcidosis' : 'mixedAlkalosis';
    return { pattern: 'bothComponents', primaryDisorder, disorders };
  }
  if (first) return { pattern: 'oneComponent', primaryDisorder: first, disorders };

  const paco2Deviation = Math.abs(values.paco2 - BASELINE.paco2) / BASELINE.paco2;
  const hco3Deviation = Math.abs(values.hco3 - BASELINE.hco3) / BASELINE.hco3;
  const component = hco3Deviation > paco2Deviation + EPSILON ? 'metabolic' : 'respiratory';
  const disorder = `${component}${isAcidaemia ? 'Acidosis' : 'Alkalosis'}` as const;
  return { pattern: 'mild', primaryDisorder: disorder, disorders: [disorder] };
}

/** `components` lists the metabolic disorder before the respiratory one. */
function classifyNormalPh(pH: number, components: Disorder[]): Classification {
  const [first, second] = components;
  if (!first) return { pattern: 'normal', primaryDisorder: 'normal', disorders: [] };
  if (!second) return { pattern: 'isolatedComponent', primaryDisorder: first, disorders: [first] };

  // The component on the pH's side of 7.40 leads; at exactly 7.40, the respiratory one.
  const metabolicLeads = isAcidosis(first) ? pH < BASELINE.pH : pH > BASELINE.pH;
  return {
    pattern: 'opposingComponents',
    primaryDisorder: 'compensatedOrMixed',
    disorders: [metabolicLeads ? first : second],
  };
}
