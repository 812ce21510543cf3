import { PbfReader } from 'pbf';
import { assertRowCount, ImportFileError } from '../problems.ts';
import type { ReportProgress } from '../../progress.ts';

// The numbers are protobuf field numbers. A field that is not named here is skipped without being
// decoded, which includes the preferences (104 and 105) that can hold passwords and tokens.

export interface MihonTracking {
  trackerId: number;
  remoteId: number;
  legacyRemoteId: number;
  title: string;
  chapter: number;
  score: number;
  status: number;
  startedAt: number;
  finishedAt: number;
}

export interface MihonManga {
  title: string;
  isFavorite: boolean;
  addedAt: number;
  lastReadAt: number;
  highestReadChapter: number;
  categoryOrders: number[];
  trackings: MihonTracking[];
  notes: string;
}

/** Unlike `PbfReader.readMessage`, it rejects a message that does not end at its stated length. */
function readMessage(reader: PbfReader, readField: (field: number) => void): void {
  const end = reader.readVarint() + reader.pos;
  if (end <= reader.length) reader.readFields(readField, null, end);
  if (reader.pos !== end) throw new Error(`Message ends at ${reader.pos}, expected ${end}`);
}

function readTracking(reader: PbfReader): MihonTracking {
  const tracking: MihonTracking = {
    trackerId: 0,
    remoteId: 0,
    legacyRemoteId: 0,
    title: '',
    chapter: 0,
    score: 0,
    status: 0,
    startedAt: 0,
    finishedAt: 0,
  };
  readMessage(reader, (field) => {
    if (field === 1) tracking.trackerId = reader.readVarint();
    else if (field === 3) tracking.legacyRemoteId = reader.readVarint(true);
    else if (field === 5) tracking.title = reader.readString();
    else if (field === 6) tracking.chapter = reader.readFloat();
    else if (field === 8) tracking.score = reader.readFloat();
    else if (field === 9) tracking.status = reader.readVarint();
    else if (field === 10) tracking.startedAt = reader.readVarint(true);
    else if (field === 11) tracking.finishedAt = reader.readVarint(true);
    else if (field === 100) tracking.remoteId = reader.readVarint(true);
  });
  return tracking;
}

/** Returns the chapter's number if it has been read, and otherwise 0. */
function readChapterProgress(reader: PbfReader): number {
  const chapter = { isRead: false, number: 0 };
  readMessage(reader, (field) => {
    if (field === 4) chapter.isRead = reader.readBoolean();
    else if (field === 9) chapter.number = reader.readFloat();
  });
  return chapter.isRead ? chapter.number : 0;
}

function readHistoryTime(reader: PbfReader): number {
  let readAt = 0;
  readMessage(reader, (field) => {
    if (field === 2) readAt = reader.readVarint(true);
  });
  return readAt;
}

function readManga(reader: PbfReader): MihonManga {
  const manga: MihonManga = {
    title: '',
    // Mihon omits default values, and its default for this field is true.
    isFavorite: true,
    addedAt: 0,
    lastReadAt: 0,
    highestReadChapter: 0,
    categoryOrders: [],
    trackings: [],
    notes: '',
  };
  readMessage(reader, (field) => {
    if (field === 3) manga.title = reader.readString();
    else if (field === 13) manga.addedAt = reader.readVarint(true);
    else if (field === 17) reader.readPackedVarint(manga.categoryOrders);
    else if (field === 18) manga.trackings.push(readTracking(reader));
    else if (field === 100) manga.isFavorite = reader.readBoolean();
    else if (field === 104) manga.lastReadAt = Math.max(manga.lastReadAt, readHistoryTime(reader));
    else if (field === 110) manga.notes = reader.readString();
    else if (field === 16) {
      manga.highestReadChapter = Math.max(manga.highestReadChapter, readChapterProgress(reader));
    }
  });
  return manga;
}

function readCategory(reader: PbfReader) {
  const category = { name: '', order: 0 };
  readMessage(reader, (field) => {
    if (field === 1) category.name = reader.readString();
    else if (field === 2) category.order = reader.readVarint();
  });
  return category;
}

interface MihonBackup {
  mangaList: MihonManga[];
  categories: { name: string; order: number }[];
}

function readRootField(reader: PbfReader, backup: MihonBackup): void {
  try {
    const tag = reader.readVarint();
    const field = tag >>> 3;
    if (field === 0) throw new Error(`Invalid field number 0 at offset ${reader.pos}`);
    if (field === 1) backup.mangaList.push(readManga(reader));
    else if (field === 2) backup.categories.push(readCategory(reader));
    else reader.skip(tag);
  } catch {
    throw new ImportFileError('damaged');
  }
}

export async function decodeMihonBackup(bytes: Uint8Array, reportProgress: ReportProgress) {
  const reader = new PbfReader(bytes);
  const backup: MihonBackup = { mangaList: [], categories: [] };
  while (reader.pos < reader.length) {
    await reportProgress(reader.pos / reader.length);
    readRootField(reader, backup);
    assertRowCount(Math.max(backup.mangaList.length, backup.categories.length));
  }
  if (reader.pos !== reader.length) throw new ImportFileError('damaged');
  return backup;
}
