/** Chromium drops downloads beyond ten a second. */
const DOWNLOAD_INTERVAL_MS = 150;
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** Resolves to null if the dialog is cancelled. */
export function chooseFile(accept = ''): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

export async function downloadFile(file: File) {
  // Copied into memory because the app may remove the stored file before the download ends.
  const href = URL.createObjectURL(new Blob([await file.arrayBuffer()], { type: file.type }));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
  await new Promise<void>(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
}
