import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { PickedFile } from './picked-file.ts';

function readFirstBytes(file: File, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/** Opens the system's file picker. Resolves with null if it is dismissed. */
export async function pickFile(): Promise<PickedFile | null> {
  // No type filter: `.tachibk` has no registered type, and formats are detected by content.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    size: copy.size,
    readBytes: async (byteCount) =>
      byteCount < copy.size ? readFirstBytes(copy, byteCount) : copy.bytes(),
    releaseFile() {
      if (copy.exists) copy.delete();
    },
  };
}
