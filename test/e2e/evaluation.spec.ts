import { expect } from '@playwright/test';
import { expectText, test } from './fixtures';

test.beforeEach(({ app }) => app.openApp());

test('check 2: a normal gas', async ({ app }) => {
  await app.calculateGas({ ph: '7.40', paco2: '40', pao2: '95', fio2: '0.21' });
  await expectText(
    app.getById('result-summary'),
    'Normal acid-base',
    'HCO₃⁻ 24.5',
    'A–a 5',
    'P/F 452',
  );
  await expectText(app.getById('plot-gas-exchange'), 'A–a 5', 'PAO₂ 100', 'Normal A–a');
  await expect(app.getByText('Decision aid only. Clinical judgement prevails.')).toBeInViewport();
});

test('check 3: a compensated high-gap metabolic acidosis', async ({ app }) => {
  await app.calculateGas({ ph: '7.25', paco2: '28', na: '140', cl: '100' });
  await expectText(app.getById('working'), 'Calculated HCO₃⁻ 12.1 mmol/L');
  await app.selectTab('Diagnosis');
  await expectText(
    app.getById('working'),
    'Primary disorder Metabolic acidosis',
    'Compensation Appropriate PaCO₂ 28, expected 26 ± 2 mmHg',
    'Anion gap 27.9 High',
    'Delta ratio 1.34',
  );
  await expectText(app.getById('cause-list'), 'high anion gap', 'Lactic acidosis', 'Ketoacidosis');
});

test('check 4: inadequate compensation', async ({ app }) => {
  await app.calculateGas({ ph: '7.10', paco2: '45' });
  await expectText(
    app.getById('result-summary'),
    'Severe acidaemia',
    'Metabolic acidosis with respiratory acidosis',
    'PaCO₂ 14 above the expected 27–31',
  );
});

test('check 6: an out-of-range pH', async ({ app, page }) => {
  await app.typeValues({ paco2: '40', ph: '8.3' });
  await expect(page.getByRole('alert')).toHaveText('pH must be 6.50–8.00.');
  await expect(app.getById('button-calculate')).toBeDisabled();
  await expect(app.getById('input-paco2')).toHaveValue('40');
});

test('check 11: the Anion gap screen prompts for Na and Cl, and updates live', async ({ app }) => {
  await app.calculateGas({ ph: '7.30', paco2: '30' });
  await app.getButton('Anion gap').click();
  await expect(app.page.getByRole('heading', { name: 'Enter Na and Cl' })).toBeVisible();

  await app.typeValues({ na: '135' });
  await expect(app.page.getByRole('heading', { name: 'Enter Cl' })).toBeVisible();
  await app.typeValues({ cl: '110' });
  await expectText(app.getById('gap-diagnosis'), 'Normal anion gap');
  await app.typeValues({ albumin: '20' });
  await expectText(app.getById('gap-diagnosis'), 'High anion gap · added normal-gap acidosis');
  await expectText(app.getById('plot-gamblegram'), 'Gap 10.4', '15.4 ↑');

  await app.getButton('Done').click();
  await expectText(app.getById('result-summary'), 'Corr. gap 15.4 ↑');
});

test('Edit values keeps the gas, and New gas asks before it clears it', async ({ app }) => {
  await app.calculateGas({ ph: '7.25', paco2: '60' });
  await app.getButton('Edit values').click();
  await expect(app.getById('input-paco2')).toHaveValue('60');

  await app.calculateGas({ ph: '7.36' });
  await expectText(app.getById('result-summary'), 'Fits chronic respiratory acidosis');
  await app.getButton('New gas').click();
  await app.getButton('Discard').click();
  await expect(app.getById('input-ph')).toHaveValue('');
});

test('a PaO2 above PAO2 warns on the form and the result, without blocking', async ({ app }) => {
  await app.typeValues({ ph: '7.40', paco2: '40', pao2: '180' });
  await expectText(app.page.getByRole('alert'), 'check FiO₂ or sample');
  await app.calculateGas({});
  await expectText(app.getById('working'), '−80 mmHg Check FiO₂ or sample');
});

test('the sample time refuses the future, and takes a shortcut or an earlier day', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime('2027-01-07T14:05');
  await app.openApp();
  await app.getById('row-sample-time').click();
  await app.getButton('30 min ago').click();
  await expectText(app.getById('row-sample-time'), 'Today 13:35');

  await app.getById('row-sample-time').click();
  await expect(app.getButton('Next day')).toBeDisabled();
  await app.getById('input-time').fill('2215');
  await app.getButton('Set time').click();
  await expectText(page.getByRole('alert'), 'in the future');
  await app.getButton('Previous day').click();
  await app.getButton('Set time').click();
  await expectText(app.getById('row-sample-time'), 'Yesterday 22:15');
});

test('the core job works from the keyboard alone', async ({ app, page }) => {
  const tabTo = async locator => {
    for (let pressCount = 0; pressCount < 30; pressCount += 1) {
      if (await locator.evaluate(element => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(locator).toBeFocused();
  };

  await tabTo(app.getById('input-ph'));
  await page.keyboard.type('7.25\n28\n106\n\n140\n100\n\n24\n\n');
  await expectText(app.getById('working'), 'A–a gradient 9 mmHg Normal Expected 10 at age 24');
  await tabTo(page.getByRole('tab', { name: 'Diagnosis' }));
  await page.keyboard.press('Enter');
  await expectText(app.getById('cause-list'), 'high anion gap');
});
