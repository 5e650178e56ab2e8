import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type { generatePDF } from 'react-native-html-to-pdf';
import type { ShareOptions } from 'react-native-share';
import type { PdfDocument, PdfExporter } from '../../types/services';
import { createTaskQueue } from '../../utils/taskQueue';

interface NativeFunctions {
  generatePdf: typeof generatePDF;
  openShareSheet: (options: ShareOptions) => Promise<unknown>;
  fileSystem: Pick<typeof FileSystem, 'TemporaryDirectoryPath' | 'readDir' | 'stat' | 'unlink'>;
}

/** Longer than the Android converter's own 30 s, after which it accepts a new document. */
const RENDER_TIMEOUT_MS = 45_000;

export function createPdfExporter({
  generatePdf,
  openShareSheet,
  fileSystem,
}: NativeFunctions): PdfExporter {
  // On iOS, a second conversion leaves the first one unsettled.
  const enqueue = createTaskQueue();

  async function renderPdf({ html, fileName, paper }: PdfDocument): Promise<string> {
    // With no `directory`, the file goes to the temporary directory, from which it can be shared.
    const conversion = generatePdf({
      html,
      fileName,
      width: paper.width,
      height: paper.height,
      padding: paper.margin,
      bgColor: '#FFFFFF',
    });
    const { filePath } = await applyTimeout(conversion, RENDER_TIMEOUT_MS);

    // On iOS, a failed write still resolves.
    const { size } = await fileSystem.stat(filePath);
    if (size === 0) throw new Error(`generatePDF wrote 0 bytes to ${filePath}.`);
    return filePath;
  }

  return {
    async sharePdf(document) {
      const filePath = await enqueue(() => renderPdf(document));
      // The result is ignored, since Android reports some completed shares as cancelled. The file
      // is kept, since the receiving app may read it later.
      await openShareSheet({
        url: `file://${filePath}`,
        type: 'application/pdf',
        failOnCancel: false,
      });
    },

    deletePdfs: () =>
      enqueue(async () => {
        const files = await fileSystem.readDir(fileSystem.TemporaryDirectoryPath);
        const pdfFiles = files.filter(({ name }) => name.endsWith('.pdf'));
        await Promise.all(pdfFiles.map(({ path }) => fileSystem.unlink(path)));
      }),
  };
}

function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Timed out after ${timeoutMs} ms.`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
