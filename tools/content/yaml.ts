import YAML from 'yaml';
import { z } from 'zod';

import { describeError, InputError } from '../input-error';

export const text = z.string().min(1);
export const trilingual = z.strictObject({ zh: text, en: text, es: text });

export function parseYaml<Value>(source: string, schema: z.ZodType<Value>, file: string): Value {
  try {
    return schema.parse(YAML.parse(source));
  } catch (error) {
    
    throw new InputError(file, 1, describeError(error));
  }
}
