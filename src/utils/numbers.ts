import type { Level, Range } from '../types/bloodGas';

/** Absorbs floating-point error in ties, far below the precision of any measurement. */
export const EPSILON = 1e-9;

/** Rounds halves up, and never returns -0. */
export function roundTo(value: number, decimals = 0): number {
  const factor = 10 ** decimals;
  return Math.floor(value * factor + 0.5 + EPSILON) / factor;
}

export function getLevel(value: number, range: Range): Level {
  if (value < range.min) return 'low';
  return value > range.max ? 'high' : 'normal';
}

/**
 * Rounds to `maxDecimals`, then drops trailing zeros down to `minDecimals`.
 * A negative number gets the minus sign U+2212.
 */
export function formatNumber(value: number, minDecimals = 0, maxDecimals = minDecimals): string {
  const rounded = roundTo(value, maxDecimals);
  let decimals = minDecimals;
  while (decimals < maxDecimals && roundTo(rounded, decimals) !== rounded) decimals += 1;
  return rounded.toFixed(decimals).replace('-', '−');
}

export function formatRange(range: Range, decimals = 0): string {
  return `${formatNumber(range.min, decimals)}–${formatNumber(range.max, decimals)}`;
}
