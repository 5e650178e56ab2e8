/** Regenerates the committed files that derive from the logo and the fonts. */

import { cpSync } from 'node:fs';
import { FONTS } from '../src/utils/theme';
import { writeIcons } from './assets/icons';
import { writeReportFonts } from './assets/reportFonts';

// The Xcode project refers to assets/fonts directly.
for (const font of Object.values(FONTS)) {
  cpSync(`assets/fonts/${font}.ttf`, `android/app/src/main/assets/fonts/${font}.ttf`);
}

void Promise.all([writeIcons(), writeReportFonts()]);
