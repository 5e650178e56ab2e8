import type { Measurements, PressureUnit } from '../../types/records';
import type { GasView } from '../../types/wording';
import { evaluateBloodGas } from '../bloodGas/evaluateBloodGas';

export function createGasView(
  measurements: Measurements,
  ageYears: number | null,
  unit: PressureUnit,
): GasView {
  const input = { ...measurements, ageYears };
  return { input, result: evaluateBloodGas(input), unit };
}
