import type { Patient } from '../../types/records';
import type { Block, ReportRequest } from '../../types/report';
import { t } from '../i18n';
import { buildLogoSvg } from '../logo';
import { formatFullDate, formatFullDateTime } from '../wording/dates';
import { describeAge, identifyPatient } from '../wording/patients';
import { compact } from '../wording/phrases';
import { alignBlocks, createParagraph, stackBlocks } from './html';
import { HALF_WIDTH, HEADER_LABEL_WIDTH, PAGE } from './styles';

const LOGO_SIZE = 18;

export function createPageHeader(patient: Patient): Block {
  const name = createParagraph(t('app.name'), 'heading', HALF_WIDTH);
  const brand = {
    html: `<div class="brand">${buildLogoSvg(LOGO_SIZE)}${name.html}</div>`,
    height: LOGO_SIZE,
  };
  return alignBlocks(
    [createParagraph(identifyPatient(patient), 'heading', HEADER_LABEL_WIDTH), brand],
    'pageHeader',
    10,
  );
}

export function createPageFooter(exportedAt: Date, pageNumber: number, pageCount: number): Block {
  const columns = [
    [t('app.decisionAid'), t('app.population')],
    [
      t('report.page', { pageNumber, pageCount }),
      t('report.exported', { time: formatFullDateTime(exportedAt) }),
    ],
  ].map(lines => stackBlocks(lines.map(line => createParagraph(line, 'caption', HALF_WIDTH))));
  return alignBlocks(columns, 'pageFooter', 14);
}

/** The patient's header, at the top of the first page. */
export function createCover({ patient, evaluations, totalCount, unit }: ReportRequest): Block {
  const { sex } = patient;
  const dates = compact([evaluations[0], evaluations.at(-1)]).map(({ sampledAt }) =>
    formatFullDate(sampledAt),
  );
  const facts = [
    [t('fields.age'), describeAge(patient)],
    [t('patientForm.sex'), sex ? t(`patient.sexes.${sex}`) : t('entry.notRecorded')],
    [t('table.title'), t('report.rowCount', { rowCount: evaluations.length, totalCount })],
    [t('report.period'), [...new Set(dates)].join(' – ')],
    [t('settings.pressureUnit'), t(`units.${unit}`)],
  ] as const;

  const factBlocks = facts.map(([label, value]) =>
    stackBlocks([
      createParagraph(label, 'caption', HALF_WIDTH),
      createParagraph(value, 'heading', HALF_WIDTH),
    ]),
  );
  return stackBlocks(
    [
      createParagraph(t('report.title'), 'secondary', PAGE.width),
      createParagraph(patient.label, 'title', PAGE.width),
      createParagraph(patient.identifierNote ?? '', 'body', PAGE.width),
      alignBlocks(factBlocks, 'facts', 10),
    ],
    'cover',
    16,
  );
}
