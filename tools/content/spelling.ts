/** The Spanish spelling check that the project's own content must pass. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { loadModule } from 'hunspell-asm';

import { attachClitics, splitClitics, takesAttachedClitics } from '@/core/spanish/clitics';
import { splitDerivation } from '@/core/spanish/derivation';
import type { Form } from '@/core/spanish/slots';
import { fold, wordsOf } from '@/core/spanish/text';

import { traditionalCharacters } from '../chinese';
import { CONTENT_DIR, packageFile } from '../paths';

export type MisspelledIn = (text: string) => string[];

/** What is wrong with the letters of a text, in either language. */
export function* writingProblems(misspelled: string[], chinese: string): Generator<string> {
  if (misspelled.length > 0) yield `unknown spelling: ${[...new Set(misspelled)].join(', ')}`;
  const traditional = traditionalCharacters(chinese);
  if (traditional.length > 0) yield `Traditional script: ${traditional.join('')}`;
}

function acceptedWords(): string[] {
  const folder = path.join(CONTENT_DIR, 'spelling');
  return readdirSync(folder).flatMap((name) => wordsOf(readFileSync(path.join(folder, name), 'utf8')));
}

/**
 * Hunspell's Spanish dictionary, plus `content/spelling` and the given verb forms, since
 * hunspell lacks voseo and many verbs with pronouns attached.
 */
export async function loadSpellingCheck(verbForms: Form[]): Promise<MisspelledIn> {
  const factory = await loadModule();
  const mount = (name: string): string =>
    factory.mountBuffer(readFileSync(packageFile('dictionary-es', name)), name);
  const hunspell = factory.create(mount('index.aff'), mount('index.dic'));
  const accepted = new Set([...acceptedWords(), ...verbForms.map(({ text }) => text)]);
  const hosts = new Map<string, string[]>();
  for (const { text } of verbForms.filter(({ slot }) => takesAttachedClitics(slot))) {
    hosts.set(fold(text), [...(hosts.get(fold(text)) ?? []), text]);
  }

  const isVerbWithClitics = (word: string): boolean =>
    splitClitics(fold(word)).some(({ host, clitics }) =>
      hosts.get(host)?.some((form) => attachClitics(form, clitics) === word),
    );
  const isDerived = (word: string): boolean =>
    /ísim|it[oa]s?$/.test(word) &&
    splitDerivation(word.replace('ísim', 'isim')).some(({ base }) => hunspell.spell(base));
  const isRight = (word: string): boolean => {
    const lower = word.toLowerCase();
    if (/\d/.test(word) || accepted.has(word) || accepted.has(lower)) return true;
    return hunspell.spell(word) || isVerbWithClitics(lower) || isDerived(lower);
  };

  const verdicts = new Map<string, boolean>();
  return (text) =>
    wordsOf(text.replaceAll('-', ' ')).filter((word) => {
      if (!verdicts.has(word)) verdicts.set(word, isRight(word));
      return verdicts.get(word) === false;
    });
}
