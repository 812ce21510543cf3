import { ALREADY_REPORTED, hiatusReportResponseSchema } from '@tracker/core/api/hiatus';
import type { Series } from '@tracker/core/catalogue/series';
import { isReportVisible } from '@tracker/core/hiatus/rules';
import { ApiError } from '../../data/api/errors.ts';
import { useCachedRequest } from '../../data/hooks/use-cached-request.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';

/** The reader's report on `series`, while it is pending or recently closed. */
export function useHiatusReport(series: Series) {
  const { api, services } = useRuntime();
  const request = {
    path: `/v1/series/${series.id}/hiatus-report`,
    schema: hiatusReportResponseSchema,
  };
  const mayHaveReport = series.pubStatus !== 'ongoing' || series.returnedAt !== null;
  const { data, refetch } = useCachedRequest(mayHaveReport ? request : null);
  const report = data?.report;

  return {
    report: report && isReportVisible(report, series, services.getTime()) ? report : null,

    submitReport: async (evidenceUrl: string | null): Promise<void> => {
      await api
        .sendRequest({ ...request, method: 'POST', body: { evidenceUrl } })
        .catch((error: unknown) => {
          // The report exists if the response to an earlier attempt was lost.
          if (!(error instanceof ApiError && error.code === ALREADY_REPORTED)) throw error;
        });
      await refetch();
    },
  };
}
