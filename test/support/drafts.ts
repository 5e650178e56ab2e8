import { createDraft } from '../../src/utils/entry/draft';
import { reduceDraft } from '../../src/utils/entry/draftReducer';

export const DEFAULT_SETTINGS = {
  pressureUnit: 'mmHg',
  defaultFio2: 0.21,
  defaultBarometricMmHg: 760,
};

export function createEmptyDraft(pressureUnit = 'mmHg') {
  return createDraft({ id: 'draft' }, { ...DEFAULT_SETTINGS, pressureUnit });
}

export function applyActions(draft, ...actions) {
  return actions.reduce(reduceDraft, draft);
}

export function typeValues(draft, texts) {
  return applyActions(
    draft,
    ...Object.entries(texts).map(([field, text]) => ({ type: 'setText', field, text })),
  );
}
