import fc from 'fast-check';

import { corePacks } from '@/testing/helpers';
import { seededRandom } from '@/tools/bench/report';

import { sortBy } from '../collections';
import { readEntry } from '../dictionary/entry';
import { sentence as protocol } from '../protocol/ai/sentence';
import { challengesFor, drawWord } from './exercise';
import { judgeByRules } from './judge';
import { tallyMistakes } from './mistakes';
import { GOOD_SCORE, PASS_SCORE, scoreOf } from './score';

const packs = corePacks();

async function judge(word, sentence, challenge = undefined) {
  const { judgement } = await judgeByRules(packs, { word, sentence, challenge }, 'zh');
  return { ...judgement, ...scoreOf(judgement), modelFailed: false };
}

test.each([
  ['llover', 'Llueve.'],
  ['comer', 'Como pan.'],
  ['vivir', 'Vivo muy lejos.'],
  ['vivir', 'Vivo solo.'],
  ['comer', 'Como mucho.'],
  ['bajar', 'Bajo aquí.'],
  ['bajar', 'Bajo contigo.'],
  ['comer', 'Ｃｏｍｏ ｐａｎ.'],
  ['comer', '¿Ya has comido?'],
  ['trabajar', 'Trabajo en un banco.'],
  ['ir', '¡Vámonos!'],
  ['ir', 'Ayer fuimos al río.'],
  ['decir', 'Dímelo mañana.'],
  ['poner', 'Ponte la bufanda.'],
  ['quejarse', 'Nunca me quejo.'],
  ['duchar', 'Mi hermano está duchándose.'],
  ['luz', 'Apaga las luces, por favor.'],
  ['bueno', 'Es un buen médico.'],
  ['alemán', 'Tengo dos amigas alemanas.'],
  ['rápido', 'Este tren es rapidísimo.'],
  ['gato', 'El gatito duerme.'],
  ['ninguno', 'No queda ningún billete.'],
  ['casa', '¡Qué casa tan bonita!'],
  ['regalo', 'Muchas gracias por el regalo.'],
  ['echar de menos', 'Te echo mucho de menos.'],
  ['darse cuenta', 'No nos habíamos dado cuenta del error.'],
  ['hacer frío', '¡Qué frío hace!'],
  ['fin de semana', 'Los fines de semana duermo mucho.'],
  ['vivir', 'Xiaoming vive en Chengdu.'],
  ['vivir', 'Vivo aquí desde hace un mes.'],
  ['nadar', 'Nado de vez en cuando.'],
  ['estudiar', 'Estudio y trabajo.'],
  ['tren', 'El tren que sale ahora va a Toledo.'],
  ['comer', 'Siempre como en casa.'],
  ['comer', 'Antes de salir como algo.'],
  ['sala', 'Estamos en la sala de espera.'],
])('%s is used, in a correct sentence: %s', async (word, sentence) => {
  expect(await judge(word, sentence)).toMatchObject({ score: 100, faults: [] });
});

test.each([
  ['missingWord', 'perro', 'Tengo un gato negro.'],
  ['missingWord', 'comer', 'Soy tan alto como tú.'],
  ['missingWord', 'casar', 'Mi casa es pequeña.'],
  ['missingWord', 'venir', 'Bebo vino con la cena.'],
  ['missingWord', 'parar', 'Para mí es fácil.'],
  ['missingWord', 'té', 'Te llamo mañana.'],
  ['missingWord', 'echar de menos', 'Echo sal a la sopa.'],
  ['notSpanish', 'casa', 'I really like my casa.'],
  ['notSpanish', 'casa', 'Eu gosto muito da minha casa.'],
  ['notSpanish', 'casa', 'La mia casa è molto piccola.'],
  ['notSpanish', 'casa', '我很喜欢我的casa。'],
  ['notSpanish', 'casa', '😀 123 !!!'],
  ['fragment', 'casa', 'Casa.'],
  ['fragment', 'casa', 'Casa de campo.'],
  ['fragment', 'casa', 'Comprar una casa.'],
  ['fragment', 'casa', 'Casa grande.'],
  ['fragment', 'mesa', 'Bajo la mesa.'],
  ['fragment', 'control', 'Bajo control.'],
  ['fragment', 'casa', 'La casa grande de mis abuelos.'],
  ['fragment', 'comer', 'Comer mucha fruta.'],
  ['fragment', 'comer', 'Quiero comer con'],
  ['fragment', 'llegar', 'Cuando llegamos al hotel.'],
  ['fragment', 'nadar', 'Nadar como un pez.'],
  ['fragment', 'tren', 'El tren que sale a las dos.'],
  ['repetition', 'comer', 'Come come come.'],
  ['repetition', 'gustar', 'Me gusta me gusta me gusta.'],
  ['scrambled', 'perro', 'Perro el en corrió de parque mi rápido.'],
])('%s fails: [%s] %s', async (fault, word, sentence) => {
  const { faults, score } = await judge(word, sentence);
  expect(faults).toContain(fault);
  expect(score).toBeLessThan(PASS_SCORE);
});

test.each([
  ['libro', 'Es muy este caro libro.'],
  ['ropa', 'Estoy mis lavando ropas.'],
])('words that cannot be neighbours fail: [%s] %s', async (word, sentence) => {
  expect((await judge(word, sentence)).score).toBeLessThan(PASS_SCORE);
});

test('hardly any shuffle of a sentence scores well', async () => {
  const words = 'mi hermana compró un libro de cocina en la tienda del barrio'.split(' ');
  const random = seededRandom(1);
  const shuffles = Array.from({ length: 100 }, () => `${sortBy(words, random).join(' ')}.`);
  const results = await Promise.all(shuffles.map((shuffle) => judge('libro', shuffle)));
  expect(results.filter(({ score }) => score >= GOOD_SCORE).length).toBeLessThanOrEqual(2);
});

test('a misspelt target counts as used, and as an error', async () => {
  const { faults, corrections, score } = await judge('saber', 'No sabo nadar.');
  expect(faults).toEqual([]);
  expect(corrections).toMatchObject([{ replacement: 'sé' }]);
  expect(score).toBeLessThan(100);
});

test('an accent costs less than an agreement, and two errors more than one', async () => {
  const sentences = [
    'La cancion es bonita.',
    'La canción es bonito.',
    'Los niños canta una canción bonito.',
  ];
  const results = await Promise.all(sentences.map((sentence) => judge('canción', sentence)));
  expect(results.map(({ score }) => score)).toEqual([92, 78, 56]);
});

test.each([
  ['¿Dónde vives.', 'vives?'],
  ['Vivo aquí,', 'aquí.'],
  ['Vivo aqui', 'aquí.'],
])('"%s" needs another end', async (sentence, replacement) => {
  const { corrections } = await judge('vivir', sentence);
  expect(corrections).toMatchObject([{ end: sentence.length, replacement }]);
});

test('advice on style costs nothing', async () => {
  const result = await judge('vivir', 'Vivo aquí.');
  const advice = { start: 0, end: 4, replacement: '', severity: 'style', kind: 'subjectPronoun' };
  expect(scoreOf({ ...result, corrections: [advice] }).score).toBe(100);
});

test('a word that is no Spanish keeps a sentence from scoring well', async () => {
  const { unknownWords, score } = await judge('comer', 'Mañana quiero comer 饺子.');
  expect(unknownWords).toEqual(['饺子']);
  expect(score).toBeLessThan(GOOD_SCORE);
});

test.each([
  [{ type: 'tense', tense: 'indicative.preterite' }, 'Ayer sacamos fotos.', true],
  [{ type: 'tense', tense: 'indicative.preterite' }, 'Siempre saco fotos.', false],
  [{ type: 'tense', tense: 'indicative.presentPerfect' }, 'Hoy he sacado fotos.', true],
  [{ type: 'tense', tense: 'indicative.presentPerfect' }, 'Hoy sacamos fotos.', false],
  [{ type: 'tense', tense: 'indicative.imperfect' }, 'Ya había sacado fotos.', false],
  [{ type: 'tense', tense: 'subjunctive.present' }, 'Quiero que saques fotos.', true],
  [{ type: 'phrase', phrase: 'sacar una foto' }, 'Saqué muchas fotos del lago.', true],
  [{ type: 'phrase', phrase: 'sacar una foto' }, 'Saqué la basura.', false],
  [{ type: 'translation', chinese: '我把垃圾拿出去了。' }, 'Ya he sacado la basura.', null],
])('the challenge %j, answered with %s', async (challenge, sentence, challengeMet) => {
  const score = challengeMet === false ? 70 : 100;
  expect(await judge('sacar', sentence, challenge)).toMatchObject({ challengeMet, score });
});

test('any text gets a valid reply, whose parts add up', async () => {
  const piece = fc.oneof(
    fc.constantFrom('casa', 'la', 'es', 'a el', '¿', '。', '\u200b', 'constructor'),
    fc.fullUnicodeString({ maxLength: 4 }),
  );
  const text = fc.array(piece, { minLength: 1, maxLength: 8 }).map((pieces) => pieces.join(' '));
  await fc.assert(
    fc.asyncProperty(text, text, async (word, sentence) => {
      const { parts } = protocol.output.parse(
        await judge(word, sentence, { type: 'phrase', phrase: word }),
      );
      expect(parts.reduce((sum, { outOf }) => sum + outOf, 0)).toBe(100);
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('a drawn word is of its band and has a phrase when one is needed', async () => {
  const entry = await readEntry(packs, await drawWord(packs, 2, 'phrase', []));
  expect(entry.sections.map(({ lemma }) => lemma.band)).toContain(2);
  expect(JSON.stringify(entry)).toContain('collocations');
});

test("an entry's challenges are ones that the server takes", async () => {
  const entry = await readEntry(packs, 'ganar');
  for (const type of ['tense', 'phrase', 'translation']) {
    const challenges = challengesFor(entry, type);
    expect(challenges.length).toBeGreaterThan(1);
    for (const challenge of challenges)
      protocol.input.parse({ word: 'ganar', sentence: 'Gano.', challenge });
  }
});

test('mistakes are tallied by kind, and once when they survive a revision', async () => {
  const attempts = await Promise.all(
    [
      ['cine', 'Voy a el cine.'],
      ['cine', 'Hoy voy a el cine.'],
      ['mesa', 'La mesa es blanco.'],
      ['silla', 'La silla es rojo.'],
    ].map(async ([word, sentence]) => ({ input: { word }, output: await judge(word, sentence) })),
  );
  expect(
    tallyMistakes(attempts).map(({ count, example }) => [example.correction.kind, count]),
  ).toEqual([
    ['gender', 2],
    ['contraction', 1],
  ]);
});
