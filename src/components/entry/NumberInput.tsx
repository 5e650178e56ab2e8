import type { FieldView } from '../../utils/wording/fieldView';
import { Input, type InputProps } from '../Input';
import { useInputControls } from './EntryContext';

export interface NumberInputProps extends FieldView {
  autoFocus?: boolean;
  /** Set on the last field of a form, whose return key then submits instead of moving on. */
  onSubmit?: () => void;
}

interface Props extends NumberInputProps, Pick<InputProps, 'style' | 'placeholder'> {
  onFocusChange: (isFocused: boolean) => void;
}

/** Passes the typed text to the draft unchanged. */
export function NumberInput(props: Props) {
  const { field, name, unit, text, isPrefilled, onSubmit, onFocusChange } = props;
  const { dispatch, focusChain } = useInputControls();

  return (
    <Input
      ref={input => focusChain.registerInput(field, input)}
      testID={`input-${field.toLowerCase()}`}
      aria-label={unit ? `${name}, ${unit}` : name}
      value={text}
      placeholder={props.placeholder}
      autoFocus={props.autoFocus}
      keyboardType="decimal-pad"
      returnKeyType={onSubmit ? 'done' : 'next'}
      submitBehavior={onSubmit ? 'blurAndSubmit' : 'submit'}
      selectTextOnFocus={isPrefilled}
      onChangeText={newText => dispatch({ type: 'setText', field, text: newText })}
      onSubmitEditing={onSubmit ?? (() => focusChain.focusNext(field))}
      onFocus={() => onFocusChange(true)}
      onBlur={() => {
        onFocusChange(false);
        dispatch({ type: 'blurField', field });
      }}
      style={props.style}
    />
  );
}
