import { polygonContains } from 'd3-polygon';
import { evaluateBloodGas } from '../../../src/utils/bloodGas/evaluateBloodGas';
import { NOMOGRAM_BANDS } from '../../../src/utils/plots/nomogramBands';
import { assertProperty, inputArbitrary } from '../../support/gases';

/** Whether a gas lies short of the outer end of its disorder's bands. */
const IS_IN_EXTENT = {
  metabolicAcidosis: (_, hco3) => hco3 > 2,
  metabolicAlkalosis: (_, hco3) => hco3 < 56,
  respiratoryAcidosis: paco2 => paco2 < 110,
  respiratoryAlkalosis: paco2 => paco2 > 15,
};

const PHASES = {
  acute: ['acute'],
  chronic: ['chronic'],
  acuteOrChronic: ['acute', 'chronic'],
  acuteOnChronic: [],
};

/** The verdict rounds expected PaCO2 by up to 0.5, and HCO3 and its range by up to 0.05 each. */
function listRoundingNeighbours({ pH, paco2MmHg }) {
  const hco3 = 0.0307 * paco2MmHg * 10 ** (pH - 6.1);
  return [-0.6, 0, 0.6].flatMap(paco2Offset =>
    [-0.15, 0, 0.15].map(hco3Offset => {
      const paco2 = paco2MmHg + paco2Offset;
      return [6.1 + Math.log10((hco3 + hco3Offset) / (0.0307 * paco2)), paco2];
    }),
  );
}

test('a gas with appropriate compensation lies in the band of its disorder', () => {
  const compensatedArbitrary = inputArbitrary.filter(input => {
    const { compensation, disorders, hco3Calc } = evaluateBloodGas(input);
    return compensation === 'appropriate' && IS_IN_EXTENT[disorders[0]](input.paco2MmHg, hco3Calc);
  });
  const checkedBands = new Set();

  assertProperty([compensatedArbitrary], input => {
    const { disorders, chronicity } = evaluateBloodGas(input);
    for (const phase of PHASES[chronicity] ?? ['metabolic']) {
      const band = NOMOGRAM_BANDS.find(
        item => item.disorder === disorders[0] && item.phase === phase,
      );
      checkedBands.add(band);
      expect(
        listRoundingNeighbours(input).some(point => polygonContains(band.outline, point)),
      ).toBe(true);
    }
  });
  expect(checkedBands.size).toBe(6);
});
