import { polygonContains } from 'd3-polygon';
import { clipPolyline } from 'lineclip';
import type { Box, Point, Size } from '../../types/plots';
import { estimateTextWidth } from '../textMetrics';
import type { Palette } from '../theme';
import { createBox, isInside, isOverlapping, movePoint } from './geometry';
import { drawBox, drawLines, drawTextLines, FONT_SIZE, LINE_HEIGHT } from './svg';

export interface Placement {
  center: Point;
  /** Replaces the label's text with a form that fits this placement. */
  lines?: string[];
  /** The direction of a rotated label's baseline. */
  direction?: Point;
  /** Where the label is not adjacent to its subject, the point that a leader line joins it to. */
  leaderTarget?: Point;
}

export interface Label {
  lines: string[];
  color: string;
  isBold: boolean;
  /** In order of preference. */
  placements: Iterable<Placement>;
  /** An optional label is left out rather than drawn across a line or an area. */
  isOptional?: boolean;
}

export interface Obstacles {
  /** No label leaves `bounds` or touches one of `markers`. */
  bounds: Box;
  markers: Box[];
  /** A label crosses `lines` and `areas` only if it has no other placement. */
  lines: Point[][];
  areas: Point[][];
}

/** The distances between a label and its subject. All but the first get a leader line. */
export const LABEL_GAPS = [2, 16, 32, 48] as const;

const LABEL_PADDING = 2;

function measureLabel(lines: string[]): Size {
  const width = Math.max(...lines.map(line => estimateTextWidth(line, FONT_SIZE)));
  return [width + 2 * LABEL_PADDING, lines.length * LINE_HEIGHT + LABEL_PADDING];
}

/** Returns a function that places `lines` at `gap` pixels from `target`, towards `direction`. */
export function createPlacer(lines: string[]) {
  const [width, height] = measureLabel(lines);
  return (target: Point, direction: Point, gap: number = LABEL_GAPS[0]): Placement => {
    const halfDepth = (Math.abs(direction[0]) * width + Math.abs(direction[1]) * height) / 2;
    return {
      center: movePoint(target, direction, gap + halfDepth),
      leaderTarget: gap > LABEL_GAPS[0] ? target : undefined,
    };
  };
}

/** Draws each label at its first free placement. Earlier labels take priority. */
export function drawLabels(labels: Label[], plotObstacles: Obstacles, palette: Palette): string {
  const obstacles = { ...plotObstacles, lines: [...plotObstacles.lines] };
  const labelBoxes: Box[] = [];

  return labels
    .map(label => {
      const choice = choosePlacement(label, labelBoxes, obstacles);
      if (!choice) return '';

      const { placement, boxes, crossingCount } = choice;
      labelBoxes.push(...boxes);
      if (placement.leaderTarget) obstacles.lines.push([placement.leaderTarget, placement.center]);
      return drawLabel(label, placement, crossingCount > 0, palette);
    })
    .join('');
}

function choosePlacement(label: Label, labelBoxes: Box[], obstacles: Obstacles) {
  const size = measureLabel(label.lines);
  const occupiedBoxes = [...labelBoxes, ...obstacles.markers];
  const isFree = (box: Box) =>
    isInside(box, obstacles.bounds) && !occupiedBoxes.some(other => isOverlapping(box, other));
  let best = null;

  for (const placement of label.placements) {
    const { center, lines, leaderTarget } = placement;
    const boxes = getCoveringBoxes(placement, lines ? measureLabel(lines) : size);
    if (!boxes.every(isFree)) continue;
    if (leaderTarget && isCrossing([leaderTarget, center], labelBoxes)) continue;

    const crossingCount = countCrossings(center, boxes, obstacles);
    if (crossingCount === 0) return { placement, boxes, crossingCount };
    if (!best || crossingCount < best.crossingCount) best = { placement, boxes, crossingCount };
  }
  return label.isOptional ? null : best;
}

function isCrossing(line: Point[], boxes: Box[]): boolean {
  return line.length > 1 && boxes.some(box => clipPolyline(line, box).length > 0);
}

function countCrossings(center: Point, boxes: Box[], { lines, areas }: Obstacles): number {
  const crossedAreas = areas.filter(
    area => isCrossing(area, boxes) || polygonContains(area, center),
  );
  return lines.filter(line => isCrossing(line, boxes)).length + crossedAreas.length;
}

/** Covers a rotated label with a row of small axis-aligned squares. */
function getCoveringBoxes({ center, direction }: Placement, [width, height]: Size): Box[] {
  if (!direction) return [createBox(center, [width, height])];

  const boxCount = Math.ceil(width / 6);
  return Array.from({ length: boxCount }, (_, index) => {
    const offset = (index / (boxCount - 1) - 0.5) * (width - FONT_SIZE / 2);
    return createBox(movePoint(center, direction, offset), [FONT_SIZE, FONT_SIZE]);
  });
}

function drawLabel(label: Label, placement: Placement, isCrossed: boolean, palette: Palette) {
  const { color, isBold } = label;
  const { center, lines = label.lines, direction, leaderTarget } = placement;
  const box = createBox(center, measureLabel(lines));
  const leaderEnd = leaderTarget && clipPolyline([leaderTarget, center], box)[0]?.[0];
  const angle = direction && (Math.atan2(direction[1], direction[0]) * 180) / Math.PI;

  return [
    leaderEnd
      ? drawLines([[leaderTarget, leaderEnd]], { stroke: color, 'stroke-width': 0.75 })
      : '',
    isCrossed && !direction
      ? drawBox(box, { rx: 4, fill: palette.surface, 'fill-opacity': 0.85 })
      : '',
    drawTextLines(lines, center, { color, isBold, angle }),
  ].join('');
}
