// SCAFFOLD: a full-width block, with its own margins, at the top of Continue (also when empty); null when it has nothing to show.
export function BackFromHiatusRow() {
  return null;
}
