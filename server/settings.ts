/** What an operator sets in the environment. docs/server.md explains each. */
import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ }).optional();
const text = z.string().optional();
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
  })
  .refine(({ MODEL_URL, MODEL_NAME }) => (MODEL_URL === undefined) === (MODEL_NAME === undefined), {
    error: 'Set MODEL_URL and MODEL_NAME together',
  });
export type Settings = z.infer<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. */
export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error !== undefined) throw new Error(`A setting is wrong:\n${z.prettifyError(error)}`);
  return data;
}
