import type { ImportFile } from '@tracker/core/import/read-file';

export interface PickedFile extends ImportFile {
  name: string;
  /** Discards the app's temporary copy; the reader's own file is not touched. */
  releaseFile: () => void;
}
