import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { MAX_REPORT_ROWS } from '../../utils/report/buildReport';
import { selectRange, type Selection } from './selection';

interface Props {
  evaluationCount: number;
  onSelect: (selection: Selection) => void;
}

/** For a patient with more evaluations than one PDF holds, selects them a PDF at a time. */
export function BatchButtons({ evaluationCount, onSelect }: Props) {
  const { t } = useTranslation();
  if (evaluationCount <= MAX_REPORT_ROWS) return null;

  return (
    <ButtonRow>
      {Array.from({ length: Math.ceil(evaluationCount / MAX_REPORT_ROWS) }, (_, batchIndex) => {
        const startIndex = batchIndex * MAX_REPORT_ROWS;
        const endIndex = Math.min(startIndex + MAX_REPORT_ROWS, evaluationCount);
        return (
          <Button
            key={batchIndex}
            variant="secondary"
            label={t(batchIndex === 0 ? 'export.latestBatch' : 'export.olderBatch', {
              first: startIndex + 1,
              last: endIndex,
            })}
            onPress={() => onSelect(selectRange(startIndex, endIndex))}
          />
        );
      })}
    </ButtonRow>
  );
}
