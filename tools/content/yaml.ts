import YAML from 'yaml';
import { z } from 'zod';

import { describeError, InputError } from '../input-error';

export const text = z.string().min(1);
export const trilingual = z.strictObject({ zh: text, en: text, es: text });

/** The line of the value that a schema refused, or of the nearest one that holds it. */
function lineOf(source: string, error: unknown): number {
  if (error instanceof YAML.YAMLError) return error.linePos?.[0].line ?? 1;
  const path = error instanceof z.ZodError ? (error.issues[0]?.path ?? []) : [];
  const document = YAML.parseDocument(source);
  const node = path
    .map((_, up) => document.getIn(path.slice(0, path.length - up), true))
    .find(YAML.isNode);
  return source.slice(0, node?.range?.[0] ?? 0).split('\n').length;
}

export function parseYaml<Value>(source: string, schema: z.ZodType<Value>, file: string): Value {
  try {
    return schema.parse(YAML.parse(source));
  } catch (error) {
    throw new InputError(file, lineOf(source, error), describeError(error));
  }
}

/** Parts a Markdown file into its YAML head and its text, which starts at `firstLine`. */
export function parseFrontMatter<Value>(
  source: string,
  schema: z.ZodType<Value>,
  file: string,
): { head: Value; body: string; firstLine: number } {
  const [whole, yaml = ''] = /^\uFEFF?(---[ \t]*\r?\n.*?)\r?\n---[ \t]*\r?\n/s.exec(source) ?? [];
  if (whole === undefined) throw new InputError(file, 1, 'expected front matter between two --- lines');
  return {
    head: parseYaml(yaml, schema, file),
    body: source.slice(whole.length).normalize('NFC'),
    firstLine: whole.split('\n').length,
  };
}
