import path from 'node:path';

import type { InputError } from '../input-error';
import { listedVerbs, verbForms } from '../verbs/verb-forms';
import { readArticles, readSections } from './articles';
import { checkArticle, checkReference } from './check-articles';
import { checkEntry, findBrokenReferences, findDuplicates } from './check-entries';
import { checkPaper, checkTerm } from './check-texts';
import { readEntries, WORD_PACKS } from './entries';
import { paperFiles, PRACTICE_DIR, readPapers } from './papers';
import { loadSpellingCheck } from './spelling';
import { readTerms } from './terms';

/** Checks the named files, or with none named, all the content. */
export async function checkContent(files: string[] = []): Promise<string[]> {
  const named = files.map((file) => path.relative(process.cwd(), file));
  const isChecked = (text: string): boolean =>
    named.length === 0 || named.some((file) => text.startsWith(file));

  const problems: InputError[] = [];
  const allEntries = readEntries((error) => problems.push(error));
  const entries = allEntries.filter(({ file }) => isChecked(file));
  const articles = readArticles((error) => problems.push(error));
  const sections = readSections();
  const misspelledIn = await loadSpellingCheck(listedVerbs().flatMap(verbForms));
  for (const pack of WORD_PACKS) {
    const terms = readEntries((error) => problems.push(error), pack);
    problems.push(
      ...findDuplicates(terms, [...allEntries, ...terms]),
      ...terms.filter(({ file }) => isChecked(file)).flatMap((term) => checkEntry(term, misspelledIn)),
      ...findBrokenReferences(terms, [...allEntries, ...terms]),
    );
  }
  problems.push(
    ...findDuplicates(entries, allEntries),
    ...entries.flatMap((entry) => checkEntry(entry, misspelledIn)),
    ...findBrokenReferences(allEntries),
    ...checkReference(articles, sections, new Set(allEntries.map(({ headword }) => headword))),
    ...articles.flatMap((article) => checkArticle(article, sections, misspelledIn)),
    ...readTerms().flatMap((term) => checkTerm(term, misspelledIn)),
    ...(await readPapers(paperFiles(PRACTICE_DIR))).flatMap((paper) => checkPaper(paper, misspelledIn)),
  );
  return problems.map(({ message }) => message).filter(isChecked);
}
