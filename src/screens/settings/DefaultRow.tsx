import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { EntryProvider } from '../../components/entry/EntryContext';
import { FieldGroup } from '../../components/entry/FieldGroup';
import { ListRow } from '../../components/ListRow';
import { useDraftReducer } from '../../hooks/useDraft';
import { useSaveSettings, useSettings } from '../../hooks/useSettings';
import { formatFieldValue } from '../../utils/entry/fieldText';
import { validateDraftField } from '../../utils/entry/validateEntry';
import { appendFieldUnit } from '../../utils/wording/fields';

interface Props {
  field: 'fio2' | 'barometric';
  settingKey: 'defaultFio2' | 'defaultBarometricMmHg';
}

/** Shows a default for new evaluations, and edits it by the rules of the form's own field. */
export function DefaultRow({ field, settingKey }: Props) {
  const { t } = useTranslation();
  const settings = useSettings();
  const unit = settings.pressureUnit;
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ListRow
        testID={`row-default-${field}`}
        label={t(`fields.${field}`)}
        value={appendFieldUnit(formatFieldValue(field, settings[settingKey], unit), field, unit)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DefaultDialog
          field={field}
          settingKey={settingKey}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

function DefaultDialog({ field, settingKey, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const store = useDraftReducer();
  const { mutate: saveSettings, isPending, isError } = useSaveSettings();
  const { value } = validateDraftField(store.draft, field);
  const saveDefault = () => {
    if (value !== null) saveSettings({ [settingKey]: value }, { onSuccess: onClose });
  };

  return (
    <Dialog
      title={t(`settings.defaultTitles.${field}`)}
      message={t('settings.defaultMessage')}
      error={isError ? t('errors.saveFailed') : null}
      action={{
        label: t('actions.save'),
        isDisabled: value === null,
        isBusy: isPending,
        onPress: saveDefault,
      }}
      onCancel={onClose}
    >
      <EntryProvider store={store}>
        <FieldGroup fields={[field]} autoFocus onSubmit={saveDefault} />
      </EntryProvider>
    </Dialog>
  );
}
