import { wrapBlob } from '@tracker/core/import/read-file';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './picked-file.ts';

/** Opens the browser's file dialog. Resolves with null if it is dismissed. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const { file, uri = '' } = assets?.[0] ?? {};
  if (!file) return null;
  return {
    ...wrapBlob(file),
    name: file.name,
    releaseFile: () => URL.revokeObjectURL(uri),
  };
}
