import fc from 'fast-check';

import { InputError } from '../input-error';
import { parseArticle, readSections } from './articles';
import { checkArticle } from './check-articles';
import { checkContent } from './check-content';
import { checkEntry, findBrokenReferences, findDuplicates } from './check-entries';
import { checkPaper, checkTerm } from './check-texts';
import { parseEntries, readEntries, WORD_PACKS } from './entries';
import { parsePaper } from './papers';
import { loadSpellingCheck } from './spelling';
import { parseTerms } from './terms';

const WORD = '@mesa|f.|1\n';
const SENSE = '1||桌子|table|Mueble con patas.|La mesa es baja.|桌子很矮。\n';

function parse(text) {
  const problems = [];
  return { entries: parseEntries(text, 'a.psv', ({ message }) => problems.push(message)), problems };
}

test('all of the content passes its check', async () => {
  expect(await checkContent()).toEqual([]);
});

test.each(WORD_PACKS)('the %s pack has at least 400 terms', (pack) => {
  expect(readEntries(undefined, pack).length).toBeGreaterThanOrEqual(400);
});

test.each([
  [`@mesa|s.|1\n${SENSE}`, 'a.psv:1: unknown class "s."'],
  [`${WORD}\n1||桌子|table\n`, 'a.psv:3: expected 7 columns'],
  [WORD + SENSE.replace('||', '|colq.|'), 'a.psv:2: unknown label "colq."'],
  [WORD + SENSE + SENSE, 'a.psv:3: expected sense 2, not 1'],
  [WORD, 'a.psv:1: mesa has no sense'],
])('a bad row is named by file and line: %#', (text, message) => {
  expect(parse(text).problems[0]).toContain(message);
});

test('a file saved on Windows reads the same', () => {
  expect(parse(`\uFEFF${(WORD + SENSE).replaceAll('\n', '\r\n')}`)).toEqual(parse(WORD + SENSE));
});

test('any text is parsed or reported, never thrown on', () => {
  const piece = fc.constantFrom('@', '|', '\n', '1', 'f.', 'col', 'note', '"', 'a', '=', 'pl', ';');
  fc.assert(
    fc.property(fc.stringOf(piece, { maxLength: 40 }), (text) => {
      parseEntries(text, 'a.psv', (error) => expect(error).toBeInstanceOf(InputError));
    }),
    { seed: 5, numRuns: 500 },
  );
});

describe('the check', () => {
  let misspelledIn;
  beforeAll(async () => void (misspelledIn = await loadSpellingCheck([])));

  test.each([
    ['La mesa', 'La silla', 'the example has no form of the headword'],
    ['Mueble', 'Mesa', 'the definition uses the headword'],
    ['baja', 'vaja', 'unknown spelling: vaja'],
    ['很矮', '很舊', 'Traditional script: 舊'],
  ])('refuses %s changed to %s', (from, to, message) => {
    const [entry] = parse(WORD + SENSE.replace(from, to)).entries;
    expect(checkEntry(entry, misspelledIn).map(String)).toEqual([expect.stringContaining(message)]);
  });

  test('finds duplicates and broken references', () => {
    const { entries } = parse(`${WORD}${SENSE}syn|tabla\n${WORD}${SENSE}`);
    expect(findDuplicates(entries)).toHaveLength(2);
    expect(String(findBrokenReferences(entries))).toContain('"tabla" is not another entry');
  });

  test('finds what a term lacks', () => {
    const term = '- term: chulear\n  gloss: 显摆\n  labels: [coloq.]\n  topic: slang\n  body: 炫耀。\n  example: Siempre presume de kasa.\n  translation: 他总显摆。\n';
    expect(checkTerm(parseTerms(term, 'a.yaml')[0], misspelledIn).join()).toMatch(/no form of the term.*unknown spelling: kasa/);
    expect(() => parseTerms(term.replace('coloq.', 'Med.'), 'a.yaml')).toThrow(/^a.yaml:3: /);
  });

  test('finds a question without its answer', () => {
    const paper = '---\ntitle: 甲\nyear: 2030\n---\n## 一\n\n(1) ¿Sí?\nA. Sí.\nB. No.\n\n(2) ¿No?\n\n## 答案\n\n(1) C。\n';
    expect(checkPaper(parsePaper(paper, 'a.md'), misspelledIn).join()).toMatch(/1 is none of its options.*2 has no answer/);
  });

  test('finds what an article lacks', () => {
    const front = 'title: {zh: 甲, en: a, es: a}\nsummary: {zh: 甲, en: a, es: a}\nlevel: A1\nkeywords: [a, b, c, d, e]\nrelated: [nowhere]';
    const problems = [];
    const article = parseArticle(`---\n${front}\n---\n\nuna kasa\n\n\`\`\`quiz\nchoice | ___ | a; b | c | 因为\n\`\`\`\n`, 'gender.md', (error) => problems.push(error));
    const messages = [...problems, ...checkArticle(article, readSections(), misspelledIn)].join('\n');
    for (const part of ['gender.md:11: "c" is not one of', 'six examples', '"nowhere"', 'unknown spelling: kasa']) {
      expect(messages).toContain(part);
    }
  });
});
