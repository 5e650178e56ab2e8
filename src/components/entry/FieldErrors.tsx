import type { FieldName } from '../../types/entry';
import { getVisibleError } from '../../utils/entry/validateEntry';
import { describeFieldError } from '../../utils/wording/fields';
import { FieldMessage } from '../FieldMessage';
import { useEntry } from './EntryContext';

export function FieldErrors({ fields }: { fields: readonly FieldName[] }) {
  const { draft } = useEntry();
  return fields.map(field => {
    const error = getVisibleError(draft, field);
    return (
      error && <FieldMessage key={field} message={describeFieldError(field, error, draft.unit)} />
    );
  });
}
