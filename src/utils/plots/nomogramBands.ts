import type { Disorder, MetabolicDisorder, RespiratoryDisorder } from '../../types/bloodGas';
import {
  ACCEPTED_PACO2_DEVIATION,
  calculateExpectedHco3,
  calculateExpectedPaco2,
  calculatePh,
  type Phase,
} from '../bloodGas/formulas';
import { NORMAL_RANGES } from '../bloodGas/thresholds';

type Gas = [pH: number, paco2MmHg: number];

export interface NomogramBand {
  disorder: Disorder;
  phase: Phase | 'metabolic';
  /** A closed polygon. */
  outline: Gas[];
  /** The label goes to the free position beside the band that is nearest to this. */
  labelPosition: Gas;
}

const EDGE_POINT_COUNT = 18;
const { hco3, paco2 } = NORMAL_RANGES;

/**
 * Each band runs from the edge of the normal range to where its disorder stops being seen. Labels
 * are placed in this order.
 */
export const NOMOGRAM_BANDS = [
  createMetabolicBand('metabolicAcidosis', [hco3.min, 2], [7.05, 32]),
  createRespiratoryBand('respiratoryAcidosis', 'acute', [paco2.max, 140], [7.03, 65]),
  createRespiratoryBand('respiratoryAcidosis', 'chronic', [paco2.max, 110], [7.5, 92]),
  createRespiratoryBand('respiratoryAlkalosis', 'acute', [paco2.min, 10], [7.69, 33]),
  createMetabolicBand('metabolicAlkalosis', [hco3.max, 56], [7.68, 55]),
  createRespiratoryBand('respiratoryAlkalosis', 'chronic', [paco2.min, 15], [7.5, 8]),
];

function createMetabolicBand(
  disorder: MetabolicDisorder,
  hco3Extent: [number, number],
  labelPosition: Gas,
): NomogramBand {
  const outline = createOutline(hco3Extent, (hco3Value, edge) => {
    const deviation = edge === 'min' ? -ACCEPTED_PACO2_DEVIATION : ACCEPTED_PACO2_DEVIATION;
    const paco2Value = calculateExpectedPaco2(disorder, hco3Value) + deviation;
    return [calculatePh(hco3Value, paco2Value), paco2Value];
  });
  return { disorder, phase: 'metabolic', outline, labelPosition };
}

function createRespiratoryBand(
  disorder: RespiratoryDisorder,
  phase: Phase,
  paco2Extent: [number, number],
  labelPosition: Gas,
): NomogramBand {
  const outline = createOutline(paco2Extent, (paco2Value, edge) => [
    calculatePh(calculateExpectedHco3(disorder, phase, paco2Value)[edge], paco2Value),
    paco2Value,
  ]);
  return { disorder, phase, outline, labelPosition };
}

/** Samples both edges geometrically, which spaces the points evenly in pH. */
function createOutline(
  [start, end]: [number, number],
  getGas: (value: number, edge: 'min' | 'max') => Gas,
): Gas[] {
  const values = Array.from(
    { length: EDGE_POINT_COUNT },
    (_, index) => start * (end / start) ** (index / (EDGE_POINT_COUNT - 1)),
  );
  return [
    ...values.map(value => getGas(value, 'min')),
    ...values.map(value => getGas(value, 'max')).reverse(),
    getGas(start, 'min'),
  ];
}
