/** Decides which page a source row belongs on. */
import type { Label } from '@/core/dictionary/labels';
import { wordsOf } from '@/core/spanish/text';

import type { SourceWord } from '../../importers/source-word';
import type { KnownWords } from './known-words';

const HEADWORD = /^[-¿¡]?[\p{Script=Latin}][\p{Script=Latin}\d ,.'¿¡?!-]*$/u;
const LONGEST_HEADWORD = 80;

function labelled(row: SourceWord, headword: string, label: Label): SourceWord {
  const senses = row.senses?.map((sense) => ({
    ...sense,
    labels: [...new Set([label, ...(sense.labels ?? [])])],
  }));
  return { ...row, headword, senses };
}

/** A row filed under an inflected form of a core word moves to that word, or is dropped. */
function underCoreWord(row: SourceWord, known: KnownWords): SourceWord | null {
  const owners = known.forms.get(row.headword) ?? [];
  if (owners.length === 0 || known.pages.has(row.headword)) return row;
  const owner = owners.find(({ lemma }) => lemma.pos === row.pos);
  if (owner === undefined)
    return ['noun', 'verb', 'adverb', 'interjection'].includes(row.pos) ? row : null;
  if (row.pos !== 'noun' || row.senses === undefined) return null;
  const { headword, gender } = owner.lemma;
  const bare = {
    headword,
    pos: row.pos,
    gender: gender ?? undefined,
    senses: row.senses,
    standing: row.standing,
    addsOnly: true,
  };
  if (owner.slot === 'variant') return bare;
  return labelled(bare, headword, owner.slot === 'feminine' ? 'f.' : 'pl.');
}

export function placeRow(row: SourceWord, known: KnownWords): SourceWord | null {
  const headword = row.headword.trim().normalize('NFC');
  if (
    !HEADWORD.test(headword) ||
    headword.length > LONGEST_HEADWORD ||
    wordsOf(headword).length === 0
  )
    return null;
  if (row.pos === 'verb' && /^\S*[aeií]rse$/.test(headword))
    return labelled(row, headword.slice(0, -2), 'prnl.');
  // With its pronouns a verb is a set phrase (arreglárselas), which the plain verb's forms must not find.
  if (row.pos === 'verb' && /^\S*r(?:se)?l[aoe]s?$/.test(headword))
    return { ...row, headword, pos: 'expression' };
  if (row.pos === 'verb' && !/^\S*[aáeéií]r(?:se)?(?:l[aoe]s?)?(?: |$)|^no /.test(headword))
    return null;
  return underCoreWord({ ...row, headword }, known);
}

const PLACE =
  /^en España, (?:villa|lugar|aldea|ciudad)|^(?:es )?(?:una? |la |el )?(?:ciudad|país|capital|municipio|provincia|río|isla|estado|departamento|región|comuna|localidad|partido de la|continente|océano|archipiélago|península|república|villa|distrito|cantón|comunidad autónoma)\b/i;
const SMALL_WORDS = /^(?:de|del|la|las|los|el|y)$/;

/** Gives a name its capitals back: from another source's spelling, or because it is a place. */
export function withCapitals(row: SourceWord, spellings: string[]): SourceWord {
  if (row.lowerCased !== true || row.pos !== 'unclassed') return row;
  const name = spellings.find((spelling) => spelling !== spelling.toLowerCase());
  const isPlace = PLACE.test(row.senses?.[0]?.es ?? '');
  if (name !== undefined && (isPlace || !spellings.includes(row.headword))) {
    return { ...row, headword: name, pos: isPlace ? 'properNoun' : 'unclassed' };
  }
  if (!isPlace) return row;
  const headword = row.headword.replace(/\p{L}+/gu, (word, offset: number) =>
    offset > 0 && SMALL_WORDS.test(word) ? word : word.charAt(0).toUpperCase() + word.slice(1),
  );
  return { ...row, headword, pos: 'properNoun' };
}
