// SCAFFOLD: a self-contained block on Series Detail; null when it has nothing to show.
export function HiatusReportCard(_props: { seriesId: string }) {
  return null;
}
