import type { GasExchangeStep } from '../../types/bloodGas';
import type { GasView } from '../../types/wording';
import { calculateAlveolarPo2 } from '../bloodGas/formulas';
import { NORMAL_RANGES } from '../bloodGas/thresholds';
import { t } from '../i18n';
import { createFrame } from './axes';
import { createGasExchangeGeometry } from './gasExchangeGeometry';
import { ALVEOLAR_MARKER_RADIUS, createGasExchangeLabels } from './gasExchangeLabels';
import { createBox } from './geometry';
import { drawLabels } from './labels';
import { drawMarkers } from './markers';
import { drawCircle, drawLines, drawPolygons, drawSvg, type PlotOptions } from './svg';

export interface GasExchangeData {
  view: GasView;
  step: GasExchangeStep;
  /** Earlier samples at the FiO2 and barometric pressure of `view`, in time order. */
  earlierSamples?: { pao2MmHg: number; paco2MmHg: number; rowNumber: number }[];
}

const PACO2_DOMAIN = { min: 10, max: 75 };

/** Plots PaCO2 against PaO2. The horizontal distance to the alveolar line is the A–a gradient. */
export function buildGasExchangeSvg(data: GasExchangeData, options: PlotOptions): string {
  const { view, step, earlierSamples = [] } = data;
  const { palette } = options;
  const frame = createGasExchangeFrame(data, options);
  const geometry = createGasExchangeGeometry(view.input, step, frame);
  const { alveolarLine, alveolarPoint, isoGradientLine, hypoxaemiaLine, gradientLine } = geometry;

  const markers = drawMarkers(
    [...earlierSamples.map(item => frame.getPoint(item.pao2MmHg, item.paco2MmHg)), geometry.sample],
    palette,
    earlierSamples.map(item => item.rowNumber),
  );
  const alveolarDiameter = 2 * ALVEOLAR_MARKER_RADIUS;
  const obstacles = {
    bounds: frame.bounds,
    markers: [...markers.boxes, createBox(gradientLine[1], [alveolarDiameter, alveolarDiameter])],
    lines: [alveolarLine, isoGradientLine, hypoxaemiaLine, gradientLine],
    areas: [],
  };
  const labels = createGasExchangeLabels(view, step, geometry, frame.bounds, palette);
  const sampleStroke = { stroke: palette.text, 'stroke-width': 1.25 };

  return drawSvg(options, [
    drawPolygons([geometry.impossibleZone], { fill: palette.surfaceVariant, 'fill-opacity': 0.8 }),
    frame.x.markup,
    frame.y.markup,
    drawPolygons([geometry.normalBand], { fill: palette.normal, 'fill-opacity': 0.16 }),
    drawLines([alveolarLine], { stroke: palette.normal, 'stroke-width': 1.25 }),
    drawLines([hypoxaemiaLine], { stroke: palette.acidosis, 'stroke-dasharray': '2 3' }),
    drawLines([isoGradientLine], {
      stroke: palette.warning,
      'stroke-width': 1.5,
      'stroke-dasharray': '5 4',
    }),
    drawLines([gradientLine], sampleStroke),
    drawLabels(labels, obstacles, palette),
    alveolarPoint
      ? drawCircle(alveolarPoint, ALVEOLAR_MARKER_RADIUS, {
          fill: palette.surface,
          ...sampleStroke,
        })
      : '',
    markers.markup,
  ]);
}

/** The PaO2 axis reaches the bottom end of the alveolar line, so it scales with the FiO2. */
function createGasExchangeFrame(
  { view: { input, unit }, step, earlierSamples = [] }: GasExchangeData,
  options: PlotOptions,
) {
  const maxAlveolarPo2 = calculateAlveolarPo2({ ...input, paco2MmHg: PACO2_DOMAIN.min });
  return createFrame(
    {
      title: t('readouts.pao2'),
      domain: {
        min: step.isOnOxygen ? 0 : 20,
        max: Math.max(maxAlveolarPo2, NORMAL_RANGES.pao2.min),
      },
      values: [step.pao2MmHg, step.alveolarPo2, ...earlierSamples.map(item => item.pao2MmHg)],
      unit,
      tickSpacing: 46,
    },
    {
      title: t('readouts.paco2'),
      domain: PACO2_DOMAIN,
      values: [input.paco2MmHg, ...earlierSamples.map(item => item.paco2MmHg)],
      unit,
    },
    options,
  );
}
