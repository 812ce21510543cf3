export interface SharedFile {
  /** The file name with its extension, from which iOS derives the type. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}
