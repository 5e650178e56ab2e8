import type { NoteId, Verdict } from '../../types/bloodGas';
import { roundGasPressure } from '../units';
import { PAO2_THRESHOLDS } from './thresholds';

/** Step 6: selects the cautions that apply to the gas. */
export function selectNotes(verdict: Verdict): NoteId[] {
  const { disorders, chronicity, gapTypes } = verdict;
  const { primary, anionGap, gasExchange } = verdict.steps;

  const conditions: [NoteId, boolean][] = [
    ['acuteNotExcluded', chronicity === 'chronic' && primary.levels.pH === 'low'],
    ['opposingDisorders', verdict.fitsOneDisorder],
    [
      'hiddenAcidosis',
      disorders.includes('respiratoryAlkalosis') && primary.levels.hco3 === 'low' && !anionGap,
    ],
    ['albuminHidesGap', gapTypes[0] === 'normal' && verdict.agCorrected === null],
    ['negativeGap', anionGap !== null && anionGap.effectiveGap < 0],
    ['lowGap', anionGap?.level === 'low'],
    [
      'possiblyVenous',
      gasExchange !== null &&
        roundGasPressure(gasExchange.pao2MmHg) < PAO2_THRESHOLDS.possiblyVenous,
    ],
    ['hyperoxia', gasExchange?.pao2Level === 'high'],
  ];
  return conditions.filter(([, applies]) => applies).map(([noteId]) => noteId);
}
