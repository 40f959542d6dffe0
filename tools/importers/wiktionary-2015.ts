/** The 2015 word lists from Wiktionary: Spanish–English, and English's translation tables. */
import { withoutBrackets } from '@/core/dictionary/glosses';
import type { Gender, WordClass } from '@/core/dictionary/model';

import { cleanGloss, isMeaning } from './clean-text';
import { matchLine, parseLines } from './lines';
import { labelsOf } from './source-labels';
import { wordClassOf } from './source-word';
import type { SourceWord } from './source-word';
import { WIKTIONARY } from './wiktionary-2026';

const LINE = /^([^{]*?)(?:\{([^}]*)\}(.*?))?::(.*)$/;
const SHAPE = 'word {class} :: translation';
const GENDERS: Partial<Record<string, Gender>> = { m: 'm', f: 'f', mf: 'mf', mp: 'm', fp: 'f' };
const SKIPPED_CLASSES = new Set(['letter', 'symbol']);

function bracketedTags(text: string): string[] {
  return Array.from(text.matchAll(/\[([^\]]*)\]/g), ([, tags = '']) => tags.split(',')).flat();
}

export function readSpanishEnglish(file: string): AsyncGenerator<SourceWord> {
  return parseLines(file, (line): SourceWord[] => {
    const [headword = '', code = '', tags = '', gloss = ''] = matchLine(line, LINE, SHAPE);
    const en = cleanGloss(gloss);
    if (!isMeaning(en) || SKIPPED_CLASSES.has(code) || /compound of|participle of/.test(tags))
      return [];
    const senses = [{ source: WIKTIONARY, labels: labelsOf([code, ...bracketedTags(tags)]), en }];
    return [
      {
        headword,
        pos: wordClassOf(code),
        gender: GENDERS[code],
        pluralOnly: /^[mf]p$/.test(code),
        senses,
        standing: 'older',
      },
    ];
  });
}

/** One sense of an English word, with its translations into one language. */
export interface TranslationRow {
  english: string;
  pos: WordClass;
  meaning: string;
  translations: { text: string; tags: string[] }[];
}

export function readTranslations(file: string): AsyncGenerator<TranslationRow> {
  return parseLines(file, (line): TranslationRow[] => {
    const [english = '', code = '', notes = '', list = ''] = matchLine(line, LINE, SHAPE);
    // Commas inside brackets or between slashes, which hold the pinyin, part nothing.
    const items = list.replace(/ \/[^/]*\//g, '').match(/(?:\[[^\]]*\]|\([^)]*\)|[^,;])+/g) ?? [];
    const translations = items
      .map((item) => ({
        text: withoutBrackets(item.replace(/\{[^}]*\}|[¡!¿?]/g, '')),
        tags: bracketedTags(item),
      }))
      .filter(({ text }) => text !== '');
    return [
      {
        english,
        pos: wordClassOf(code),
        meaning: /\((.*)\)/.exec(notes.replace(/\/[^/]*\//, ''))?.[1] ?? '',
        translations,
      },
    ];
  });
}

/** English → Spanish rows turned round, for words that the Spanish–English lists describe too little. */
export async function* readEnglishSpanish(file: string): AsyncGenerator<SourceWord> {
  for await (const { english, pos, meaning, translations } of readTranslations(file)) {
    const context = cleanGloss(meaning).replace(/[()]/g, '');
    const en = context === '' ? english : `${english} (${context})`;
    for (const { text, tags } of isMeaning(context === '' ? english : context)
      ? translations
      : []) {
      const senses = [{ source: WIKTIONARY, labels: labelsOf(tags), en }];
      const addsOnly = pos !== 'noun' || !text.includes(' ');
      yield { headword: text, pos, senses, addsOnly, standing: 'reversed' };
    }
  }
}
