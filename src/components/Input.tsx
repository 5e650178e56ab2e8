import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { FONTS, MIN_TOUCH_SIZE } from '../utils/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The base of every text input. Suggestions and autofill are off, since it may hold patient text. */
export function Input({ style, ...props }: InputProps & { 'aria-label': string }) {
  const palette = usePalette();
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.primary}
      style={[styles.input, { color: palette.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The frame around an input shows its focus, so the input itself has no outline.
  input: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
