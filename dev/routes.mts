export const PDF_ROUTE = '/print-pdf';
