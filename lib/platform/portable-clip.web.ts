/** Browsers record WebM, which an iPhone's player cannot open, and not all of them can encode AAC. */
import { readUri } from './files';

/** Enough for speech, and five minutes of it stay under the size limit. */
const SAMPLE_RATE = 16_000;
const SAMPLE_BYTES = 2;
const PCM = 1;
const MONO = 1;

function toWav(samples: Float32Array): Blob {
  const sound = Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * 0x7fff);
  const chunk = (name: string, ...parts: BlobPart[]): Blob => {
    const body = new Blob(parts);
    return new Blob([name, Uint32Array.of(body.size), body]);
  };
  const format = chunk(
    'fmt ',
    Uint16Array.of(PCM, MONO),
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * SAMPLE_BYTES),
    Uint16Array.of(SAMPLE_BYTES, 8 * SAMPLE_BYTES),
  );
  return chunk('RIFF', 'WAVE', format, chunk('data', sound));
}

export async function portableClip(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const decoder = new OfflineAudioContext(MONO, 1, SAMPLE_RATE);
  const sound = await decoder.decodeAudioData((await readUri(uri)).buffer);
  return new Uint8Array(await toWav(sound.getChannelData(0)).arrayBuffer());
}
