const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Letters whose accent Unicode does not decompose, and the apostrophes that keyboards insert. */
const REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};

/** Folds case, accents and spacing. The result is stored, so a change here needs a migration. */
export function createSearchKey(text: string): string {
  const folded = text.normalize('NFKD').toLowerCase().replace(COMBINING_ACCENT_PATTERN, '');
  return Array.from(folded, character => REPLACEMENTS[character] ?? character)
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}
