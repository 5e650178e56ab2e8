import { clipPolygon, clipPolyline } from 'lineclip';
import type { Box } from '../../types/plots';
import type { Measurements, PressureUnit } from '../../types/records';
import { BASELINE, NORMAL_RANGES } from '../bloodGas/thresholds';
import { t } from '../i18n';
import { estimateTextWidth } from '../textMetrics';
import { BAND_OPACITY, type Palette } from '../theme';
import { createFrame, type Frame } from './axes';
import { createBox, isInside, isOverlapping } from './geometry';
import { drawLabels } from './labels';
import { drawMarkers, drawTrendLine } from './markers';
import { NOMOGRAM_BANDS } from './nomogramBands';
import { createBandLabel, type ProjectedBand } from './nomogramLabels';
import {
  drawBox,
  drawLines,
  drawPolygons,
  drawSvg,
  drawText,
  FONT_SIZE,
  type PlotOptions,
} from './svg';

export interface NomogramData {
  /** In time order. The last one is the current sample. */
  samples: Pick<Measurements, 'pH' | 'paco2MmHg'>[];
  unit: PressureUnit;
  /** `full` shows every band; `fitted` zooms in on the samples and the normal zone. */
  extent: keyof typeof DOMAINS;
}

const DOMAINS = {
  full: { pH: { min: 6.9, max: 7.8 }, paco2: { min: 0, max: 100 } },
  fitted: { pH: { min: 7.1, max: 7.6 }, paco2: { min: 10, max: 70 } },
};

/** Plots PaCO2 against pH, over the six compensation bands and the normal zone. */
export function buildNomogramSvg({ samples, unit, extent }: NomogramData, options: PlotOptions) {
  const { palette } = options;
  const frame = createFrame(
    {
      title: t('readouts.pH'),
      domain: DOMAINS[extent].pH,
      values: samples.map(sample => sample.pH),
      domainStep: 0.1,
      tickDecimals: 1,
    },
    {
      title: t('readouts.paco2'),
      domain: DOMAINS[extent].paco2,
      values: samples.map(sample => sample.paco2MmHg),
      unit,
    },
    options,
  );

  const points = samples.map(sample => frame.getPoint(sample.pH, sample.paco2MmHg));
  const markers = drawMarkers(points, palette);
  const normalZone = drawNormalZone(frame, markers.boxes, palette);
  const bands = NOMOGRAM_BANDS.map(band => ({
    ...band,
    polygon: band.outline.map(gas => frame.getPoint(...gas)),
  }));
  const labels = bands.map(band => createBandLabel(band, bands, frame, palette));
  const obstacles = {
    bounds: frame.bounds,
    markers: [...markers.boxes, normalZone.box],
    lines: [points],
    areas: bands.map(band => band.polygon),
  };

  return drawSvg(options, [
    frame.x.markup,
    frame.y.markup,
    ...bands.map(band => drawBand(band, frame.bounds, palette)),
    normalZone.markup,
    drawLabels(labels, obstacles, palette),
    drawTrendLine(points, palette),
    markers.markup,
  ]);
}

function drawBand({ disorder, phase, polygon }: ProjectedBand, bounds: Box, palette: Palette) {
  const color = palette.bands[disorder];
  const fill = { fill: color, 'fill-opacity': BAND_OPACITY[phase] };
  return (
    drawPolygons([clipPolygon(polygon, bounds)], fill) +
    drawLines(clipPolyline(polygon, bounds), { stroke: color, 'stroke-opacity': 0.7 })
  );
}

function drawNormalZone(frame: Frame, markerBoxes: Box[], palette: Palette) {
  const { pH, paco2 } = NORMAL_RANGES;
  const box: Box = [...frame.getPoint(pH.min, paco2.max), ...frame.getPoint(pH.max, paco2.min)];
  const center = frame.getPoint(BASELINE.pH, BASELINE.paco2);
  const label = [t('plots.normal'), t('plots.normalInitial')].find(text => {
    const textBox = createBox(center, [estimateTextWidth(text, FONT_SIZE) + 2, FONT_SIZE]);
    return isInside(textBox, box) && !markerBoxes.some(other => isOverlapping(textBox, other));
  });

  const markup =
    drawBox(box, { rx: 4, fill: palette.normalContainer, stroke: palette.normal }) +
    (label ? drawText(label, center, { color: palette.normal, isBold: true }) : '');
  return { box, markup };
}
