import { validateSampleTime } from '../../../src/utils/entry/sampleTime';

const NOW = new Date('2027-01-07T14:05:30');

test.each([
  ['14:05', '14:05'],
  ['1405', '14:05'],
  ['9.05', '09:05'],
  ['9,05', '09:05'],
  [' 905 ', '09:05'],
  ['0000', '00:00'],
])('"%s" is %s', (text, time) => {
  expect(validateSampleTime(NOW, text, NOW).sampledAt).toBe(
    new Date(`2027-01-07T${time}`).toISOString(),
  );
});

test.each(['', '9', '24:00', '12:60', '9:5', '2 pm'])('"%s" is invalid', text => {
  expect(validateSampleTime(NOW, text, NOW).error).toBe('invalid');
});

test('a later time is refused today and accepted yesterday', () => {
  expect(validateSampleTime(NOW, '14:06', NOW).error).toBe('future');
  expect(validateSampleTime(new Date('2027-01-06T08:00'), '14:06', NOW).error).toBeNull();
});
