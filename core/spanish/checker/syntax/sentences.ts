/** Cuts a text into tokens and sentences. */
import { list } from '../words/list';
import { link, Token } from './token';

const LETTER = String.raw`[\p{Script=Latin}\p{M}\d\u00ad]`;
const TOKEN = new RegExp(
  [
    // Addresses, handles and file names are one token each, and are left alone.
    String.raw`(?:https?://|www\.)\S*[^\s.,;:!?)»”"]`,
    String.raw`[\w.+-]{0,64}[@#]${LETTER}+(?:[._-]\w+)*`,
    String.raw`\w{1,64}\.(?:com|org|net|es|cn|pdf|txt|docx?|jpg|png)\b`,
    String.raw`\d+(?:[.,:/]\d+)+`,
    `${LETTER}+(?:['’_-]${LETTER}+)*`,
    String.raw`\p{Script=Han}+`,
    String.raw`\.{2,}`,
    String.raw`\S`,
  ].join('|'),
  'gu',
);

const ABBREVIATIONS = list(`sr sra srta sres dr dra ud uds vd vds etc ej pág págs núm tel av avda
  aprox art cap dpto ee uu lic ing prof vs mr mrs ms jr st mt inc sto sta dña vol fig min máx mín`);
/** Rules look along a sentence, so one without end is cut to keep their work bounded. */
const LONGEST_SENTENCE = 160;

export function tokenize(text: string): Token[] {
  let end = 0;
  return Array.from(text.matchAll(TOKEN), ({ 0: piece, index }) => {
    const gap = text.slice(end, index);
    end = index + piece.length;
    return new Token(piece, gap, index, end);
  });
}

function startsSentence(token: Token, sentence: Token[]): boolean {
  const isLower = /^\p{Ll}/u.test(token.text);
  if (token.gap.includes('\n') && !isLower) return true;
  const closed = /^[»”"’)]$/.test(sentence.at(-1)?.text ?? '');
  const stop = sentence.at(closed ? -2 : -1)?.text ?? '';
  const word = sentence.at(closed ? -3 : -2)?.word ?? '';
  if (/^[。！？]$/.test(stop)) return !/^[»”"’)。！？]$/.test(token.text);
  if (token.gap === '') return false;
  if (stop === '.') {
    const isShortened = ABBREVIATIONS.has(word) || /^\p{L}$/u.test(word);
    return !isShortened && !(isLower && (closed || word.length <= 3 || /\d/.test(word)));
  }
  return /^(?:[!?…]|\.+)$/.test(stop) && /^[\p{Lu}¿¡]/u.test(token.text);
}

/** The opening edge of each sentence, to which its tokens are linked. */
export function splitSentences(text: string): Token[] {
  const sentences: Token[][] = [];
  for (const token of tokenize(text)) {
    const current = sentences.at(-1);
    if (
      current === undefined ||
      current.length >= LONGEST_SENTENCE ||
      startsSentence(token, current)
    )
      sentences.push([token]);
    else current.push(token);
  }
  return sentences.map((tokens) => {
    const edge = new Token('', '', 0, 0);
    link([edge, ...tokens, new Token('', '', 0, 0)]);
    return edge;
  });
}
