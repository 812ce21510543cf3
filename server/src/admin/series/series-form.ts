import { hash } from 'node:crypto';
import { PUB_STATUSES } from '@tracker/core/catalogue/series';
import { parseHttpUrl } from '@tracker/core/http-url';
import { isWithinLength, sanitizeText } from '@tracker/core/text';
import { z } from 'zod';
import type { SeriesRow } from '../../catalogue/tables.ts';
import type { FieldChange } from '../log/moderation-log.ts';

export const MAX_SUMMARY_LENGTH = 2_000;

const FIELD_LABELS = {
  summaryEn: 'English summary',
  summaryFr: 'French summary',
  officialUrlOverride: 'Official link',
  pubStatusOverride: 'Publication state',
  hidden: 'Hidden',
};
type FieldName = keyof typeof FIELD_LABELS;
const FIELD_NAMES = Object.keys(FIELD_LABELS) as FieldName[];

export type EditableFields = Pick<SeriesRow, FieldName>;

/** Any text passes, so that a form with an error is shown again with what was typed. */
export const seriesFormSchema = z.object({
  summaryEn: z.string(),
  summaryFr: z.string(),
  officialUrlOverride: z.string(),
  pubStatusOverride: z.enum(['', ...PUB_STATUSES]),
  hidden: z.stringbool().default(false),
  revision: z.string(),
  destination: z.literal('next').optional(),
});

function parseSummary(text: string): string | null {
  return sanitizeText(text).replaceAll('\r\n', '\n') || null;
}

export function parseSeriesForm(form: z.infer<typeof seriesFormSchema>) {
  const fields: EditableFields = {
    summaryEn: parseSummary(form.summaryEn),
    summaryFr: parseSummary(form.summaryFr),
    officialUrlOverride: parseHttpUrl(form.officialUrlOverride),
    pubStatusOverride: form.pubStatusOverride || null,
    hidden: form.hidden,
  };
  const errors: Partial<Record<FieldName, string>> = {};
  for (const name of ['summaryEn', 'summaryFr'] as const) {
    if (!isWithinLength(fields[name] ?? '', MAX_SUMMARY_LENGTH)) {
      errors[name] = `Keep it to ${MAX_SUMMARY_LENGTH} characters.`;
    }
  }
  if (form.officialUrlOverride.trim() && !fields.officialUrlOverride) {
    errors.officialUrlOverride = 'Enter a link that starts with http:// or https://.';
  }
  return { fields, errors };
}

/** Identifies the values that a form was loaded with, to detect a concurrent edit. */
export function computeRevision(fields: EditableFields): string {
  return hash('sha256', JSON.stringify(FIELD_NAMES.map((name) => fields[name])));
}

export function listFieldChanges(previous: EditableFields, current: EditableFields): FieldChange[] {
  return FIELD_NAMES.filter((name) => previous[name] !== current[name]).map((name) => ({
    label: FIELD_LABELS[name],
    previous: String(previous[name] ?? ''),
    current: String(current[name] ?? ''),
  }));
}
