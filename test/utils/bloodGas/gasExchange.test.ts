import { evaluateGas } from '../../support/gases';

function assessGas(shorthand, overrides) {
  return evaluateGas(shorthand, overrides).steps.gasExchange;
}

test('a normal gas on air', () => {
  expect(evaluateGas('7.40/40/95', { ageYears: 58 })).toMatchObject({
    aaGradient: 5,
    aaExpected: 19,
    pfRatio: 452,
    pfCategory: 'normal',
  });
});

test('A–a and P/F are null without PaO2', () => {
  expect(evaluateGas('7.40/40')).toMatchObject({
    aaGradient: null,
    pfRatio: null,
    pfCategory: null,
  });
});

test('A–a uses the barometric pressure', () => {
  // 0.21 × (600 − 47) − 50 − 60 = 6.13
  expect(evaluateGas('7.40/40/60', { barometricMmHg: 600 }).aaGradient).toBe(6);
});

// PAO2 is 99.73 on air at PaCO2 40.
test.each([
  ['7.40/40/85', null, 'normal'],
  ['7.40/40/84', null, 'needsAge'],
  ['7.40/40/70', null, 'needsAge'],
  ['7.40/40/69', null, 'raised'],
  ['7.40/40/81', 58, 'normal'],
  ['7.40/40/80', 58, 'raised'],
  ['7.40/40/80/0.4', 58, 'onOxygen'],
  ['7.40/40/100', null, 'normal'],
  ['7.40/40/101', null, 'implausible'],
  ['7.40/40/300/0.4', null, 'implausible'],
])('A–a of %s at age %s is %s', (gas, ageYears, aaVerdict) => {
  expect(assessGas(gas, { ageYears }).aaVerdict).toBe(aaVerdict);
});

test.each([
  [401, 'normal'],
  [400, 'mild'],
  [299.5, 'mild'],
  [299, 'moderate'],
  [200, 'moderate'],
  [199, 'severe'],
])('P/F %d is %s', (pao2, pfCategory) => {
  expect(evaluateGas(`7.40/40/${pao2}/1`).pfCategory).toBe(pfCategory);
});

test.each([
  ['7.40/40/60', null],
  ['7.40/45/59.9', 'type1'],
  ['7.40/45.1/59.9', 'type2'],
])('hypoxaemia of %s is %s', (gas, hypoxaemia) => {
  expect(assessGas(gas).hypoxaemia).toBe(hypoxaemia);
});
