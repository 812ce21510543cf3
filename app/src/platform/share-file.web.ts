import type { SharedFile } from './shared-file.ts';

// A browser may read the blob only after the reader has chosen where to save it.
const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** Opens the browser's share sheet, or downloads the file if the browser cannot share it. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const file = new File([part], name, { type: mimeType });
  if (!navigator.canShare?.({ files: [file] })) return downloadFile(file);
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) downloadFile(file);
  }
}
