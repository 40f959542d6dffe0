/** Long enough for the browser to have begun the download. */
const KEEP_URL_MS = 60_000;

export function shareFile(name: string, mimeType: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
  return Promise.resolve();
}
