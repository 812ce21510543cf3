// SCAFFOLD: a ListRow inside a flush Card on Series Detail.
export function AddToListRow(_props: { seriesId: string }) {
  return null;
}
