import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { FONTS } from '../../src/utils/theme';

/** Basic Latin to Latin Extended-A. A label in another script prints in the device's font. */
const LATIN = String.fromCodePoint(...Array.from({ length: 0x160 }, (_, index) => 0x20 + index));
const SYMBOLS = '₂₃⁺⁻−–↑↓•‘’“”…';

/** Writes the subsets of Inter that the PDF embeds, as base64 WOFF2. */
export async function writeReportFonts(): Promise<void> {
  const subsets: Record<string, string> = {};
  for (const font of [FONTS.regular, FONTS.semiBold]) {
    const fontFile = readFileSync(`assets/fonts/${font}.ttf`);
    const subset = await subsetFont(fontFile, LATIN + SYMBOLS, { targetFormat: 'woff2' });
    subsets[font] = subset.toString('base64');
  }
  writeFileSync('assets/fonts/report.json', `${JSON.stringify(subsets, null, 2)}\n`);
}
