import type { Block, ReportRow, Section } from '../../types/report';
import type { GasView, WorkingRow } from '../../types/wording';
import { FIELD_NAMES, FIELD_RULES } from '../entry/fieldRules';
import { t } from '../i18n';
import { describeDiagnosisWorking, describeHco3Working } from '../wording/acidBaseWorking';
import { formatFullDateTime } from '../wording/dates';
import { appendFieldUnit } from '../wording/fields';
import { describeGasExchangeWorking } from '../wording/gasExchangeWorking';
import { describeNotes } from '../wording/notes';
import { joinPhrases, preventWrapping } from '../wording/phrases';
import { formatInput } from '../wording/readouts';
import { describeSummary } from '../wording/summary';
import { alignBlocks, createParagraph, stackBlocks } from './html';
import { PAGE, WORKING_WIDTHS } from './styles';

export function createWorkingSection(rows: ReportRow[]): Section {
  return { title: t('report.working'), blocks: rows.map(createEvaluationBlock) };
}

function createEvaluationBlock({ rowNumber, sampledAt, view }: ReportRow): Block {
  const { headline, subheadline, findings, details } = describeSummary(view);
  const time = t('report.row', { rowNumber, time: formatFullDateTime(sampledAt) });
  const summary = [
    createParagraph(
      joinPhrases([time, ...findings.map(({ label }) => label)]),
      'secondary',
      PAGE.width,
    ),
    createParagraph(headline, 'heading', PAGE.width),
    createParagraph(subheadline ?? '', 'strong', PAGE.width),
    createParagraph(details, 'body', PAGE.width),
    createParagraph(describeInputs(view), 'body', PAGE.width),
    ...describeNotes(view.result).map(note =>
      createParagraph(t('report.note', { note }), 'body', PAGE.width),
    ),
  ];
  const working = [
    describeHco3Working(view),
    ...describeDiagnosisWorking(view),
    ...describeGasExchangeWorking(view),
  ];
  return stackBlocks(
    [stackBlocks(summary, 'evaluationSummary', 4), ...working.map(createWorkingBlock)],
    'evaluation',
    19,
  );
}

function describeInputs(view: GasView): string {
  const enteredFields = FIELD_NAMES.filter(
    field => field !== 'age' && view.input[FIELD_RULES[field].inputKey] !== null,
  );
  return joinPhrases(
    enteredFields.map(field =>
      preventWrapping(
        `${t(`fields.${field}`)} ${appendFieldUnit(formatInput(field, view), field, view.unit)}`,
      ),
    ),
  );
}

function createWorkingBlock({ title, value, finding, prompt, lines }: WorkingRow): Block {
  const [titleWidth, outcomeWidth, linesWidth] = WORKING_WIDTHS;
  const columns = [
    createParagraph(title, 'secondary', titleWidth),
    createParagraph(
      prompt ?? joinPhrases([value, finding?.label]),
      prompt ? 'secondary' : 'strong',
      outcomeWidth,
    ),
    createParagraph(lines.join(' | '), 'caption', linesWidth),
  ];
  return alignBlocks(columns, 'working', 3);
}
