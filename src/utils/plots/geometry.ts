import type { Box, Point, Size } from '../../types/plots';

export function createBox([x, y]: Point, [width, height]: Size): Box {
  return [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
}

export function isOverlapping(a: Box, b: Box): boolean {
  return a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];
}

export function isInside(inner: Box, outer: Box): boolean {
  return (
    inner[0] >= outer[0] && inner[1] >= outer[1] && inner[2] <= outer[2] && inner[3] <= outer[3]
  );
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(b[0] - a[0], b[1] - a[1]);
}

/** Returns the unit vector from `start` towards `end`. */
export function getDirection(start: Point, end: Point): Point {
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
  return [Math.cos(angle), Math.sin(angle)];
}

/** Rotates `direction` a quarter turn clockwise on the screen. */
export function getNormal([x, y]: Point): Point {
  return [-y, x];
}

export function movePoint(point: Point, direction: Point, distance: number): Point {
  return [point[0] + direction[0] * distance, point[1] + direction[1] * distance];
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return movePoint(start, [end[0] - start[0], end[1] - start[1]], fraction);
}
