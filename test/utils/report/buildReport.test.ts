import { buildReport } from '../../../src/utils/report/buildReport';
import { parseGas } from '../../support/gases';
import { createEvaluation, createPatient } from '../../support/records';

function buildFromGases(gases, { patient = createPatient('4'), unit = 'mmHg' } = {}) {
  const evaluations = gases.map((gas, index) =>
    createEvaluation(`e${index}`, '4', '12:00', typeof gas === 'string' ? parseGas(gas) : gas),
  );
  return buildReport({
    patient,
    evaluations,
    totalCount: gases.length,
    unit,
    exportedAt: new Date('2027-01-07T14:05:09'),
  });
}

function extractText(html) {
  return html
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

function countMatches(text, phrase) {
  return text.split(phrase).length - 1;
}

test('a row has its inputs with units, every disorder, the working, notes and oxygenation', () => {
  const text = extractText(buildFromGases(['7.50/20/40/0.3 120/71/4']).html);
  for (const phrase of [
    'pH 7.50 · PaCO₂ 20 mmHg · PaO₂ 40 mmHg · FiO₂ 0.30 · Na⁺ 120 mmol/L · Cl⁻ 71 mmol/L · Albumin 4.0 g/dL · Barometric pressure 760 mmHg',
    'Respiratory alkalosis with metabolic acidosis and metabolic alkalosis',
    '(33.6 − 12) ÷ (24 − 15.4)',
    'If the sample is venous',
    'P/F ratio 133 mmHg · Severe',
    'Mar 2026',
  ]) {
    expect(text).toContain(phrase);
  }
});

test('every page has the patient, its number, the export time and the statement', () => {
  const patient = createPatient('4', { identifierNote: 'ICU 20417' });
  const pages = buildFromGases(Array(60).fill('7.25/28/90'), { patient })
    .html.split('<section')
    .slice(1);
  expect(pages.length).toBeGreaterThan(10);

  pages.forEach((page, index) => {
    const text = extractText(page);
    expect(text).toContain('Bed 4 · ICU 20417');
    expect(text).toContain(`Page ${index + 1} of ${pages.length} Exported 7 Jan 2027 14:05`);
    expect(text).toContain(
      'Clinical judgement prevails. Ranges are for arterial blood in non-pregnant adults.',
    );
    expect(countMatches(page, '<thead>')).toBe(page.includes('<td') ? 1 : 0);
    expect(countMatches(page, '</table>')).toBe(countMatches(page, '<table>'));
  });
});

test('causes are listed once for each disorder', () => {
  const text = extractText(buildFromGases(['7.25/28 140/100', '7.14/20 137/99', '7.25/60']).html);
  expect(countMatches(text, 'Ketoacidosis')).toBe(1);
  expect(countMatches(text, 'Respiratory acidosis, acute')).toBe(1);
});

test('each FiO2 and barometric pressure gets its own gas-exchange plot', () => {
  const atAltitude = { ...parseGas('7.4/40/60'), barometricMmHg: 600 };
  const text = extractText(
    buildFromGases(['7.4/40/90', '7.4/40/90/0.4', '7.4/50/70', atAltitude, '7.4/40']).html,
  );
  expect(text.match(/Gas exchange at .*?[Rr]ow \d/g)).toEqual([
    'Gas exchange at FiO₂ 0.21, barometric 760 mmHg 2 samples. The solid marker is the latest, row 3',
    'Gas exchange at FiO₂ 0.40, barometric 760 mmHg Row 2',
    'Gas exchange at FiO₂ 0.21, barometric 600 mmHg Row 4',
  ]);
});

test('in kPa, mmHg appears only beside P/F', () => {
  const text = extractText(
    buildFromGases(['7.10/45/55 140/100', '7.25/60/90/0.4'], { unit: 'kPa' }).html,
  );
  expect(text.replace(/P\/F \d+ mmHg/g, '')).not.toContain('mmHg');
});

test.each(['<script>alert(1)</script>', '"><img src=x>', '../../x'])(
  'the label %s adds no markup and leaves the file name alone',
  label => {
    const listTags = ({ html }) => html.match(/<\/?\w+/g);
    const report = buildFromGases(['7.4/40'], {
      patient: createPatient('4', { label, identifierNote: label }),
    });
    const plainReport = buildFromGases(['7.4/40'], {
      patient: createPatient('4', { identifierNote: 'ICU' }),
    });
    expect(listTags(report)).toEqual(listTags(plainReport));
    expect(report.fileName).toBe('Isopleth-2027-01-07-140509');
  },
);

test.each([0, 501])('%d rows are refused', rowCount => {
  expect(() => buildFromGases(Array(rowCount).fill('7.4/40'))).toThrow('must be 1 to 500');
});

test('size grows linearly up to the limit', () => {
  const [small, medium, large] = [100, 300, 500].map(
    rowCount => buildFromGases(Array(rowCount).fill('7.25/28/90')).html.length,
  );
  expect((large - medium) / (medium - small)).toBeCloseTo(1, 1);
});
