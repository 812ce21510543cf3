const AGE_UNITS = [
  { unit: 'day', durationMs: 86_400_000 },
  { unit: 'hour', durationMs: 3_600_000 },
  { unit: 'minute', durationMs: 60_000 },
] as const;

const relativeTimeFormat = new Intl.RelativeTimeFormat('en');

export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

export function formatCount(count: number, singular: string): string {
  return `${formatNumber(count)} ${singular}${count === 1 ? '' : 's'}`;
}

export function formatAge(time: Date, now: number): string {
  const ageMs = now - time.getTime();
  const scale = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!scale) return 'just now';
  return relativeTimeFormat.format(-Math.floor(ageMs / scale.durationMs), scale.unit);
}
