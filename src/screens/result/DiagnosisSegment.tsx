import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/layout';
import { NoteList } from '../../components/result/NoteList';
import { WorkingCard } from '../../components/result/WorkingCard';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { GasView } from '../../types/wording';
import { describeDiagnosisWorking } from '../../utils/wording/acidBaseWorking';
import { describeNotes } from '../../utils/wording/notes';
import { CauseCard } from './CauseCard';

export function DiagnosisSegment({ view }: { view: GasView }) {
  const { t } = useTranslation();
  const { causes, alsoConsider, anionGap } = view.result;
  const needsGap = anionGap === null && [...causes, ...alsoConsider].includes('highGapAcidosis');

  return (
    <Columns>
      <>
        <WorkingCard rows={describeDiagnosisWorking(view)} />
        <NoteList notes={describeNotes(view.result)} />
      </>
      <>
        <SectionHeader
          title={t('causes.title')}
          caption={needsGap ? t('causes.needsGap') : undefined}
        />
        {causes.length === 0 && <Text color="textSecondary">{t('causes.none')}</Text>}
        {causes.map(listId => (
          <CauseCard key={listId} listId={listId} />
        ))}
        {alsoConsider.length > 0 && <SectionHeader title={t('causes.alsoConsider')} />}
        {alsoConsider.map(listId => (
          <CauseCard key={listId} listId={listId} />
        ))}
      </>
    </Columns>
  );
}
