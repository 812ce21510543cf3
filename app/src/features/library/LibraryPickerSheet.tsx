// SCAFFOLD: searchable picker over the library; selectedIds get a check mark; it stays open until its parent unmounts it.
export function LibraryPickerSheet(_props: {
  title: string;
  selectedIds: readonly string[];
  onSelect: (seriesId: string) => void;
  onClose: () => void;
}) {
  return null;
}
