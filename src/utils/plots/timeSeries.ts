import { scaleLinear } from 'd3-scale';
import type { Evaluation, PressureUnit } from '../../types/records';
import type { GasView } from '../../types/wording';
import { NORMAL_RANGES, PF_RANGES } from '../bloodGas/thresholds';
import { t } from '../i18n';
import { formatNumber, formatRange } from '../numbers';
import { convertFromMmHg, formatPressureRange } from '../units';
import { formatPfBand } from '../wording/gasExchangeWorking';
import { createGasView } from '../wording/gasView';
import { appendUnit } from '../wording/phrases';
import { formatReadouts } from '../wording/readouts';

export const SERIES_IDS = ['pH', 'paco2', 'hco3', 'pf'] as const;
export type SeriesId = (typeof SERIES_IDS)[number];

const TICK_COUNT = 5;

/** Returns how a series is read from a gas and labelled, with every value in the display unit. */
function defineSeries(id: SeriesId, unit: PressureUnit) {
  const name = t(`readouts.${id}`);
  const convert = (mmHg: number) => convertFromMmHg(mmHg, unit);
  const { pH, paco2, hco3 } = NORMAL_RANGES;

  switch (id) {
    case 'pH':
      return {
        title: name,
        normalText: formatRange(pH, 2),
        normalLimits: [pH.min, pH.max],
        getValue: ({ input }: GasView) => input.pH,
      };
    case 'paco2':
      return {
        title: appendUnit(name, unit),
        normalText: formatPressureRange(paco2, unit),
        normalLimits: [paco2.min, paco2.max].map(convert),
        getValue: ({ input }: GasView) => convert(input.paco2MmHg),
      };
    case 'hco3':
      return {
        title: appendUnit(name, 'mmol'),
        normalText: formatRange(hco3),
        normalLimits: [hco3.min, hco3.max],
        getValue: ({ result }: GasView) => result.hco3Calc,
      };
    case 'pf':
      return {
        title: appendUnit(name, unit),
        normalText: formatPfBand('normal', unit),
        normalLimits: [convert(PF_RANGES.mild.max)],
        getValue: ({ result }: GasView) =>
          result.pfRatio === null ? null : convert(result.pfRatio),
      };
  }
}

/**
 * Lays out one value of `evaluations`, which are oldest first, across `width` pixels in proportion
 * to real time. Values are offsets from the bottom of the axis. Returns null if none has the value.
 */
export function createTimeSeries(
  id: SeriesId,
  evaluations: Evaluation[],
  unit: PressureUnit,
  width: number,
) {
  const { title, normalText, normalLimits, getValue } = defineSeries(id, unit);
  const samples = evaluations.flatMap(evaluation => {
    const view = createGasView(evaluation, null, unit);
    const value = getValue(view);
    return value === null ? [] : { value, view, time: Date.parse(evaluation.sampledAt) };
  });
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last) return null;

  const values = [...normalLimits, ...samples.map(({ value }) => value)];
  const padding = Math.max(Math.max(...values) - Math.min(...values), last.value / 50) * 0.08;
  const ticks = scaleLinear(
    [Math.max(0, Math.min(...values) - padding), Math.max(...values) + padding],
    [0, 1],
  )
    .nice(TICK_COUNT)
    .ticks(TICK_COUNT);
  const axisMin = Math.min(...ticks);
  const getX = scaleLinear([first.time, last.time], [0, width]);

  return {
    title,
    normalText,
    normalLimits: normalLimits.map(limit => limit - axisMin),
    axisSpan: Math.max(...ticks) - axisMin,
    tickLabels: ticks.map(tick => formatNumber(tick, id === 'pH' ? 2 : 0, 2)),
    points: samples.map(({ value, time }) => ({ value: value - axisMin, x: getX(time) })),
    first: { time: first.time, text: formatReadouts(first.view)[id].text },
    last: { time: last.time, text: formatReadouts(last.view)[id].text },
  };
}
