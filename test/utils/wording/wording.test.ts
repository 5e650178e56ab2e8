import {
  describeDiagnosisWorking,
  describeHco3Working,
} from '../../../src/utils/wording/acidBaseWorking';
import { describeCompensationWorking } from '../../../src/utils/wording/compensationWorking';
import { listDisorderFindings } from '../../../src/utils/wording/findings';
import { describeGasExchangeWorking } from '../../../src/utils/wording/gasExchangeWorking';
import { formatReadouts } from '../../../src/utils/wording/readouts';
import { describeSummary } from '../../../src/utils/wording/summary';
import { createView, normaliseSpaces, parseGas } from '../../support/gases';

function formatGas(formatter, shorthand, unit = 'mmHg', overrides = {}) {
  return normaliseSpaces(formatter(createView({ ...parseGas(shorthand), ...overrides }, unit)));
}

describe('summary', () => {
  test.each([
    ['7.40/40/95', 'Normal acid-base', null, ''],
    ['7.34/44', 'Mild respiratory acidosis', null, ''],
    [
      '7.34/44 140/99',
      'Respiratory acidosis',
      'with possible metabolic acidosis',
      'High anion gap',
    ],
    ['7.44/42', 'pH normal, HCO₃⁻ slightly high', 'Borderline metabolic alkalosis', ''],
    ['7.25/28 140/100', 'Metabolic acidosis', null, 'High anion gap · appropriate compensation'],
    [
      '7.10/45',
      'Metabolic acidosis',
      'with respiratory acidosis',
      'PaCO₂ 14 above the expected 27–31 mmHg',
    ],
    ['7.10/60', 'Mixed acidosis', 'Metabolic acidosis with respiratory acidosis', ''],
    ['7.30/70', 'Respiratory acidosis', null, 'Chronic · an acute component is not excluded'],
    ['7.36/60', 'Compensated or mixed', 'Fits chronic respiratory acidosis', ''],
    [
      '7.40/40 145/90',
      'Compensated or mixed',
      'Metabolic acidosis with metabolic alkalosis',
      'High anion gap with normal pH · corrected HCO₃⁻ 43.0',
    ],
    [
      '7.44/22 140/100',
      'Compensated or mixed',
      'Respiratory alkalosis with metabolic acidosis',
      'High anion gap with normal pH',
    ],
    [
      '7.50/20 120/71',
      'Respiratory alkalosis',
      'with metabolic acidosis and metabolic alkalosis',
      'High anion gap · delta ratio 2.51',
    ],
    ['7.40/40/55', 'Normal acid-base', null, 'Hypoxaemia, type 1 pattern · raised A–a gradient'],
  ])('%s reads "%s"', (gas, headline, subheadline, details) => {
    expect(formatGas(describeSummary, gas)).toMatchObject({ headline, subheadline, details });
  });

  test.each([
    ['7.40/40/95', ['Normal pH: normal']],
    ['7.40/40/55', ['Normal pH: neutral', 'Hypoxaemia: warning', 'Low P/F: warning']],
    ['7.36/60', ['Normal pH: neutral']],
    ['7.20/25', ['Acidaemia: acidosis']],
    ['7.199/25', ['Severe acidaemia: acidosis']],
    ['7.61/20', ['Severe alkalaemia: alkalosis']],
    ['7.40/40/150', ['Normal pH: neutral', 'Check FiO₂ or sample: warning']],
  ])('chips of %s', (gas, expectedChips) => {
    const { findings } = formatGas(describeSummary, gas);
    expect(findings.map(({ label, tone }) => `${label}: ${tone}`)).toEqual(expectedChips);
  });

  test('a list row is not green for normal acid-base with poor oxygenation', () => {
    expect(listDisorderFindings(createView(parseGas('7.40/40/90/0.6')).result)).toEqual([
      { label: 'Normal acid-base', tone: 'neutral' },
      { label: 'Low P/F', tone: 'warning' },
    ]);
  });
});

test.each([
  ['7.125/40', 'mmHg', 'pH', '7.125 ↓'],
  ['7.4/40', 'mmHg', 'pH', '7.40'],
  ['7.36/45.3', 'mmHg', 'paco2', '45.3 ↑'],
  ['7.36/45.3', 'kPa', 'paco2', '6.04 ↑'],
  ['7.36/44.6', 'mmHg', 'paco2', '45'],
  ['7.40/40/59.6', 'mmHg', 'pao2', '59.6 ↓'],
  ['7.40/40/100', 'mmHg', 'aa', '0'],
  ['7.40/40/95', 'kPa', 'aa', '0.7'],
  ['7.40/40/95', 'kPa', 'pf', '60.3'],
  ['7.40/40 140/120', 'mmHg', 'anionGap', '−4.5 ↓'],
])('readout of %s in %s: %s is %s', (gas, unit, id, text) => {
  expect(formatGas(formatReadouts, gas, unit)[id].text).toBe(text);
});

describe('working', () => {
  test('uses the numbers of the gas', () => {
    expect(
      formatGas(describeDiagnosisWorking, '7.25/28 140/100').map(({ lines }) => lines),
    ).toEqual([
      ['pH 7.25 low, PaCO₂ 28 low, HCO₃⁻ 12.1 low'],
      ['PaCO₂ 28, expected 26 ± 2 mmHg', 'Winters: 1.5 × 12.1 + 8'],
      ['140 − (100 + 12.1), normal 8–12'],
      ['No second metabolic disorder', '(27.9 − 12) ÷ (24 − 12.1)'],
    ]);
  });

  test('converts both ends of the expected range, and the constants, to kPa', () => {
    expect(formatGas(describeCompensationWorking, '7.25/28', 'kPa').lines).toEqual([
      'PaCO₂ 3.7, expected 3.2–3.7 kPa',
      'Winters: (1.5 × 12.1 + 8) ÷ 7.5',
    ]);
    expect(formatGas(describeHco3Working, '7.40/40', 'kPa').lines[0]).toBe(
      '0.2303 × 5.33 × 10^(7.40 − 6.1)',
    );
  });

  test('says so where an accepted PaCO2 converts to just outside the range', () => {
    expect(formatGas(describeCompensationWorking, '7.25/28.4', 'kPa').lines[0]).toBe(
      'PaCO₂ 3.8, within rounding of the expected 3.2–3.7 kPa',
    );
  });

  test('shows both respiratory bands, and a limit that was reached', () => {
    expect(formatGas(describeCompensationWorking, '7.55/12').lines).toEqual([
      'HCO₃⁻ 1.6 below the expected 12.0–20.9: added metabolic acidosis',
      'Acute 15.9–20.9: 24 + 0.2 × (12 − 40) ± 2.5',
      'Chronic 12.0–16.0: 24 + 0.4–0.5 × (12 − 40), stopped at 14, ± 2',
    ]);
  });

  test('gives A–a no verdict on oxygen, and P/F its band in both units', () => {
    const [aa, pf] = formatGas(describeGasExchangeWorking, '7.40/40/90/0.4', 'kPa', {
      ageYears: 44,
    });
    expect(aa.finding).toBeUndefined();
    expect(aa.lines[0]).toContain('Expected 2.0 at age 44 on room air');
    expect(pf).toMatchObject({
      value: '30.0 kPa',
      finding: { label: 'Moderate' },
      lines: ['Band 26.7–39.9', '12.0 ÷ 0.40, equal to P/F 225 mmHg'],
    });
  });
});
