import type { PressureUnit } from '../../types/records';
import type { Block, ReportRow, Section } from '../../types/report';
import { t } from '../i18n';
import { roundTo } from '../numbers';
import { buildGasExchangeSvg } from '../plots/buildGasExchangeSvg';
import { buildNomogramSvg } from '../plots/buildNomogramSvg';
import { MAX_NUMBERED_SAMPLES } from '../plots/markers';
import { LIGHT_PALETTE } from '../theme';
import { appendUnit, compact } from '../wording/phrases';
import { formatInput } from '../wording/readouts';
import { createParagraph, pairBlocks, stackBlocks } from './html';
import { HALF_WIDTH, PAGE } from './styles';

const FIGURE_HEIGHT = 320;

/** A short series shares its first line with a gas-exchange plot; a long one gets the full width. */
export function createPlotSection(rows: ReportRow[], unit: PressureUnit): Section {
  const gasFigures = compact(groupByInspiredOxygen(rows).map(createGasExchangeFigure));
  const isFullWidth = rows.length > MAX_NUMBERED_SAMPLES || gasFigures.length === 0;
  const nomogram = createNomogramFigure(rows, unit, isFullWidth);

  const blocks = isFullWidth
    ? [nomogram, ...pairBlocks(gasFigures)]
    : pairBlocks([nomogram, ...gasFigures]);
  if (gasFigures.length === 0)
    blocks.push(createParagraph(t('report.noPao2'), 'secondary', PAGE.width));
  return { title: t('report.plots'), blocks };
}

/** FiO2 and barometric pressure fix the alveolar line, so each pair of them gets its own plot. */
function groupByInspiredOxygen(rows: ReportRow[]): ReportRow[][] {
  const groups = new Map<string, ReportRow[]>();
  for (const row of rows) {
    const { fio2, barometricMmHg, pao2MmHg } = row.view.input;
    if (pao2MmHg === null) continue;
    const key = `${roundTo(fio2, 6)}/${roundTo(barometricMmHg, 6)}`;
    const group = groups.get(key) ?? [];
    group.push(row);
    groups.set(key, group);
  }
  return [...groups.values()];
}

function createFigure(title: string, rows: ReportRow[], svg: Block, width: number): Block {
  const caption = t('report.figureCaption', {
    count: rows.length,
    rowNumber: rows.at(-1)?.rowNumber,
  });
  return stackBlocks(
    [createParagraph(title, 'strong', width), createParagraph(caption, 'caption', width), svg],
    'figure',
    6,
  );
}

function createNomogramFigure(rows: ReportRow[], unit: PressureUnit, isFullWidth: boolean): Block {
  const [width, height] = isFullWidth
    ? [PAGE.width, 1.2 * FIGURE_HEIGHT]
    : [HALF_WIDTH, FIGURE_HEIGHT];
  const samples = rows.map(({ view }) => view.input);
  const html = buildNomogramSvg(
    { samples, unit, extent: 'full' },
    { width, height, palette: LIGHT_PALETTE },
  );
  return createFigure(t('report.nomogram'), rows, { html, height }, width);
}

function createGasExchangeFigure(rows: ReportRow[]): Block | null {
  const view = rows.at(-1)?.view;
  const step = view?.result.steps.gasExchange;
  if (!step) return null;

  const earlierSamples = rows
    .slice(0, -1)
    .flatMap(({ rowNumber, view: { input } }) =>
      input.pao2MmHg === null
        ? []
        : { rowNumber, pao2MmHg: input.pao2MmHg, paco2MmHg: input.paco2MmHg },
    );
  const options = { width: HALF_WIDTH, height: FIGURE_HEIGHT, palette: LIGHT_PALETTE };
  const html = buildGasExchangeSvg({ view, step, earlierSamples }, options);
  const title = t('report.gasExchange', {
    fio2: formatInput('fio2', view),
    barometric: appendUnit(formatInput('barometric', view), view.unit),
  });
  return createFigure(title, rows, { html, height: options.height }, HALF_WIDTH);
}
