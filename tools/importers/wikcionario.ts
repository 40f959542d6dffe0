/** Spanish definitions from the two pinned extracts of Wikcionario. */
import { z } from 'zod';

import type { Label } from '@/core/dictionary/labels';
import type { Sense } from '@/core/dictionary/model';

import { cleanGloss, isMeaning } from './clean-text';
import { matchLine, parseLines, readJson } from './lines';
import { wordClassOf } from './source-word';
import type { SourceWord } from './source-word';

export const WIKCIONARIO = 'wikcionario';

const shard = z.array(
  z.object({
    word: z.string(),
    definition: z.string(),
    pos: z.string().optional(),
    example: z.string().optional(),
  }),
);

export const PARTICIPLE = /^Participio (?:irregular )?de \p{L}+(?: o de \p{L}+)?\.$/u;
const OLD_VARIANT = /^Variante (?:anticuada|desusada|obsoleta)/;
const RARE_VARIANT = /^Variante (?:poco usada|subestándar)/;
/** These extracts have no labels to warn with, so a coarse example is left out. */
const COARSE = /\b(?:put[ao]s?|mierda|coño|joder|pollas?|vergas?|follar)(?!\p{L})/iu;
/** Longer examples are quotations from old books. */
const LONGEST_EXAMPLE = 140;

function senseOf(definition: string, example = ''): Sense[] {
  const gloss = cleanGloss(definition);
  if (!isMeaning(gloss)) return [];
  const labels: Label[] = OLD_VARIANT.test(gloss)
    ? ['ant.']
    : RARE_VARIANT.test(gloss)
      ? ['rar.']
      : [];
  const sentence = cleanGloss(example);
  const isShown =
    sentence !== '' &&
    example.length <= LONGEST_EXAMPLE &&
    !example.includes('…') &&
    !COARSE.test(sentence);
  const es = gloss.charAt(0).toUpperCase() + gloss.slice(1).replace(/\p{L}$/u, '$&.');
  return [{ source: WIKCIONARIO, labels, es, ...(isShown && { examples: [{ es: sentence }] }) }];
}

export function* readFirstSenses(files: string[]): Generator<SourceWord> {
  for (const file of files) {
    for (const { word, definition, pos, example } of readJson(file, shard)) {
      // A participle is no entry, but where another source has it as an adjective, this names its verb.
      if (PARTICIPLE.test(definition)) {
        yield {
          headword: word,
          pos: 'adjective',
          senses: [{ source: WIKCIONARIO, es: definition }],
          addsOnly: true,
        };
      }
      const senses = senseOf(definition, example);
      if (senses.length > 0)
        yield { headword: word, pos: wordClassOf(pos), senses, lowerCased: true };
    }
  }
}

/** Half of this file's words are inflected forms, so its rows only add to words known elsewhere. */
export function readCommonWords(file: string): AsyncGenerator<SourceWord> {
  return parseLines(file, (line): SourceWord[] => {
    const [headword = '', definitions = ''] = matchLine(
      line,
      /^([^=]+)=(.*)$/,
      'word=definition|…',
    );
    const senses = definitions.split('|').flatMap((definition) => senseOf(definition));
    return [{ headword, pos: 'unclassed', senses, addsOnly: true }];
  });
}
