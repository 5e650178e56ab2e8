import { Notice } from '../Notice';

export function NoteList({ notes }: { notes: string[] }) {
  return notes.map(note => <Notice key={note} kind="info" message={note} />);
}
