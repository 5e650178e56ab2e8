import { useTranslation } from 'react-i18next';
import type { FieldName } from '../../types/entry';
import { getFieldUnit } from '../../utils/wording/fields';
import { Input, type InputProps } from '../Input';
import { useEntry } from './EntryContext';

interface Props extends Pick<InputProps, 'style' | 'placeholder' | 'autoFocus'> {
  field: FieldName;
  isLast?: boolean;
  onFocusChange: (isFocused: boolean) => void;
}

/** Passes the typed text to the draft unchanged. */
export function NumberInput({ field, isLast, onFocusChange, ...inputProps }: Props) {
  const { t } = useTranslation();
  const { draft, dispatch, focusChain, onSubmit } = useEntry();
  const { text, exactValue } = draft.fields[field];
  const name = t(`fields.${field}`);
  const unit = getFieldUnit(field, draft.unit);

  return (
    <Input
      ref={input => focusChain.registerInput(field, input)}
      testID={`input-${field.toLowerCase()}`}
      aria-label={unit ? t('entry.fieldWithUnit', { name, unit: t(`units.${unit}`) }) : name}
      value={text}
      keyboardType="decimal-pad"
      returnKeyType={isLast ? 'done' : 'next'}
      submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
      selectTextOnFocus={exactValue !== null}
      onChangeText={newText => dispatch({ type: 'setText', field, text: newText })}
      onSubmitEditing={isLast ? onSubmit : () => focusChain.focusNext(field)}
      onFocus={() => onFocusChange(true)}
      onBlur={() => {
        onFocusChange(false);
        dispatch({ type: 'blurField', field });
      }}
      {...inputProps}
    />
  );
}
