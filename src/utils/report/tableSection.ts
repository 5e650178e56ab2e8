import type { Block, ReportRow, Section } from '../../types/report';
import type { PressureUnit } from '../../types/records';
import { t } from '../i18n';
import { formatFullDateTime } from '../wording/dates';
import { listDisorderFindings } from '../wording/findings';
import { joinPhrases, preventWrapping } from '../wording/phrases';
import { formatReadouts, getColumnTitle, TABLE_COLUMNS } from '../wording/readouts';
import { createParagraph, escapeHtml } from './html';
import { INDENT, PAGE, TEXT_STYLES } from './styles';

const COLUMN_WIDTHS = [26, 104, ...TABLE_COLUMNS.map(id => (id === 'fio2' ? 38 : 46))];
const FINDINGS_WIDTH = COLUMN_WIDTHS.reduce((rest, width) => rest - width, PAGE.width - INDENT);

/** The padding and border of a table row. */
const ROW_EXTRA_HEIGHT = 7;

function renderCell(tag: 'th' | 'td', className: string, text: string): string {
  return `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;
}

export function createTableSection(rows: ReportRow[], unit: PressureUnit): Section {
  const columns = COLUMN_WIDTHS.map(width => `<col style="width: ${width}px">`).join('');
  const headers = [
    renderCell('th', 'secondary', t('report.rowNumber')),
    renderCell('th', 'secondary', t('table.time')),
    ...TABLE_COLUMNS.map(id => renderCell('th', 'secondary number', getColumnTitle(id))),
    renderCell('th', 'secondary', t('report.findings')),
  ].join('');
  const footnoteText = `${t('report.tableUnits', { unit: t(`units.${unit}`) })} ${t('table.correctedGap')}`;
  const footnote = createParagraph(footnoteText, 'caption', PAGE.width);

  return {
    title: t('table.title'),
    blocks: rows.map(createTableRow),
    wrapper: {
      start: `<table><colgroup>${columns}</colgroup><thead><tr>${headers}</tr></thead><tbody>`,
      end: `</tbody></table>${footnote.html}`,
      height: TEXT_STYLES.secondary.lineHeight + ROW_EXTRA_HEIGHT + footnote.height + 4,
    },
  };
}

/** An abnormal value is bold and has an arrow, both of which survive a greyscale printer. */
function createTableRow({ rowNumber, sampledAt, view }: ReportRow): Block {
  const readouts = formatReadouts(view);
  const labels = listDisorderFindings(view.result).map(({ label }) => preventWrapping(label));
  const findings = createParagraph(joinPhrases(labels), 'body', FINDINGS_WIDTH);
  const cells = [
    renderCell('td', 'secondary', String(rowNumber)),
    renderCell('td', 'body', formatFullDateTime(sampledAt)),
    ...TABLE_COLUMNS.map(id => {
      const { text, level } = readouts[id];
      return renderCell('td', level === 'normal' ? 'body number' : 'strong number', text);
    }),
  ].join('');
  return {
    html: `<tr>${cells}<td>${findings.html}</td></tr>`,
    height: findings.height + ROW_EXTRA_HEIGHT,
  };
}
