import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './picked-file.ts';

/** Opens the browser's file dialog. Resolves with null if it is dismissed. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const { file, uri = '' } = assets?.[0] ?? {};
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    readBytes: async (byteCount) => new Uint8Array(await file.slice(0, byteCount).arrayBuffer()),
    releaseFile: () => URL.revokeObjectURL(uri),
  };
}
