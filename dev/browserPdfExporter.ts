import type { PdfExporter } from '../src/types/services';
import { PDF_ROUTE } from './routes.mts';

const TIMEOUT_MS = 45_000;
const objectUrls: string[] = [];

/** Has the dev server print the report, and downloads it in place of the share sheet. */
export const browserPdfExporter: PdfExporter = {
  async sharePdf(pdfDocument) {
    const response = await fetch(PDF_ROUTE, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(pdfDocument),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`POST ${PDF_ROUTE} returned status ${response.status}.`);

    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = `${pdfDocument.fileName}.pdf`;
    link.click();
    objectUrls.push(link.href);
  },

  async deletePdfs() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
