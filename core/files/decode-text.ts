/** Turns a user's text file into text, whatever program saved it. */

/** Judging more than this gains nothing, and takes seconds on a phone. */
const SAMPLE_BYTES = 32 * 1024;
const UTF8_MARK = [0xef, 0xbb, 0xbf];
const DAMAGE = '\uFFFD';

/** Starts a little before the first byte that is not plain ASCII, on a UTF-16 boundary. */
function tellingSample(bytes: Uint8Array): Uint8Array | null {
  const first = bytes.findIndex((byte) => byte === 0 || byte > 127);
  if (first < 0) return null;
  const start = first - (first % 1024);
  return bytes.subarray(start, start + SAMPLE_BYTES);
}

/** chardet rules UTF-8 out after six bad bytes, so one damaged passage would garble the rest. */
function isMostlyUtf8(sample: Uint8Array): boolean {
  if (UTF8_MARK.every((byte, i) => sample[i] === byte)) return true;
  const words = new TextDecoder()
    .decode(sample)
    .split(/[ \n，。]/)
    .filter((word) => /\P{ASCII}/u.test(word));
  return words.filter((word) => word.includes(DAMAGE)).length < words.length / 2;
}

/** The text without a byte order mark, and with `\n` for every kind of line end. */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  const sample = tellingSample(bytes);
  const text =
    sample === null || isMostlyUtf8(sample)
      ? new TextDecoder().decode(bytes)
      : // The tables are large, and most files never need them.
        (await import('./other-encodings')).decodeDetected(bytes, sample);
  return text.replace(/\r\n?/g, '\n');
}
