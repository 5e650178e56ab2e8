import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { FileTextIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useExportReport } from '../../hooks/useExportReport';
import type { PatientSummary } from '../../types/records';
import { MAX_REPORT_ROWS } from '../../utils/report/buildReport';
import type { Selection } from './selection';

interface Props {
  patient: PatientSummary;
  selection: Selection;
}

export function ExportActions({ patient, selection }: Props) {
  const { t } = useTranslation();
  const { mutate: exportReport, isPending, isError } = useExportReport(patient);
  const count = selection.size;
  const isOverLimit = count > MAX_REPORT_ROWS;

  return (
    <>
      {isError && <Notice kind="error" message={t('export.failed')} />}
      {isOverLimit && (
        <Notice kind="warning" message={t('export.overLimit', { count, limit: MAX_REPORT_ROWS })} />
      )}
      {count === 0 && patient.evaluationCount > 0 && (
        <Notice kind="info" message={t('export.noneSelected')} />
      )}
      <ButtonRow>
        <Button
          testID="button-share-pdf"
          icon={FileTextIcon}
          label={isPending ? t('export.working') : t('export.action', { count })}
          isDisabled={count === 0 || isOverLimit}
          isBusy={isPending}
          onPress={() => exportReport(selection)}
        />
      </ButtonRow>
    </>
  );
}
