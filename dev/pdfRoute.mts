import { chromium } from '@playwright/test';
import { json } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import type { PdfDocument } from '../src/types/services';
import { PDF_ROUTE } from './routes.mts';
import { getChromiumLaunchOptions } from './chromium.mts';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const POINTS_PER_INCH = 72;

async function printPdf({ html, paper }: PdfDocument): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**', route => route.abort());
    await page.setContent(html);
    return await page.pdf({
      width: `${paper.width / POINTS_PER_INCH}in`,
      height: `${paper.height / POINTS_PER_INCH}in`,
    });
  } finally {
    await browser.close();
  }
}

/** Requiring JSON makes a cross-origin request need a CORS preflight, which Vite refuses. */
const handleRequest: Connect.NextHandleFunction = async (request, response, next) => {
  const isLocal = LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '');
  if (!isLocal || request.headers['content-type'] !== 'application/json') {
    response.writeHead(403).end();
    return;
  }
  try {
    const pdf = await printPdf((await json(request)) as PdfDocument);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    next(error);
  }
};

/** Stands in for react-native-html-to-pdf: prints the posted document with Chromium. */
export function createPdfRoutePlugin(): Plugin {
  return {
    name: 'pdf-route',
    configureServer: ({ middlewares }) => void middlewares.use(PDF_ROUTE, handleRequest),
    configurePreviewServer: ({ middlewares }) => void middlewares.use(PDF_ROUTE, handleRequest),
  };
}
