import { corePacks } from '@/testing/helpers';

import { readSections } from '../dictionary/entry';
import { readFormation } from './formation';

const packs = corePacks();

async function formationOf(word) {
  const [section] = await readSections(packs, [word]);
  const { prefixes, base, suffixes, family } = await readFormation(packs, section);
  const parts = [...prefixes, { name: base.lemma.headword }, ...suffixes];
  return {
    parts: parts.map(({ name }) => name).join(' '),
    family: family.map(({ lemma }) => lemma.headword),
  };
}

test.each([
  ['imposible', 'im- posible'],
  ['felicidad', 'feliz -dad'],
  ['dentista', 'diente -ista'],
  ['riqueza', 'rico -eza'],
  ['desintegración', 'des- integrar -ción'],
  ['normalización', 'norma -al -izar -ción'],
])('%s is made of %s', async (word, parts) => {
  expect((await formationOf(word)).parts).toBe(parts);
});

test.each(['destino', 'dinero', 'informar', 'intenso', 'recordar'])(
  '%s only looks as if it had an affix',
  async (word) => {
    expect((await formationOf(word)).parts).toBe(word);
  },
);

test.each([
  ['feliz', ['felicidad', 'infeliz', 'felizmente']],
  ['panadería', ['pan', 'panadero']],
])('the family of %s has %j', async (word, relatives) => {
  const { family } = await formationOf(word);
  expect(family).toEqual(expect.arrayContaining(relatives));
  expect(family).not.toContain(word);
});
