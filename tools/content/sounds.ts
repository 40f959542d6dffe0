import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { SoundGuide } from '@/core/reference/model';

import { CONTENT_DIR } from '../paths';
import { parseYaml, text, trilingual } from './yaml';

const SOUNDS_FILE = path.join(CONTENT_DIR, 'reference', 'sounds.yaml');

const sound = z.strictObject({
  ipa: text,
  spellings: z.array(text).min(1),
  words: z.array(text).min(1),
  hint: text,
  article: text,
});
const soundGuide = z.strictObject({
  groups: z.array(z.strictObject({ title: trilingual, sounds: z.array(sound) })),
  contrasts: z.array(
    z.strictObject({ id: text, title: trilingual, article: text, pairs: z.array(z.tuple([text, text])).min(4) }),
  ),
});

/** The sound chart and the minimal pairs. */
export function readSoundGuide(): SoundGuide {
  return parseYaml(readFileSync(SOUNDS_FILE, 'utf8'), soundGuide, SOUNDS_FILE);
}
