// SCAFFOLD: mounted once at the root.
export function NotificationEffects() {
  return null;
}
