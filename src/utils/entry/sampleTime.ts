import { set } from 'date-fns/set';
import { normaliseDigits } from './parseNumber';

export type SampleTimeValidation =
  { sampledAt: string; error: null } | { sampledAt: null; error: 'invalid' | 'future' };

/** Accepts 14:05, 14.05, 14,05, 1405 and 905, since a number pad has no colon. */
const TIME_PATTERN = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/;

/** Combines the local calendar day of `day` with the 24-hour time in `text`. */
export function validateSampleTime(day: Date, text: string, now: Date): SampleTimeValidation {
  const match = TIME_PATTERN.exec(normaliseDigits(text));
  if (!match) return { sampledAt: null, error: 'invalid' };

  const [hours, minutes] = [Number(match[1]), Number(match[2])];
  const date = set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
  return date > now
    ? { sampledAt: null, error: 'future' }
    : { sampledAt: date.toISOString(), error: null };
}
