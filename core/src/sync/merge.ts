import type { SyncRecord } from './records.ts';

function isFieldNewer(candidate: SyncRecord, current: SyncRecord, field: string): boolean {
  const candidateStamp = candidate.stamps[field] ?? 0;
  const currentStamp = current.stamps[field] ?? 0;
  if (candidateStamp !== currentStamp) return candidateStamp > currentStamp;
  // Comparing values makes a tie resolve identically on every replica.
  return JSON.stringify(candidate[field]) > JSON.stringify(current[field]);
}

/**
 * Merges field by field: commutative, associative and idempotent.
 * Returns `current` itself when `incoming` changes nothing.
 */
export function mergeRecords<Row extends SyncRecord>(current: Row, incoming: Row): Row {
  const newerFields = Object.keys(incoming.stamps).filter((field) =>
    isFieldNewer(incoming, current, field),
  );
  if (newerFields.length === 0) return current;

  const merged: SyncRecord = { ...current, stamps: { ...current.stamps } };
  for (const field of newerFields) {
    merged[field] = incoming[field];
    merged.stamps[field] = incoming.stamps[field];
  }
  return merged as Row;
}

/** True when merging `other` into `record` would change nothing. */
export function includesRecord(record: SyncRecord, other: SyncRecord): boolean {
  return mergeRecords(record, other) === record;
}
