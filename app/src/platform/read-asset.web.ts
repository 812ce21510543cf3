import { Asset } from 'expo-asset';

export async function readAsset(moduleId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return new Uint8Array(await response.arrayBuffer());
}
