import embeddedFonts from '../../../assets/fonts/report.json';
import { FONTS, LIGHT_PALETTE } from '../theme';

/** A4, in points. */
export const PAPER = { width: 595, height: 842, margin: 32 };

/** In CSS pixels. At 0.75 points each, a page fits within the margins of both A4 and Letter. */
export const PAGE = { width: 700, height: 960 };

export const BLOCK_GAP = 14;
export const HALF_WIDTH = 340;
export const HEADER_LABEL_WIDTH = 600;
export const INDENT = 14;
export const HEADING_HEIGHT = 38;
export const WORKING_WIDTHS = [130, 150, 410] as const;

const { text, textSecondary, primary, border } = LIGHT_PALETTE;

export const TEXT_STYLES = {
  title: { fontSize: 22, lineHeight: 28, font: FONTS.semiBold, color: text },
  heading: { fontSize: 13, lineHeight: 18, font: FONTS.semiBold, color: text },
  strong: { fontSize: 11, lineHeight: 15, font: FONTS.semiBold, color: text },
  body: { fontSize: 11, lineHeight: 15, font: FONTS.regular, color: text },
  secondary: { fontSize: 11, lineHeight: 15, font: FONTS.regular, color: textSecondary },
  caption: { fontSize: 10, lineHeight: 14, font: FONTS.regular, color: textSecondary },
};

/** Inter is embedded so that text wraps on every device as `createParagraph` predicts. */
export function buildStyleSheet(): string {
  const fontFaces = Object.entries(embeddedFonts).map(
    ([font, base64]) =>
      `@font-face { font-family: ${font}; font-display: swap; src: url(data:font/woff2;base64,${base64}); }`,
  );
  const textRules = Object.entries(TEXT_STYLES).map(
    ([name, { fontSize, lineHeight, font, color }]) =>
      `.${name} { font: ${fontSize}px/${lineHeight}px ${font}, sans-serif; color: ${color}; }`,
  );

  return `
    ${[...fontFaces, ...textRules].join('\n')}
    @page { margin: ${PAPER.margin}pt; }
    * { box-sizing: border-box; margin: 0; padding: 0; overflow-wrap: anywhere; }
    body { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; text-rendering: geometricPrecision; }
    svg { display: block; }

    .page { position: relative; width: ${PAGE.width}px; height: ${PAGE.height}px; margin: 0 auto; }
    .page + .page { page-break-before: always; }
    .pageHeader, .pageFooter, .pair, .facts, .working { display: grid; justify-content: space-between; }
    .pageHeader { grid-template-columns: ${HEADER_LABEL_WIDTH}px auto; padding-bottom: 8px; border-bottom: 2px solid ${primary}; }
    .brand { display: flex; align-items: center; gap: 6px; }
    .pageFooter { grid-template-columns: auto auto; position: absolute; bottom: 0; width: 100%; padding-top: 6px; border-top: 1px solid ${border}; }
    .pageFooter > :last-child { text-align: right; }

    h2.heading { height: ${HEADING_HEIGHT}px; padding-top: 14px; color: ${primary}; }
    .cover { padding-top: 16px; }
    .facts { grid-template-columns: repeat(5, auto); padding-top: 10px; }
    .pair { grid-template-columns: ${HALF_WIDTH}px ${HALF_WIDTH}px; padding-bottom: ${BLOCK_GAP}px; }
    .figure svg { margin-top: 6px; }
    .cause { display: list-item; margin-left: ${INDENT}px; }

    table { width: 100%; table-layout: fixed; border-spacing: 0; margin-bottom: 4px; }
    th, td { padding: 3px 0; border-bottom: 1px solid ${border}; text-align: left; vertical-align: top; }
    th { border-color: ${textSecondary}; }
    .number { text-align: right; white-space: nowrap; }
    tr > :last-child { padding-left: ${INDENT}px; }

    .evaluation { padding: 8px 0 10px; border-top: 1px solid ${textSecondary}; }
    .evaluationSummary { padding-bottom: 4px; }
    .working { grid-template-columns: ${WORKING_WIDTHS.join('px ')}px; padding: 1px 0; border-top: 1px solid ${border}; }
  `;
}
