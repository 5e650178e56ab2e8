import { scaleLinear } from 'd3-scale';
import type { Range } from '../../types/bloodGas';
import type { Box, Point } from '../../types/plots';
import type { PressureUnit } from '../../types/records';
import { formatNumber } from '../numbers';
import { convertFromMmHg, convertToMmHg } from '../units';
import { appendUnit } from '../wording/phrases';
import { drawLines, drawText, type PlotOptions } from './svg';

export interface AxisSpec {
  title: string;
  /** The smallest domain. It widens to hold every one of `values`, but never below 0. */
  domain: Range;
  values: number[];
  /** Set on a pressure axis, whose `domain` and `values` are mmHg and whose ticks are in `unit`. */
  unit?: PressureUnit;
  /** Rounds the domain out by about this step, instead of to the next tick. */
  domainStep?: number;
  tickDecimals?: number;
  /** The approximate distance between ticks, in pixels. */
  tickSpacing?: number;
}

export interface Axis {
  domain: Range;
  getPosition: (value: number) => number;
  /** The grid lines, tick labels and title. */
  markup: string;
}

export interface Frame {
  bounds: Box;
  x: Axis;
  y: Axis;
  getPoint: (x: number, y: number) => Point;
}

const MARGIN = { left: 32, top: 28, right: 12, bottom: 38 };
const TICK_SPACING = { x: 40, y: 28 };

/** The fraction of the domain that is kept clear between a value and the end of the axis. */
const VALUE_PADDING = 0.05;

export function getPlotBounds({ width, height }: PlotOptions): Box {
  return [MARGIN.left, MARGIN.top, width - MARGIN.right, height - MARGIN.bottom];
}

function createScale(spec: AxisSpec, start: number, end: number, defaultTickSpacing: number) {
  const { domain, values, unit = 'mmHg', domainStep, tickDecimals = 0 } = spec;
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const padding = (Math.max(domain.max, highest) - Math.min(domain.min, lowest)) * VALUE_PADDING;
  const min = convertFromMmHg(Math.max(0, Math.min(domain.min, lowest - padding)), unit);
  const max = convertFromMmHg(Math.max(domain.max, highest + padding), unit);

  const tickCount = Math.floor(Math.abs(end - start) / (spec.tickSpacing ?? defaultTickSpacing));
  const scale = scaleLinear([min, max], [start, end]).nice(
    domainStep ? (max - min) / domainStep : tickCount,
  );
  const getValue = (position: number) => convertToMmHg(scale.invert(position), unit);
  return {
    title: spec.unit ? appendUnit(spec.title, unit) : spec.title,
    domain: { min: getValue(start), max: getValue(end) },
    getPosition: (value: number) => scale(convertFromMmHg(value, unit)),
    ticks: scale
      .ticks(tickCount)
      .map(tick => ({ position: scale(tick), label: formatNumber(tick, tickDecimals, 2) })),
  };
}

export function createVerticalAxis(
  spec: AxisSpec,
  [left, top, right, bottom]: Box,
  { palette }: PlotOptions,
): Axis {
  const { title, domain, getPosition, ticks } = createScale(spec, bottom, top, TICK_SPACING.y);
  const color = palette.textSecondary;
  const gridLines = ticks.map(({ position }) => [left, right].map((x): Point => [x, position]));
  const markup = [
    drawLines(gridLines, { stroke: palette.border, 'stroke-opacity': 0.7 }),
    ...ticks.map(tick => drawText(tick.label, [left - 9, tick.position], { color, anchor: 'end' })),
    drawText(title, [1, 8], { color, anchor: 'start', isBold: true }),
  ].join('');
  return { domain, getPosition, markup };
}

function createHorizontalAxis(
  spec: AxisSpec,
  [left, top, right, bottom]: Box,
  { palette }: PlotOptions,
): Axis {
  // A wide plot keeps the tick count of a phone, so that pH ticks stay at one decimal.
  const spacing = Math.max(TICK_SPACING.x, (right - left) / 7.5);
  const { title, domain, getPosition, ticks } = createScale(spec, left, right, spacing);
  const color = palette.textSecondary;
  const gridLines = ticks.map(({ position }) => [top, bottom].map((y): Point => [position, y]));
  const markup = [
    drawLines(gridLines, { stroke: palette.border, 'stroke-opacity': 0.7 }),
    ...ticks.map(tick => drawText(tick.label, [tick.position, bottom + 14], { color })),
    drawText(title, [(left + right) / 2, bottom + 30], { color, isBold: true }),
  ].join('');
  return { domain, getPosition, markup };
}

export function createFrame(xSpec: AxisSpec, ySpec: AxisSpec, options: PlotOptions): Frame {
  const bounds = getPlotBounds(options);
  const x = createHorizontalAxis(xSpec, bounds, options);
  const y = createVerticalAxis(ySpec, bounds, options);
  return {
    bounds,
    x,
    y,
    getPoint: (xValue, yValue) => [x.getPosition(xValue), y.getPosition(yValue)],
  };
}
