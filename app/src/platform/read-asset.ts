import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAsset(moduleId: number): Promise<Uint8Array> {
  // In a release build this uses no network: it makes the embedded asset available as a file.
  const { localUri, uri } = await Asset.fromModule(moduleId).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
