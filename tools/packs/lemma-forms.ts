import type { LemmaName } from '@/core/dictionary/model';
import { pluralsOf } from '@/core/spanish/plural';
import type { Form, Slot } from '@/core/spanish/slots';
import { splitHead } from '@/core/spanish/text';

import { INFINITIVE, verbForms } from '../verbs/verb-forms';

/** The forms that a source spells out. The rest follow from rules. */
export interface ListedForms {
  feminine: string | null;
  pluralOnly: boolean;
  plurals?: string[];
  short?: string[];
  superlatives?: string[];
  variants?: string[];
}

const fill = (slot: Slot, texts: readonly string[] = []): Form[] =>
  texts.map((text) => ({ text, slot }));

function verbPhraseForms(phrase: string): Form[] {
  const { head, tail } = splitHead(phrase);
  // Pronouns are read off the query, so darse cuenta is indexed as dar cuenta.
  const infinitive = head
    .replace(/(?<=r)(?:se)?(?:l[aoe]s?)?$/, '')
    .replace(/á(?=r$)/, 'a')
    .replace(/é(?=r$)/, 'e');
  if (!INFINITIVE.test(infinitive)) return fill('base', [phrase]);
  const forms = verbForms(infinitive);
  if (tail === '') return forms;
  return forms
    .filter(({ slot }) => slot !== 'participleAgreeing')
    .map(({ text, slot }) => ({ text: text + tail, slot }));
}

/** Every spelling that leads to a lemma, with the slot that it fills. */
export function lemmaForms(lemma: LemmaName & ListedForms): Form[] {
  const { headword, pos, feminine, pluralOnly, variants = [] } = lemma;
  // An affix is no word: it is found as a completion, so that -ano does not answer ano.
  if (pos === 'affix') return [];
  if (pos === 'verb') {
    const variantForms = variants.flatMap(verbPhraseForms).map(({ text }) => text);
    return [...verbPhraseForms(headword), ...fill('variant', [...new Set(variantForms)])];
  }
  const isPhrase = headword.includes(' ');
  const inflects = !pluralOnly && (pos === 'noun' || (pos === 'adjective' && !isPhrase));
  const plurals = lemma.plurals ?? (inflects ? pluralsOf(headword) : []);
  const femininePlurals = inflects && feminine !== null ? pluralsOf(feminine) : [];
  const isFemininePlural = (plural: string): boolean =>
    femininePlurals.includes(plural) || plural === `${feminine ?? ''}s`;
  return [
    ...fill('base', [headword]),
    ...fill('feminine', feminine === null ? [] : [feminine]),
    ...fill(
      'plural',
      plurals.filter((plural) => !isFemininePlural(plural)),
    ),
    ...fill('femininePlural', inflects ? femininePlurals : plurals.filter(isFemininePlural)),
    ...fill('short', lemma.short),
    ...fill(
      'superlative',
      lemma.superlatives?.flatMap((text) =>
        ['o', 'a', 'os', 'as'].map((ending) => text.replace(/o$/, ending)),
      ),
    ),
    ...fill(
      'variant',
      inflects ? variants.flatMap((text) => [text, ...pluralsOf(text)]) : variants,
    ),
  ];
}
