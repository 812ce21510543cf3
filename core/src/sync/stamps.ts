import type { SyncRecord } from './records.ts';

export function getHighestStamp(record: SyncRecord): number {
  return Math.max(0, ...Object.values(record.stamps).map((stamp) => stamp ?? 0));
}

/** Sets `fields` with a stamp above every stamp of `record`, whatever the value of `now`. */
export function stampFields<Row extends SyncRecord>(record: Row, fields: object, now: number): Row {
  const stamp = Math.max(now, getHighestStamp(record) + 1);
  const stamps = { ...record.stamps };
  for (const field of Object.keys(fields)) stamps[field] = stamp;
  return { ...record, ...fields, stamps };
}

/**
 * Returns the offset (server time minus device time) nearest to `previousOffset` that places
 * `serverTime` between the device's `sendTime` and `receiveTime`. A response that is read late,
 * because the app was suspended, therefore does not move the clock.
 */
export function estimateClockOffset(
  previousOffset: number,
  { sendTime, serverTime, receiveTime }: Record<'sendTime' | 'serverTime' | 'receiveTime', number>,
): number {
  return Math.max(Math.min(previousOffset, serverTime - sendTime), serverTime - receiveTime);
}

/**
 * Shifts the stamps that a device created before it knew the server clock by `clockOffset`.
 * Stamps up to `restoredStamp` came from a backup: they are correct, and later edits stay above.
 */
export function correctStamps<Row extends SyncRecord>(
  record: Row,
  clockOffset: number,
  restoredStamp: number,
): Row {
  const stamps = { ...record.stamps };
  for (const [field, stamp = 0] of Object.entries(stamps)) {
    if (stamp > restoredStamp) stamps[field] = Math.max(stamp + clockOffset, restoredStamp + 1);
  }
  return { ...record, stamps };
}
