import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldName } from '../../types/entry';
import { getVisibleError } from '../../utils/entry/validateEntry';
import { SPACING } from '../../utils/theme';
import { describeFieldError } from '../../utils/wording/fields';
import { FieldMessage } from '../FieldMessage';
import { useEntry } from './EntryContext';
import { NumberField } from './NumberField';

interface Props {
  fields: readonly FieldName[];
  /** The form ends with this group, so its last field submits. */
  isLast?: boolean;
  autoFocusField?: FieldName;
  /** Shown after the tiles, on their line. */
  children?: ReactNode;
}

/** A line of number tiles, with their errors directly beneath. */
export function FieldGroup({ fields, isLast, autoFocusField, children }: Props) {
  return (
    <View style={styles.group}>
      <View style={styles.tiles}>
        {fields.map(field => (
          <NumberField
            key={field}
            field={field}
            isLast={isLast && field === fields.at(-1)}
            autoFocus={field === autoFocusField}
          />
        ))}
        {children}
      </View>
      {fields.map(field => (
        <FieldErrorMessage key={field} field={field} />
      ))}
    </View>
  );
}

export function FieldErrorMessage({ field }: { field: FieldName }) {
  const { draft } = useEntry();
  const error = getVisibleError(draft, field);
  return error && <FieldMessage message={describeFieldError(field, error, draft.unit)} />;
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
