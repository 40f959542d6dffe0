const BROKEN_WORD = /(?<=\p{Ll})[-\u00ad\u2010]\n(?=\p{Ll})/gu;
const BETWEEN_CHINESE = /(?<=[\p{Script=Han}，。、；：])\n(?=\p{Script=Han})/gu;

/** Makes one paragraph of lines that were wrapped for a page. */
export function joinLines(lines: string[]): string {
  return lines
    .map((line) => line.trim())
    .join('\n')
    .replace(BROKEN_WORD, '')
    .replace(BETWEEN_CHINESE, '')
    .replaceAll('\n', ' ');
}
