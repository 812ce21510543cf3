/** Append only: a released migration never changes. */
export const LIBRARY_MIGRATIONS = [
  `
  CREATE TABLE custom_series (
    id TEXT PRIMARY KEY, sync_state TEXT NOT NULL, stamps TEXT NOT NULL,
    title TEXT NOT NULL, type TEXT, chapter_count REAL, redirect_to TEXT, import_key TEXT
  ) STRICT;
  CREATE TABLE entries (
    id TEXT PRIMARY KEY, sync_state TEXT NOT NULL, stamps TEXT NOT NULL,
    status TEXT NOT NULL, rating REAL, display_title TEXT, read_url TEXT, notify_at_chapter REAL,
    held_by_limit INTEGER NOT NULL, added_at INTEGER NOT NULL, updated_at INTEGER NOT NULL,
    removed INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE notes (
    id TEXT PRIMARY KEY, sync_state TEXT NOT NULL, stamps TEXT NOT NULL,
    series_id TEXT, text TEXT NOT NULL, chapter REAL, created_at INTEGER NOT NULL,
    dismissed INTEGER NOT NULL, removed INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE lists (
    id TEXT PRIMARY KEY, sync_state TEXT NOT NULL, stamps TEXT NOT NULL,
    name TEXT NOT NULL, description TEXT NOT NULL, series_order TEXT NOT NULL,
    created_at INTEGER NOT NULL, removed INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE list_items (
    id TEXT PRIMARY KEY, sync_state TEXT NOT NULL, stamps TEXT NOT NULL,
    added_at INTEGER NOT NULL, removed INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY, sync_state TEXT NOT NULL, stamps TEXT NOT NULL,
    display_name TEXT, locale TEXT NOT NULL, notifications_on INTEGER NOT NULL,
    digest_on INTEGER NOT NULL, banner_id TEXT, frame_id TEXT, animation_id TEXT, title_id TEXT,
    pins TEXT NOT NULL, top_five TEXT NOT NULL, top_five_label TEXT NOT NULL
  ) STRICT;
  CREATE TABLE unlocks (
    id TEXT PRIMARY KEY, sync_state TEXT NOT NULL, stamps TEXT NOT NULL,
    unlocked_at INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE chapter_events (
    id TEXT PRIMARY KEY, sync_state TEXT NOT NULL,
    series_id TEXT NOT NULL, "from" REAL NOT NULL, "to" REAL NOT NULL, source TEXT NOT NULL,
    at INTEGER NOT NULL, local_day TEXT NOT NULL, replaces TEXT NOT NULL
  ) STRICT;
  CREATE TABLE chapter_progress (
    id TEXT PRIMARY KEY, chapter REAL NOT NULL, heads TEXT NOT NULL, dangling_ids TEXT NOT NULL
  ) STRICT;

  CREATE INDEX unsynced_custom_series ON custom_series (sync_state) WHERE sync_state != 'clean';
  CREATE INDEX unsynced_entries ON entries (sync_state) WHERE sync_state != 'clean';
  CREATE INDEX unsynced_notes ON notes (sync_state) WHERE sync_state != 'clean';
  CREATE INDEX unsynced_list_items ON list_items (sync_state) WHERE sync_state != 'clean';
  CREATE INDEX unsynced_chapter_events ON chapter_events (sync_state) WHERE sync_state != 'clean';
  CREATE INDEX chapter_events_by_series ON chapter_events (series_id, at);
  CREATE INDEX taps_by_day ON chapter_events (local_day, series_id, "from", "to")
    WHERE source = 'tap';

  CREATE TABLE sync_metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
  CREATE TABLE preferences (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
  CREATE TABLE cached_responses (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
  `,
];
