import { polygonArea, polygonContains } from 'd3-polygon';
import type { Point } from '../../types/plots';
import { isAcidosis } from '../bloodGas/disorders';
import { t } from '../i18n';
import type { Palette } from '../theme';
import type { Frame } from './axes';
import {
  createBox,
  getDirection,
  getDistance,
  getNormal,
  interpolatePoint,
  isInside,
  movePoint,
} from './geometry';
import { createPlacer, LABEL_GAPS, type Label, type Placement } from './labels';
import type { NomogramBand } from './nomogramBands';

/** A band with its outline in pixels. */
export type ProjectedBand = NomogramBand & { polygon: Point[] };

interface Edge {
  midpoint: Point;
  outward: Point;
}

const LABEL_COLORS = {
  metabolicAcidosis: 'acidosis',
  respiratoryAcidosis: 'warning',
  metabolicAlkalosis: 'alkalosis',
  respiratoryAlkalosis: 'primary',
} as const;

/** The angles of a leader line from the outward normal of its band, in degrees. */
const LEADER_ANGLES = [0, 30, -30, 60, -60, 90, -90];

function getNameParts({ disorder, phase }: ProjectedBand, form: 'bands' | 'shortBands'): string[] {
  return [
    t(`plots.${form}.${phase}`),
    t(`plots.${form}.${isAcidosis(disorder) ? 'acidosis' : 'alkalosis'}`),
  ];
}

export function createBandLabel(
  band: ProjectedBand,
  bands: ProjectedBand[],
  frame: Frame,
  palette: Palette,
): Label {
  const lines = getNameParts(band, 'bands');
  return {
    lines,
    color: palette[LABEL_COLORS[band.disorder]],
    isBold: true,
    placements: generatePlacements(lines, band, bands, frame),
    isOptional: true,
  };
}

/**
 * Yields placements beside the band, then on a leader line, then beside the band in a short
 * form. An edge inside another band is skipped, since a label there could name either.
 */
function* generatePlacements(
  lines: string[],
  band: ProjectedBand,
  bands: ProjectedBand[],
  frame: Frame,
): Generator<Placement> {
  const edges = listVisibleEdges(band, frame);
  const isExposed = ({ midpoint }: Edge) =>
    !bands.some(other => other !== band && polygonContains(other.polygon, midpoint));

  const exposedEdges: Edge[] = [];
  const placeLabel = createPlacer(lines);
  for (const edge of edges) {
    if (!isExposed(edge)) continue;
    exposedEdges.push(edge);
    yield placeLabel(edge.midpoint, edge.outward);
  }

  for (const { midpoint, outward } of exposedEdges.slice(0, 1)) {
    for (const gap of LABEL_GAPS.slice(1)) {
      for (const degrees of LEADER_ANGLES) {
        const angle = Math.atan2(outward[1], outward[0]) + (degrees * Math.PI) / 180;
        yield placeLabel(movePoint(midpoint, outward, -3), [Math.cos(angle), Math.sin(angle)], gap);
      }
    }
  }

  const shortLines = [getNameParts(band, 'shortBands').join(' ')];
  const placeShortLabel = createPlacer(shortLines);
  for (const { midpoint, outward } of exposedEdges) {
    yield { ...placeShortLabel(midpoint, outward), lines: shortLines };
  }
}

function isFacing({ midpoint, outward }: Edge, target: Point): boolean {
  const [x, y] = getDirection(midpoint, target);
  return x * outward[0] + y * outward[1] > 0;
}

/**
 * Lists the segments of the band's outline that are inside the frame, the preferred one first. A
 * respiratory band offers only the side that faces away from its acute or chronic twin.
 */
function listVisibleEdges({ polygon, phase, labelPosition }: ProjectedBand, frame: Frame): Edge[] {
  const preferredCenter = frame.getPoint(...labelPosition);
  const outline = polygonArea(polygon) > 0 ? polygon : [...polygon].reverse();
  return outline
    .slice(1)
    .map((end, index) => {
      const start = outline[index] ?? end;
      const midpoint = interpolatePoint(start, end, 0.5);
      const outward = getNormal(getDirection(start, end));
      return { midpoint, outward, distance: getDistance(midpoint, preferredCenter) };
    })
    .filter(({ midpoint }) => isInside(createBox(midpoint, [0, 0]), frame.bounds))
    .filter(edge => phase === 'metabolic' || isFacing(edge, preferredCenter))
    .sort((a, b) => a.distance - b.distance);
}
