import type { BloodGasResult, Disorder } from '../../types/bloodGas';
import type { Diagnosis } from '../../types/wording';
import { t } from '../i18n';
import { capitalise } from './phrases';

/** Names a flagged disorder in lower case, qualified where the evidence for it is weak. */
export function describeDisorder(disorder: Disorder, { steps }: BloodGasResult): string {
  const name = t(`disorders.${disorder}`);
  if (steps.anionGap?.flagsAcidosis) {
    const isUncertain = disorder === 'metabolicAcidosis' && steps.anionGap.isAcidosisUncertain;
    return isUncertain ? t('diagnosis.possible', { name }) : name;
  }
  if (steps.primary.pattern === 'mild') return t('diagnosis.mild', { name });
  return steps.primary.pattern === 'isolatedComponent' ? t('diagnosis.borderline', { name }) : name;
}

/** The headline and subheadline together name every flagged disorder. */
export function describeDiagnosis(result: BloodGasResult): Diagnosis {
  const { primaryDisorder, disorders, steps } = result;
  const [leading = '', first, second] = disorders.map(item => describeDisorder(item, result));
  const added = first ? describeAddedDisorders(first, second) : null;

  switch (primaryDisorder) {
    case 'normal':
      return { headline: t('diagnosis.normal'), subheadline: null };
    case 'mixedAcidosis':
    case 'mixedAlkalosis':
    case 'compensatedOrMixed':
      return {
        headline: t(`diagnosis.${primaryDisorder}`),
        subheadline: result.fitsOneDisorder
          ? t(`diagnosis.fits.${result.chronicity ?? 'metabolic'}`, { name: leading })
          : capitalise(added ? `${leading} ${added}` : leading),
      };
    default:
      return steps.primary.pattern === 'isolatedComponent'
        ? { headline: t(`diagnosis.isolated.${primaryDisorder}`), subheadline: capitalise(leading) }
        : { headline: capitalise(leading), subheadline: added };
  }
}

/** A gas has at most three disorders, since the two respiratory ones exclude each other. */
function describeAddedDisorders(first: string, second: string | undefined): string {
  return second ? t('diagnosis.withTwo', { first, second }) : t('diagnosis.withOne', { first });
}
