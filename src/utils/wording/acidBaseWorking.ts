import type { GasView, WorkingRow } from '../../types/wording';
import { isMetabolic } from '../bloodGas/disorders';
import { CARBONIC_ACID_PK, CO2_SOLUBILITY } from '../bloodGas/formulas';
import { BASELINE, NORMAL_RANGES } from '../bloodGas/thresholds';
import { t } from '../i18n';
import { formatNumber, formatRange, getLevel } from '../numbers';
import { convertToMmHg, formatPrecisePressure } from '../units';
import { describeAnionGapWorking } from './anionGapWorking';
import { describeCompensationWorking } from './compensationWorking';
import { describeDiagnosis } from './diagnosis';
import { describeLevel } from './findings';
import { appendUnit, compact } from './phrases';
import { formatHco3, formatInput, formatPaco2 } from './readouts';

/** The rows of the Diagnosis segment, in the order in which the rules apply. */
export function describeDiagnosisWorking(view: GasView): WorkingRow[] {
  return [
    describePrimaryWorking(view),
    describeCompensationWorking(view),
    ...describeAnionGapWorking(view),
  ];
}

export function describeHco3Working(view: GasView): WorkingRow {
  const { input, result, unit } = view;
  const solubility = formatNumber(CO2_SOLUBILITY * convertToMmHg(1, unit), 4);
  const paco2 = formatPrecisePressure(input.paco2MmHg, unit);
  return {
    title: t('working.hco3.title'),
    lines: [
      `${solubility} × ${paco2} × 10^(${formatInput('pH', view)} − ${CARBONIC_ACID_PK})`,
      t('working.normalRange', { range: formatRange(NORMAL_RANGES.hco3) }),
    ],
    value: appendUnit(formatHco3(view), 'mmol'),
    finding: describeLevel(result.steps.primary.levels.hco3),
  };
}

function describePrimaryWorking(view: GasView): WorkingRow {
  const { levels } = view.result.steps.primary;
  const values = { pH: formatInput('pH', view), paco2: formatPaco2(view), hco3: formatHco3(view) };
  const observations = (['pH', 'paco2', 'hco3'] as const).map(id =>
    t(`working.primary.${levels[id]}`, { name: t(`readouts.${id}`), value: values[id] }),
  );
  return {
    title: t('working.primary.title'),
    lines: compact([observations.join(', '), explainLeadingComponent(view)]),
    value: describeDiagnosis(view.result).headline,
  };
}

/** Explains the choice where the levels alone do not decide which component leads. */
function explainLeadingComponent({ input, result }: GasView): string | null {
  const { pattern, disorders } = result.steps.primary;
  const name = t(disorders.some(isMetabolic) ? 'readouts.hco3' : 'readouts.paco2');
  if (pattern === 'mild') return t('working.primary.largerDeviation', { name });
  if (pattern !== 'opposingComponents') return null;

  const side = getLevel(input.pH, { min: BASELINE.pH, max: BASELINE.pH });
  return t(`working.primary.leads.${side}`, { name, baseline: formatNumber(BASELINE.pH, 2) });
}
