import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useInputFrame } from '../../hooks/useInputFrame';
import { useLayout } from '../../hooks/useLayout';
import { FIELD_RULES } from '../../utils/entry/fieldRules';
import { FONTS, SPACING } from '../../utils/theme';
import { describeField } from '../../utils/wording/fieldView';
import { SplitRow } from '../layout';
import { Text } from '../Text';
import { useEntry } from './EntryContext';
import { FieldErrors } from './FieldErrors';
import { NumberInput, type NumberInputProps } from './NumberInput';

/** A list row for a number that seldom changes, with its error beneath. */
export function NumberRow({ field, onSubmit }: Pick<NumberInputProps, 'field' | 'onSubmit'>) {
  const { draft } = useEntry();
  return (
    <View style={styles.row}>
      <RowContent {...describeField(draft, field)} onSubmit={onSubmit} />
      <FieldErrors fields={[field]} />
    </View>
  );
}

const RowContent = memo(function RowContent(props: NumberInputProps) {
  const { field, name, unit, text, hint, hasError } = props;
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const { frameStyle, setIsFocused } = useInputFrame(hasError, 'surface');
  const showsPlaceholder = !FIELD_RULES[field].isRequired && text === '';

  return (
    <SplitRow>
      <View style={[styles.labels, { flexBasis: 120 * fontScale }]}>
        <Text>{name}</Text>
        <Text preset="caption" color="textSecondary">
          {hint}
        </Text>
      </View>
      <View style={[styles.frame, frameStyle, { width: 108 * fontScale }]}>
        <NumberInput
          {...props}
          placeholder={showsPlaceholder ? t('entry.optional') : undefined}
          onFocusChange={setIsFocused}
          style={[styles.input, !showsPlaceholder && styles.filledInput]}
        />
        {!showsPlaceholder && (
          <Text preset="caption" color="textSecondary">
            {unit}
          </Text>
        )}
      </View>
    </SplitRow>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  input: { flex: 1, fontSize: 15, textAlign: 'right' },
  filledInput: { fontFamily: FONTS.semiBold },
});
