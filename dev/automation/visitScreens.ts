import { PDF_ROUTE } from '../routes.mts';
import type { PressureUnit } from '../../src/types/records';
import { formatPressure, getOtherUnit } from '../../src/utils/units';
import type { AppDriver } from './AppDriver';
import { failNextWrite } from './browserStorage';

interface Visit {
  app: AppDriver;
  unit: PressureUnit;
  fontScale?: number;
  /** Called with each screen or state on display. */
  onScreen: (name: string) => Promise<void>;
}

const LONG_LABEL = 'Cardiothoracic intensive care, side room 12, by the window B';

/** Takes a fresh install through every screen and state, other than a database that cannot open. */
export async function visitScreens({ app, unit, fontScale, onScreen }: Visit): Promise<void> {
  const visit = {
    app,
    unit,
    onScreen: (name: string) => app.waitUntilSettled().then(() => onScreen(name)),
  };
  const query = fontScale ? `fontScale=${fontScale}` : '';
  await app.openApp(`?${query}`);
  await app.getById(`unit-${unit.toLowerCase()}`).click();
  await visitEmptyStates(visit);

  await app.openApp(`?samples&${query}`);
  await visitEntry(visit);
  await visitResult(visit);
  await visitPatients(visit);
  await visitExport(visit);
  await visitSettings(visit);
}

/** Captures the open dialog, then closes it with the button named `closeLabel`. */
async function visitDialog({ app, onScreen }: Visit, name: string, closeLabel = 'Cancel') {
  await app.page.getByRole('dialog').waitFor();
  await onScreen(name);
  await app.getButton(closeLabel).click();
}

async function visitEmptyStates(visit: Visit) {
  const { app, unit, onScreen } = visit;
  await onScreen('entry-empty');
  await app.selectTab('Patients');
  await app.getByText('No patients yet').waitFor();
  await onScreen('patients-empty');

  await app.selectTab('New evaluation');
  await app.calculateGas({ ph: '7.40', paco2: formatPressure(40, unit) });
  await app.selectTab('Gas exchange');
  await onScreen('result-without-pao2');
  await app.getById('button-save').click();
  await visitDialog(visit, 'picker-empty');
  await app.getButton('Anion gap').click();
  await onScreen('anion-gap-prompt');
}

async function visitEntry(visit: Visit) {
  const { app, unit, onScreen } = visit;
  const otherUnit = getOtherUnit(unit);
  await app.typeValues({
    ph: '8.3',
    paco2: formatPressure(40, otherUnit),
    pao2: formatPressure(95, otherUnit),
    fio2: '15',
  });
  await onScreen('entry-errors');
  await app.getButton('Clear').click();
  await visitDialog(visit, 'discard', 'Discard');

  await app.getById('row-sample-time').click();
  await visitDialog(visit, 'sample-time');
  await app.getById('row-patient').click();
  await app.page.getByRole('dialog').waitFor();
  await onScreen('picker');
  await app.getById('picker-row').first().click();
  await app.typeValues({
    ph: '7.31',
    paco2: formatPressure(34, unit),
    pao2: formatPressure(62, unit),
    na: '141',
    cl: '103',
    albumin: '34',
  });
  await onScreen('entry-filled');
}

async function visitResult(visit: Visit) {
  const { app, onScreen } = visit;
  await app.calculateGas({});
  await app.getById('previous-gas').waitFor();
  await onScreen('result-gas-exchange');
  await app.selectTab('Acid-base');
  await onScreen('result-acid-base');
  await app.selectTab('Diagnosis');
  await onScreen('result-diagnosis');
  await app.getById('cause-list').last().scrollIntoViewIfNeeded();
  await onScreen('result-causes');

  await app.getButton('Anion gap').click();
  await onScreen('anion-gap');
  await app.getButton('Done').click();

  await failNextWrite(app.page);
  await app.getById('button-save').click();
  await app.getByText(/Could not save/).waitFor();
  await onScreen('result-save-failed');
  await app.getById('button-save').click();
  await app.getButton('More actions').click();
  await visitDialog(visit, 'evaluation-menu', 'Delete evaluation');
  await visitDialog(visit, 'delete-evaluation');
  await app.getButton('Edit values').click();
  await onScreen('edit-values');
  await app.getButton('Back').click();
  await app.getButton('Back').click();
}

async function visitPatients(visit: Visit) {
  const { app, onScreen } = visit;
  await app.selectTab('Patients');
  await app.getPatientRow('Bed 4').waitFor();
  await onScreen('patients');
  await app.typeValues({ search: 'Theatre' });
  await app.getByText('No matching patients').waitFor();
  await onScreen('patients-no-match');
  await app.getButton('Clear search').click();

  await app.openPatient('Resus 2');
  await app.getButton('Edit').click();
  await app.typeValues({ label: 'Bed 4', 'patient-age': '130' });
  await onScreen('patient-form');
  await app.typeValues({ label: LONG_LABEL, 'patient-age': '58' });
  await app.getById('button-save-patient').click();
  await app.getButton('Delete patient').click();
  await visitDialog(visit, 'delete-patient');
  await app.getById('evaluation-time').click();
  await app.selectTab('Diagnosis');
  await onScreen('result-triple-disorder');
  await app.getButton('Back').click();
  await app.getButton('Back').click();

  await app.openPatient('Bed 11');
  await app.getById('plot-nomogram').waitFor();
  await onScreen('patient-detail');
  await app.selectTab('PaCO₂');
  await app.getById('table-scroll').evaluate(table => (table.scrollLeft = table.scrollWidth));
  await onScreen('patient-time-chart');
}

async function visitExport({ app, onScreen }: Visit) {
  await app.getById('button-export').click();
  await app.page.getByRole('checkbox').first().click();
  await onScreen('export');

  await app.page.evaluate(() => {
    const { fetch } = window;
    window.fetch = () => {
      window.fetch = fetch;
      return Promise.reject(new Error('Simulated export failure.'));
    };
  });
  await app.getById('button-share-pdf').click();
  await app.getByText('Export failed, try again').waitFor();
  await onScreen('export-failed');

  // A route with no response keeps the export in progress.
  await app.page.route(PDF_ROUTE, () => undefined);
  await app.getById('button-share-pdf').click();
  await app.getByText('Creating PDF…').waitFor();
  await onScreen('export-working');
  await app.getButton('Back').click();
  await app.getButton('Back').click();

  await app.openPatient('Side room 1');
  await onScreen('patient-detail-empty');
  await app.getById('button-export').click();
  await app.getByText('Nothing to export').waitFor();
  await onScreen('export-empty');
  await app.getButton('Back').click();
}

async function visitSettings(visit: Visit) {
  const { app, onScreen } = visit;
  await app.selectTab('Settings');
  await onScreen('settings');
  await app.getById('row-default-barometric').click();
  await visitDialog(visit, 'settings-default');
  await app.getButton('About Isopleth').click();
  await onScreen('about');
  await app.getButton('Back').click();

  await app.getButton('Delete all data').click();
  await app.typeValues({ delete: 'DELETE' });
  await visitDialog(visit, 'delete-all', 'Delete all');
  await app.getByText(/have been deleted/).waitFor();
  await onScreen('delete-all-done');
}
