import { findUnitMismatch } from '../../utils/entry/unitMismatch';
import { readValidFields } from '../../utils/entry/validateEntry';
import { describeImplausiblePao2 } from '../../utils/wording/gasExchangeWorking';
import { Notice } from '../Notice';
import { useEntry } from './EntryContext';

/** Warns of a PaO2 that the FiO2 cannot produce. It does not block Calculate. */
export function Pao2Warning() {
  const { draft } = useEntry();
  const input = findUnitMismatch(draft) ? null : readValidFields(draft);
  const message = input && describeImplausiblePao2(input, draft.unit);
  return message ? <Notice kind="warning" message={message} /> : null;
}
