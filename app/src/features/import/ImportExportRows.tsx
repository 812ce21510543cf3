// SCAFFOLD: rows inside a flush Card in Settings.
export function ImportExportRows() {
  return null;
}
