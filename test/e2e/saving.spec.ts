import { expect } from '@playwright/test';
import { failNextWrite } from '../../dev/automation/browserStorage';
import { expectText, queryStoredFile, test } from './fixtures';

async function openLatestResult(app, label) {
  await app.openPatient(label);
  await app.getById('evaluation-time').first().click();
}

test('check 8: a quick evaluation is saved to a new patient, who keeps its age', async ({
  app,
}) => {
  await app.openApp();
  await app.calculateGas({ ph: '7.25', paco2: '28', age: '24' });
  await expect(app.getByText('Not saved')).toBeVisible();
  await app.saveToNewPatient({ label: 'Bed 4' });
  await app.getButton('Back').click();
  await expect(app.getById('input-ph')).toHaveValue('');

  await app.openApp();
  await app.selectTab('Patients');
  await expectText(app.getById('patient-row'), 'Bed 4', '24 y Metabolic acidosis 1 evaluation');
});

test('from Patient detail: asks before discarding, offers the last FiO2, saves once, then clears', async ({
  app,
}) => {
  await app.openApp('?samples');
  await app.typeValues({ ph: '7.1' });
  await app.openPatient('Bed 4');
  await app.getById('button-new-evaluation').click();
  await app.getButton('Discard').click();
  await expect(app.getById('input-ph')).toHaveValue('');

  await app.calculateGas({ ph: '7.32', paco2: '33', fio2: '35' });
  await app.getButton('Save to Bed 4').dblclick();
  await app.getByText('Saved').waitFor();
  await app.getButton('Back').click();
  await expectText(app.getById('row-patient'), 'Quick evaluation');

  await app.selectTab('Patients');
  await expect(app.getById('evaluation-row')).toHaveCount(4);
  await app.getById('button-new-evaluation').click();
  await app.getButton('Use last FiO₂: 0.35').click();
  await expect(app.getById('input-fio2')).toHaveValue('0.35');
});

test('a failed save keeps both forms filled and stores nothing', async ({ app, page }) => {
  await app.openApp();
  await app.calculateGas({ ph: '7.25', paco2: '28' });
  await app.getById('button-save').click();
  await app.getById('button-new-patient').click();
  await app.typeValues({ label: 'Bed 4' });
  await failNextWrite(page);
  await app.getById('button-save-patient').click();
  await expectText(page.getByRole('alert'), 'Could not save');
  expect(await queryStoredFile(page, 'SELECT * FROM patients')).toEqual([]);

  await app.getById('button-save-patient').click();
  await app.getByText('Saved').waitFor();
  expect(await queryStoredFile(page, 'SELECT label, pH FROM patients, evaluations')).toEqual([
    ['Bed 4', 7.25],
  ]);
});

test('a patient made from the form is selected, and a label in use only warns', async ({ app }) => {
  await app.openApp('?samples');
  await app.typeValues({ ph: '7.3' });
  await app.getById('row-patient').click();
  await app.getById('button-new-patient').click();
  await app.typeValues({ label: 'bed 4', note: 'HDU' });
  await expectText(app.page.getByRole('alert'), 'Another patient has this label');
  await app.getById('button-save-patient').click();

  await expectText(app.getById('row-patient'), 'bed 4 · HDU');
  await expect(app.getById('input-ph')).toHaveValue('7.3');
});

test('editing updates the same row, keeps its time and spares a half-typed gas', async ({
  app,
  page,
}) => {
  const selectRow = columns =>
    queryStoredFile(page, `SELECT ${columns} FROM evaluations WHERE patientId = 'sample-2'`);
  await app.openApp('?samples');
  const keys = await selectRow('id, sampledAt');
  await app.typeValues({ ph: '7.1' });
  await openLatestResult(app, 'Resus 2');

  await app.getButton('Edit values').click();
  await app.typeValues({ ph: '7.40', paco2: '40' });
  await app.getButton('Back').click();
  await app.getButton('Keep them').click();
  await app.getButton('Save changes').click();
  await app.getButton('Anion gap').click();
  await app.typeValues({ cl: '104', albumin: '' });
  await app.getButton('Done').click();
  await expectText(app.getById('result-summary'), 'Normal acid-base', 'Anion gap 9.5');
  expect(await selectRow('id, sampledAt')).toEqual(keys);
  expect(await selectRow('pH, clMmol, albuminGdl')).toEqual([[7.4, 104, null]]);

  await app.getButton('Back').click();
  await app.getButton('Back').click();
  await expectText(app.getPatientRow('Resus 2'), 'Normal acid-base');
  await app.selectTab('New evaluation');
  await expect(app.getById('input-ph')).toHaveValue('7.1');
});

test('an evaluation can be moved to another patient, and deleted', async ({ app, page }) => {
  const moveToSideRoom = async () => {
    await app.getButton('Move to another patient').click();
    await app.getById('picker-row').filter({ hasText: 'Side room 1' }).click();
  };
  await app.openApp('?samples');
  await openLatestResult(app, 'Bed 4');
  await app.getButton('More actions').click();
  await failNextWrite(page);
  await moveToSideRoom();
  await expectText(page.getByRole('alert'), 'Could not move');
  await moveToSideRoom();
  await app.getButton('Saved to Side room 1').waitFor();

  await app.getButton('More actions').click();
  await app.getButton('Open patient').click();
  await expect(page.getByRole('heading', { name: 'Side room 1' })).toBeVisible();
  await app.getById('evaluation-row').click();
  await app.getButton('More actions').click();
  await app.getButton('Delete evaluation').click();
  await app.getButton('Delete').click();
  await expect(page.getByRole('heading', { name: 'No evaluations yet' })).toBeVisible();

  await app.getButton('Back').click();
  await expectText(app.getPatientRow('Bed 4'), '2 evaluations');
});
