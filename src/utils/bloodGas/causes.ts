import type { CauseListId, Disorder, GasExchangeStep, Verdict } from '../../types/bloodGas';

/** Step 5: selects one list for each flagged disorder and subgroup, the leading disorder first. */
export function selectCauses(verdict: Verdict): CauseListId[] {
  const { steps, disorders, compensation } = verdict;
  const listIds = disorders.flatMap(disorder => selectDisorderCauses(disorder, verdict));

  // An acidosis that passed for renal compensation is the finding most easily missed.
  if (steps.compensation && compensation === 'n/a') listIds.unshift('highGapAcidosis');
  if (steps.anionGap?.level === 'low') listIds.push('lowGap');
  if (steps.gasExchange) listIds.push(...selectOxygenationCauses(steps.gasExchange));
  return [...new Set(listIds)];
}

/** Selects the lists for disorders that the gas does not flag but cannot exclude. */
export function selectAlternativeCauses(verdict: Verdict): CauseListId[] {
  const { primary, anionGap, gasExchange } = verdict.steps;
  const [leadingDisorder] = primary.disorders;
  const listIds: CauseListId[] = [];

  if (anionGap?.level === 'high' && !verdict.disorders.includes('metabolicAcidosis')) {
    listIds.push('highGapAcidosis');
  }
  if (anionGap?.deltaReading === 'possibleNormalGap') listIds.push('normalGapAcidosis');
  if (verdict.fitsOneDisorder && leadingDisorder) {
    listIds.push(...selectDisorderCauses(OPPOSING_DISORDERS[leadingDisorder], verdict));
  }
  if (gasExchange?.hypoxaemia && gasExchange.aaVerdict === 'needsAge') {
    listIds.push('impairedGasExchange', 'hypoxaemiaNormalAa');
  }
  return [...new Set(listIds)];
}

/** The disorder that moves the other component as compensation does. */
const OPPOSING_DISORDERS: Record<Disorder, Disorder> = {
  metabolicAcidosis: 'respiratoryAlkalosis',
  metabolicAlkalosis: 'respiratoryAcidosis',
  respiratoryAcidosis: 'metabolicAlkalosis',
  respiratoryAlkalosis: 'metabolicAcidosis',
};

function selectDisorderCauses(disorder: Disorder, verdict: Verdict): CauseListId[] {
  const { chronicity } = verdict;
  const phases =
    chronicity === 'acute' || chronicity === 'chronic'
      ? [chronicity]
      : (['acute', 'chronic'] as const);

  switch (disorder) {
    case 'metabolicAcidosis':
      return selectAcidosisCauses(verdict);
    case 'metabolicAlkalosis':
      return ['chlorideResponsiveAlkalosis', 'chlorideResistantAlkalosis'];
    case 'respiratoryAcidosis':
      return phases.map(phase => `${phase}RespiratoryAcidosis` as const);
    case 'respiratoryAlkalosis':
      return phases.map(phase => `${phase}RespiratoryAlkalosis` as const);
  }
}

function selectAcidosisCauses({ gapTypes, steps: { anionGap } }: Verdict): CauseListId[] {
  if (!anionGap || gapTypes.length > 1) return ['highGapAcidosis', 'normalGapAcidosis'];
  return [anionGap.level === 'high' ? 'highGapAcidosis' : 'normalGapAcidosis'];
}

function selectOxygenationCauses(step: GasExchangeStep): CauseListId[] {
  if (step.aaVerdict === 'raised' || (step.isOnOxygen && step.isPfLow)) {
    return ['impairedGasExchange'];
  }
  return step.hypoxaemia && step.aaVerdict === 'normal' ? ['hypoxaemiaNormalAa'] : [];
}
