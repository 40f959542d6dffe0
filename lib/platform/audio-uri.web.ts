const TYPES: Partial<Record<string, string>> = {
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
  wav: 'audio/wav',
};

let previous: string | undefined;

export function audioUri(audio: Uint8Array, extension: string): string {
  if (previous !== undefined) URL.revokeObjectURL(previous);
  previous = URL.createObjectURL(new Blob([audio.slice()], { type: TYPES[extension] }));
  return previous;
}
