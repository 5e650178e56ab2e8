import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldName } from '../../types/entry';
import { SPACING } from '../../utils/theme';
import { describeField } from '../../utils/wording/fieldView';
import { useEntry } from './EntryContext';
import { FieldErrors } from './FieldErrors';
import { NumberField } from './NumberField';

interface Props {
  fields: readonly FieldName[];
  /** Focuses the first field. */
  autoFocus?: boolean;
  /** Set where the form ends with this group. Its last field calls it. */
  onSubmit?: () => void;
  /** Shown after the tiles, on their line. */
  children?: ReactNode;
}

/** A line of number tiles, with their errors directly beneath. */
export function FieldGroup({ fields, autoFocus, onSubmit, children }: Props) {
  const { draft } = useEntry();
  return (
    <View style={styles.group}>
      <View style={styles.tiles}>
        {fields.map(field => (
          <NumberField
            key={field}
            {...describeField(draft, field)}
            autoFocus={autoFocus && field === fields[0]}
            onSubmit={field === fields.at(-1) ? onSubmit : undefined}
          />
        ))}
        {children}
      </View>
      <FieldErrors fields={fields} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
