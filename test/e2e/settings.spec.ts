import { expect } from '@playwright/test';
import {
  failNextWrite,
  readDatabaseFile,
  writeDatabaseFile,
} from '../../dev/automation/browserStorage';
import { expectText, queryStoredFile, test } from './fixtures';

async function saveDefault(app, field, text) {
  await app.getById(`row-default-${field}`).click();
  await app.getById(`input-${field}`).fill(text);
  await app.getButton('Save').click();
}

test('check 5: the unit changes the table, and never the stored value', async ({ app, page }) => {
  await app.openApp();
  await app.calculateGas({ ph: '7.40', paco2: '40' });
  await app.saveToNewPatient({ label: 'Bed 4' });
  await app.getButton('Back').click();
  await app.selectTab('Settings');
  await app.getById('unit-kpa').click();
  await expect
    .poll(() => queryStoredFile(page, 'SELECT pressureUnit FROM settings'))
    .toEqual([['kPa']]);

  await app.openApp();
  await app.openPatient('Bed 4');
  await expectText(app.getById('evaluation-row'), '7.40 5.3');
  await app.getById('evaluation-time').click();
  await app.getButton('Edit values').click();
  await app.typeValues({ ph: '7.41' });
  await app.getButton('Save changes').click();
  await expectText(app.getById('result-summary'), 'pH 7.41');
  await app.getButton('Back').click();

  await app.selectTab('Settings');
  await app.getById('unit-mmhg').click();
  await app.selectTab('Patients');
  await expectText(app.getById('evaluation-row'), '7.41 40');
  expect(await queryStoredFile(page, 'SELECT paco2MmHg, barometricMmHg FROM evaluations')).toEqual([
    [40, 760],
  ]);
});

test('settings survive a restart, and the first frame is in the stored unit', async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.typeValues({ ph: '7.3', paco2: '60' });
  await app.selectTab('Settings');
  await app.getById('unit-kpa').click();
  await saveDefault(app, 'fio2', '40');
  await saveDefault(app, 'barometric', '84');
  await app.selectTab('New evaluation');
  await expect(app.getById('input-paco2')).toHaveValue('8.0');
  await expect(app.getById('input-fio2')).toHaveValue('0.21');

  await page.addInitScript(() =>
    new MutationObserver(() => {
      window.firstLabel ??= document.querySelector('[data-testid=input-paco2]')?.ariaLabel;
    }).observe(document, { childList: true, subtree: true }),
  );
  await app.openApp();
  expect(await page.evaluate(() => window.firstLabel)).toBe('PaCO₂, kPa');
  await expect(app.getById('input-fio2')).toHaveValue('0.40');
  await expect(app.getById('input-barometric')).toHaveValue('84.0');
});

test('a failed settings write shows an error and keeps what was typed', async ({ app, page }) => {
  await app.openApp();
  await app.typeValues({ paco2: '40' });
  await failNextWrite(page);
  await app.getById('unit-kpa').click();
  await expectText(page.getByRole('alert'), 'Could not save the unit');
  await expect(app.getById('unit-mmhg')).toBeChecked();
  await expect(app.getById('input-paco2')).toHaveValue('40');

  await app.selectTab('Settings');
  await failNextWrite(page);
  await saveDefault(app, 'fio2', '35');
  await expectText(page.getByRole('alert'), 'Could not save');
  await expect(app.getById('input-fio2')).toHaveValue('35');
  await expectText(app.getById('row-default-fio2'), '0.21');
});

test('Delete all data needs DELETE, and leaves no patient text anywhere', async ({ app, page }) => {
  await app.openApp('?samples');
  await app.getById('row-patient').click();
  await app.getById('picker-row').first().click();
  await app.typeValues({ ph: '7.2' });
  await app.selectTab('Patients');
  await app.typeValues({ search: 'Resus' });
  await app.getPatientRow('Resus 2').click();

  await app.selectTab('Settings');
  await app.getButton('Delete all data').click();
  await app.typeValues({ delete: 'delete' });
  await expect(app.getButton('Delete all')).toBeDisabled();
  await app.typeValues({ delete: 'DELETE' });
  await app.getButton('Delete all').click();
  await expectText(page.getByRole('alert'), 'have been deleted');

  const patientText = /Bed \d|Resus|20417/i;
  expect(await page.locator('body').innerHTML()).not.toMatch(patientText);
  expect((await readDatabaseFile(page)).toString()).not.toMatch(patientText);
  await app.selectTab('New evaluation');
  await expect(app.getById('input-ph')).toHaveValue('');
  await app.selectTab('Patients');
  await expect(app.getByText('No patients yet')).toBeVisible();
});

test.describe('a database that cannot be used', () => {
  test.use({ expectedError: /not a database|is newer than/ });

  for (const [title, corruptedOffset] of [
    ['Isopleth could not open its data', 0], // The file signature.
    ['This data needs a newer Isopleth', 63], // The low byte of user_version.
  ]) {
    test(`shows "${title}", is kept, and opens on Retry`, async ({ app, page }) => {
      await app.openApp('?samples');
      const validBytes = await readDatabaseFile(page);
      const invalidBytes = Buffer.from(validBytes).fill(99, corruptedOffset, corruptedOffset + 1);
      await writeDatabaseFile(page, invalidBytes);
      await page.reload();
      await app.getButton('Retry').click();
      await expect(app.getByText(title)).toBeVisible();
      expect(invalidBytes.equals(await readDatabaseFile(page))).toBe(true);

      await writeDatabaseFile(page, validBytes);
      await app.getButton('Retry').click();
      await app.selectTab('Patients');
      await expect(app.getById('patient-row')).toHaveCount(5);
    });
  }
});
