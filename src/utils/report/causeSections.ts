import type { CauseListId } from '../../types/bloodGas';
import type { Block, ReportRow, Section } from '../../types/report';
import { t } from '../i18n';
import { CAUSE_LISTS } from '../wording/causeLists';
import { createParagraph, pairBlocks, stackBlocks } from './html';
import { HALF_WIDTH, INDENT } from './styles';

/** Prints each list once, however many rows flag its disorder. The latest row's lists are first. */
export function createCauseSections(rows: ReportRow[]): Section[] {
  const results = rows.map(({ view }) => view.result).reverse();
  const causes = new Set(results.flatMap(result => result.causes));
  const alsoConsider = new Set(
    results.flatMap(result => result.alsoConsider).filter(listId => !causes.has(listId)),
  );
  return [
    { title: t('causes.title'), blocks: pairBlocks([...causes].map(createCauseBlock)) },
    {
      title: t('causes.alsoConsider'),
      blocks: pairBlocks([...alsoConsider].map(createCauseBlock)),
    },
  ];
}

function createCauseBlock(listId: CauseListId): Block {
  const { title, hint = '', causes } = CAUSE_LISTS[listId];
  return stackBlocks([
    createParagraph(title, 'strong', HALF_WIDTH),
    createParagraph(hint, 'caption', HALF_WIDTH),
    ...causes.map(({ name, examples }) => {
      const text = examples ? `${name} (${examples})` : name;
      return stackBlocks([createParagraph(text, 'body', HALF_WIDTH - INDENT)], 'cause body');
    }),
  ]);
}
