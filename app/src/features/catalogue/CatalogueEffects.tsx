// SCAFFOLD: mounted once at the root.
export function CatalogueEffects() {
  return null;
}
