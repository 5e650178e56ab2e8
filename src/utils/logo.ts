import { LIGHT_PALETTE } from './theme';

/** Three isopleths and a sample, on the 108-unit canvas of an Android adaptive icon. */
export const LOGO = {
  background: LIGHT_PALETTE.primary,
  foreground: LIGHT_PALETTE.onPrimary,
  strokeWidth: 4,
  curves: [
    { path: 'M33 47C36 63 45 72 61 75', opacity: 0.45 },
    { path: 'M40 33C44 53 55 64 75 68', opacity: 1 },
    { path: 'M57 33C60 43 65 48 75 51', opacity: 0.45 },
  ],
  markerPath: 'M45.5 56.5a6 6 0 1 0 12 0a6 6 0 1 0 -12 0',
};

/** Draws the central 72 units, which is the part that a launcher shows. */
export function buildLogoSvg(size: number, cornerRadius = 16): string {
  const { background, foreground, strokeWidth, curves, markerPath } = LOGO;
  const stroke = `fill="none" stroke="${foreground}" stroke-width="${strokeWidth}" stroke-linecap="round"`;
  return [
    `<svg width="${size}" height="${size}" viewBox="18 18 72 72">`,
    `<rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${background}"/>`,
    ...curves.map(
      ({ path, opacity }) => `<path d="${path}" ${stroke} stroke-opacity="${opacity}"/>`,
    ),
    `<path d="${markerPath}" fill="${foreground}"/>`,
    '</svg>',
  ].join('');
}
