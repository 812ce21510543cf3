/**
 * Text that a spreadsheet would evaluate; the export puts an apostrophe before it.
 * Text that already looks escaped is escaped again, so that `unescapeFormula` is its exact inverse.
 */
export const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
