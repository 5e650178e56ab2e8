import { createTimeSeries } from '../../../src/utils/plots/timeSeries';
import { createEvaluation } from '../../support/records';

const EVALUATIONS = [
  createEvaluation('a', 'p', '08:00', { paco2MmHg: 75, pao2MmHg: 63 }),
  createEvaluation('b', 'p', '09:00', { paco2MmHg: 60 }),
  createEvaluation('c', 'p', '12:00', { paco2MmHg: 45, pao2MmHg: 84 }),
];

function readValues({ points, tickLabels }) {
  return points.map(({ value }) => Math.round(value + Number(tickLabels[0])));
}

test('spaces points by real time, in the display unit', () => {
  const series = createTimeSeries('paco2', EVALUATIONS, 'kPa', 200);
  expect(series.points.map(({ x }) => x)).toEqual([0, 50, 200]);
  expect(readValues(series)).toEqual([10, 8, 6]);
});

test('leaves samples with no PaO2 out of P/F', () => {
  expect(readValues(createTimeSeries('pf', EVALUATIONS, 'mmHg', 200))).toEqual([300, 400]);
  expect(createTimeSeries('pf', [EVALUATIONS[1]], 'mmHg', 200)).toBeNull();
});

test('centres samples that share one time', () => {
  const series = createTimeSeries('pH', [EVALUATIONS[0], EVALUATIONS[0]], 'mmHg', 200);
  expect(series.points.map(({ x }) => x)).toEqual([100, 100]);
});
