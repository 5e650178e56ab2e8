import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useInputFrame } from '../../hooks/useInputFrame';
import { useLayout } from '../../hooks/useLayout';
import type { FieldName } from '../../types/entry';
import { FIELD_RULES } from '../../utils/entry/fieldRules';
import { getVisibleError } from '../../utils/entry/validateEntry';
import { FONTS, SPACING } from '../../utils/theme';
import { describeFieldHint, getFieldUnit } from '../../utils/wording/fields';
import { SplitRow } from '../layout';
import { Text } from '../Text';
import { useEntry } from './EntryContext';
import { FieldErrorMessage } from './FieldGroup';
import { NumberInput } from './NumberInput';

/** A list row for a number that seldom changes. */
export function NumberRow({ field, isLast }: { field: FieldName; isLast?: boolean }) {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const { draft } = useEntry();
  const hasError = getVisibleError(draft, field) !== null;
  const { frameStyle, setIsFocused } = useInputFrame(hasError, 'surface');
  const unit = getFieldUnit(field, draft.unit);
  const showsPlaceholder = !FIELD_RULES[field].isRequired && draft.fields[field].text === '';

  return (
    <View style={styles.row}>
      <SplitRow>
        <View style={[styles.labels, { flexBasis: 120 * fontScale }]}>
          <Text>{t(`fields.${field}`)}</Text>
          <Text preset="caption" color="textSecondary">
            {describeFieldHint(draft, field)}
          </Text>
        </View>
        <View style={[styles.frame, frameStyle, { width: 108 * fontScale }]}>
          <NumberInput
            field={field}
            isLast={isLast}
            placeholder={showsPlaceholder ? t('entry.optional') : undefined}
            onFocusChange={setIsFocused}
            style={[styles.input, !showsPlaceholder && styles.filledInput]}
          />
          {!showsPlaceholder && unit && (
            <Text preset="caption" color="textSecondary">
              {t(`units.${unit}`)}
            </Text>
          )}
        </View>
      </SplitRow>
      <FieldErrorMessage field={field} />
    </View>
  );
}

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
