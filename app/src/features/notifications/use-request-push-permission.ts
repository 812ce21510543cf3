// SCAFFOLD: call the result after a series is put on hold; it prompts at most once.
export function useRequestPushPermission(): () => void {
  return () => {};
}
