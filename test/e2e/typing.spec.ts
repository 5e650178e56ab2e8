import { expect } from '@playwright/test';
import { expectText, test } from './fixtures';

test.beforeEach(({ app }) => app.openApp());

test('pH and PaCO2 are kept as they are typed', async ({ app }) => {
  for (const [ph, paco2, readouts] of [
    ['7,35', '40', 'pH 7.35 HCO₃⁻ 21.8'],
    ['7.05', '40', 'pH 7.05 ↓ HCO₃⁻ 10.9'],
    ['7.125', '40', 'pH 7.125 ↓ HCO₃⁻ 13.0'],
    ['7.499', '29.81', 'pH 7.499 ↑ HCO₃⁻ 22.9'],
  ]) {
    await app.calculateGas({ ph, paco2 });
    await expectText(app.getById('result-summary'), readouts);
    await app.getButton('Edit values').click();
    await expect(app.getById('input-ph')).toHaveValue(ph);
    await expect(app.getById('input-paco2')).toHaveValue(paco2);
  }
});

test('FiO2 and albumin are echoed, and a flow rate is refused', async ({ app, page }) => {
  await app.typeValues({ ph: '7.4', paco2: '40', albumin: '40' });
  await expect(app.getByText('40 g/L = 4.0 g/dL')).toBeVisible();
  for (const [fio2, echo] of [
    ['.5', '0.50 = 50%'],
    ['40', '0.40 = 40%'],
    ['1', '100% oxygen'],
  ]) {
    await app.typeValues({ fio2 });
    await expect(app.getByText(echo)).toBeVisible();
  }

  await app.typeValues({ fio2: '2' });
  await expect(app.getById('button-calculate')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.keyboard.press('Enter');
  await expectText(page.getByRole('alert'), 'enter a fraction or a percentage, not L/min');
});

test('kPa values and limits', async ({ app }) => {
  await app.getById('unit-kpa').click();
  for (const [paco2, pao2, readouts] of [
    ['5.33', '12', 'HCO₃⁻ 22.3 PaCO₂ 5.3 Anion gap – PaO₂ 12.0'],
    ['6.0', '12', 'PaCO₂ 6.0 Anion gap'],
    ['0.7', '93.3', 'PaCO₂ 0.7 ↓ Anion gap – PaO₂ 93.3'],
    ['26.7', '1.3', 'PaCO₂ 26.7 ↑ Anion gap – PaO₂ 1.3 ↓'],
  ]) {
    await app.calculateGas({ ph: '7.36', paco2, pao2 });
    await expectText(app.getById('result-summary'), readouts);
    await app.getButton('Edit values').click();
  }
});

test('kPa values typed in mmHg give no result until a unit is chosen', async ({ app }) => {
  await app.typeValues({ ph: '7.40', paco2: '5.3', pao2: '12.7' });
  await app.getById('button-calculate').click();
  await expectText(app.getById('unit-notice'), 'PaCO₂ 5.3 looks like kPa');
  await expect(app.getById('result-summary')).toHaveCount(0);

  await app.getButton('Use kPa').click();
  await app.calculateGas({});
  await expectText(app.getById('result-summary'), 'Normal acid-base', 'Pressures in kPa');
});

test('Keep mmHg accepts a very low PaCO2', async ({ app }) => {
  await app.typeValues({ ph: '6.90', paco2: '12' });
  await app.getById('button-calculate').click();
  await app.getButton('Keep mmHg').click();
  await app.calculateGas({});
  await expectText(app.getById('result-summary'), 'HCO₃⁻ 2.3 ↓ PaCO₂ 12 ↓');
});
