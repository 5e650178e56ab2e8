import type { BloodGasInput, GasExchangeStep, PfCategory } from '../../types/bloodGas';
import type { PressureUnit } from '../../types/records';
import type { Finding, GasView, WorkingRow } from '../../types/wording';
import { RESPIRATORY_QUOTIENT, WATER_VAPOUR_MMHG } from '../bloodGas/formulas';
import { assessGasExchange } from '../bloodGas/gasExchange';
import {
  AA_THRESHOLDS_WITHOUT_AGE,
  NORMAL_RANGES,
  PAO2_THRESHOLDS,
  PF_RANGES,
} from '../bloodGas/thresholds';
import { formatFieldValue } from '../entry/fieldText';
import { t } from '../i18n';
import { formatPrecisePressure, formatPressure, formatPressureRange } from '../units';
import { appendUnit, compact, convertFormula, formatPressureWithUnit } from './phrases';
import { formatInput, formatPaco2, formatPao2 } from './readouts';

export function describeGasExchangeWorking(view: GasView): WorkingRow[] {
  const step = view.result.steps.gasExchange;
  if (!step) return [];
  return compact([
    describeAaGradient(step, view),
    describePfRatio(step, view),
    describeHypoxaemia(step, view),
    describeAlveolarPo2(step, view),
  ]);
}

/** Returns the warning for a PaO2 above PAO2, or null. */
export function describeImplausiblePao2(input: BloodGasInput, unit: PressureUnit): string | null {
  if (assessGasExchange(input)?.aaVerdict !== 'implausible') return null;
  return t('working.aa.implausible', { fio2: formatFieldValue('fio2', input.fio2, unit) });
}

function describeAaGradient(step: GasExchangeStep, view: GasView): WorkingRow {
  const { unit } = view;
  return {
    title: t('working.aa.title'),
    lines: [
      describeExpectedAa(step, view),
      t('working.aa.formula', {
        alveolar: formatPrecisePressure(step.alveolarPo2, unit),
        arterial: formatPrecisePressure(step.pao2MmHg, unit),
      }),
    ],
    value: formatPressureWithUnit(step.aaGradient, unit),
    finding: describeAaVerdict(step),
  };
}

function describeAaVerdict({ aaVerdict }: GasExchangeStep): Finding | undefined {
  if (aaVerdict === 'onOxygen') return undefined;
  if (aaVerdict === 'implausible') return { label: t('findings.implausible'), tone: 'warning' };
  const tone = aaVerdict === 'raised' ? 'warning' : 'neutral';
  return { label: t(`working.aa.verdicts.${aaVerdict}`), tone };
}

function describeExpectedAa(step: GasExchangeStep, { input, unit }: GasView): string {
  const condition = step.isOnOxygen ? 'onOxygen' : 'onAir';
  if (step.aaExpected === null || input.ageYears === null) {
    return t(`working.aa.withoutAge.${condition}`, {
      normal: formatPressure(AA_THRESHOLDS_WITHOUT_AGE.normal, unit),
      raised: formatPressure(AA_THRESHOLDS_WITHOUT_AGE.raised, unit),
    });
  }
  return t(`working.aa.expected.${condition}`, {
    value: formatPressure(step.aaExpected, unit),
    age: input.ageYears,
    formula: convertFormula(`${input.ageYears} ÷ 4 + 4`, unit),
  });
}

export function formatPfBand(category: PfCategory, unit: PressureUnit): string {
  if (category === 'normal') return `> ${formatPressure(PF_RANGES.mild.max, unit)}`;
  if (category === 'severe') return `< ${formatPressure(PF_RANGES.moderate.min, unit)}`;
  return formatPressureRange(PF_RANGES[category], unit);
}

function describePfRatio(step: GasExchangeStep, view: GasView): WorkingRow {
  const { unit } = view;
  const { pfRatio, pfCategory } = step;
  const formula = `${formatPrecisePressure(step.pao2MmHg, unit)} ÷ ${formatInput('fio2', view)}`;
  return {
    title: t('working.pf.title'),
    lines: [
      t('working.pf.band', { range: formatPfBand(pfCategory, unit) }),
      unit === 'mmHg'
        ? formula
        : t('working.pf.withMmHg', { formula, value: formatPressureWithUnit(pfRatio, 'mmHg') }),
    ],
    value: formatPressureWithUnit(pfRatio, unit),
    finding: {
      label: t(`working.pf.categories.${pfCategory}`),
      tone: step.isPfLow ? 'warning' : 'neutral',
    },
  };
}

function describeHypoxaemia({ hypoxaemia }: GasExchangeStep, view: GasView): WorkingRow | null {
  if (!hypoxaemia) return null;
  return {
    title: t('findings.hypoxaemia'),
    lines: [
      t(`working.hypoxaemia.reasons.${hypoxaemia}`, {
        pao2: formatPao2(view),
        pao2Limit: formatPressure(PAO2_THRESHOLDS.hypoxaemia, view.unit),
        paco2: formatPaco2(view),
        paco2Limit: formatPressureWithUnit(NORMAL_RANGES.paco2.max, view.unit),
      }),
    ],
    finding: { label: t(`working.hypoxaemia.patterns.${hypoxaemia}`), tone: 'warning' },
  };
}

function describeAlveolarPo2(step: GasExchangeStep, view: GasView): WorkingRow {
  const { input, unit } = view;
  const barometric = formatInput('barometric', view);
  const dryPressure = `(${barometric} − ${formatPressure(WATER_VAPOUR_MMHG, unit)})`;
  const paco2 = formatPrecisePressure(input.paco2MmHg, unit);
  return {
    title: t('working.alveolar.title'),
    lines: [
      t('working.alveolar.barometric', { value: appendUnit(barometric, unit) }),
      `${formatInput('fio2', view)} × ${dryPressure} − ${paco2} ÷ ${RESPIRATORY_QUOTIENT}`,
    ],
    value: formatPressureWithUnit(step.alveolarPo2, unit),
  };
}
