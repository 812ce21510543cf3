import { BACKUP_FORMAT, type Backup } from '../export/backup.ts';
import {
  hasProtobufTags,
  identifyUnsupportedFile,
  readSignature,
  SIGNATURE_BYTES,
} from './file-signatures.ts';
import { parseAniList } from './formats/anilist.ts';
import { isBackupDocument, parseBackup } from './formats/backup.ts';
import { parseMihon } from './formats/mihon.ts';
import { parseMyAnimeList } from './formats/myanimelist.ts';
import { parseNotes } from './formats/notes.ts';
import { parseTable } from './formats/table.ts';
import { decompressGzip, isGzip } from './gunzip.ts';
import { IMPORT_LIMITS } from './limits.ts';
import { ImportFileError } from './problems.ts';
import { scaleProgress, type ReportProgress } from '../progress.ts';
import type { RawList } from './rows.ts';

/** A file that is read on demand, so that an oversized one is refused without loading it. */
export interface ImportFile {
  size: number;
  /** Reads from the start of the file. */
  readBytes: (byteCount: number) => Promise<Uint8Array>;
}

export type ParsedFile = RawList | Backup;

const CODE_FENCE = /(^|\n)```\w*(?=\n|$)/g;
const XML_START = /^\s*<[?!a-z]/i;
// A line of notes may also start with a bracket: `[x] Title` or `[Oshi no Ko]`.
const JSON_START = /^\s*(\{\s*["'}/]|\{\s*\w+\s*:|\[\s*[{["]|\[\]\s*$)/;
/** The tag, the length and the first inner tag of a Mihon backup's first entry. */
const PROTOBUF_HEADER_BYTES = 6;

export function wrapBlob(blob: Blob): ImportFile {
  return {
    size: blob.size,
    readBytes: async (byteCount) => new Uint8Array(await blob.slice(0, byteCount).arrayBuffer()),
  };
}

export function isBackup(file: ParsedFile): file is Backup {
  return file.format === BACKUP_FORMAT;
}

function assertHasRows(file: ParsedFile): ParsedFile {
  if (!isBackup(file) && file.rows.length === 0) throw new ImportFileError('empty');
  return file;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError('not_utf8');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportFileError('damaged');
  }
}

async function parseText(input: string, reportProgress: ReportProgress): Promise<ParsedFile> {
  // Binary data and UTF-16 without a byte-order mark can be valid UTF-8, but not text.
  if (input.slice(0, 4).includes('\0')) throw new ImportFileError('not_utf8');
  const text = input.replace(/\r\n?/g, '\n').replace(CODE_FENCE, '$1');
  if (XML_START.test(text)) return parseMyAnimeList(text, reportProgress);
  if (JSON_START.test(text)) {
    const json = parseJson(text);
    return isBackupDocument(json)
      ? parseBackup(json, reportProgress)
      : parseAniList(json, reportProgress);
  }
  return (await parseTable(text, reportProgress)) ?? parseNotes(text, reportProgress);
}

/** Parses notes, or any other text format, from the clipboard. Throws an `ImportFileError`. */
export async function parsePastedText(
  text: string,
  reportProgress: ReportProgress,
): Promise<ParsedFile> {
  if (text.length > IMPORT_LIMITS.fileBytes) throw new ImportFileError('too_large');
  const parsed = assertHasRows(await parseText(text, reportProgress));
  return isBackup(parsed) ? parsed : { ...parsed, isPasted: true };
}

async function assertFileSize(file: ImportFile): Promise<void> {
  if (file.size <= IMPORT_LIMITS.fileBytes) return;
  const signature = readSignature(await file.readBytes(SIGNATURE_BYTES));
  if (!signature.includes(`"${BACKUP_FORMAT}"`)) throw new ImportFileError('too_large');
  if (file.size > IMPORT_LIMITS.backupBytes) throw new ImportFileError('backup_too_large');
}

/** Detects the format by content and parses the file. Throws an `ImportFileError`. */
export async function parseImportFile(file: ImportFile, reportProgress: ReportProgress) {
  await assertFileSize(file);
  const fileBytes = await file.readBytes(file.size);
  const isCompressed = isGzip(fileBytes);
  const bytes = isCompressed
    ? await decompressGzip(fileBytes, scaleProgress(reportProgress, 0, 0.2))
    : fileBytes;

  const problemCode = identifyUnsupportedFile(bytes);
  if (problemCode) throw new ImportFileError(problemCode);

  const reportParseProgress = scaleProgress(reportProgress, 0.2, 1);
  if (hasProtobufTags(isCompressed ? bytes : bytes.subarray(0, PROTOBUF_HEADER_BYTES))) {
    return assertHasRows(await parseMihon(bytes, reportParseProgress));
  }
  return assertHasRows(await parseText(decodeText(bytes), reportParseProgress));
}
