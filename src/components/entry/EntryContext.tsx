import type { ReactNode } from 'react';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import type { DraftStore } from '../../hooks/useDraft';
import { useFocusChain, type FocusChain } from '../../hooks/useFocusChain';
import type { FieldName } from '../../types/entry';
import { FIELD_NAMES } from '../../utils/entry/fieldRules';

interface Entry extends DraftStore {
  focusChain: FocusChain<FieldName>;
  /** Called by the return key in the last field. */
  onSubmit: () => void;
}

const [EntryContext, useEntry] = createRequiredContext<Entry>('EntryContext');
export { useEntry };

interface Props {
  store: DraftStore;
  onSubmit: () => void;
  children: ReactNode;
}

/** Binds the number fields inside it to one draft. */
export function EntryProvider({ store, onSubmit, children }: Props) {
  const focusChain = useFocusChain(FIELD_NAMES);
  return <EntryContext value={{ ...store, focusChain, onSubmit }}>{children}</EntryContext>;
}
