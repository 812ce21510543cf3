import type { FileProblemCode } from './problems.ts';

export const SIGNATURE_BYTES = 2048;

/** In order of precedence: office files are ZIP archives. */
const UNSUPPORTED_SIGNATURES: [RegExp, FileProblemCode][] = [
  [/^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(hei|mif1|avif))/s, 'picture'],
  [/^(%PDF-|\{\\rtf|PK\x03\x04.*(word\/|opendocument\.text))/s, 'document'],
  [/^(\xd0\xcf\x11\xe0|PK\x03\x04.*(xl\/|spreadsheet|\[Content_Types\]|\.iwa))/s, 'spreadsheet'],
  [/^(PK\x03\x04|Rar!\x1a|7z\xbc\xaf)/, 'archive'],
];

/** The start of a file with one character per byte, for matching signatures. */
export function readSignature(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
}

export function identifyUnsupportedFile(bytes: Uint8Array): FileProblemCode | undefined {
  const signature = readSignature(bytes);
  return UNSUPPORTED_SIGNATURES.find(([pattern]) => pattern.test(signature))?.[1];
}

/** Protobuf has no signature, but the tags of its first three fields never occur in text. */
export function hasProtobufTags(bytes: Uint8Array): boolean {
  return /[\x08\x12\x1a]/.test(readSignature(bytes));
}
