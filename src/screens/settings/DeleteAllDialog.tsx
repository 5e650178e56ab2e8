import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { useDeleteAll } from '../../hooks/recordMutations';
import { useResetDraft } from '../../hooks/useDraft';

const SETTINGS_TAB = {
  name: 'SettingsTab',
  state: { routes: [{ name: 'Settings', params: { didDeleteAll: true } }] },
};

/** A fresh navigation state, open on Settings. Resetting to it unmounts every other screen. */
const STATE_AFTER_DELETE = { routes: [{ name: 'Tabs', state: { routes: [SETTINGS_TAB] } }] };

export function DeleteAllDialog({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resetDraft = useResetDraft();
  const { mutate: deleteAll, isPending, isError } = useDeleteAll();
  const [text, setText] = useState('');
  const keyword = t('deleteAll.keyword');

  const resetScreens = () => {
    resetDraft();
    navigation.dispatch(CommonActions.reset(STATE_AFTER_DELETE));
  };

  return (
    <Dialog
      title={t('deleteAll.title')}
      message={t('deleteAll.message')}
      error={isError ? t('errors.deleteFailed') : null}
      action={{
        testID: 'button-delete-all',
        label: t('deleteAll.confirm'),
        variant: 'destructive',
        isDisabled: text.trim() !== keyword,
        isBusy: isPending,
        onPress: () => deleteAll(undefined, { onSuccess: resetScreens }),
      }}
      onCancel={onCancel}
    >
      <TextField
        testID="input-delete"
        label={t('deleteAll.label', { keyword })}
        value={text}
        autoFocus
        autoCapitalize="characters"
        onChangeText={setText}
      />
    </Dialog>
  );
}
