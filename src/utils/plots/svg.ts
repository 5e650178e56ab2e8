/**
 * Writes the subset of SVG that react-native-svg draws on both platforms: presentation attributes
 * only, explicit baselines, and no ids. SvgXml decodes no entities, so text is never escaped and
 * must never come from the user.
 */

import type { Box, Point } from '../../types/plots';
import { FONTS, type Palette } from '../theme';

export interface PlotOptions {
  width: number;
  height: number;
  palette: Palette;
}

type Attributes = Record<string, string | number | undefined>;

export interface TextStyle {
  color: string;
  anchor?: 'start' | 'middle' | 'end';
  isBold?: boolean;
  fontSize?: number;
  /** Clockwise, in degrees. */
  angle?: number;
}

export const FONT_SIZE = 11;
export const LINE_HEIGHT = 13;

/** Half the cap height of Inter, in em: the offset from a line's centre to its baseline. */
const BASELINE_OFFSET = 0.36;

function formatValue(value: string | number): string | number {
  return typeof value === 'number' ? Math.round(value * 100) / 100 : value;
}

function drawElement(name: string, attributes: Attributes, content = ''): string {
  let markup = `<${name}`;
  for (const [key, value] of Object.entries(attributes)) {
    if (value !== undefined) markup += ` ${key}="${formatValue(value)}"`;
  }
  return content ? `${markup}>${content}</${name}>` : `${markup}/>`;
}

export function drawSvg({ width, height }: PlotOptions, layers: string[]): string {
  return drawElement('svg', { width, height, viewBox: `0 0 ${width} ${height}` }, layers.join(''));
}

function formatPath(points: Point[]): string {
  return `M${points.map(point => point.map(formatValue).join(' ')).join('L')}`;
}

/** Draws all `polylines` as one element, since each element is a native view. */
export function drawLines(polylines: Point[][], attributes: Attributes): string {
  const d = polylines
    .filter(points => points.length > 1)
    .map(formatPath)
    .join('');
  return d && drawElement('path', { d, fill: 'none', ...attributes });
}

export function drawPolygons(polygons: Point[][], attributes: Attributes): string {
  const d = polygons
    .filter(points => points.length > 2)
    .map(points => `${formatPath(points)}Z`)
    .join('');
  return d && drawElement('path', { d, ...attributes });
}

export function drawCircle([cx, cy]: Point, r: number, attributes: Attributes): string {
  return drawElement('circle', { cx, cy, r, ...attributes });
}

/** Draws a circle of `radius` at each of `centers`, all as one element. */
export function drawDots(centers: Point[], radius: number, attributes: Attributes): string {
  const arcs = [2, -2].map(factor => `a${radius} ${radius} 0 1 0 ${factor * radius} 0`).join('');
  const d = centers.map(([x, y]) => formatPath([[x - radius, y]]) + arcs).join('');
  return d && drawElement('path', { d, ...attributes });
}

export function drawBox([x, y, right, bottom]: Box, attributes: Attributes): string {
  return drawElement('rect', { x, y, width: right - x, height: bottom - y, ...attributes });
}

/** Draws one line of text, vertically centred on `[x, y]`. */
export function drawText(text: string, [x, y]: Point, style: TextStyle): string {
  const { color, anchor = 'middle', isBold, fontSize = FONT_SIZE, angle } = style;
  const attributes = {
    x,
    y: y + fontSize * BASELINE_OFFSET,
    fill: color,
    'font-family': isBold ? FONTS.semiBold : FONTS.regular,
    'font-size': fontSize,
    'text-anchor': anchor,
    transform: angle ? `rotate(${[angle, x, y].map(formatValue).join(' ')})` : undefined,
  };
  return drawElement('text', attributes, text);
}

/** Draws `lines` as a block, vertically centred on `[x, y]`. */
export function drawTextLines(lines: string[], [x, y]: Point, style: TextStyle): string {
  const firstY = y - ((lines.length - 1) * LINE_HEIGHT) / 2;
  return lines
    .map((line, index) => drawText(line, [x, firstY + index * LINE_HEIGHT], style))
    .join('');
}
