import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './shared-file.ts';

/** Opens the share sheet. Dismissing the sheet is not an error. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays in the cache.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
