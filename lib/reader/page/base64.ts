export function fromBase64(encoded: string): Uint8Array {
  const binary = atob(encoded);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}
