import type { BloodGasResult, NoteId } from '../../types/bloodGas';
import { t } from '../i18n';

const NOTES_BY_TOPIC: Record<'anionGap' | 'oxygen', NoteId[]> = {
  anionGap: ['hiddenAcidosis', 'albuminHidesGap', 'negativeGap', 'lowGap'],
  oxygen: ['possiblyVenous', 'hyperoxia'],
};

/** Words the notes on `topic`, or all of them. `acuteNotExcluded` belongs to the summary instead. */
export function describeNotes(
  { notes }: BloodGasResult,
  topic?: keyof typeof NOTES_BY_TOPIC,
): string[] {
  return notes
    .filter(noteId => noteId !== 'acuteNotExcluded')
    .filter(noteId => !topic || NOTES_BY_TOPIC[topic].includes(noteId))
    .map(noteId => t(`notes.${noteId}`));
}
