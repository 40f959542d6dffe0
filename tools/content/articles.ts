/** Reads the reference's files. docs/writing-articles.md describes the format. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { LEVELS } from '@/core/reference/model';
import type { Article, Section } from '@/core/reference/model';
import { TENSES } from '@/core/spanish/slots';

import { InputError, stopAt } from '../input-error';
import { CONTENT_DIR } from '../paths';
import { parseBlocks } from './markdown';
import { parseFrontMatter, parseYaml, text, trilingual } from './yaml';

const REFERENCE_DIR = path.join(CONTENT_DIR, 'reference');

const frontMatter = z.strictObject({
  title: trilingual,
  summary: trilingual,
  level: z.enum(LEVELS),
  keywords: z.array(z.coerce.string()).min(5),
  related: z.array(text).min(1),
  words: z.array(text).default([]),
  tense: z.enum(TENSES).optional(),
});
const contents = z.array(
  z.strictObject({
    id: text,
    part: z.enum(['pronunciation', 'grammar']),
    title: trilingual,
    articles: z.array(text),
  }),
);

export type WrittenArticle = Article & z.infer<typeof frontMatter> & { file: string };

export function parseArticle(
  source: string,
  file: string,
  report: (error: InputError) => void,
): WrittenArticle {
  const { head, body, firstLine } = parseFrontMatter(source, frontMatter, file);
  return {
    id: path.basename(file, '.md'),
    file,
    ...head,
    blocks: parseBlocks(body, (line, problem) => {
      report(new InputError(file, firstLine + line, problem));
    }),
  };
}

export function readSections(): Section[] {
  const file = path.join(REFERENCE_DIR, 'contents.yaml');
  return parseYaml(readFileSync(file, 'utf8'), contents, file);
}

/** All the articles. By default the first fault throws. */
export function readArticles(report: (error: InputError) => void = stopAt): WrittenArticle[] {
  const folder = path.join(REFERENCE_DIR, 'articles');
  return readdirSync(folder).flatMap((name) => {
    const file = path.relative(process.cwd(), path.join(folder, name));
    try {
      return [parseArticle(readFileSync(file, 'utf8'), file, report)];
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      report(error);
      return [];
    }
  });
}
