import { StyleSheet } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type ColorName, type Palette } from '../utils/theme';
import { usePalette } from './usePalette';

function createStyles<Property extends string>(palette: Palette, property: Property) {
  const colors = Object.entries(palette).filter(([, color]) => typeof color === 'string');
  const styles = Object.fromEntries(colors.map(([name, color]) => [name, { [property]: color }]));
  return StyleSheet.create(styles) as Record<ColorName, Record<Property, string>>;
}

function createColorStyles(palette: Palette) {
  return {
    text: createStyles(palette, 'color'),
    background: createStyles(palette, 'backgroundColor'),
    border: createStyles(palette, 'borderColor'),
  };
}

const LIGHT_STYLES = createColorStyles(LIGHT_PALETTE);
const DARK_STYLES = createColorStyles(DARK_PALETTE);

/** The palette as static styles, which mount faster than inline ones in much-used components. */
export function useColorStyles() {
  return usePalette() === DARK_PALETTE ? DARK_STYLES : LIGHT_STYLES;
}
