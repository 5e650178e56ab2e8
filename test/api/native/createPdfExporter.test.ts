import { createPdfExporter } from '../../../src/api/native/createPdfExporter';

const DOCUMENT = {
  html: '<p>Report</p>',
  fileName: 'Isopleth-1',
  paper: { width: 595, height: 842, margin: 32 },
};
const FILE_PATH = '/cache/Isopleth-1.pdf';

let generatePdf, openShareSheet, fileSystem, exporter;

beforeEach(() => {
  jest.useFakeTimers();
  generatePdf = jest.fn().mockResolvedValue({ filePath: FILE_PATH });
  openShareSheet = jest.fn().mockResolvedValue({ success: true });
  fileSystem = {
    TemporaryDirectoryPath: '/cache',
    stat: jest.fn().mockResolvedValue({ size: 1000 }),
    readDir: jest.fn(),
    unlink: jest.fn(),
  };
  exporter = createPdfExporter({ generatePdf, openShareSheet, fileSystem });
});

test('passes both dimensions, a white background and no directory, then shares the file', async () => {
  await exporter.sharePdf(DOCUMENT);
  expect(generatePdf.mock.calls).toEqual([
    [
      {
        html: '<p>Report</p>',
        fileName: 'Isopleth-1',
        width: 595,
        height: 842,
        padding: 32,
        bgColor: '#FFFFFF',
      },
    ],
  ]);
  expect(openShareSheet.mock.calls).toEqual([
    [{ url: `file://${FILE_PATH}`, type: 'application/pdf', failOnCancel: false }],
  ]);
  expect(jest.getTimerCount()).toBe(0);
});

test('a cancelled share resolves and keeps the file', async () => {
  openShareSheet.mockResolvedValue({ success: false, dismissedAction: true });
  await expect(exporter.sharePdf(DOCUMENT)).resolves.toBeUndefined();
  expect(fileSystem.unlink).not.toHaveBeenCalled();
});

test.each([
  ['the conversion fails', () => generatePdf.mockRejectedValueOnce(new Error('Layout failed'))],
  ['the file is missing', () => fileSystem.stat.mockRejectedValueOnce(new Error('ENOENT'))],
  ['the file is empty', () => fileSystem.stat.mockResolvedValueOnce({ size: 0 })],
])('rejects and shares nothing if %s', async (_, injectFault) => {
  injectFault();
  await expect(exporter.sharePdf(DOCUMENT)).rejects.toThrow();
  expect(openShareSheet).not.toHaveBeenCalled();
});

test('a conversion that never settles times out, and only then does the next one start', async () => {
  generatePdf.mockReturnValueOnce(new Promise(() => undefined));
  const outcomes = Promise.allSettled([exporter.sharePdf(DOCUMENT), exporter.sharePdf(DOCUMENT)]);

  await jest.advanceTimersByTimeAsync(44_000);
  expect(generatePdf).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await outcomes).toMatchObject([
    { reason: { message: 'Timed out after 45000 ms.' } },
    { status: 'fulfilled' },
  ]);
});

test('deletePdfs removes the PDFs in the temporary directory and nothing else', async () => {
  fileSystem.readDir.mockResolvedValue(
    ['Isopleth-1.pdf', 'WebView'].map(name => ({ name, path: `/cache/${name}` })),
  );
  await exporter.deletePdfs();
  expect(fileSystem.readDir).toHaveBeenCalledWith('/cache');
  expect(fileSystem.unlink.mock.calls).toEqual([[FILE_PATH]]);
});
