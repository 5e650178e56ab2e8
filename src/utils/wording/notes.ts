import type { BloodGasResult, NoteId } from '../../types/bloodGas';
import { t } from '../i18n';

const OXYGEN_NOTE_IDS: NoteId[] = ['possiblyVenous', 'hyperoxia'];

/** Leaves out `acuteNotExcluded`, which is part of the summary. */
export function describeNotes({ notes }: Pick<BloodGasResult, 'notes'>): string[] {
  return notes.filter(noteId => noteId !== 'acuteNotExcluded').map(noteId => t(`notes.${noteId}`));
}

export function describeOxygenNotes({ notes }: BloodGasResult): string[] {
  return describeNotes({ notes: notes.filter(noteId => OXYGEN_NOTE_IDS.includes(noteId)) });
}
