import { create } from 'fontkit';
import { readFileSync } from 'node:fs';

const FONTS = Object.fromEntries(
  ['Inter-Regular', 'Inter-SemiBold'].map(name => [
    name,
    create(readFileSync(`assets/fonts/${name}.ttf`)),
  ]),
);
const widthCache = new Map();

/** Measures with the font file itself, independently of the estimates that the plots use. */
export function measureText(text, fontName, fontSize) {
  const font = FONTS[fontName];
  const key = `${fontName}/${text}`;
  if (!widthCache.has(key)) widthCache.set(key, font.layout(text).advanceWidth / font.unitsPerEm);
  return widthCache.get(key) * fontSize;
}

export function findElements(svg, tag) {
  return [...svg.matchAll(new RegExp(`<${tag} ([^>]*)>([^<]*)`, 'g'))].map(
    ([, attributes, text]) => {
      const entries = [...attributes.matchAll(/([\w-]+)="([^"]*)"/g)].map(([, name, value]) => [
        name,
        isNaN(value) ? value : Number(value),
      ]);
      return { ...Object.fromEntries(entries), text };
    },
  );
}

function createRectangle(left, top, right, bottom) {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

/** Returns each text with the corners of its ink, from cap height to descender. */
export function findLabels(svg) {
  return findElements(svg, 'text').map(({ text, x, y, transform, ...attributes }) => {
    const fontSize = attributes['font-size'];
    const width = measureText(text, attributes['font-family'], fontSize);
    const left = x - width * { start: 0, middle: 0.5, end: 1 }[attributes['text-anchor']];
    const [degrees, originX, originY] = transform?.match(/-?[\d.]+/g).map(Number) ?? [0, 0, 0];
    const [sin, cos] = [Math.sin, Math.cos].map(getRatio => getRatio((degrees * Math.PI) / 180));

    const corners = createRectangle(left, y - 0.73 * fontSize, left + width, y + 0.15 * fontSize)
      .map(([cornerX, cornerY]) => [cornerX - originX, cornerY - originY])
      .map(([dx, dy]) => [originX + dx * cos - dy * sin, originY + dx * sin + dy * cos]);
    return { text, corners };
  });
}

/** Returns the opaque circles, which leaves out the halo of the current sample. */
export function findMarkers(svg) {
  return findElements(svg, 'circle')
    .filter(circle => !(circle['fill-opacity'] < 0.5))
    .map(({ cx, cy, r }) => ({
      text: 'marker',
      cx,
      cy,
      corners: createRectangle(cx - r, cy - r, cx + r, cy + r),
    }));
}

/** The separating axis test for two rectangles. */
export function isOverlapping(a, b) {
  return [a, b].every(({ corners: [origin, ...others] }) =>
    [others[0], others[2]].every(([x, y]) => {
      const projectCorners = ({ corners }) =>
        corners.map(corner => corner[0] * (x - origin[0]) + corner[1] * (y - origin[1]));
      const [first, second] = [a, b].map(projectCorners);
      return Math.min(...first) < Math.max(...second) && Math.min(...second) < Math.max(...first);
    }),
  );
}

/** Reads the value at `position` off an axis by its tick labels, as a clinician would. */
export function readAxis(svg, axis, position) {
  const ticks = findElements(svg, 'text').filter(
    element =>
      /^[\d.]+$/.test(element.text) &&
      element['font-family'] === 'Inter-Regular' &&
      element['text-anchor'] === (axis === 'x' ? 'middle' : 'end'),
  );
  const [first, last] = [ticks[0], ticks.at(-1)];
  const baselineOffset = axis === 'y' ? 0.36 * first['font-size'] : 0;
  const fraction = (position + baselineOffset - first[axis]) / (last[axis] - first[axis]);
  return Number(first.text) + fraction * (last.text - first.text);
}
