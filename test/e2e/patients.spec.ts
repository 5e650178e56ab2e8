import { expect } from '@playwright/test';
import { writeDatabaseFile } from '../../dev/automation/browserStorage';
import { generateDatabase } from '../../dev/automation/generateDatabase';
import { expectText, queryStoredFile, test } from './fixtures';

test('check 1: a fresh install has no patients', async ({ app }) => {
  await app.openApp();
  await app.selectTab('Patients');
  await expect(app.getByText('No patients yet')).toBeVisible();
  await expect(app.getButton('Add patient')).toBeVisible();
});

test('check 7: three evaluations are joined in time order, not entry order', async ({ app }) => {
  await app.openApp();
  await app.calculateGas({ ph: '7.25', paco2: '28' });
  await app.saveToNewPatient({ label: 'Bed 4' });
  for (const [shortcut, ph, paco2] of [
    ['1 h ago', '7.02', '15'],
    ['30 min ago', '7.14', '20'],
  ]) {
    await app.getButton('New gas').click();
    await app.getById('row-sample-time').click();
    await app.getButton(shortcut).click();
    await app.calculateGas({ ph, paco2 });
    await app.getById('button-save').click();
    await app.getById('picker-row').click();
    await app.getByText('Saved').waitFor();
  }

  await app.openApp();
  await app.openPatient('Bed 4');
  const plot = app.getById('plot-nomogram');
  const path = await plot.locator('path[stroke-linejoin]').getAttribute('d');
  const [firstX, secondX, thirdX, ...others] = [...path.matchAll(/[ML]([\d.]+)/g)].map(([, x]) =>
    Number(x),
  );
  expect(others).toEqual([]);
  expect((secondX - firstX) / (thirdX - firstX)).toBeCloseTo((7.14 - 7.02) / (7.25 - 7.02), 2);
  await expect(plot.getByText('1', { exact: true })).toHaveAttribute('x', String(firstX));

  await app.getById('evaluation-time').nth(1).click();
  await expect(app.getById('plot-nomogram')).toHaveAccessibleName(
    /pH 7.14.*joined to 1 earlier sample/,
  );
  await expectText(app.getById('previous-gas'), /3[01]\smin before: pH\s7.02, PaCO₂\s15/);
});

test('check 9: swiping a patient away deletes their evaluations', async ({ app, page }) => {
  await app.openApp('?samples');
  await app.selectTab('Patients');
  await app.swipeLeft(app.getPatientRow('Bed 7'));
  await app.getButton('Cancel').click();
  await expect(app.getById('patient-row')).toHaveCount(5);

  await app.swipeLeft(app.getPatientRow('Bed 7'));
  await expectText(page.getByRole('dialog'), 'Delete patient and 2 evaluations? Bed 7');
  await app.getButton('Delete').click();
  await expect(app.getPatientRow('Bed 7')).toHaveCount(0);

  await app.openApp();
  await app.selectTab('Patients');
  await expect(app.getById('patient-row')).toHaveCount(4);
  expect(
    await queryStoredFile(
      page,
      'SELECT count(*), sum(patientId NOT IN (SELECT id FROM patients)) FROM evaluations',
    ),
  ).toEqual([[9, 0]]);
});

test('a patient opens from the keyboard, and can be deleted without a swipe', async ({ app }) => {
  await app.openApp('?samples');
  await app.getById('row-patient').click();
  await app.getById('picker-row').first().click();
  await app.selectTab('Patients');
  await app.getPatientRow('Bed 4').press('Enter');
  await app.getButton('Delete patient').click();
  await app.getButton('Delete').click();
  await expect(app.getById('patient-row')).toHaveCount(4);

  await app.selectTab('New evaluation');
  await expectText(app.getById('row-patient'), 'Quick evaluation');
});

test('labels are validated, and shown and found as typed', async ({ app, page }) => {
  const searchesByLabel = {
    "O'Brien": "o'b",
    '100%': '%',
    a_b: '_',
    '<b>Bed</b>': '<b>',
    'Łóżko 4': 'LOZKO',
    '床 4': '床',
    '🫁': '🫁',
  };
  await app.openApp();
  await app.selectTab('Patients');
  await app.getButton('Add patient').click();
  await app.getById('button-save-patient').click();
  await expectText(page.getByRole('alert'), 'Enter a label');
  await app.getById('input-label').fill('x'.repeat(61));
  await expectText(page.getByRole('alert'), '60 characters or fewer');

  for (const label of Object.keys(searchesByLabel)) {
    await app.getById('input-label').fill(label);
    await app.getById('button-save-patient').click();
    await app.getButton('Add').click();
  }

  await app.openApp();
  await app.selectTab('Patients');
  for (const [label, search] of Object.entries(searchesByLabel)) {
    await app.getById('input-search').fill(search);
    await expect(app.getById('patient-row')).toHaveText([`${label}No evaluations yet`]);
  }
});

test("changing a patient's age changes the verdict on their saved gases", async ({ app }) => {
  await app.openApp('?samples');
  await app.openPatient('Bed 4');
  await app.getButton('Edit').click();
  await app.typeValues({ 'patient-age': '16' });
  await app.getById('button-save-patient').click();
  await app.getById('evaluation-time').first().click();
  await expectText(app.getById('working'), '9 mmHg Raised Expected 8 at age 16');
});

test('the table has ten columns, and its time column stays while the rest scroll', async ({
  app,
}) => {
  await app.openApp('?samples');
  await app.openPatient('Bed 4');
  await expectText(
    app.getById('evaluation-table'),
    'Time',
    'pH PaCO₂ PaO₂ FiO₂ HCO₃⁻ A–a P/F AG Primary disorder 7.25 ↓ 28 ↓ 106 0.21 12.1 ↓ 9 505 27.9 ↑ Metabolic acidosis',
  );

  await app.getByText('Primary disorder').scrollIntoViewIfNeeded();
  await expect(app.getByText('7.25 ↓')).not.toBeInViewport();
  await expect(app.getById('evaluation-time').first()).toBeInViewport();
});

test('long lists mount few rows, and scroll to their end', async ({ app, page }) => {
  const scrollUntil = assertion =>
    expect(async () => {
      await page.mouse.wheel(0, 2000);
      await assertion();
    }).toPass({ intervals: [100] });

  await app.openApp();
  await writeDatabaseFile(page, await generateDatabase([200, ...Array(129).fill(1)]));
  await app.openApp();
  await app.openPatient('Bed 1');
  const [[oldestPh, oldestPaco2]] = await queryStoredFile(
    page,
    "SELECT pH, paco2MmHg FROM evaluations WHERE id = 'patient-0-199'",
  );

  await page.mouse.move(40, 600);
  await scrollUntil(async () => {
    const { y, height } = await app.getById('evaluation-table').boundingBox();
    const lastRow = await app.getById('evaluation-time').last().boundingBox();
    expect(Math.floor(height / lastRow.height)).toBe(200);
    expect(lastRow.y + lastRow.height).toBeCloseTo(y + height - 1, 0);
  });
  await expectText(app.getById('evaluation-row').last(), oldestPh.toFixed(2), String(oldestPaco2));
  expect(await app.getById('evaluation-row').count()).toBeLessThan(40);
  await expect(app.getById('pinned-header').getByText('PaCO₂')).toBeInViewport();

  await app.getButton('Back').click();
  await page.mouse.move(200, 600);
  await scrollUntil(() => expect(app.getPatientRow('Bed 130')).toBeInViewport({ timeout: 50 }));
  expect(await app.getById('patient-row').count()).toBeLessThan(60);

  await app.typeValues({ search: '2' });
  await expect(app.getPatientRow('Bed 2')).toBeInViewport();
});
