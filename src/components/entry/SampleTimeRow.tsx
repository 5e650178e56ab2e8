import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDateTime } from '../../utils/wording/dates';
import { ListRow } from '../ListRow';
import { useEntry } from './EntryContext';
import { SampleTimeDialog } from './SampleTimeDialog';

export function SampleTimeRow() {
  const { t } = useTranslation();
  const today = useToday();
  const { draft, dispatch } = useEntry();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ListRow
        testID="row-sample-time"
        label={t('sampleTime.title')}
        value={
          draft.sampledAt
            ? formatRelativeDateTime(draft.sampledAt, today)
            : t('sampleTime.minutesAgo.0')
        }
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <SampleTimeDialog
          sampledAt={draft.sampledAt}
          onChange={sampledAt => {
            dispatch({ type: 'setSampleTime', sampledAt });
            setIsDialogOpen(false);
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
