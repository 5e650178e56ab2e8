import { CAUSE_LISTS } from '../../../src/utils/wording/causeLists';
import { evaluateGas } from '../../support/gases';

const ALKALOSIS_LISTS = ['chlorideResponsiveAlkalosis', 'chlorideResistantAlkalosis'];

test.each([
  ['7.40/40/95', [], []],
  ['7.25/28', ['highGapAcidosis', 'normalGapAcidosis'], []],
  ['7.25/28 140/100', ['highGapAcidosis'], []],
  ['7.30/30 140/117', ['normalGapAcidosis'], []],
  ['7.30/30 135/110/2', ['highGapAcidosis', 'normalGapAcidosis'], []],
  ['7.30/28.8 132/100', ['highGapAcidosis'], ['normalGapAcidosis']],
  ['7.52/48', ALKALOSIS_LISTS, []],
  ['7.25/60', ['acuteRespiratoryAcidosis'], []],
  ['7.25/80', ['acuteRespiratoryAcidosis', 'chronicRespiratoryAcidosis'], []],
  ['7.36/60', ['chronicRespiratoryAcidosis'], ALKALOSIS_LISTS],
  [
    '7.44/22 140/100',
    ['highGapAcidosis', 'acuteRespiratoryAlkalosis', 'chronicRespiratoryAlkalosis'],
    [],
  ],
  ['7.40/40 140/101', [], ['highGapAcidosis']],
  ['7.40/40 140/110', ['lowGap'], []],
  ['7.20/70/55', ['acuteRespiratoryAcidosis', 'hypoxaemiaNormalAa'], []],
  ['7.40/40/65', ['impairedGasExchange'], []],
  ['7.40/40/100/0.4', ['impairedGasExchange'], []],
  ['7.40/40/120/0.4', [], []],
])('causes of %s', (gas, causes, alsoConsider) => {
  expect(evaluateGas(gas)).toMatchObject({ causes, alsoConsider });
});

test.each([
  ['7.30/70', ['acuteNotExcluded']],
  ['7.36/60', ['opposingDisorders']],
  ['7.50/25', ['hiddenAcidosis']],
  ['7.50/25 140/110', []],
  ['7.30/30 140/117', ['albuminHidesGap']],
  ['7.30/30 140/117/4', []],
  ['7.40/40 140/110', ['lowGap']],
  ['7.40/40 140/120', ['negativeGap', 'lowGap']],
  ['7.40/40/45', []],
  ['7.40/40/44.9', ['possiblyVenous']],
  ['7.40/40/120/0.4', []],
  ['7.40/40/121/0.4', ['hyperoxia']],
  ['7.02/15/123', []],
])('notes of %s', (gas, notes) => {
  expect(evaluateGas(gas).notes).toEqual(notes);
});

test.each(Object.entries(CAUSE_LISTS))('%s lists 5 to 10 distinct causes', (_, { causes }) => {
  expect(new Set(causes.map(({ name }) => name)).size).toBe(causes.length);
  expect(causes.length).toBeGreaterThanOrEqual(5);
  expect(causes.length).toBeLessThanOrEqual(10);
});
