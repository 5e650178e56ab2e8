import type { Box, Point } from '../../types/plots';
import type { Palette } from '../theme';
import {
  createBox,
  getDirection,
  getDistance,
  getNormal,
  interpolatePoint,
  movePoint,
} from './geometry';
import { drawCircle, drawDots, drawLines, drawPolygons, drawText } from './svg';

export const CURRENT_MARKER_RADIUS = 11;
const NUMBERED_MARKER_RADIUS = 8.5;
const DOT_RADIUS = 3;
const FADED_RADIUS = 2;

/** A longer series is not numbered, and all but its latest samples fade so that it stays legible. */
export const MAX_NUMBERED_SAMPLES = 12;
const UNFADED_SAMPLE_COUNT = 6;

interface Markers {
  markup: string;
  /** The areas that labels must leave free. */
  boxes: Box[];
}

function getFadedCount(points: Point[]): number {
  return points.length > MAX_NUMBERED_SAMPLES ? points.length - UNFADED_SAMPLE_COUNT : 0;
}

/**
 * Draws a solid marker for the last of `points`, which are in time order. An earlier point shows
 * its number if that overlaps no other marker, and is a dot otherwise. `numbers` default to 1, 2, …
 */
export function drawMarkers(points: Point[], palette: Palette, numbers: number[] = []): Markers {
  const fadedCount = getFadedCount(points);
  const outline = { fill: palette.surface, stroke: palette.text, 'stroke-width': 1.25 };

  const markers = points.map((point, index) => {
    if (index === points.length - 1) {
      const markup =
        drawCircle(point, CURRENT_MARKER_RADIUS, { fill: palette.text, 'fill-opacity': 0.16 }) +
        drawCircle(point, 6.5, { fill: palette.text, stroke: palette.surface, 'stroke-width': 2 });
      return { point, radius: CURRENT_MARKER_RADIUS, markup };
    }
    if (index < fadedCount) {
      return { point, radius: FADED_RADIUS, markup: '' };
    }

    const label = String(numbers[index] ?? index + 1);
    if (fadedCount > 0 || label.length > 2 || hasNeighbour(point, points)) {
      return { point, radius: DOT_RADIUS, markup: drawCircle(point, DOT_RADIUS, outline) };
    }
    const markup =
      drawCircle(point, NUMBERED_MARKER_RADIUS, outline) +
      drawText(label, point, { color: palette.text, isBold: true, fontSize: 10 });
    return { point, radius: NUMBERED_MARKER_RADIUS, markup };
  });

  const fadedDots = drawDots(points.slice(0, fadedCount), FADED_RADIUS, {
    fill: palette.textSecondary,
    'fill-opacity': 0.6,
  });
  return {
    markup: fadedDots + markers.map(marker => marker.markup).join(''),
    boxes: markers.map(({ point, radius }) => createBox(point, [2 * radius, 2 * radius])),
  };
}

function hasNeighbour(point: Point, points: Point[]): boolean {
  return points.some(
    other => other !== point && getDistance(point, other) < 2 * NUMBERED_MARKER_RADIUS,
  );
}

/** Joins `points` in order, with an arrowhead on each recent segment that has room for one. */
export function drawTrendLine(points: Point[], palette: Palette): string {
  const fadedCount = getFadedCount(points);
  const recentPoints = points.slice(fadedCount);
  const arrowheads = recentPoints.map((end, index) => {
    const start = recentPoints[index - 1];
    return start && getDistance(start, end) > 30 ? createArrowhead(start, end) : [];
  });

  const line = { stroke: palette.text, 'stroke-linejoin': 'round' };
  return [
    drawLines([points.slice(0, fadedCount + 1)], { ...line, 'stroke-opacity': 0.22 }),
    drawLines([recentPoints], { ...line, 'stroke-width': 1.5 }),
    drawPolygons(arrowheads, { fill: palette.text }),
  ].join('');
}

function createArrowhead(start: Point, end: Point): Point[] {
  const direction = getDirection(start, end);
  const tip = movePoint(interpolatePoint(start, end, 0.5), direction, 3.5);
  const base = movePoint(tip, direction, -7);
  return [tip, ...[3.5, -3.5].map(offset => movePoint(base, getNormal(direction), offset))];
}
