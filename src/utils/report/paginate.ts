import type { Block, Section } from '../../types/report';
import { t } from '../i18n';
import { escapeHtml } from './html';
import { HEADING_HEIGHT } from './styles';

/**
 * Fills pages of `pageHeight` with `cover` and then `sections`, and returns each page's markup.
 * The report paginates itself because iOS splits table rows, prints `thead` once and has no page
 * counters.
 */
export function paginateSections(cover: Block, sections: Section[], pageHeight: number): string[] {
  const pages: string[] = [];
  let pageHtml = cover.html;
  let usedHeight = cover.height;

  for (const { title, blocks, wrapper = { start: '', end: '', height: 0 } } of sections) {
    const openingHeight = HEADING_HEIGHT + wrapper.height;

    blocks.forEach((block, index) => {
      const isFirst = index === 0;
      const needsNewPage = usedHeight + (isFirst ? openingHeight : 0) + block.height > pageHeight;
      if (needsNewPage) {
        pages.push(isFirst ? pageHtml : pageHtml + wrapper.end);
        pageHtml = '';
        usedHeight = 0;
      }
      if (isFirst || needsNewPage) {
        const heading = isFirst ? title : t('report.continued', { title });
        pageHtml += `<h2 class="heading">${escapeHtml(heading)}</h2>${wrapper.start}`;
        usedHeight += openingHeight;
      }
      pageHtml += index === blocks.length - 1 ? block.html + wrapper.end : block.html;
      usedHeight += block.height;
    });
  }
  return [...pages, pageHtml];
}
