/** Upper bounds of the advance widths in Inter, in em, by character class. */
const WIDTH_CLASSES: [characters: string, width: number][] = [
  [' \u00A0iljI', 0.29],
  ['.,:·', 0.33],
  ['frt()/|;', 0.41],
  ['₂₃⁺⁻-1', 0.48],
  ['–aceksvxyz', 0.6],
  ['bdghnopqu', 0.63],
  ['023456789+−±×÷=<>^BEFLPRST', 0.68],
  ['ACDGHKNOQUVXYZ', 0.78],
  ['mwM↑↓', 0.96],
];

/** Covers CJK characters and emoji. */
const DEFAULT_WIDTH = 1.3;

const CHARACTER_WIDTHS = new Map(
  WIDTH_CLASSES.flatMap(([characters, width]) =>
    Array.from(characters, character => [character, width] as const),
  ),
);

/** Lets pure functions lay out SVG and PDF text without a renderer. Errs on the wide side. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += CHARACTER_WIDTHS.get(character) ?? DEFAULT_WIDTH;
  return width * fontSize;
}
