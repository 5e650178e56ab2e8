import type { BloodGasResult, NoteId } from '../../types/bloodGas';
import type { GasView, Summary } from '../../types/wording';
import { t } from '../i18n';
import { formatNumber } from '../numbers';
import { describeDeviation } from './compensationWorking';
import { describeDiagnosis } from './diagnosis';
import { listSummaryFindings } from './findings';
import { capitalise, joinPhrases } from './phrases';

export function describeSummary(view: GasView): Summary {
  const { result } = view;
  const { gasExchange } = result.steps;
  const hasNote = (noteId: NoteId) => result.notes.includes(noteId);

  const details = joinPhrases([
    result.chronicity && !result.fitsOneDisorder && t(`chronicity.${result.chronicity}`),
    hasNote('acuteNotExcluded') && t('summary.acuteNotExcluded'),
    describeGap(result),
    hasNote('negativeGap') && t('summary.checkElectrolytes'),
    describeAlkalosisEvidence(result),
    describeCompensation(view),
    gasExchange?.hypoxaemia && t(`summary.hypoxaemia.${gasExchange.hypoxaemia}`),
    gasExchange?.aaVerdict === 'raised' && t('summary.raisedAa'),
    !gasExchange && result.disorders.length === 0 && t('summary.oxygenNotAssessed'),
  ]);
  return {
    ...describeDiagnosis(result),
    findings: listSummaryFindings(view),
    details: capitalise(details),
  };
}

function describeGap({ gapTypes, steps: { anionGap, primary } }: BloodGasResult): string | null {
  if (!anionGap) return null;
  if (anionGap.level === 'low') return t('summary.lowGap');
  if (anionGap.level === 'normal') return gapTypes.length > 0 ? t('summary.normalGap') : null;

  const isHidden = anionGap.flagsAcidosis && primary.levels.pH === 'normal';
  return joinPhrases([
    t(isHidden ? 'summary.highGapNormalPh' : 'summary.highGap'),
    gapTypes.includes('normal') && t('summary.addedNormalGap'),
  ]);
}

function describeAlkalosisEvidence({ steps: { anionGap } }: BloodGasResult): string | null {
  if (!anionGap?.addedDisorders.includes('metabolicAlkalosis')) return null;
  const { correctedHco3, deltaRatio } = anionGap;
  if (correctedHco3) {
    return t('summary.correctedHco3', { value: formatNumber(correctedHco3.value, 1) });
  }
  return deltaRatio === null
    ? null
    : t('summary.deltaRatio', { value: formatNumber(deltaRatio, 2) });
}

function describeCompensation(view: GasView): string | null {
  const step = view.result.steps.compensation;
  if (step?.addedDisorder) return describeDeviation(step, view);
  return step?.kind === 'metabolic' ? t('summary.appropriateCompensation') : null;
}
