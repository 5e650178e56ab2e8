import {
  getVisibleError,
  validateDraftField,
  validateEntry,
} from '../../../src/utils/entry/validateEntry';
import { describeFieldError } from '../../../src/utils/wording/fields';
import { describeField } from '../../../src/utils/wording/fieldView';
import { applyActions, createEmptyDraft, typeValues } from '../../support/drafts';
import { MMHG_PER_KPA, normaliseSpaces } from '../../support/gases';

function typeField(field, text, unit) {
  return typeValues(createEmptyDraft(unit), { [field]: text });
}

test.each([
  ['pH', '7,35', 7.35],
  ['pH', ' 7.35 ', 7.35],
  ['pH', '7.350', 7.35],
  ['pH', '7.499', 7.499],
  ['pH', '٧٫٣٥', 7.35],
  ['pH', '７．３５', 7.35],
  ['paco2', '40.', 40],
  ['paco2', '29.81', 29.81],
  ['fio2', '.5', 0.5],
  ['fio2', '0.4', 0.4],
  ['fio2', '40', 0.4],
  ['fio2', '40%', 0.4],
  ['fio2', '21 %', 0.21],
  ['fio2', '1', 1],
  ['albumin', '4', 4],
  ['albumin', '10', 1],
  ['albumin', '60', 6],
  ['age', '0', 0],
])('%s "%s" is %d, and its text is kept', (field, text, value) => {
  const draft = typeField(field, text);
  expect(validateDraftField(draft, field)).toEqual({ value, error: null });
  expect(draft.fields[field].text).toBe(text);
});

test.each([
  ...['7.3.5', '7..3', '4O', '1e2', '-5', '7 35', '0x7', '7.4%'].map(text => [
    'pH',
    text,
    'notANumber',
  ]),
  ['pH', '735', 'outOfRange'],
  ['pH', '8.3', 'outOfRange'],
  ['pH', '6.4', 'outOfRange'],
  ['pH', '7.3512', 'tooPrecise'],
  ['paco2', '4.', 'outOfRange'],
  ['paco2', '201', 'outOfRange'],
  ['fio2', '15', 'flowRate'],
  ['fio2', '1.5', 'flowRate'],
  ['fio2', '1%', 'flowRate'],
  ['fio2', '0.4%', 'flowRate'],
  ['fio2', '0.1', 'outOfRange'],
  ['albumin', '7', 'outOfRange'],
  ['age', '45.5', 'tooPrecise'],
])('%s "%s" shows %s at once', (field, text, error) => {
  expect(getVisibleError(typeField(field, text), field)).toBe(error);
});

test.each([
  ['paco2', '4', 'outOfRange'],
  ['pH', '6.', 'outOfRange'],
  ['fio2', '2', 'flowRate'],
  ['fio2', '10', 'flowRate'],
  ['fio2', '0.2', 'outOfRange'],
  ['fio2', '.', 'notANumber'],
  ['fio2', '', 'required'],
  ['na', '14', 'outOfRange'],
])('%s "%s" shows %s only when the field is left', (field, text, error) => {
  const draft = typeField(field, text);
  expect(getVisibleError(draft, field)).toBeNull();
  expect(getVisibleError(applyActions(draft, { type: 'blurField', field }), field)).toBe(error);
});

test.each([
  ['paco2', 0.7, 26.7],
  ['pao2', 1.3, 93.3],
  ['barometric', 53.3, 106.7],
])('%s accepts %d to %d kPa, unrounded', (field, min, max) => {
  const validateKpa = kpa => validateDraftField(typeField(field, kpa.toFixed(2), 'kPa'), field);
  expect([min, max].map(kpa => validateKpa(kpa).value)).toEqual([
    min * MMHG_PER_KPA,
    max * MMHG_PER_KPA,
  ]);
  expect([min - 0.01, max + 0.01].map(kpa => validateKpa(kpa).error)).toEqual([
    'outOfRange',
    'outOfRange',
  ]);
});

test.each([
  ['fio2', '0.4', '0.40 = 40%'],
  ['fio2', '40%', '0.40 = 40%'],
  ['fio2', '1', '100% oxygen'],
  ['fio2', '21', 'Room air'],
  ['albumin', '40', '40 g/L = 4.0 g/dL'],
  ['albumin', '4', '4.0 g/dL'],
])('%s "%s" is echoed as "%s"', (field, text, echo) => {
  expect(normaliseSpaces(describeField(typeField(field, text), field).hint)).toBe(echo);
});

test.each([
  ['pH', 'mmHg', 'pH must be 6.50–8.00.'],
  ['paco2', 'mmHg', 'PaCO₂ must be 5–200 mmHg.'],
  ['pao2', 'kPa', 'PaO₂ must be 1.3–93.3 kPa.'],
  ['albumin', 'kPa', 'Albumin must be 0.5–6.0 g/dL or 10–60 g/L.'],
])('the range error for %s in %s names the field, range and unit', (field, unit, message) => {
  expect(normaliseSpaces(describeFieldError(field, 'outOfRange', unit))).toBe(message);
});

test('an entry needs pH and PaCO2, and no invalid optional field', () => {
  const validateTyped = texts => validateEntry(typeValues(createEmptyDraft(), texts));
  expect(validateTyped({ pH: '7.4' })).toBeNull();
  expect(validateTyped({ pH: '7.4', paco2: '40', cl: '10' })).toBeNull();
  expect(validateTyped({ pH: '7.4', paco2: '40', na: '140' })).toMatchObject({
    pao2MmHg: null,
    naMmol: 140,
    clMmol: null,
  });
});
