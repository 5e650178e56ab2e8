import { useTranslation } from 'react-i18next';
import { formatFieldValue } from '../../utils/entry/fieldText';
import { validateDraftField } from '../../utils/entry/validateEntry';
import { Button, ButtonRow } from '../Button';
import { useEntry } from './EntryContext';
import { FieldGroup } from './FieldGroup';
import { Fio2Presets } from './Fio2Presets';
import { Pao2Warning } from './Pao2Warning';

const FIELDS = ['fio2'] as const;

/** The FiO2 field and its shortcuts, which include the patient's `lastFio2`. */
export function Fio2Fields({ lastFio2 }: { lastFio2?: number }) {
  const { t } = useTranslation();
  const { draft, dispatch } = useEntry();
  const fio2 = validateDraftField(draft, 'fio2').value;
  const setFio2 = (value: number) => dispatch({ type: 'setValue', field: 'fio2', value });

  return (
    <>
      <FieldGroup fields={FIELDS}>
        <Fio2Presets value={fio2} onChange={setFio2} />
      </FieldGroup>
      {lastFio2 !== undefined && lastFio2 !== fio2 && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('entry.useLastFio2', {
              value: formatFieldValue('fio2', lastFio2, draft.unit),
            })}
            onPress={() => setFio2(lastFio2)}
          />
        </ButtonRow>
      )}
      <Pao2Warning />
    </>
  );
}
