import type { Palette } from '../utils/theme';
import { createRequiredContext } from './createRequiredContext';

export const [PaletteContext, usePalette] = createRequiredContext<Palette>('PaletteContext');
