/** A `PdfExporter` that records its calls. Make one fail with `mockRejectedValueOnce`. */
export function createFakePdfExporter() {
  return {
    sharePdf: jest.fn().mockResolvedValue(undefined),
    deletePdfs: jest.fn().mockResolvedValue(undefined),
  };
}
