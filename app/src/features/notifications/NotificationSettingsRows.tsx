// SCAFFOLD: rows inside a flush Card in Settings.
export function NotificationSettingsRows() {
  return null;
}
