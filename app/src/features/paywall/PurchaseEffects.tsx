// SCAFFOLD: mounted once at the root.
export function PurchaseEffects() {
  return null;
}
