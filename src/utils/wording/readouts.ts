import type { Level } from '../../types/bloodGas';
import type { FieldName } from '../../types/entry';
import type { GasView, Readout, ReadoutId } from '../../types/wording';
import { NORMAL_RANGES, PAO2_THRESHOLDS } from '../bloodGas/thresholds';
import { FIELD_RULES } from '../entry/fieldRules';
import { formatFieldValue } from '../entry/fieldText';
import { t } from '../i18n';
import { formatNumber } from '../numbers';
import { formatPressure } from '../units';
import { appendArrow } from './phrases';

export const TABLE_COLUMNS: ReadoutId[] = [
  'pH',
  'paco2',
  'pao2',
  'fio2',
  'hco3',
  'aa',
  'pf',
  'anionGap',
];

const ABSENT_READOUT: Readout = { text: '–', level: 'normal' };

const PAO2_LOWER_LIMITS = [
  PAO2_THRESHOLDS.possiblyVenous,
  PAO2_THRESHOLDS.hypoxaemia,
  NORMAL_RANGES.pao2.min,
];

/** Formats an input with the digits that were typed. */
export function formatInput(field: FieldName, { input, unit }: GasView): string {
  const value = input[FIELD_RULES[field].inputKey];
  return value === null ? ABSENT_READOUT.text : formatFieldValue(field, value, unit);
}

export function formatHco3({ result }: GasView): string {
  return formatNumber(result.hco3Calc, 1);
}

export function formatPaco2({ input, result, unit }: GasView): string {
  const { compensation } = result.steps;
  const ranges = [NORMAL_RANGES.paco2];
  if (compensation?.kind === 'metabolic' && compensation.addedDisorder) {
    ranges.push(compensation.expectedPaco2);
  }
  return formatPressure(input.paco2MmHg, unit, ranges);
}

export function formatPao2({ result, unit }: GasView): string {
  const { gasExchange } = result.steps;
  if (!gasExchange) return ABSENT_READOUT.text;
  const max = gasExchange.isOnOxygen ? PAO2_THRESHOLDS.hyperoxia : Infinity;
  const ranges = PAO2_LOWER_LIMITS.map(min => ({ min, max }));
  return formatPressure(gasExchange.pao2MmHg, unit, ranges);
}

function createReadout(text: string, level: Level): Readout {
  return { text: appendArrow(text, level), level };
}

/** Formats the eight numbers that the summary, the table and the PDF show for a gas. */
export function formatReadouts(view: GasView): Record<ReadoutId, Readout> {
  const { primary, anionGap, gasExchange } = view.result.steps;
  return {
    pH: createReadout(formatInput('pH', view), primary.levels.pH),
    paco2: createReadout(formatPaco2(view), primary.levels.paco2),
    pao2: createReadout(formatPao2(view), gasExchange?.pao2Level ?? 'normal'),
    fio2: createReadout(formatInput('fio2', view), 'normal'),
    hco3: createReadout(formatHco3(view), primary.levels.hco3),
    anionGap: anionGap
      ? createReadout(formatNumber(anionGap.effectiveGap, 1), anionGap.level)
      : ABSENT_READOUT,
    aa: gasExchange
      ? createReadout(
          formatPressure(gasExchange.aaGradient, view.unit),
          gasExchange.aaVerdict === 'raised' ? 'high' : 'normal',
        )
      : ABSENT_READOUT,
    pf: gasExchange
      ? createReadout(
          formatPressure(gasExchange.pfRatio, view.unit),
          gasExchange.isPfLow ? 'low' : 'normal',
        )
      : ABSENT_READOUT,
  };
}

export function getColumnTitle(id: ReadoutId): string {
  return t(id === 'anionGap' ? 'table.anionGap' : `readouts.${id}`);
}

/** "pH 7.14, PaCO₂ 20, P/F 552". P/F stands for oxygenation, since it allows for the FiO2. */
export function describeGasBriefly(view: GasView): string {
  const { pfRatio } = view.result;
  const acidBase = t('briefGas.acidBase', {
    pH: formatInput('pH', view),
    paco2: formatPaco2(view),
  });
  return pfRatio === null
    ? acidBase
    : t('briefGas.withPf', { acidBase, pf: formatPressure(pfRatio, view.unit) });
}
