import type { Point } from '../../types/plots';
import { drawLines, drawTextLines, LINE_HEIGHT } from './svg';

export interface SideLabel {
  lines: string[];
  color: string;
  isBold: boolean;
  /** The point that a leader line joins the label to. */
  target: Point;
}

export const SIDE_LABEL_WIDTH = 94;

const LEADER_LENGTH = 14;
const LABEL_SPACING = 4;

function getHeight({ lines }: SideLabel): number {
  return lines.length * LINE_HEIGHT + LABEL_SPACING;
}

/** Stacks `labels` to the right of `left`, each as near to its target's height as the rest allow. */
export function drawSideLabels(labels: SideLabel[], left: number, plotHeight: number): string {
  const sortedLabels = [...labels].sort((a, b) => a.target[1] - b.target[1]);
  let remainingHeight = sortedLabels.reduce((sum, label) => sum + getHeight(label), 0);
  let minTop = 0;

  return sortedLabels
    .map(label => {
      const { lines, color, isBold, target } = label;
      const height = getHeight(label);
      const top = Math.max(minTop, Math.min(target[1] - height / 2, plotHeight - remainingHeight));
      minTop = top + height;
      remainingHeight -= height;

      const [x, y] = [left + LEADER_LENGTH, top + height / 2];
      return (
        drawLines([[target, [x, y]]], { stroke: color, 'stroke-width': 0.75 }) +
        drawTextLines(lines, [x + 3, y], { color, isBold, anchor: 'start' })
      );
    })
    .join('');
}
