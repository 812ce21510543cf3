// SCAFFOLD: mounted once at the root.
export function AccountEffects() {
  return null;
}
