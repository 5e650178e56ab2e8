import type { Block } from '../../types/report';
import { estimateTextWidth } from '../textMetrics';
import { BLOCK_GAP, TEXT_STYLES } from './styles';

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** Wraps at spaces, and within a word only where the word is wider than the line. */
function countLines(text: string, fontSize: number, width: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateTextWidth(word, fontSize);
    if (usedWidth > 0 && usedWidth + wordWidth > width) {
      lineCount += 1;
      usedWidth = 0;
    }
    lineCount += Math.floor(wordWidth / width);
    usedWidth += (wordWidth % width) + estimateTextWidth(' ', fontSize);
  }
  return lineCount;
}

/** Escapes `text` into a paragraph that is laid out `width` pixels wide. */
export function createParagraph(
  text: string,
  style: keyof typeof TEXT_STYLES,
  width: number,
): Block {
  if (text === '') return { html: '', height: 0 };
  const { fontSize, lineHeight } = TEXT_STYLES[style];
  return {
    html: `<p class="${style}">${escapeHtml(text)}</p>`,
    height: countLines(text, fontSize, width) * lineHeight,
  };
}

/** `extraHeight` is the vertical padding, border and margin of `className`. */
export function stackBlocks(blocks: Block[], className = '', extraHeight = 0): Block {
  return {
    html: `<div class="${className}">${blocks.map(block => block.html).join('')}</div>`,
    height: blocks.reduce((sum, block) => sum + block.height, extraHeight),
  };
}

/** Sets `blocks` side by side, in the grid columns of `className`. */
export function alignBlocks(blocks: Block[], className: string, extraHeight = 0): Block {
  return {
    html: `<div class="${className}">${blocks.map(block => `<div>${block.html}</div>`).join('')}</div>`,
    height: Math.max(...blocks.map(block => block.height)) + extraHeight,
  };
}

/** Arranges half-width `blocks` two to a line. */
export function pairBlocks(blocks: Block[]): Block[] {
  return Array.from({ length: Math.ceil(blocks.length / 2) }, (_, lineIndex) =>
    alignBlocks(blocks.slice(2 * lineIndex, 2 * lineIndex + 2), 'pair', BLOCK_GAP),
  );
}
