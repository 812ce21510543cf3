// SCAFFOLD: creates a custom series, then opens it.
export function CustomSeriesSheet(_props: { initialTitle?: string; onClose: () => void }) {
  return null;
}
