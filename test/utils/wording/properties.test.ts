import { createDraft } from '../../../src/utils/entry/draft';
import { reduceDraft } from '../../../src/utils/entry/draftReducer';
import { validateEntry } from '../../../src/utils/entry/validateEntry';
import {
  describeDiagnosisWorking,
  describeHco3Working,
} from '../../../src/utils/wording/acidBaseWorking';
import { describeCompensationWorking } from '../../../src/utils/wording/compensationWorking';
import { describeGasExchangeWorking } from '../../../src/utils/wording/gasExchangeWorking';
import { formatReadouts } from '../../../src/utils/wording/readouts';
import { describeSummary } from '../../../src/utils/wording/summary';
import { assertProperty, createView, inputArbitrary, unitArbitrary } from '../../support/gases';

/** The limits as a clinician knows them in each unit. */
const LIMITS = {
  mmHg: { paco2: [35, 45], hypoxaemia: 60, pf: [200, 300, 400] },
  kPa: { paco2: [4.7, 6], hypoxaemia: 8, pf: [26.7, 40, 53.3] },
};

function assertForViews(predicate, runCount) {
  assertProperty(
    [inputArbitrary, unitArbitrary],
    (input, unit) => predicate(createView(input, unit)),
    runCount,
  );
}

function parseDisplayed(text) {
  return parseFloat(text.replace('−', '-'));
}

function compareWithRange(value, [min, max]) {
  if (value < min) return 'low';
  return value > max ? 'high' : 'normal';
}

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listNumbers) : [];
}

test('every valid gas has a verdict, and every number in it is finite', () => {
  assertForViews(({ input, result }) => {
    expect(
      listNumbers(result).filter(value => !Number.isFinite(value) || Object.is(value, -0)),
    ).toEqual([]);
    expect(result.disorders.length === 0).toBe(result.primaryDisorder === 'normal');
    expect(result.causes.length).toBeGreaterThanOrEqual(result.disorders.length);
    if (input.pH < 7.35) expect(result.disorders[0]).toMatch(/Acidosis$/);
    if (input.pH > 7.45) expect(result.disorders[0]).toMatch(/Alkalosis$/);
  });
});

test('the text is complete, and the summary names every flagged disorder', () => {
  assertForViews(view => {
    const summary = describeSummary(view);
    const text = JSON.stringify([
      summary,
      describeHco3Working(view),
      describeDiagnosisWorking(view),
      describeGasExchangeWorking(view),
    ]);
    expect(text).not.toMatch(/NaN|undefined|Infinity|\{\{|working\.|summary\.|−0(\.0+)?(?![.\d])/);

    const heading = `${summary.headline} ${summary.subheadline}`.toLowerCase();
    for (const disorder of view.result.disorders)
      expect(heading).toContain(disorder.replace('A', ' a'));
  }, 1000);
});

test('the verdict is the same after the form switches unit', () => {
  assertProperty(
    [inputArbitrary],
    input => {
      const draft = createDraft({ id: 'e', ...input }, { pressureUnit: 'mmHg' });
      const kpaInput = validateEntry(reduceDraft(draft, { type: 'switchUnit', unit: 'kPa' }));
      const [mmHgView, kpaView] = [createView(input, 'mmHg'), createView(kpaInput, 'kPa')];

      const { headline, subheadline, findings } = describeSummary(mmHgView);
      expect(kpaView.result).toEqual(mmHgView.result);
      expect(describeSummary(kpaView)).toMatchObject({ headline, subheadline, findings });
    },
    500,
  );
});

describe('no verdict contradicts the displayed numbers', () => {
  test('acid-base levels', () => {
    assertForViews(view => {
      const readouts = formatReadouts(view);
      const ranges = {
        pH: [7.35, 7.45],
        paco2: LIMITS[view.unit].paco2,
        hco3: [22, 26],
        anionGap: [8, 12],
      };
      for (const [id, range] of Object.entries(ranges)) {
        expect(readouts[id].level).toBe(compareWithRange(parseDisplayed(readouts[id].text), range));
      }
    });
  });

  test('oxygenation', () => {
    assertForViews(view => {
      const step = view.result.steps.gasExchange;
      if (!step) return;
      const readouts = formatReadouts(view);
      const [pao2, pf, aa] = ['pao2', 'pf', 'aa'].map(id => parseDisplayed(readouts[id].text));
      const {
        hypoxaemia,
        pf: [moderate, mild, normal],
      } = LIMITS[view.unit];

      expect(step.hypoxaemia !== null).toBe(pao2 < hypoxaemia);
      expect(step.aaVerdict === 'implausible').toBe(aa < 0);
      const categoryIndex = [pf >= moderate, pf >= mild, pf > normal].filter(Boolean).length;
      expect(step.pfCategory).toBe(['severe', 'moderate', 'mild', 'normal'][categoryIndex]);

      const expectedAa = /^Expected ([\d.]+) at age\s\d+,/.exec(
        describeGasExchangeWorking(view)[0].lines[0],
      );
      if (expectedAa) expect(step.aaVerdict === 'raised').toBe(aa > Number(expectedAa[1]));
    });
  });

  test('compensation', () => {
    assertForViews(view => {
      const step = view.result.steps.compensation;
      const [line] = describeCompensationWorking(view).lines;
      if (step?.addedDisorder) {
        const [, size, side, min, max] =
          /([\d.]+) (above|below) the expected ([\d.]+)–([\d.]+)/.exec(line);
        const value = parseDisplayed(
          formatReadouts(view)[step.kind === 'metabolic' ? 'paco2' : 'hco3'].text,
        );
        expect(Number(size)).toBeGreaterThan(0);
        expect(side === 'above' ? value - max : min - value).toBeCloseTo(Number(size), 6);
      } else if (step?.kind === 'metabolic' && view.unit === 'mmHg') {
        const [value, midpoint] = line.match(/\d+/g);
        expect(Math.abs(value - midpoint)).toBeLessThanOrEqual(2);
      } else if (step?.kind === 'metabolic') {
        const [value, ...range] = line.match(/\d+\.\d/g).map(Number);
        expect(line.includes('within rounding')).toBe(compareWithRange(value, range) !== 'normal');
      }
    }, 4000);
  });
});
