import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Gas } from '../../hooks/useGas';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDateTime } from '../../utils/wording/dates';
import { identifyPatient } from '../../utils/wording/patients';
import { joinPhrases } from '../../utils/wording/phrases';
import { StackHeader } from '../Header';

/** A header whose subtitle says whose gas this is and when it was taken. */
export function GasHeader({
  gas,
  ...headerProps
}: ComponentProps<typeof StackHeader> & { gas: Gas }) {
  const { t } = useTranslation();
  const today = useToday();
  const subtitle = joinPhrases([
    gas.patient ? identifyPatient(gas.patient) : t('entry.quickEvaluation'),
    formatRelativeDateTime(gas.record.sampledAt, today),
  ]);
  return <StackHeader subtitle={subtitle} {...headerProps} />;
}
