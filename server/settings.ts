/** What an operator sets in the environment. docs/server.md explains each. */
import { existsSync } from 'node:fs';

import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ }).optional();
const text = z.string().optional();
const file = z.string().refine(existsSync, 'No such file');
const list = z
  .string()
  .transform((items) => items.split(',').map((item) => item.trim()))
  .default([]);

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    APP_ORIGINS: list,
    TRUSTED_PROXIES: list,
    MODEL_URL: address,
    MODEL_NAME: text,
    MODEL_KEY: text,
    MT_URL: address,
    MT_KEY: text,
    GOOGLE_KEY_FILE: file.optional(),
  })
  .refine(({ MODEL_URL, MODEL_NAME }) => (MODEL_URL === undefined) === (MODEL_NAME === undefined), {
    error: 'Set MODEL_URL and MODEL_NAME together',
  });

/** All of these or none. */
const appleSchema = z.object({
  APPLE_KEY_FILE: file,
  APPLE_KEY_ID: z.string(),
  APPLE_ISSUER_ID: z.string(),
  APPLE_APP_ID: z.coerce.number(),
  APPLE_ROOT_FILE: file,
});
export type AppleSettings = z.infer<typeof appleSchema>;

export type Settings = z.infer<typeof settingsSchema> & { apple?: AppleSettings };
export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. */
export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value = '']) => value !== ''),
  );
  const read = <Part>(schema: z.ZodType<Part>): Part => {
    const result = schema.safeParse(given);
    if (!result.success) throw new Error(`A setting is wrong:\n${z.prettifyError(result.error)}`);
    return result.data;
  };
  const hasApple = Object.keys(appleSchema.shape).some((name) => name in given);
  return { ...read(settingsSchema), ...(hasApple && { apple: read(appleSchema) }) };
}
