import { format } from 'date-fns/format';
import type { ReportRequest } from '../../types/report';
import type { PdfDocument } from '../../types/services';
import { t } from '../i18n';
import { createGasView } from '../wording/gasView';
import { createCauseSections } from './causeSections';
import { escapeHtml } from './html';
import { createCover, createPageFooter, createPageHeader } from './pageParts';
import { paginateSections } from './paginate';
import { createPlotSection } from './plotSection';
import { buildStyleSheet, PAGE, PAPER } from './styles';
import { createTableSection } from './tableSection';
import { createWorkingSection } from './workingSection';

export const MAX_REPORT_ROWS = 500;

/** The phone's WebView runs scripts and can read files, so the document forbids both. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

export function buildReport(request: ReportRequest): PdfDocument {
  const rowCount = request.evaluations.length;
  if (rowCount === 0 || rowCount > MAX_REPORT_ROWS) {
    throw new RangeError(`evaluations.length must be 1 to ${MAX_REPORT_ROWS}, but is ${rowCount}.`);
  }

  const html = `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <title>${escapeHtml(t('report.title'))}</title><style>${buildStyleSheet()}</style>
    </head><body>${renderPages(request).join('')}</body></html>`;
  return {
    html,
    fileName: `Isopleth-${format(request.exportedAt, 'yyyy-MM-dd-HHmmss')}`,
    paper: PAPER,
  };
}

function renderPages(request: ReportRequest): string[] {
  const { patient, evaluations, unit, exportedAt } = request;
  const rows = evaluations.map((evaluation, index) => ({
    rowNumber: index + 1,
    sampledAt: evaluation.sampledAt,
    view: createGasView(evaluation, patient.ageYears, unit),
  }));
  const sections = [
    createTableSection(rows, unit),
    createPlotSection(rows, unit),
    createWorkingSection(rows),
    ...createCauseSections(rows),
  ];

  const header = createPageHeader(patient);
  const bodyHeight = PAGE.height - header.height - createPageFooter(exportedAt, 1, 1).height;
  const bodies = paginateSections(createCover(request), sections, bodyHeight);
  return bodies.map((body, index) => {
    const footer = createPageFooter(exportedAt, index + 1, bodies.length);
    return `<section class="page">${header.html}<div class="pageBody">${body}</div>${footer.html}</section>`;
  });
}
