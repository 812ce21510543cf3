// SCAFFOLD: rows inside a flush Card in Settings.
export function SubscriptionSettingsRows() {
  return null;
}
