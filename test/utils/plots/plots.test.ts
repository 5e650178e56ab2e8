import fc from 'fast-check';
import { buildGamblegramSvg } from '../../../src/utils/plots/buildGamblegramSvg';
import { buildGasExchangeSvg } from '../../../src/utils/plots/buildGasExchangeSvg';
import { buildNomogramSvg } from '../../../src/utils/plots/buildNomogramSvg';
import { LIGHT_PALETTE as palette } from '../../../src/utils/theme';
import {
  assertProperty,
  createView,
  inputArbitrary,
  MMHG_PER_KPA,
  parseGas,
  unitArbitrary,
} from '../../support/gases';
import {
  findElements,
  findLabels,
  findMarkers,
  isOverlapping,
  readAxis,
} from '../../support/svgGeometry';

const RUN_COUNT = 200;

/** The plot widths on screens of 320, 390 and 1280 points. */
const widthArbitrary = fc.constantFrom(262, 332, 506);

function convertPressure(mmHg, unit) {
  return unit === 'kPa' ? mmHg / MMHG_PER_KPA : mmHg;
}

/** Lists every label that covers a label or a marker, and everything that crosses an edge. */
function findCollisions(svg, { width, height }) {
  const labels = findLabels(svg.replace(/<text [^>]*font-size="10".*?<\/text>/g, '')); // Marker numbers
  const shapes = [...labels, ...findMarkers(svg)];
  const isOutside = ([x, y]) => !(x >= 0 && x <= width && y >= 0 && y <= height);
  return [
    ...shapes.filter(({ corners }) => corners.some(isOutside)).map(({ text }) => `${text} / edge`),
    ...labels.flatMap((label, index) =>
      shapes
        .slice(index + 1)
        .filter(other => isOverlapping(label, other))
        .map(other => `${label.text} / ${other.text}`),
    ),
  ];
}

function listTexts(svg) {
  return findElements(svg, 'text').map(({ text }) => text);
}

describe('nomogram', () => {
  test('holds every sample at its values, with no collision', () => {
    const samplesArbitrary = fc.array(inputArbitrary, { minLength: 1, maxLength: 4 });
    assertProperty(
      [samplesArbitrary, unitArbitrary, widthArbitrary, fc.constantFrom('full', 'fitted')],
      (samples, unit, width, extent) => {
        const options = { width, height: extent === 'full' ? 324 : 260, palette };
        const svg = buildNomogramSvg({ samples, unit, extent }, options);
        expect(findCollisions(svg, options)).toEqual([]);

        const markers = findMarkers(svg);
        samples.forEach(({ pH, paco2MmHg }, index) => {
          expect(readAxis(svg, 'x', markers[index].cx)).toBeCloseTo(pH, 2);
          expect(readAxis(svg, 'y', markers[index].cy)).toBeCloseTo(
            convertPressure(paco2MmHg, unit),
            1,
          );
        });
      },
      RUN_COUNT,
    );
  });

  test.each(['mmHg', 'kPa'])('labels all six bands in %s, and numbers earlier samples', unit => {
    const samples = ['7.02/15', '7.14/20', '7.25/28'].map(parseGas);
    const text = listTexts(
      buildNomogramSvg({ samples, unit, extent: 'full' }, { width: 332, height: 324, palette }),
    ).join(' ');
    for (const band of ['Metabolic', 'Acute resp.', 'Chronic resp.']) {
      expect(text).toContain(`${band} acidosis`);
      expect(text).toContain(`${band} alkalosis`);
    }
    expect(text).toMatch(/ 1 2$/);
  });
});

describe('gas exchange', () => {
  const buildSvg = (view, options) =>
    buildGasExchangeSvg({ view, step: view.result.steps.gasExchange }, options);

  test('holds the sample and its A–a label, with no collision and no negative axis', () => {
    const arbitraries = [
      inputArbitrary.filter(input => input.pao2MmHg !== null),
      unitArbitrary,
      widthArbitrary,
    ];
    assertProperty(
      arbitraries,
      (input, unit, width) => {
        const options = { width, height: 244, palette };
        const svg = buildSvg(createView(input, unit), options);
        expect(findCollisions(svg, options)).toEqual([]);
        expect(svg).not.toMatch(/NaN|>−[\d.]+</);
        expect(svg).toMatch(/>A–a /);

        const { cx, cy } = findMarkers(svg).at(-1);
        expect(readAxis(svg, 'x', cx)).toBeCloseTo(convertPressure(input.pao2MmHg, unit), 1);
        expect(readAxis(svg, 'y', cy)).toBeCloseTo(convertPressure(input.paco2MmHg, unit), 1);
      },
      RUN_COUNT,
    );
  });

  test.each([
    // On air at age 44 the band is 15 wide. PAO2 is 49.73 at the top of the plot, PaCO2 80.
    ['7.40/40/90', 'Normal A–a', 34.73],
    // On FiO2 0.5 it starts at P/F 400.
    ['7.40/40/90/0.5', 'Normal P/F', 200],
  ])('the band for %s is "%s" from PaO2 %d', (gas, label, minPao2) => {
    const svg = buildSvg(createView({ ...parseGas(gas), ageYears: 44 }), {
      width: 332,
      height: 244,
      palette,
    });
    const band = findElements(svg, 'path').find(({ fill }) => fill === palette.normal);
    const left = Math.min(...[...band.d.matchAll(/[ML]([\d.]+)/g)].map(([, x]) => Number(x)));
    expect(readAxis(svg, 'x', left)).toBeCloseTo(minPao2, 1);
    expect(listTexts(svg)).toContain(label);
  });
});

test('the gamblegram is to scale, with equal columns and every segment labelled', () => {
  const arbitraries = [
    inputArbitrary.filter(input => input.naMmol && input.clMmol),
    widthArbitrary,
  ];
  assertProperty(
    arbitraries,
    (input, width) => {
      const options = { width, height: 270, palette };
      const view = createView(input);
      const svg = buildGamblegramSvg({ view, step: view.result.steps.anionGap }, options);
      expect(findCollisions(svg, options)).toEqual([]);
      for (const name of ['Na⁺', 'Cl⁻', 'HCO₃⁻', 'Gap']) expect(svg).toContain(`>${name}`);

      const [na, cl, hco3, gap] = findElements(svg, 'rect');
      const measuredAnions = input.clMmol + view.result.hco3Calc;
      expect(readAxis(svg, 'y', na.y + na.height)).toBeCloseTo(0, 0);
      expect(readAxis(svg, 'y', na.y)).toBeCloseTo(input.naMmol, 0);
      expect(readAxis(svg, 'y', hco3.y)).toBeCloseTo(measuredAnions, 0);
      expect(readAxis(svg, 'y', gap.y)).toBeCloseTo(Math.max(input.naMmol, measuredAnions), 0);
      expect(gap.x).toBe(measuredAnions > input.naMmol ? na.x : cl.x);
    },
    RUN_COUNT,
  );
});
