import { useState } from 'react';
import { RADIUS } from '../utils/theme';
import { usePalette } from './usePalette';

/** Returns the style of the frame around an input, which shows its focus and its error. */
export function useInputFrame(
  hasError: boolean,
  idleColor: 'border' | 'surface' | 'surfaceVariant',
) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const activeColor = hasError ? palette.error : palette.primary;

  const frameStyle = {
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: isFocused || hasError ? activeColor : palette[idleColor],
    boxShadow: isFocused ? `0 0 0 1px ${activeColor}` : undefined,
  };
  return { frameStyle, setIsFocused };
}
