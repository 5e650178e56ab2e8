import { useMutation } from '@tanstack/react-query';
import type { Patient } from '../types/records';
import { buildReport } from '../utils/report/buildReport';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

/** Long enough for the busy state to paint before building the report blocks the thread. */
const PAINT_DELAY_MS = 50;

/** The mutation takes indexes into the patient's evaluations, newest first. */
export function useExportReport(patient: Patient) {
  const { repository, pdfExporter } = useServices();
  const { pressureUnit } = useSettings();

  return useMutation({
    mutationFn: async (selectedIndexes: ReadonlySet<number>) => {
      await new Promise<void>(resolve => setTimeout(resolve, PAINT_DELAY_MS));
      const allEvaluations = await repository.listEvaluations(patient.id);
      const report = buildReport({
        patient,
        evaluations: allEvaluations.filter((_, index) => selectedIndexes.has(index)).reverse(),
        totalCount: allEvaluations.length,
        unit: pressureUnit,
        exportedAt: new Date(),
      });
      await pdfExporter.sharePdf(report);
    },
  });
}
