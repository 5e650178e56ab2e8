import type { ReactNode } from 'react';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import type { DraftStore } from '../../hooks/useDraft';
import { useFocusChain, type FocusChain } from '../../hooks/useFocusChain';
import type { FieldName } from '../../types/entry';
import { FIELD_NAMES } from '../../utils/entry/fieldRules';

/** Never changes, so that a key press renders only the input that it changed. */
interface InputControls extends Pick<DraftStore, 'dispatch'> {
  focusChain: FocusChain<FieldName>;
}

const [EntryContext, useEntry] = createRequiredContext<DraftStore>('EntryContext');
const [ControlsContext, useInputControls] = createRequiredContext<InputControls>('ControlsContext');
export { useEntry, useInputControls };

/** Binds the number fields inside it to one draft. */
export function EntryProvider({ store, children }: { store: DraftStore; children: ReactNode }) {
  const { dispatch } = store;
  const focusChain = useFocusChain(FIELD_NAMES);
  return (
    <ControlsContext value={{ dispatch, focusChain }}>
      <EntryContext value={store}>{children}</EntryContext>
    </ControlsContext>
  );
}
