import { NoteList } from '../../components/result/NoteList';
import { WorkingCard } from '../../components/result/WorkingCard';
import type { GasView } from '../../types/wording';
import { describeDiagnosisWorking } from '../../utils/wording/acidBaseWorking';
import { describeNotes } from '../../utils/wording/notes';

export function DiagnosisSegment({ view }: { view: GasView }) {
  return (
    <>
      <WorkingCard rows={describeDiagnosisWorking(view)} />
      <NoteList notes={describeNotes(view.result)} />
    </>
  );
}
