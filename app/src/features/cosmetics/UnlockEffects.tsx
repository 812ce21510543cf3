// SCAFFOLD: mounted once at the root.
export function UnlockEffects() {
  return null;
}
