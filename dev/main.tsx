import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createSqlRepository } from '../src/api/createSqlRepository';
import { App } from '../src/App';
import { browserPdfExporter } from './browserPdfExporter';
import { indexedDbFile } from './indexedDbFile';
import { measureStandIn } from './measureStandIn';
import './page.css';
import { saveSamplePatients } from './samplePatients';
import { simulateFontScale } from './simulateFontScale';
import { createSqlJsDriver } from './sqlJsDriver';

const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
const repository = createSqlRepository(createSqlJsDriver(sqlJs, indexedDbFile, measureStandIn));

const parameters = new URLSearchParams(location.search);
if (parameters.has('fontScale')) simulateFontScale(Number(parameters.get('fontScale')));
if (parameters.has('samples')) {
  await saveSamplePatients(repository);
  history.replaceState(null, '', location.pathname);
}

// Detaches inactive tabs, as on a phone. It is off by default in a browser.
enableScreens();

// Headless Chromium can withhold idle callbacks indefinitely, which stalls every FlatList.
const requestIdle = window.requestIdleCallback;
window.requestIdleCallback &&= callback => requestIdle(callback, { timeout: 50 });

createRoot(document.querySelector('#root') ?? document.body).render(
  <App services={{ repository, pdfExporter: browserPdfExporter }} />,
);
