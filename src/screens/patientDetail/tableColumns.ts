import { isSameYear } from 'date-fns/isSameYear';
import type { Evaluation } from '../../types/records';
import type { ReadoutId } from '../../types/wording';

/** At the default text size, each fits its longest valid value with its arrow. */
export const COLUMN_WIDTHS: Record<ReadoutId, number> = {
  pH: 64,
  paco2: 62,
  pao2: 62,
  fio2: 48,
  hco3: 62,
  aa: 58,
  pf: 60,
  anionGap: 66,
};
export const DISORDER_WIDTH = 280;

/** `evaluations` are newest first. A date in another year is longer, since it shows that year. */
export function getTimeColumnWidth(evaluations: Evaluation[], today: number): number {
  return isSameYear(evaluations.at(-1)?.sampledAt ?? today, today) ? 66 : 98;
}
