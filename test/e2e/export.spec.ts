import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { extractText } from 'unpdf';
import { writeDatabaseFile } from '../../dev/automation/browserStorage';
import { generateDatabase } from '../../dev/automation/generateDatabase';
import { PDF_ROUTE } from '../../dev/routes.mts';
import { expectText, test } from './fixtures';

async function openExport(app, label) {
  await app.openPatient(label);
  await app.getById('button-export').click();
}

async function downloadPdf(app) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.getById('button-share-pdf').click(),
  ]);
  const { text } = await extractText(new Uint8Array(readFileSync(await download.path())));
  return {
    fileName: download.suggestedFilename(),
    pages: text.map(page => page.replace(/\s+/g, ' ')),
  };
}

for (const [unit, tableRow, gradient] of [
  ['mmHg', '7.25 ↓ 28 ↓ 106 0.21 12.1 ↓ 9 505 27.9 ↑', 'A–a 9'],
  ['kPa', '7.25 ↓ 3.7 ↓ 14.1 0.21 12.1 ↓ 1.2 67.3 27.9 ↑', 'A–a 1.2'],
]) {
  test(`check 10: the PDF has the table, both plots and the diagnoses in ${unit}`, async ({
    app,
  }) => {
    await app.openApp('?samples');
    await app.getById(`unit-${unit.toLowerCase()}`).click();
    await openExport(app, 'Bed 4');
    const { pages } = await downloadPdf(app);

    const text = pages.join(' ');
    for (const phrase of [
      tableRow,
      'Chronic resp. acidosis',
      `PaO₂ ${unit}`,
      gradient,
      'Ketoacidosis',
    ]) {
      expect(text).toContain(phrase);
    }
    expect(text.match(/Primary disorder Metabolic acidosis/g)).toHaveLength(3);
    pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
  });
}

test('selected rows are exported, under a label that stays plain text', async ({ app, page }) => {
  const label = '"><img src=x><script>alert(1)</script>../../x';
  await app.openApp('?samples');
  await app.openPatient('Bed 4');
  await app.getButton('Edit').click();
  await app.getById('input-label').fill(label);
  await app.getById('button-save-patient').click();
  await app.getById('button-export').click();

  await page.getByRole('radio', { name: 'Selected rows' }).click();
  await expect(app.getById('button-share-pdf')).toBeDisabled();
  await expect(app.getByText('Select at least one evaluation to export.')).toBeVisible();
  await page.getByRole('checkbox', { name: /7\.14/ }).click();

  const { fileName, pages } = await downloadPdf(app);
  expect(fileName).toMatch(/^Isopleth-[\d-]+\.pdf$/);
  expect(pages.join(' ').match(/pH 7\.\d\d ·/g)).toEqual(['pH 7.14 ·']);
  expect(pages[0]).toContain('Evaluations 1 of 3');
  for (const pageText of pages) expect(pageText).toContain(label);
});

test('with no rows Export says why, and another patient can be chosen', async ({ app }) => {
  await app.openApp('?samples');
  await openExport(app, 'Side room 1');
  await expect(app.getByText('Nothing to export')).toBeVisible();
  await expect(app.getById('button-share-pdf')).toBeDisabled();

  await app.getButton(/^Patient/).click();
  await app.getById('picker-row').filter({ hasText: 'Bed 11' }).click();
  await expect(app.getButton('Export 5 evaluations')).toBeEnabled();
});

test('501 rows are refused; 500 fit their pages on both A4 and Letter', async ({
  app,
  page,
  context,
}) => {
  await app.openApp();
  await writeDatabaseFile(page, await generateDatabase([501]));
  await app.openApp();
  await openExport(app, 'Bed 1');
  await expectText(page.getByRole('alert'), 'up to 500 evaluations, and 501 are selected');
  await expect(app.getById('button-share-pdf')).toBeDisabled();

  await app.getButton('Latest 500').click();
  await page.route(PDF_ROUTE, () => undefined);
  const [request] = await Promise.all([
    page.waitForRequest(PDF_ROUTE),
    app.getById('button-share-pdf').click(),
  ]);
  const reportPage = await context.newPage();
  await reportPage.setContent(request.postDataJSON().html);

  const clearances = await reportPage
    .locator('.page')
    .evaluateAll(pages =>
      pages.map(
        ({ children: [, body, footer] }) => footer.offsetTop - body.offsetTop - body.offsetHeight,
      ),
    );
  expect(Math.min(...clearances)).toBeGreaterThanOrEqual(0);
  for (const format of ['A4', 'Letter']) {
    const pdf = await reportPage.pdf({ format, pageRanges: '30' });
    const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
    expect(text).toMatch(new RegExp(`^Bed 1.*Page 30 of ${clearances.length}`, 's'));
  }
});
