import { polygonContains } from 'd3-polygon';
import type { GasExchangeStep } from '../../types/bloodGas';
import type { Box, Point } from '../../types/plots';
import type { GasView } from '../../types/wording';
import { t } from '../i18n';
import type { Palette } from '../theme';
import { formatPressure } from '../units';
import { formatInput } from '../wording/readouts';
import type { GasExchangeGeometry } from './gasExchangeGeometry';
import { getDirection, getDistance, getNormal, interpolatePoint, movePoint } from './geometry';
import { createPlacer, LABEL_GAPS, type Label, type Placement } from './labels';
import { CURRENT_MARKER_RADIUS } from './markers';

export const ALVEOLAR_MARKER_RADIUS = 3.5;

const UP: Point = [0, -1];
const DOWN: Point = [0, 1];
const LEFT: Point = [-1, 0];
const RIGHT: Point = [1, 0];
const UP_RIGHT: Point = [0.92, -0.38];
const UP_LEFT: Point = [-0.71, -0.71];
const DOWN_RIGHT: Point = [0.71, 0.71];
const DOWN_LEFT: Point = [-0.92, 0.38];

/** Positions along a line, in order of preference. */
const LINE_FRACTIONS = [0.3, 0.4, 0.2, 0.5, 0.6, 0.7, 0.8, 0.15, 0.85];

/** The distance from a line to the centre of a label that runs along it. */
const PARALLEL_OFFSET = 9;

export function createGasExchangeLabels(
  view: GasView,
  step: GasExchangeStep,
  geometry: GasExchangeGeometry,
  bounds: Box,
  palette: Palette,
): Label[] {
  const { unit } = view;
  const gradient = [t('plots.gradient', { value: formatPressure(step.aaGradient, unit) })];
  const alveolar = [t('plots.alveolar', { value: formatPressure(step.alveolarPo2, unit) })];
  const band = [t(step.isOnOxygen ? 'plots.normalPf' : 'plots.normalAa')];
  const hypoxaemia = [t('findings.hypoxaemia')];
  const impossible = [
    t('plots.impossible'),
    t('plots.atFio2', { fio2: formatInput('fio2', view) }),
  ];

  return [
    {
      lines: gradient,
      color: palette.text,
      isBold: true,
      placements: placeGradientLabel(gradient, geometry),
    },
    {
      lines: alveolar,
      color: palette.textSecondary,
      isBold: false,
      placements: geometry.alveolarPoint
        ? placeAround(alveolar, geometry.alveolarPoint, [
            UP_RIGHT,
            RIGHT,
            UP,
            DOWN,
            DOWN_LEFT,
            UP_LEFT,
            DOWN_RIGHT,
            LEFT,
          ])
        : [],
    },
    {
      lines: band,
      color: palette.normal,
      isBold: true,
      placements: step.isOnOxygen
        ? placeOxygenBandLabel(band, geometry)
        : placeAirBandLabel(geometry),
    },
    {
      lines: hypoxaemia,
      color: palette.acidosis,
      isBold: false,
      placements: placeHypoxaemiaLabel(hypoxaemia, geometry),
    },
    {
      lines: impossible,
      color: palette.textSecondary,
      isBold: false,
      placements: placeImpossibleLabel(geometry, bounds),
      isOptional: true,
    },
  ];
}

/** Offers placements around `center`, first clear of a small marker and then of a large one. */
function placeAround(lines: string[], center: Point, directions: Point[]): Placement[] {
  const placeLabel = createPlacer(lines);
  return LABEL_GAPS.flatMap(gap =>
    directions.flatMap(direction =>
      [ALVEOLAR_MARKER_RADIUS + 1, CURRENT_MARKER_RADIUS + 1].map(radius =>
        placeLabel(movePoint(center, direction, radius), direction, gap),
      ),
    ),
  );
}

/** Offers rotated placements along a line, `offset` pixels below it as the text reads. */
function placeAlong([start, end]: Point[], offset: number): Placement[] {
  if (!start || !end) return [];
  const direction = getDirection(start, end);
  return LINE_FRACTIONS.map(fraction => ({
    center: movePoint(interpolatePoint(start, end, fraction), getNormal(direction), offset),
    direction,
  }));
}

function placeGradientLabel(lines: string[], { gradientLine, sample }: GasExchangeGeometry) {
  const placeLabel = createPlacer(lines);
  const midpoint = interpolatePoint(...gradientLine, 0.5);
  return [
    placeLabel(midpoint, UP),
    placeLabel(midpoint, DOWN),
    ...placeAround(lines, sample, [
      LEFT,
      DOWN_LEFT,
      DOWN,
      UP,
      RIGHT,
      UP_RIGHT,
      DOWN_RIGHT,
      UP_LEFT,
    ]),
  ];
}

/** The band on air is a narrow strip. Its label moves outwards where the iso-gradient line is in it. */
function placeAirBandLabel({ alveolarLine }: GasExchangeGeometry): Placement[] {
  return [0, 5, 10, 15, 20, 25].flatMap(shift => placeAlong(alveolarLine, PARALLEL_OFFSET + shift));
}

/** The band on oxygen is widest at its base, and its left edge is the P/F 400 line. */
function placeOxygenBandLabel(lines: string[], { normalBand }: GasExchangeGeometry): Placement[] {
  if (normalBand.length === 0) return [];
  const placeLabel = createPlacer(lines);
  const left = Math.min(...normalBand.map(([x]) => x));
  const bottom: Point = [left, Math.max(...normalBand.map(([, y]) => y))];
  const top: Point = [left, Math.min(...normalBand.map(([, y]) => y))];
  return [
    placeLabel(movePoint(bottom, UP, 11), RIGHT),
    placeLabel(interpolatePoint(bottom, top, 0.7), RIGHT),
    ...(getDistance(bottom, top) > 100 ? placeAlong([bottom, top], PARALLEL_OFFSET) : []),
  ];
}

function placeHypoxaemiaLabel(lines: string[], { hypoxaemiaLine }: GasExchangeGeometry) {
  const placeLabel = createPlacer(lines);
  return [
    ...[0.06, 0.94, ...LINE_FRACTIONS].map(fraction =>
      placeLabel(interpolatePoint(...hypoxaemiaLine, fraction), LEFT),
    ),
    ...placeAlong(hypoxaemiaLine, -PARALLEL_OFFSET),
  ];
}

function placeImpossibleLabel({ impossibleZone }: GasExchangeGeometry, [, top, right]: Box) {
  const centers: Point[] = [
    [right - 60, top + 36],
    [right - 42, top + 18],
    [right - 48, top + 72],
    [right - 110, top + 36],
  ];
  return centers
    .filter(center => impossibleZone.length > 0 && polygonContains(impossibleZone, center))
    .map(center => ({ center }));
}
