import { Gunzip } from 'fflate';
import { IMPORT_LIMITS } from './limits.ts';
import { ImportFileError } from './problems.ts';
import type { ReportProgress } from '../progress.ts';

// Deflate expands at most 1,032 times, so one chunk gives at most 17 MB.
const CHUNK_BYTES = 16 * 1024;
const MIN_GZIP_BYTES = 18;

export function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

/** The unpacked size that the gzip trailer states. */
function readDeclaredSize(bytes: Uint8Array): number {
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(bytes.length - 4, true);
}

function concatenateChunks(chunks: readonly Uint8Array[], byteCount: number): Uint8Array {
  const result = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}

/** Decompresses in chunks, and stops as soon as the output exceeds the limit. */
export async function decompressGzip(bytes: Uint8Array, reportProgress: ReportProgress) {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const stream = new Gunzip((chunk) => {
    chunks.push(chunk);
    byteCount += chunk.length;
  });
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await reportProgress(start / bytes.length);
    const end = start + CHUNK_BYTES;
    try {
      stream.push(bytes.subarray(start, end), end >= bytes.length);
    } catch {
      throw new ImportFileError('damaged');
    }
    if (byteCount > IMPORT_LIMITS.unpackedBytes) throw new ImportFileError('too_large_unpacked');
  }
  if (bytes.length < MIN_GZIP_BYTES || readDeclaredSize(bytes) !== byteCount) {
    throw new ImportFileError('damaged');
  }
  return concatenateChunks(chunks, byteCount);
}
