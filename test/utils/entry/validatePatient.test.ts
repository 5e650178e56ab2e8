import { validatePatient } from '../../../src/utils/entry/validatePatient';

const VALUES = { label: 'Bed 4', identifierNote: '', age: '', sex: null };

test('trims text, replaces control characters and stores absent values as null', () => {
  expect(validatePatient({ ...VALUES, label: ' Bed\u00004\n' }).details).toEqual({
    label: 'Bed 4',
    identifierNote: null,
    ageYears: null,
    sex: null,
  });
});

test.each(['x'.repeat(60), '🫁'.repeat(60)])('accepts a label of 60 characters', label => {
  expect(validatePatient({ ...VALUES, label }).details.label).toBe(label);
});

test.each([
  ['label', '  ', 'blank'],
  ['label', '\u200B', 'blank'],
  ['label', 'x'.repeat(61), 'tooLong'],
  ['identifierNote', 'x'.repeat(61), 'tooLong'],
  ['age', '121', 'outOfRange'],
])('rejects %s "%s"', (field, text, error) => {
  expect(validatePatient({ ...VALUES, [field]: text })).toMatchObject({
    details: null,
    errors: { [field]: error },
  });
});
