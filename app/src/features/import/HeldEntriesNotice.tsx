// SCAFFOLD: a Notice, with its own margins, at the top of Library; null unless an import put entries on hold.
export function HeldEntriesNotice() {
  return null;
}
