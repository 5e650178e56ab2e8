import { useReducer, useState, type Dispatch } from 'react';
import { createId } from '../api/createId';
import type { Draft } from '../types/entry';
import { createDraft, type DraftSource } from '../utils/entry/draft';
import { reduceDraft, type DraftAction } from '../utils/entry/draftReducer';
import { createRequiredContext } from './createRequiredContext';
import { useSettings } from './useSettings';

export interface DraftStore {
  draft: Draft;
  dispatch: Dispatch<DraftAction>;
}

/** The draft of the New evaluation tab. */
export const [DraftContext, useDraft] = createRequiredContext<DraftStore>('DraftContext');

/**
 * Holds a draft that follows the unit setting. With no `source` it is a new gas, which also
 * follows the default FiO2 and barometric pressure.
 */
export function useDraftReducer(source?: DraftSource): DraftStore {
  const settings = useSettings();
  const [draft, dispatch] = useReducer(reduceDraft, null, () =>
    createDraft(source ?? { id: createId() }, settings),
  );

  // Dispatching during render means that no frame shows the old digits beside the new unit.
  const [appliedSettings, setAppliedSettings] = useState(settings);
  if (settings !== appliedSettings) {
    setAppliedSettings(settings);
    dispatch({ type: 'switchUnit', unit: settings.pressureUnit });
    if (!source) dispatch({ type: 'applyDefaults', settings });
  }

  return { draft, dispatch };
}

interface ResetOptions {
  /** The patient to select in the empty draft. */
  patientId?: string;
  /** Leaves a draft with any other `evaluationId` alone. */
  onlyIfId?: string;
}

/** Returns a function that empties the tab's draft. */
export function useResetDraft() {
  const { dispatch } = useDraft();
  const settings = useSettings();
  return ({ patientId, onlyIfId }: ResetOptions = {}) =>
    dispatch({
      type: 'replace',
      draft: createDraft({ id: createId(), patientId }, settings),
      onlyIfId,
    });
}
