import type { Level } from '../../types/bloodGas';
import type { PressureUnit } from '../../types/records';
import { t } from '../i18n';
import { formatNumber } from '../numbers';
import { formatPressure, MMHG_PER_KPA } from '../units';

const NO_BREAK_SPACE = '\u00A0';

export const ARROWS: Record<Level, string> = { low: '↓', normal: '', high: '↑' };

export type UnitName = PressureUnit | 'mmol' | 'gdl' | 'gl' | 'years';

export function preventWrapping(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

export function appendUnit(text: string, unit: UnitName): string {
  return preventWrapping(`${text} ${t(`units.${unit}`)}`);
}

export function appendArrow(text: string, level: Level): string {
  return level === 'normal' ? text : text + NO_BREAK_SPACE + ARROWS[level];
}

export function formatPressureWithUnit(mmHg: number, unit: PressureUnit): string {
  return appendUnit(formatPressure(mmHg, unit), unit);
}

/** Extends a formula whose result is mmHg so that its result is in `unit`. */
export function convertFormula(formula: string, unit: PressureUnit): string {
  return unit === 'mmHg' ? formula : `(${formula}) ÷ ${formatNumber(MMHG_PER_KPA, 1)}`;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Drops the entries that a false condition left in a list literal. */
export function compact<Item>(items: (Item | '' | false | null | undefined)[]): Item[] {
  return items.filter((item): item is Item => Boolean(item));
}

export function joinPhrases(phrases: (string | false | null | undefined)[]): string {
  return compact(phrases).join(`${NO_BREAK_SPACE}· `);
}
