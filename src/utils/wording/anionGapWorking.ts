import type { AnionGapStep } from '../../types/bloodGas';
import type { GasView, WorkingRow } from '../../types/wording';
import { GAP_PER_ALBUMIN_GDL } from '../bloodGas/formulas';
import { BASELINE, GAP_THRESHOLDS, NORMAL_RANGES } from '../bloodGas/thresholds';
import { t } from '../i18n';
import { formatNumber, formatRange } from '../numbers';
import { describeDisorder } from './diagnosis';
import { describeLevel } from './findings';
import { compact } from './phrases';
import { formatHco3, formatInput } from './readouts';

export function describeAnionGapWorking(view: GasView): WorkingRow[] {
  const step = view.result.steps.anionGap;
  if (!step) {
    return [t('working.gap.title'), t('working.delta.title')].map(title => ({
      title,
      lines: [],
      prompt: describeMissingElectrolytes(view),
    }));
  }
  return compact([
    ...describeGaps(step, view),
    describeDeltaRatio(step, view),
    describeCorrectedHco3(step, view),
  ]);
}

export function describeMissingElectrolytes({ input }: GasView): string {
  if (input.naMmol !== null) return t('prompts.cl');
  return t(input.clMmol === null ? 'prompts.electrolytes' : 'prompts.na');
}

/** The verdict goes on the gap that the rules use: the corrected one, where there is one. */
function describeGaps(step: AnionGapStep, view: GasView): WorkingRow[] {
  const gap = formatNumber(step.anionGap, 1);
  const addVerdict = (row: WorkingRow): WorkingRow => ({
    ...row,
    finding: describeLevel(step.level),
    lines: compact([
      t('working.gap.formula', {
        formula: row.lines.join(),
        range: formatRange(NORMAL_RANGES.anionGap),
      }),
      step.addedDisorders.includes('metabolicAcidosis') &&
        t('working.gap.flagsAcidosis', {
          limit: GAP_THRESHOLDS.acidosis,
          name: describeDisorder('metabolicAcidosis', view.result),
        }),
    ]),
  });

  const plainRow = {
    title: t('working.gap.title'),
    lines: [`${formatInput('na', view)} − (${formatInput('cl', view)} + ${formatHco3(view)})`],
    value: gap,
  };
  if (step.agCorrected === null) return [addVerdict(plainRow)];

  const albuminDeficit = `(${BASELINE.albumin} − ${formatInput('albumin', view)})`;
  const correctedRow = {
    title: t('working.gap.correctedTitle'),
    lines: [`${gap} + ${GAP_PER_ALBUMIN_GDL} × ${albuminDeficit}`],
    value: formatNumber(step.agCorrected, 1),
  };
  return [plainRow, addVerdict(correctedRow)];
}

function describeDeltaRatio(step: AnionGapStep, view: GasView): WorkingRow {
  const title = t('working.delta.title');
  if (step.deltaRatio === null || step.deltaReading === null) {
    const lines = [t('working.delta.notComputed', { limit: BASELINE.hco3 })];
    return { title, lines, prompt: t('working.notApplicable') };
  }

  const gap = formatNumber(step.effectiveGap, 1);
  return {
    title,
    lines: [
      t(`working.delta.readings.${step.deltaReading}`),
      `(${gap} − ${BASELINE.anionGap}) ÷ (${BASELINE.hco3} − ${formatHco3(view)})`,
    ],
    value: formatNumber(step.deltaRatio, 2),
  };
}

function describeCorrectedHco3(step: AnionGapStep, view: GasView): WorkingRow | null {
  if (!step.correctedHco3) return null;
  const { value, limit } = step.correctedHco3;
  return {
    title: t('working.correctedHco3.title'),
    lines: [
      t(`working.correctedHco3.${value > limit ? 'above' : 'notAbove'}`, { limit }),
      `${formatHco3(view)} + ${formatNumber(step.effectiveGap, 1)} − ${BASELINE.anionGap}`,
    ],
    value: formatNumber(value, 1),
  };
}
