/** Turns an article's Markdown into blocks that the app renders natively. */
import { parse } from 'csv-parse/sync';
import { Lexer } from 'marked';
import type { MarkedToken, Token } from 'marked';

import type { Block, Question, RichText, Span } from '@/core/reference/model';
import { TENSES } from '@/core/spanish/slots';

function spansOf(tokens: Token[], inherited: Omit<Span, 'text'> = {}): RichText {
  return (tokens as MarkedToken[]).flatMap((token): RichText => {
    switch (token.type) {
      case 'strong':
        return spansOf(token.tokens, { style: 'bold', ...inherited });
      case 'del':
        return spansOf(token.tokens, { ...inherited, style: 'wrong' });
      case 'link':
        return spansOf(token.tokens, { ...inherited, link: token.href });
      case 'codespan':
        return [{ ...inherited, text: token.text, style: 'notation' }];
      case 'escape':
        return [{ ...inherited, text: token.text }];
      case 'text':
        if (token.tokens !== undefined) return spansOf(token.tokens, inherited);
        if (/\*|~~|`/.test(token.text)) throw new Error(`markup is left in "${token.text}"`);
        return [{ ...inherited, text: token.text }];
      default:
        throw new Error(`unsupported Markdown (${token.type}): ${token.raw.slice(0, 40)}`);
    }
  });
}

// Underscores mark a gap here, never emphasis.
const inline = (text: string): RichText => spansOf(Lexer.lexInline(text.replaceAll('_', '\\_')));
const splitOptions = (text: string): string[] => text.split(';').map((option) => option.trim());

function columnsOf<Row extends string[]>(row: string[], count: Row['length']): Row {
  if (row.length !== count || row.includes('')) {
    throw new Error(`expected ${count} filled columns: ${row.join(' | ')}`);
  }
  return row as Row;
}

function parseQuestion(row: string[]): Question {
  if (row[0] === 'gap') {
    const [, prompt, answers, why] = columnsOf<[string, string, string, string]>(row, 4);
    if (prompt.split('___').length !== 2) throw new Error(`expected one ___ in "${prompt}"`);
    return { prompt: inline(prompt), options: [], answers: splitOptions(answers), explanation: inline(why) };
  }
  if (row[0] !== 'choice') throw new Error(`a question is "choice" or "gap": ${row.join(' | ')}`);
  const [, prompt, list, answer, why] = columnsOf<[string, string, string, string, string]>(
    row.map((column, index) => (index === 2 || index === 3 ? column.replaceAll('`', '') : column)),
    5,
  );
  const options = splitOptions(list);
  if (new Set(options).size < Math.max(2, options.length) || !options.includes(answer)) {
    throw new Error(`"${answer}" is not one of several different options: ${list}`);
  }
  return { prompt: inline(prompt), options, answers: [answer], explanation: inline(why) };
}

function parseConjugation(row: string[]): Block {
  const [verbs, name] = columnsOf<[string, string]>(row, 2);
  const tense = TENSES.find((id) => id === name);
  if (tense === undefined) throw new Error(`unknown tense "${name}": use ${TENSES.join(', ')}`);
  return { type: 'conjugation', verbs: verbs.split(/\s+/), tense };
}

function parseFence(kind: string | undefined, text: string): Block[] {
  const options = { delimiter: '|', quote: false, trim: true, relax_column_count: true };
  const rows = parse(text, { ...options, skip_empty_lines: true });
  switch (kind) {
    case 'examples': {
      const pairs = rows.map((row) => columnsOf<[string, string]>(row, 2));
      return [{ type: kind, rows: pairs.map(([es, zh]) => ({ es: inline(es), zh: inline(zh) })) }];
    }
    case 'mistakes': {
      const mistakes = rows
        .map((row) => columnsOf<[string, string, string]>(row, 3))
        .map(([wrong, right, why]) => ({ wrong: inline(wrong), right: inline(right), why: inline(why) }));
      return [{ type: kind, rows: mistakes }];
    }
    case 'conjugation':
      return rows.map(parseConjugation);
    case 'quiz':
      return [{ type: kind, questions: rows.map(parseQuestion) }];
    default:
      throw new Error(`unknown block "${kind ?? ''}"`);
  }
}

function blocksOf(token: MarkedToken): Block[] {
  switch (token.type) {
    case 'space':
      return [];
    case 'heading':
    case 'paragraph':
      return [{ type: token.type, text: spansOf(token.tokens) }];
    case 'list': {
      const items = token.items.map((item) => spansOf(item.tokens));
      return [{ type: 'list', ordered: token.ordered, items }];
    }
    case 'table': {
      const header = token.header.map((cell) => spansOf(cell.tokens));
      const rows = token.rows.map((row) => row.map((cell) => spansOf(cell.tokens)));
      return [{ type: 'table', header, rows }];
    }
    case 'code':
      return parseFence(token.lang, token.text);
    default:
      throw new Error(`unsupported Markdown (${token.type}): ${token.raw.slice(0, 40)}`);
  }
}

/** Each bad block is passed to `report`, with its line from 0, and left out. */
export function parseBlocks(markdown: string, report: (line: number, problem: string) => void): Block[] {
  let line = 0;
  return (Lexer.lex(markdown) as MarkedToken[]).flatMap((token) => {
    const start = line;
    line += token.raw.split('\n').length - 1;
    try {
      return blocksOf(token);
    } catch (error) {
      report(start, (error as Error).message);
      return [];
    }
  });
}

/** Every run of text in a block. */
export function textsOf(block: Block): RichText[] {
  switch (block.type) {
    case 'heading':
    case 'paragraph':
      return [block.text];
    case 'list':
      return block.items;
    case 'table':
      return [...block.header, ...block.rows.flat()];
    case 'examples':
      return block.rows.flatMap(({ es, zh }) => [es, zh]);
    case 'mistakes':
      return block.rows.flatMap(({ wrong, right, why }) => [
        wrong.map((span): Span => ({ ...span, style: 'wrong' })),
        right,
        why,
      ]);
    case 'quiz':
      return block.questions.flatMap(({ prompt, explanation }) => [prompt, explanation]);
    case 'conjugation':
      return [];
  }
}
