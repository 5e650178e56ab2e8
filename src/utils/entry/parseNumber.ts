import type { Range } from '../../types/bloodGas';
import { EPSILON } from '../numbers';

export interface ParsedNumber {
  value: number;
  hasPercentSign: boolean;
}

const NUMBER_PATTERN = /^(\d+\.?\d*|\.\d+)\s*(%?)$/;
const PREFIX_PATTERN = /^(\d*)(?:\.(\d*))?$/;

/** Arabic-Indic, Persian and full-width digits. The low four bits of each are its value. */
const LOCAL_DIGIT_PATTERN = /[٠-٩۰-۹０-９]/g;
const DECIMAL_SEPARATOR_PATTERN = /[,٫．，]/g;

/** Trims `text`, and maps the digits and decimal separators of local keypads to ASCII. */
export function normaliseDigits(text: string): string {
  return text
    .trim()
    .replace(LOCAL_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16))
    .replace(DECIMAL_SEPARATOR_PATTERN, '.');
}

/** Parses an unsigned decimal number. Returns null for any other text; no character is skipped. */
export function parseNumber(text: string): ParsedNumber | null {
  const match = NUMBER_PATTERN.exec(normaliseDigits(text));
  return match && { value: Number(match[1]), hasPercentSign: match[2] === '%' };
}

/** Tells whether appending characters to `text` can give a number in `range`. */
export function canExtendInto(text: string, range: Range): boolean {
  const match = PREFIX_PATTERN.exec(normaliseDigits(text));
  if (!match) return false;

  const [, integerDigits, fractionDigits] = match;
  const value = Number(`0${integerDigits}.${fractionDigits ?? ''}`);
  const overlapsRange = (start: number, length: number) =>
    start <= range.max && start + length > range.min + EPSILON;

  return fractionDigits === undefined
    ? [1, 10, 100, 1000].some(scale => overlapsRange(value * scale, scale))
    : overlapsRange(value, 10 ** -fractionDigits.length);
}
