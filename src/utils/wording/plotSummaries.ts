/** What a screen reader says in place of each plot. */

import type { AnionGapStep, GasExchangeStep } from '../../types/bloodGas';
import type { GasView } from '../../types/wording';
import { t } from '../i18n';
import { formatNumber } from '../numbers';
import { describeDiagnosis } from './diagnosis';
import { appendUnit, formatPressureWithUnit } from './phrases';
import { formatHco3, formatInput, formatPaco2, formatPao2 } from './readouts';

export function describeNomogram(view: GasView, earlierSampleCount: number): string {
  const summary = t('plotSummaries.nomogram', {
    pH: formatInput('pH', view),
    paco2: appendUnit(formatPaco2(view), view.unit),
    headline: describeDiagnosis(view.result).headline,
  });
  return earlierSampleCount > 0
    ? `${summary} ${t('plotSummaries.trend', { count: earlierSampleCount })}`
    : summary;
}

export function describeGasExchangePlot(view: GasView, step: GasExchangeStep): string {
  return t('plotSummaries.gasExchange', {
    pao2: appendUnit(formatPao2(view), view.unit),
    paco2: appendUnit(formatPaco2(view), view.unit),
    alveolar: formatPressureWithUnit(step.alveolarPo2, view.unit),
    gradient: formatPressureWithUnit(step.aaGradient, view.unit),
  });
}

export function describeGamblegram(view: GasView, step: AnionGapStep): string {
  return t('plotSummaries.gamblegram', {
    na: formatInput('na', view),
    cl: formatInput('cl', view),
    hco3: formatHco3(view),
    gap: formatNumber(step.anionGap, 1),
  });
}
