import type { BloodGasResult, Level } from '../../types/bloodGas';
import type { Finding, GasView, Tone } from '../../types/wording';
import { isAcidosis } from '../bloodGas/disorders';
import { NON_SEVERE_PH } from '../bloodGas/thresholds';
import { t } from '../i18n';
import { getLevel } from '../numbers';
import { describeDisorder } from './diagnosis';
import { capitalise, compact } from './phrases';

/** The chips above the summary's headline: the state of the pH, then oxygenation. */
export function listSummaryFindings({ input, result }: GasView): Finding[] {
  const level = result.steps.primary.levels.pH;
  const oxygenFindings = listOxygenFindings(result);
  if (level === 'normal') {
    return [{ label: t('findings.normalPh'), tone: getNormalTone(result) }, ...oxygenFindings];
  }

  const severity = getLevel(input.pH, NON_SEVERE_PH) === 'normal' ? 'ph' : 'severePh';
  const tone = level === 'low' ? 'acidosis' : 'alkalosis';
  return [{ label: t(`findings.${severity}.${level}`), tone }, ...oxygenFindings];
}

/** The chips of a list row: every flagged disorder, then oxygenation. */
export function listDisorderFindings(result: BloodGasResult): Finding[] {
  const findings = result.disorders.map<Finding>(disorder => ({
    label: capitalise(describeDisorder(disorder, result)),
    tone: isAcidosis(disorder) ? 'acidosis' : 'alkalosis',
  }));
  if (findings.length === 0) {
    findings.push({ label: t('diagnosis.normal'), tone: getNormalTone(result) });
  }
  return [...findings, ...listOxygenFindings(result)];
}

export function describeLevel(level: Level): Finding {
  return { label: t(`levels.${level}`), tone: level === 'normal' ? 'neutral' : 'warning' };
}

function listOxygenFindings({ steps: { gasExchange } }: BloodGasResult): Finding[] {
  return compact([
    gasExchange?.hypoxaemia && t('findings.hypoxaemia'),
    gasExchange?.isPfLow && t('findings.lowPf'),
    gasExchange?.aaVerdict === 'implausible' && t('findings.implausible'),
  ]).map(label => ({ label, tone: 'warning' }));
}

/** Green reads as an all-clear, so it needs both acid-base and oxygenation to be unflagged. */
function getNormalTone(result: BloodGasResult): Tone {
  const isFlagged = result.disorders.length > 0 || listOxygenFindings(result).length > 0;
  return isFlagged ? 'neutral' : 'normal';
}
