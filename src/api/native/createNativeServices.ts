import * as fileSystem from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import type { Services } from '../../types/services';
import { createSqlRepository } from '../createSqlRepository';
import { createPdfExporter } from './createPdfExporter';
import { sqliteDriver } from './sqliteDriver';

export function createNativeServices(): Services {
  return {
    repository: createSqlRepository(sqliteDriver),
    pdfExporter: createPdfExporter({
      generatePdf: generatePDF,
      openShareSheet: options => Share.open(options),
      fileSystem,
    }),
  };
}
