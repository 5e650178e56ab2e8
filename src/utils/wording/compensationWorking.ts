import type {
  CompensationStep,
  MetabolicCompensationStep,
  RespiratoryCompensationStep,
} from '../../types/bloodGas';
import type { GasView, WorkingRow } from '../../types/wording';
import {
  EXPECTED_PACO2_TOLERANCE,
  METABOLIC_RULES,
  RESPIRATORY_RULES,
  type Phase,
} from '../bloodGas/formulas';
import { BASELINE } from '../bloodGas/thresholds';
import { t } from '../i18n';
import { formatNumber, formatRange } from '../numbers';
import {
  convertToMmHg,
  formatPrecisePressure,
  formatPressure,
  formatPressureRange,
  getDisplayedLevel,
} from '../units';
import { appendUnit, capitalise, convertFormula } from './phrases';
import { formatHco3, formatPaco2 } from './readouts';

export function describeCompensationWorking(view: GasView): WorkingRow {
  const { compensation, steps } = view.result;
  const step = steps.compensation;
  const title = t('working.compensation.title');
  const finding = {
    label: t(`working.compensation.verdicts.${compensation}`),
    tone: step?.addedDisorder ? ('warning' as const) : ('neutral' as const),
  };

  if (!step) {
    const reason = steps.primary.pattern === 'bothComponents' ? 'bothComponents' : 'tooSmall';
    return { title, finding, lines: [t(`working.compensation.${reason}`)] };
  }

  const formulas =
    step.kind === 'metabolic'
      ? [describeMetabolicFormula(step, view)]
      : [describePhaseFormula(step, 'acute', view), describePhaseFormula(step, 'chronic', view)];
  return { title, finding, lines: [describeConclusion(step, view), ...formulas] };
}

/** Gives the reason and size of an added disorder: "PaCO₂ 14 above the expected 27–31 mmHg". */
export function describeDeviation(step: CompensationStep, view: GasView): string {
  const { unit } = view;
  const { name, value, min, max, range } =
    step.kind === 'metabolic'
      ? {
          name: t('readouts.paco2'),
          value: formatPaco2(view),
          min: Number(formatPressure(step.expectedPaco2.min, unit)),
          max: Number(formatPressure(step.expectedPaco2.max, unit)),
          range: appendUnit(formatPressureRange(step.expectedPaco2, unit), unit),
        }
      : {
          name: t('readouts.hco3'),
          value: formatHco3(view),
          ...step.expectedHco3,
          range: formatRange(step.expectedHco3, 1),
        };

  // The size is the difference of the displayed numbers, so that the reader can verify it.
  const isAbove = Number(value) > max;
  const decimals = value.split('.')[1]?.length ?? 0;
  const size = formatNumber(isAbove ? Number(value) - max : min - Number(value), decimals);
  return t(`working.compensation.${isAbove ? 'above' : 'below'}`, { name, size, range });
}

function describeConclusion(step: CompensationStep, view: GasView): string {
  if (step.addedDisorder) {
    return t('working.compensation.added', {
      deviation: describeDeviation(step, view),
      name: t(`disorders.${step.addedDisorder}`),
    });
  }
  if (step.kind === 'metabolic') return describeExpectedPaco2(step, view);

  const { chronicity } = view.result;
  return chronicity
    ? t('working.compensation.chronicity', {
        value: formatHco3(view),
        chronicity: t(`chronicity.${chronicity}`),
      })
    : t('working.compensation.confounded');
}

function describeExpectedPaco2(
  { expectedPaco2 }: MetabolicCompensationStep,
  { input, unit }: GasView,
): string {
  const range =
    unit === 'mmHg'
      ? `${expectedPaco2.min + EXPECTED_PACO2_TOLERANCE} ± ${EXPECTED_PACO2_TOLERANCE}`
      : formatPressureRange(expectedPaco2, unit);
  // 28.4 mmHg is accepted against 24–28, but converts to 3.8 kPa against 3.2–3.7.
  const isInside = getDisplayedLevel(input.paco2MmHg, expectedPaco2, unit) === 'normal';
  return t(`working.compensation.${isInside ? 'expected' : 'withinRounding'}`, {
    value: formatPressure(input.paco2MmHg, unit),
    range: appendUnit(range, unit),
  });
}

function describeMetabolicFormula({ disorder }: MetabolicCompensationStep, view: GasView): string {
  const { slope, hco3Offset, intercept } = METABOLIC_RULES[disorder];
  const term = hco3Offset ? `(${formatHco3(view)} − ${hco3Offset})` : formatHco3(view);
  const formula = convertFormula(`${slope} × ${term} + ${intercept}`, view.unit);
  return t(`working.compensation.formulas.${disorder}`, { formula });
}

function describePhaseFormula(
  step: RespiratoryCompensationStep,
  phase: Phase,
  { input, unit }: GasView,
): string {
  const { slopes, minHco3, maxHco3, tolerance } = RESPIRATORY_RULES[step.disorder][phase];
  const range = phase === 'acute' ? step.acuteHco3 : step.chronicHco3;
  const slope = slopes.map(value => formatNumber(value * convertToMmHg(1, unit), 0, 2)).join('–');
  const [paco2, baseline] = [input.paco2MmHg, BASELINE.paco2].map(mmHg =>
    formatPrecisePressure(mmHg, unit),
  );
  const formula = `${BASELINE.hco3} + ${slope} × (${paco2} − ${baseline})`;
  const reachedLimit = [minHco3, maxHco3].find(
    limit => limit === range.min + tolerance || limit === range.max - tolerance,
  );

  return t('working.compensation.formulas.phase', {
    phase: capitalise(t(`chronicity.${phase}`)),
    range: formatRange(range, 1),
    formula: reachedLimit
      ? t('working.compensation.formulas.limited', { formula, limit: reachedLimit })
      : formula,
    tolerance,
  });
}
