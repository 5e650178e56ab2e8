import type { AnionGapStep } from '../../types/bloodGas';
import type { Box, Point } from '../../types/plots';
import type { GasView } from '../../types/wording';
import { NORMAL_RANGES } from '../bloodGas/thresholds';
import { t } from '../i18n';
import { formatNumber, formatRange } from '../numbers';
import { estimateTextWidth } from '../textMetrics';
import type { Palette } from '../theme';
import { appendArrow } from '../wording/phrases';
import { formatHco3 } from '../wording/readouts';
import { createVerticalAxis, getPlotBounds } from './axes';
import { drawSideLabels, SIDE_LABEL_WIDTH, type SideLabel } from './sideLabels';
import {
  drawBox,
  drawLines,
  drawSvg,
  drawText,
  drawTextLines,
  LINE_HEIGHT,
  type PlotOptions,
} from './svg';

interface Segment {
  column: 0 | 1;
  /** The segment spans `base` to `base + amount`, in mEq/L. */
  base: number;
  amount: number;
  name: string;
  value: string;
  color: string;
  fill: string;
  isOutlined?: boolean;
}

const COLUMN_GAP = 8;
const SEGMENT_FONT_SIZE = 12;

/** Stacks Cl, HCO3 and the gap beside Na, both columns from zero on one scale. */
export function buildGamblegramSvg(
  { view, step }: { view: GasView; step: AnionGapStep },
  options: PlotOptions,
): string {
  const { palette, width, height } = options;
  const [left, top] = getPlotBounds(options);
  const [right, bottom] = [width - SIDE_LABEL_WIDTH, height - 22];
  const measuredAnions = step.clMmol + view.result.hco3Calc;
  const normalGapTop = measuredAnions + NORMAL_RANGES.anionGap.max;
  const axis = createVerticalAxis(
    {
      title: t('units.meq'),
      domain: { min: 0, max: 150 },
      values: [step.naMmol, normalGapTop],
      domainStep: 10,
      tickSpacing: 60,
    },
    [left, top, right, bottom],
    options,
  );

  const columnPitch = (right - left) / 2;
  const getColumnLeft = (column: number) => left + column * columnPitch + COLUMN_GAP;
  const getColumnRight = (column: number) => left + (column + 1) * columnPitch;
  const segments = createSegments(view, step, palette).map(segment => {
    const { column, base, amount } = segment;
    const box: Box = [
      getColumnLeft(column),
      axis.getPosition(base + amount),
      getColumnRight(column),
      axis.getPosition(base),
    ];
    return drawSegment(segment, box, palette);
  });

  const [bracketTop, bracketBottom] = [
    axis.getPosition(normalGapTop),
    axis.getPosition(measuredAnions),
  ];
  const bracket: Point[] = [
    [right + 4, bracketTop],
    [right + 8, bracketTop],
    [right + 8, bracketBottom],
    [right + 4, bracketBottom],
  ];
  const sideLabels = [
    createNormalLabel(step, [right + 8, (bracketTop + bracketBottom) / 2], palette),
    ...segments.flatMap(({ sideLabel }) => sideLabel ?? []),
  ];

  return drawSvg(options, [
    axis.markup,
    ...segments.map(({ markup }) => markup),
    drawLines([bracket], { stroke: palette.textSecondary }),
    drawSideLabels(sideLabels, right, height),
    ...[t('plots.cations'), t('plots.anions')].map((title, column) => {
      const x = (getColumnLeft(column) + getColumnRight(column)) / 2;
      return drawText(title, [x, bottom + 14], { color: palette.textSecondary });
    }),
  ]);
}

/** A label that fits its segment neither on one line nor on two goes above or beside it. */
function drawSegment(
  segment: Segment,
  box: Box,
  palette: Palette,
): { markup: string; sideLabel?: SideLabel } {
  const { column, name, value, color, fill, isOutlined } = segment;
  const [left, top, right, bottom] = box;
  const [x, y] = [(left + right) / 2, (top + bottom) / 2];
  const shape = drawBox(box, {
    rx: Math.min(5, (bottom - top) / 2),
    fill,
    stroke: isOutlined ? color : palette.surface,
    'stroke-width': 1.5,
  });

  const style = { color, isBold: true, fontSize: SEGMENT_FONT_SIZE };
  const oneLine = [`${name} ${value}`];
  const fittingLines = [oneLine, [name, value]].find(
    lines =>
      lines.length * LINE_HEIGHT + 2 <= bottom - top &&
      lines.every(line => estimateTextWidth(line, SEGMENT_FONT_SIZE) <= right - left),
  );
  if (fittingLines) return { markup: shape + drawTextLines(fittingLines, [x, y], style) };
  if (column === 0) {
    return { markup: shape + drawTextLines([name, value], [x, top - LINE_HEIGHT - 3], style) };
  }
  return { markup: shape, sideLabel: { lines: oneLine, color, isBold: true, target: [right, y] } };
}

/** A negative gap stands for unmeasured cations, so it is drawn above Na. */
function createSegments(view: GasView, step: AnionGapStep, palette: Palette): Segment[] {
  const { naMmol, clMmol, anionGap, agCorrected, level } = step;
  const { hco3Calc } = view.result;
  const gapTone = ({ low: 'warning', normal: 'normal', high: 'acidosis' } as const)[level];
  const gap = formatNumber(anionGap, 1);

  return [
    {
      column: 0,
      base: 0,
      amount: naMmol,
      name: t('fields.na'),
      value: formatNumber(naMmol, 0, 1),
      color: palette.primary,
      fill: palette.primaryContainer,
    },
    {
      column: 1,
      base: 0,
      amount: clMmol,
      name: t('fields.cl'),
      value: formatNumber(clMmol, 0, 1),
      color: palette.text,
      fill: palette.surfaceVariant,
    },
    {
      column: 1,
      base: clMmol,
      amount: hco3Calc,
      name: t('readouts.hco3'),
      value: formatHco3(view),
      color: palette.alkalosis,
      fill: palette.alkalosisContainer,
    },
    {
      column: anionGap < 0 ? 0 : 1,
      base: Math.min(naMmol, clMmol + hco3Calc),
      amount: Math.abs(anionGap),
      name: t('plots.gap'),
      value: agCorrected === null ? appendArrow(gap, level) : gap,
      color: palette[gapTone],
      fill: palette[`${gapTone}Container`],
      isOutlined: level !== 'normal',
    },
  ];
}

/** With albumin, the highlight follows the corrected gap, so that value is shown here. */
function createNormalLabel(step: AnionGapStep, target: Point, palette: Palette): SideLabel {
  const range = formatRange(NORMAL_RANGES.anionGap);
  const lines =
    step.agCorrected === null
      ? [t('plots.normal'), range]
      : [
          t('plots.corrected'),
          appendArrow(formatNumber(step.agCorrected, 1), step.level),
          t('working.normalRange', { range }),
        ];
  return { lines, color: palette.textSecondary, isBold: false, target };
}
