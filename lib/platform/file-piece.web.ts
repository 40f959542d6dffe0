export async function readFilePiece(
  uri: string,
  position: number,
  length: number,
): Promise<Uint8Array | string> {
  const file = await (await fetch(uri)).blob();
  return new Uint8Array(await file.slice(position, position + length).arrayBuffer());
}
