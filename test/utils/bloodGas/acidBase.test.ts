import { evaluateGas, MMHG_PER_KPA } from '../../support/gases';

const [MET_ACID, MET_ALK] = ['metabolicAcidosis', 'metabolicAlkalosis'];
const [RESP_ACID, RESP_ALK] = ['respiratoryAcidosis', 'respiratoryAlkalosis'];
const COMPENSATED = 'compensatedOrMixed';

// prettier-ignore
const WORKED_EXAMPLES = [
  // gas, HCO3, AG, delta, primary, disorders, compensation, chronicity, gap types
  ['7.40/40', 24.5, null, null, 'normal', [], 'n/a', null, []],
  ['7.34/44', 23.5, null, null, RESP_ACID, [RESP_ACID], 'n/a', null, []],
  ['7.25/28 140/100', 12.1, 27.9, 1.34, MET_ACID, [MET_ACID], 'appropriate', null, ['high']],
  ['7.10/45', 13.8, null, null, MET_ACID, [MET_ACID, RESP_ACID], 'inadequate', null, []],
  ['7.10/60', 18.4, null, null, 'mixedAcidosis', [MET_ACID, RESP_ACID], 'n/a', null, []],
  ['7.30/30 140/117', 14.6, 8.4, -0.38, MET_ACID, [MET_ACID], 'appropriate', null, ['normal']],
  ['7.30/30 135/110/2.0', 14.6, 10.4, 0.36, MET_ACID, [MET_ACID], 'appropriate', null, ['high', 'normal']],
  ['7.52/48', 38.8, null, null, MET_ALK, [MET_ALK], 'appropriate', null, []],
  ['7.25/60', 26, null, null, RESP_ACID, [RESP_ACID], 'appropriate', 'acute', []],
  ['7.30/70', 34.1, null, null, RESP_ACID, [RESP_ACID], 'appropriate', 'chronic', []],
  ['7.36/60', 33.5, null, null, COMPENSATED, [RESP_ACID], 'appropriate', 'chronic', []],
  ['7.42/60', 38.5, null, null, COMPENSATED, [MET_ALK, RESP_ACID], 'excessive', null, []],
  ['7.40/40 145/90', 24.5, 30.5, null, COMPENSATED, [MET_ACID, MET_ALK], 'n/a', null, ['high']],
  ['7.44/22 140/100', 14.8, 25.2, 1.43, COMPENSATED, [RESP_ALK, MET_ACID], 'n/a', null, ['high']],
  ['7.50/20 120/71', 15.4, 33.6, 2.51, RESP_ALK, [RESP_ALK, MET_ACID, MET_ALK], 'n/a', null, ['high']],
];

test.each(WORKED_EXAMPLES)(
  'worked example %s',
  (
    gas,
    hco3Calc,
    anionGap,
    deltaRatio,
    primaryDisorder,
    disorders,
    compensation,
    chronicity,
    gapTypes,
  ) => {
    expect(evaluateGas(gas)).toMatchObject({
      hco3Calc,
      anionGap,
      deltaRatio,
      primaryDisorder,
      disorders,
      compensation,
      chronicity,
      gapTypes,
    });
  },
);

describe('primary disorder', () => {
  test.each([
    ['the edges of the normal ranges', '7.35/45', 'normal', []],
    ['both components alkalotic', '7.60/30', 'mixedAlkalosis', [MET_ALK, RESP_ALK]],
    ['HCO3 22.1 further from baseline than PaCO2', '7.34/41.5', MET_ACID, [MET_ACID]],
    ['a tie at 7.5%', '7.456/37', RESP_ALK, [RESP_ALK]],
    ['only HCO3 abnormal', '7.44/42', MET_ALK, [MET_ALK]],
    ['the respiratory component leading at 7.40', '7.40/28', COMPENSATED, [RESP_ALK]],
    ['the metabolic component leading below 7.40', '7.35/34', COMPENSATED, [MET_ACID]],
  ])('%s', (_, gas, primaryDisorder, disorders) => {
    expect(evaluateGas(gas)).toMatchObject({ primaryDisorder, disorders });
  });

  test('6.0 kPa is not high, and 45.05 mmHg is', () => {
    expect(evaluateGas('7.36/45', { paco2MmHg: 6 * MMHG_PER_KPA }).disorders).toEqual([]);
    expect(evaluateGas('7.36/45.05').disorders).toEqual([RESP_ACID]);
  });

  test('mixedFlags holds every disorder other than the primary one', () => {
    expect(evaluateGas('7.10/45').mixedFlags).toEqual([RESP_ACID]);
    expect(evaluateGas('7.10/60').mixedFlags).toEqual([MET_ACID, RESP_ACID]);
  });
});

describe('compensation', () => {
  test.each([
    // HCO3 12.3 and 12.0: Winters rounds to 26, so 23.6 to 28.4 is accepted.
    ['7.25/28.4', 'appropriate', null, []],
    ['7.238/28.5', 'inadequate', null, [RESP_ACID]],
    ['7.32/23.6', 'appropriate', null, []],
    ['7.32/23.5', 'excessive', null, [RESP_ALK]],
    // HCO3 38.8: expected PaCO2 50.
    ['7.60/40', 'inadequate', null, [RESP_ALK]],
    // PaCO2 50: acute 22.5–27.5, chronic 26–31. HCO3 26.7.
    ['7.34/50', 'appropriate', 'acuteOrChronic', []],
    // PaCO2 80: acute 25.5–30.5, chronic 38–46. HCO3 34.7 and 23.5.
    ['7.25/80', 'appropriate', 'acuteOnChronic', []],
    ['7.08/80', 'inadequate', null, [MET_ACID]],
    // PaCO2 120: the acute line stops at 30, so the band is 27.5–32.5. HCO3 27.9.
    ['6.98/120', 'appropriate', 'acute', []],
    // PaCO2 12: the chronic line stops at 14, so the band is 12–16. HCO3 10.4.
    ['7.55/12', 'excessive', null, [MET_ACID]],
    // PaCO2 25: acute 18.5–23.5. HCO3 25.4.
    ['7.62/25', 'inadequate', null, [MET_ALK]],
  ])('%s is %s', (gas, compensation, chronicity, mixedFlags) => {
    expect(evaluateGas(gas)).toMatchObject({ compensation, chronicity, mixedFlags });
  });
});

describe('anion gap', () => {
  // At 7.40/40, HCO3 is 24.5, so Na 140.5 gives whole gaps.
  test.each([
    ['7.40/40 140.5/104', 12, []],
    ['7.40/40 140.5/100', 16, []],
    ['7.40/40 140.6/100', 16.1, [MET_ACID]],
    ['7.40/40 142/100', 17.5, [MET_ACID]],
    ['7.40/40 142.1/100', 17.6, [MET_ACID, MET_ALK]],
  ])('%s has gap %d', (gas, anionGap, disorders) => {
    expect(evaluateGas(gas)).toMatchObject({ anionGap, disorders });
  });

  // At 7.30/28.8, HCO3 is 14.0, so the ratio is (gap − 12) / 10.
  test.each([
    [126, 0, 'fitsNormalGap'],
    [129.9, 0.39, 'addedNormalGap'],
    [130, 0.4, 'possibleNormalGap'],
    [134, 0.8, 'noSecondDisorder'],
    [146, 2, 'noSecondDisorder'],
    [146.1, 2.01, 'addedAlkalosis'],
  ])('Na %d gives delta ratio %d', (na, deltaRatio, deltaReading) => {
    expect(evaluateGas(`7.30/28.8 ${na}/100`).steps.anionGap).toMatchObject({
      deltaRatio,
      deltaReading,
    });
  });

  test('the delta ratio is not meaningful at HCO3 23.4', () => {
    expect(evaluateGas('7.38/40 141/100').steps.anionGap.deltaReading).toBe('notMeaningful');
  });

  test('with hypercapnia, corrected HCO3 must also exceed the chronic band', () => {
    // PaCO2 70: the band ends at 41. Corrected HCO3 is Na − Cl − 12.
    expect(evaluateGas('7.30/70 143/90').disorders).toEqual([RESP_ACID, MET_ACID]);
    expect(evaluateGas('7.30/70 144/90').disorders).toEqual([RESP_ACID, MET_ACID, MET_ALK]);
  });

  test('needs both Na and Cl', () => {
    expect(evaluateGas('7.25/28', { naMmol: 140 }).anionGap).toBeNull();
    expect(evaluateGas('7.25/28', { clMmol: 100, albuminGdl: 2 }).agCorrected).toBeNull();
  });
});
