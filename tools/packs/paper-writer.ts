/** Writes exam papers, with their words counted by lemma. */
import path from 'node:path';

import { groupBy, unique } from '@/core/collections';
import type { Lemma, WordClass } from '@/core/dictionary/model';
import type { Pack } from '@/core/dictionary/pack';
import { findForms } from '@/core/dictionary/search/forms';
import { glossSpanish, sentenceHypotheses } from '@/core/dictionary/search/word-by-word';
import type { PaperSummary } from '@/core/papers/papers';
import { wordsOf } from '@/core/spanish/text';

import { isAnswerKey, readPapers } from '../content/papers';
import { asPack } from './pack-writer';
import type { PackDatabase } from './pack-writer';

/** The commonest words are frequent in any text, so they say nothing of an exam. */
const BASIC_RANK = 500;
const CONTENT_CLASSES: WordClass[] = ['noun', 'verb', 'adjective', 'adverb'];
/** An option's letter, a gap, or what a sentence starts after. */
const BREAK = /(?<!\p{L})[A-Z][.)]|[.:?!¿¡«“—_\n)]/u;
/** Counting these would make opción and correcto every paper's first words. */
const INSTRUCTION = /^\s*(?:Lea|Elija|Escoja|Seleccione|Marque|Complete|Relacione|Traduzca) /;

interface Use {
  lemma: Lemma;
  form: string;
}

const isNotable = ({ lemma }: Use): boolean =>
  lemma.rank > BASIC_RANK && CONTENT_CLASSES.includes(lemma.pos);

async function usesIn(dictionary: Pack, sentence: string): Promise<Use[]> {
  const hypotheses = sentenceHypotheses(wordsOf(sentence.toLowerCase()));
  const { found } = await findForms([dictionary], hypotheses);
  const uses = glossSpanish(sentence, found).flatMap(({ text, readings: [best] }, place) => {
    if (best === undefined || best.lemma.gloss === '') return [];
    // Inside a sentence, Campos is somebody and no plural of campo.
    const isName = place > 0 && /^\p{Lu}/u.test(text) && best.lemma.pos !== 'properNoun';
    return isName ? [] : [{ lemma: best.lemma, form: wordsOf(text.toLowerCase()).join(' ') }];
  });
  // The pronoun and the auxiliary of se ha ido are words too.
  const helpers = uses.flatMap(({ lemma, form }) =>
    form.split(' ').slice(0, -wordsOf(lemma.headword).length),
  );
  return [...uses, ...(await Promise.all(helpers.map((word) => usesIn(dictionary, word)))).flat()];
}

/** `core` is the pack that the words are looked up in, and may be the one being written. */
export async function writePapers(
  db: PackDatabase,
  core: PackDatabase,
  { source, kind, files }: Pick<PaperSummary, 'source' | 'kind'> & { files: string[] },
): Promise<void> {
  const dictionary = asPack(core);
  const insertPaper = db.prepare('INSERT INTO paper VALUES (?, ?, ?, ?, ?, ?, ?)');
  const insertWord = db.prepare('INSERT INTO paper_word VALUES (?, ?, ?, ?)');
  for (const [position, { file, title, year, sections }] of (await readPapers(files)).entries()) {
    const id = `${source}_${path.parse(file).name}`;
    insertPaper.run(position, id, title, year, kind, source, JSON.stringify(sections));
    const sentences = sections
      .filter((section) => !isAnswerKey(section))
      .flatMap(({ paragraphs }) => paragraphs.flatMap((paragraph) => paragraph.split(BREAK)))
      .filter((sentence) => !INSTRUCTION.test(sentence));
    const uses: Use[] = [];
    for (const sentence of sentences) uses.push(...(await usesIn(dictionary, sentence)));
    for (const [headword, own] of groupBy(uses, ({ lemma }) => lemma.headword)) {
      const forms = own.every(isNotable)
        ? JSON.stringify(unique(own.map(({ form }) => form)))
        : null;
      insertWord.run(headword, position, own.length, forms);
    }
  }
}
