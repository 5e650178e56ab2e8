import { clipPolygon, clipPolyline } from 'lineclip';
import type { BloodGasInput, GasExchangeStep } from '../../types/bloodGas';
import type { Point } from '../../types/plots';
import { calculateAlveolarPo2 } from '../bloodGas/formulas';
import { AA_THRESHOLDS_WITHOUT_AGE, PAO2_THRESHOLDS, PF_RANGES } from '../bloodGas/thresholds';
import type { Frame } from './axes';

/** The shapes of the gas-exchange plot in pixels, clipped to its frame. Any list may be empty. */
export interface GasExchangeGeometry {
  sample: Point;
  /** Null where PAO2 is negative. */
  alveolarPoint: Point | null;
  gradientLine: [Point, Point];
  alveolarLine: Point[];
  isoGradientLine: Point[];
  hypoxaemiaLine: [bottom: Point, top: Point];
  normalBand: Point[];
  impossibleZone: Point[];
}

export function createGasExchangeGeometry(
  input: BloodGasInput,
  step: GasExchangeStep,
  { bounds, x, y, getPoint }: Frame,
): GasExchangeGeometry {
  const [left, top, right, bottom] = bounds;

  /** Returns the line of constant A–a `gradient`, from its top end to its bottom end. */
  const createIsoLine = (gradient: number) =>
    [y.domain.max, y.domain.min].map(paco2MmHg =>
      getPoint(calculateAlveolarPo2({ ...input, paco2MmHg }) - gradient, paco2MmHg),
    );
  const clipLine = (line: Point[]) => clipPolyline(line, bounds).flat();
  const createZone = (gradient: number, zoneLeft = left) =>
    clipPolygon(
      [...createIsoLine(0), ...createIsoLine(gradient).reverse()],
      [zoneLeft, top, right, bottom],
    );

  // An iso-line this far from the alveolar line lies outside the frame.
  const outsideGradient = 2 * (x.domain.max + y.domain.max);
  const sample = getPoint(step.pao2MmHg, input.paco2MmHg);
  const alveolarPoint = getPoint(Math.max(0, step.alveolarPo2), input.paco2MmHg);
  const hypoxaemiaX = x.getPosition(PAO2_THRESHOLDS.hypoxaemia);

  return {
    sample,
    alveolarPoint: step.alveolarPo2 < 0 ? null : alveolarPoint,
    gradientLine: [sample, alveolarPoint],
    alveolarLine: clipLine(createIsoLine(0)),
    isoGradientLine: clipLine(createIsoLine(step.alveolarPo2 - step.pao2MmHg)),
    hypoxaemiaLine: [
      [hypoxaemiaX, bottom],
      [hypoxaemiaX, top],
    ],
    normalBand: step.isOnOxygen
      ? createZone(outsideGradient, x.getPosition(PF_RANGES.mild.max * input.fio2))
      : createZone(step.aaExpected ?? AA_THRESHOLDS_WITHOUT_AGE.normal),
    impossibleZone: createZone(-outsideGradient),
  };
}
