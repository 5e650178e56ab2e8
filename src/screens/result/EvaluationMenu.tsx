import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { ArrowRightLeftIcon, EllipsisIcon, TrashIcon, UserIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { PatientPicker } from '../../components/patients/PatientPicker';
import { useDeleteEvaluation, useSaveEvaluation } from '../../hooks/recordMutations';
import type { Gas } from '../../hooks/useGas';
import type { Patient } from '../../types/records';
import { formatFullDateTime } from '../../utils/wording/dates';
import { identifyPatient } from '../../utils/wording/patients';
import { joinPhrases } from '../../utils/wording/phrases';

interface Props {
  record: Gas['record'];
  patient: Patient;
}

/** The actions on a saved evaluation: open its patient, move it, or delete it. */
export function EvaluationMenu({ record, patient }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moveMutation = useSaveEvaluation();
  const deleteMutation = useDeleteEvaluation();
  const [openDialog, setOpenDialog] = useState<'menu' | 'move' | 'delete' | null>(null);
  const description = joinPhrases([identifyPatient(patient), formatFullDateTime(record.sampledAt)]);

  const closeDialog = () => {
    setOpenDialog(null);
    moveMutation.reset();
    deleteMutation.reset();
  };
  const openPatient = () => {
    closeDialog();
    const params = {
      screen: 'PatientDetail',
      params: { patientId: patient.id },
      initial: false,
      pop: true,
    } as const;
    navigation.navigate('Tabs', { screen: 'PatientsTab', params }, { pop: true });
  };

  return (
    <>
      <IconButton
        icon={EllipsisIcon}
        label={t('evaluationMenu.open')}
        onPress={() => setOpenDialog('menu')}
      />
      {openDialog === 'menu' && (
        <Dialog
          title={t('evaluationMenu.title')}
          message={description}
          error={moveMutation.isError ? t('errors.moveFailed') : null}
          onCancel={closeDialog}
        >
          <View>
            <ListRow
              label={t('evaluationMenu.openPatient')}
              icon={UserIcon}
              onPress={openPatient}
            />
            <Divider />
            <ListRow
              label={t('evaluationMenu.move')}
              icon={ArrowRightLeftIcon}
              onPress={() => setOpenDialog('move')}
            />
            <Divider />
            <ListRow
              label={t('evaluationMenu.delete')}
              icon={TrashIcon}
              color="error"
              onPress={() => setOpenDialog('delete')}
            />
          </View>
        </Dialog>
      )}
      {openDialog === 'move' && (
        <PatientPicker
          title={t('evaluationMenu.move')}
          newPatientParams={{ purpose: 'saveGas', evaluationId: record.id }}
          onSelect={patientId =>
            moveMutation.mutate({ ...record, patientId }, { onError: () => setOpenDialog('menu') })
          }
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <Dialog
          title={t('deleteEvaluation.title')}
          message={t('deleteEvaluation.message', { evaluation: description })}
          error={deleteMutation.isError ? t('errors.deleteFailed') : null}
          action={{
            label: t('actions.delete'),
            variant: 'destructive',
            isBusy: deleteMutation.isPending,
            onPress: () =>
              deleteMutation.mutate(record.id, { onSuccess: () => navigation.goBack() }),
          }}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
