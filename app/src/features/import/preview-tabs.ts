import type { ListAnalysis } from '@tracker/core/import/analyze-list';
import type { AssignedRow, RowOutcome } from '@tracker/core/import/assign-rows';
import type { RowProblem } from '@tracker/core/import/problems';

export type PreviewTabName = RowOutcome | 'refused' | 'warnings';
export type PreviewItem = AssignedRow | RowProblem;

export interface PreviewTab {
  name: PreviewTabName;
  items: readonly PreviewItem[];
}

/** The tabs that have items. Each row is in exactly one; a warning repeats its row. */
export function listPreviewTabs(
  rows: readonly AssignedRow[],
  { refused }: ListAnalysis,
): PreviewTab[] {
  const createTab = (name: RowOutcome) => ({
    name,
    items: rows.filter(({ outcome }) => outcome === name),
  });
  const tabs: PreviewTab[] = [
    createTab('review'),
    createTab('matched'),
    createTab('custom'),
    createTab('merged'),
    { name: 'refused', items: refused },
    { name: 'warnings', items: rows.flatMap(({ row }) => row.warnings) },
  ];
  return tabs.filter(({ items }) => items.length > 0);
}
