import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { TabHeader } from '../../components/Header';
import { TrashIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { SettingsStackParams } from '../../types/navigation';
import { DefaultRow } from './DefaultRow';
import { DeleteAllDialog } from './DeleteAllDialog';
import { UnitCard } from './UnitCard';

export function SettingsScreen({
  route,
  navigation,
}: NativeStackScreenProps<SettingsStackParams, 'Settings'>) {
  const { t } = useTranslation();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  // The confirmation stops being true once the user can add data again.
  const didDeleteAll = route.params?.didDeleteAll;
  useEffect(() => {
    if (!didDeleteAll) return undefined;
    return navigation.addListener('blur', () => navigation.setParams({ didDeleteAll: false }));
  }, [didDeleteAll, navigation]);

  return (
    <Screen header={<TabHeader title={t('settings.title')} />}>
      {didDeleteAll && <Notice kind="success" message={t('deleteAll.done')} />}
      <SectionHeader title={t('settings.pressureUnit')} />
      <UnitCard />
      <SectionHeader title={t('settings.defaults')} />
      <ListCard>
        <DefaultRow field="fio2" settingKey="defaultFio2" />
        <DefaultRow field="barometric" settingKey="defaultBarometricMmHg" />
      </ListCard>
      <SectionHeader title={t('settings.app')} />
      <ListCard>
        <ListRow label={t('about.title')} onPress={() => navigation.navigate('About')} />
        <ListRow
          label={t('deleteAll.action')}
          color="error"
          icon={TrashIcon}
          onPress={() => setIsDeleteOpen(true)}
        />
      </ListCard>
      <Text preset="caption" color="textSecondary">
        {t('settings.onDevice')}
      </Text>
      {isDeleteOpen && <DeleteAllDialog onCancel={() => setIsDeleteOpen(false)} />}
    </Screen>
  );
}
