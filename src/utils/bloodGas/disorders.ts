import type { Disorder, MetabolicDisorder } from '../../types/bloodGas';

export const DISORDER_BY_HCO3_LEVEL = {
  low: 'metabolicAcidosis',
  normal: null,
  high: 'metabolicAlkalosis',
} as const;

export const DISORDER_BY_PACO2_LEVEL = {
  low: 'respiratoryAlkalosis',
  normal: null,
  high: 'respiratoryAcidosis',
} as const;

export function isAcidosis(disorder: Disorder): boolean {
  return disorder === 'metabolicAcidosis' || disorder === 'respiratoryAcidosis';
}

export function isMetabolic(disorder: Disorder): disorder is MetabolicDisorder {
  return disorder === 'metabolicAcidosis' || disorder === 'metabolicAlkalosis';
}
