// SCAFFOLD: searches the catalogue; the series is stored on the device before onSelect.
export function CataloguePickerSheet(_props: {
  title: string;
  initialQuery?: string;
  onSelect: (seriesId: string) => void;
  onClose: () => void;
}) {
  return null;
}
