/** Reads exam papers, the project's or an operator's. docs/writing-terms-and-papers.md describes the format. */
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { Paper, PaperSection } from '@/core/papers/papers';

import { readLines } from '../importers/lines';
import { InputError } from '../input-error';
import { CONTENT_DIR } from '../paths';
import { parseFrontMatter, text } from './yaml';

export const PRACTICE_DIR = path.relative(process.cwd(), path.join(CONTENT_DIR, 'papers'));
/** About ten times a long paper. */
const LARGEST_PAPER_KB = 200;

export type WrittenPaper = Pick<Paper, 'title' | 'year' | 'sections'> & { file: string };

const frontMatter = z.strictObject({ title: text, year: z.int().min(1900).max(2100) });

export function isAnswerKey({ title }: PaperSection): boolean {
  return /答案|^(?:soluciones|respuestas|claves?)\b/i.test(title);
}

export function parsePaper(source: string, file: string): WrittenPaper {
  const { head, body, firstLine } = parseFrontMatter(source, frontMatter, file);
  const [preamble = '', ...parts] = body.split(/^## (?=\S)/m);
  if (preamble.trim() !== '' || parts.length === 0) {
    throw new InputError(file, firstLine, 'the text must start with a ## heading');
  }
  const sections = parts.map((part) => {
    const [title = '', ...lines] = part.split('\n').map((line) => line.trim());
    const content = lines.join('\n').trim();
    if (content === '') throw new InputError(file, null, `"${title}" has no text`);
    return { title, paragraphs: content.split(/\n{2,}/) };
  });
  return { ...head, sections, file };
}

export function paperFiles(folder: string): string[] {
  const names = statSync(folder).isDirectory() ? readdirSync(folder) : [];
  const papers = names.filter((name) => /^[^.].*\.md$/i.test(name)).sort();
  if (papers.length === 0) throw new InputError(folder, null, 'expected a folder of .md files');
  return papers.map((name) => path.join(folder, name));
}

async function readPaperFile(file: string): Promise<WrittenPaper> {
  if (statSync(file).size > 1000 * LARGEST_PAPER_KB) {
    throw new InputError(file, null, `a paper is at most ${LARGEST_PAPER_KB} kB`);
  }
  let source = '';
  for await (const line of readLines(file)) source += `${line.text}\n`;
  return parsePaper(source, file);
}

export async function readPapers(files: string[]): Promise<WrittenPaper[]> {
  const papers: WrittenPaper[] = [];
  for (const file of files) papers.push(await readPaperFile(file));
  return papers;
}
