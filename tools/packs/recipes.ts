/** Which packs there are beyond the core, and what goes into each. */
import Database from 'better-sqlite3';

import type { Credit } from '@/core/dictionary/pack';
import type { Sentence } from '@/core/dictionary/sentences';

import { WORD_PACKS } from '../content/entries';
import type { WordPack } from '../content/entries';
import { paperFiles } from '../content/papers';
import { readMatchedChinese } from '../importers/matched-chinese';
import { readParallelText } from '../importers/parallel-text';
import { readPinnedRecordings, readRecordingManifest } from '../importers/recordings';
import type { WordSource } from '../importers/source-word';
import { readCommonWords, readFirstSenses } from '../importers/wikcionario';
import { readWiktextract } from '../importers/wiktextract';
import { readEnglishSpanish, readSpanishEnglish } from '../importers/wiktionary-2015';
import { readWiktionary2026 } from '../importers/wiktionary-2026';
import {
  readDerivations,
  readFrequency,
  readThesaurus,
  readWordClasses,
} from '../importers/word-lists';
import { CREDITS } from '../sources/credits';
import type { SourceFiles } from '../sources/pins';
import { writeExtendedWords } from './extended/extended-words';
import { EXTENDED_PACK } from './extended/superseded';
import type { Imports } from './imports';
import type { PackDatabase } from './pack-writer';
import { writePapers } from './paper-writer';
import { writeRecordings } from './recording-writer';
import { writeSentences } from './sentence-writer';
import { fillWordPack } from './word-pack';

export interface Recipe {
  id: string;
  /** The operator's files that it reads. Pinned files cannot change, so they are not listed. */
  inputs: string[];
  /** The project's own files that it reads, as `stampOf` takes them. */
  content?: string[];
  /** Whatever else the pack depends on. */
  settings?: unknown;
  /** Whether the app waits to be asked before it installs the pack. */
  optional?: boolean;
  fill(db: PackDatabase): Promise<Credit[]> | Credit[];
}

const DICTIONARY = 'content/dictionary';

function oneFile(files: SourceFiles): (...query: Parameters<SourceFiles>) => string {
  return (id, pattern) => {
    const [file] = files(id, pattern);
    if (file === undefined) throw new Error(`${id} pins no file that matches ${pattern.source}`);
    return file;
  };
}

function pinnedWords(files: SourceFiles): { lists: WordSource[]; dictionaries: WordSource[] } {
  const file = oneFile(files);
  const englishSpanish = file('wiktionary-2015', /en-es-/);
  const lists = [
    readWordClasses(file('word-classes', /noms-fdic/), 'noun'),
    readWordClasses(file('word-classes', /adjectius-fdic/), 'adjective'),
    readWordClasses(file('word-classes', /verbs-fdic/), 'verb'),
    readFrequency(file('frequency', /frequency\.csv/)),
  ];
  const spanishEnglish = (): WordSource[] => [
    readWiktionary2026(files('wiktionary-2026', /chunk-/)),
    readSpanishEnglish(file('wiktionary-2015', /es-en-/)),
  ];
  const dictionaries = [
    ...spanishEnglish(),
    readFirstSenses(files('wikcionario-first-senses', /shards/)),
    readCommonWords(file('wikcionario-common-words', /es\.grande/)),
    readEnglishSpanish(englishSpanish),
    readMatchedChinese({
      spanishEnglish: spanishEnglish(),
      englishSpanish,
      englishChinese: file('wiktionary-2015', /en-cmn-/),
      spanishWordnets: [
        ...files('wordnet-spanish', /spa\.tab/),
        ...files('wordnet-chinese', /spa\.tab/),
      ],
      chineseWordnets: files('wordnet-chinese', /cmn\.tab/),
    }),
    readThesaurus(file('thesaurus', /\.dat$/)),
    readDerivations(file('derivations', /spa\.derivations/)),
  ];
  return { lists, dictionaries };
}

function extendedRecipe(
  files: SourceFiles | null,
  { wiktextract }: Imports,
  corePack: string,
): Recipe {
  return {
    id: EXTENDED_PACK,
    inputs: wiktextract.map(({ file }) => file),
    content: [DICTIONARY, 'content/word-packs'],
    settings: { wiktextract, pinned: files !== null },
    async fill(db) {
      const { lists = [], dictionaries = [] } = files === null ? {} : pinnedWords(files);
      const complete = wiktextract.map(({ file, edition }) => readWiktextract(file, edition));
      await writeExtendedWords(db, [...lists, ...complete, ...dictionaries], corePack);
      const {
        wikcionario,
        wiktionary,
        matched,
        tatoeba,
        wordClasses,
        frequency,
        thesaurus,
        derivations,
      } = CREDITS;
      return [
        wikcionario,
        wiktionary,
        ...(files === null
          ? []
          : [matched, tatoeba, wordClasses, frequency, thesaurus, derivations]),
        ...(wiktextract.some(({ edition }) => edition === 'zh') ? [CREDITS.chineseWiktionary] : []),
      ];
    },
  };
}

async function* pinnedSentences(files: SourceFiles): AsyncGenerator<Sentence> {
  const file = oneFile(files);
  // The newest release comes first, so that its translation is the one kept.
  for (const spanish of files('tatoeba-and-flores', /tatoeba-test.*\.spa$/).reverse()) {
    const release = /v[\d-]+/.exec(spanish.slice(spanish.lastIndexOf('tatoeba-test')))?.[0] ?? '';
    const chinese = file('tatoeba-and-flores', new RegExp(`${release}\\.zho$`));
    const languages = file('tatoeba-and-flores', new RegExp(`${release}\\.zho\\.labels$`));
    yield* readParallelText({ spanish, chinese, languages }, CREDITS.tatoeba.id);
  }
  const flores = {
    spanish: file('tatoeba-and-flores', /spa_Latn/),
    chinese: file('tatoeba-and-flores', /zho_Hans/),
  };
  yield* readParallelText(flores, CREDITS.flores.id);
  yield* readParallelText(
    { spanish: file('news', /spa\.txt/), chinese: file('news', /zho-CN/) },
    CREDITS.news.id,
  );
}

function pinnedRecipes(files: SourceFiles): Recipe[] {
  return [
    {
      id: 'sentences',
      inputs: [],
      async fill(db) {
        await writeSentences(db, pinnedSentences(files));
        return [CREDITS.tatoeba, CREDITS.flores, CREDITS.news];
      },
    },
    {
      id: 'recordings',
      inputs: [],
      async fill(db) {
        const listed = readPinnedRecordings(
          oneFile(files)('recordings', /manifest/),
          files('recordings', /\.mp3$/),
        );
        await writeRecordings(db, listed, CREDITS.recordings.id);
        return [CREDITS.recordings];
      },
    },
  ];
}

function operatorRecipes({ sentences, recordings, papers }: Imports, corePack: string): Recipe[] {
  return [
    ...sentences.map(({ spanish, chinese, ...credit }): Recipe => ({
      id: credit.id,
      inputs: [spanish, chinese],
      settings: credit,
      async fill(db) {
        await writeSentences(db, readParallelText({ spanish, chinese }, credit.id));
        return [{ ...credit, origin: 'people' }];
      },
    })),
    ...recordings.map(({ manifest, ...credit }): Recipe => ({
      id: credit.id,
      inputs: [manifest],
      settings: credit,
      async fill(db) {
        await writeRecordings(db, readRecordingManifest(manifest), credit.id);
        return [{ ...credit, origin: 'people' }];
      },
    })),
    ...papers.map(({ folder, kind, ...credit }): Recipe => ({
      id: credit.id,
      inputs: paperFiles(folder),
      content: [DICTIONARY],
      settings: { kind, ...credit },
      async fill(db) {
        const core = new Database(corePack, { readonly: true });
        const listed = { source: credit.id, kind, files: paperFiles(folder) };
        await writePapers(db, core, listed).finally(() => core.close());
        return [{ ...credit, origin: 'people' }];
      },
    })),
  ];
}

export function wordPackRecipe(pack: WordPack): Recipe {
  return {
    id: pack,
    inputs: [],
    content: [DICTIONARY, `content/word-packs/${pack}`],
    optional: true,
    fill: (db) => fillWordPack(db, pack),
  };
}

/** In the order that their senses are shown. `files` is null when the pinned sources are not at hand. */
export function downloadRecipes(
  files: SourceFiles | null,
  imports: Imports,
  corePack: string,
): Recipe[] {
  return [
    ...WORD_PACKS.map(wordPackRecipe),
    ...(files !== null || imports.wiktextract.length > 0
      ? [extendedRecipe(files, imports, corePack)]
      : []),
    ...(files === null ? [] : pinnedRecipes(files)),
    ...operatorRecipes(imports, corePack),
  ];
}
