import { z } from 'zod';
import { httpUrlSchema } from '../http-url.ts';

export const hiatusReportRequestSchema = z.object({ evidenceUrl: httpUrlSchema.nullish() });

const hiatusReportSchema = z.object({
  state: z.enum(['pending', 'confirmed', 'rejected']),
  evidenceUrl: z.string().nullable(),
  createdAt: z.string(),
  closedAt: z.string().nullable(),
});
export type HiatusReport = z.infer<typeof hiatusReportSchema>;

export const hiatusReportResponseSchema = z.object({
  report: hiatusReportSchema.nullable().describe('The latest report of the caller on the series.'),
});

/** Error code of the 409 response to a report on a series that is not on hiatus. */
export const NOT_ON_HIATUS = 'not_on_hiatus';
/** Error code of the 409 response to a second pending report on one series. */
export const ALREADY_REPORTED = 'already_reported';
