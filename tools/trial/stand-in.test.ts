import { HANDLERS } from '@/server/ai/handlers';
import { aiBackend } from '@/testing/ai-backend';

import { SAMPLE_REPLIES } from './sample-replies';

const turns = [{ speaker: 'learner', text: 'Hola' }];
const cast = { scenario: 'cafe', partner: 'MX', turns };
/** With the engine that answers when none is set up. */
const CALLS = [
  ['translate', 'standIn', { text: 'Hola', from: 'auto', to: 'de', style: 'casual', engine: 'mt' }],
  ['interpret', 'standIn', { text: 'Hola', from: 'es', to: 'ru', earlier: [] }],
  ['shortText', 'standIn', { words: ['sol'], style: 'news', level: 'C1' }],
  ['ask', 'standIn', { turns }],
  ['chat', 'standIn', { ...cast, step: 'reply' }],
  ['chat', 'rules', { ...cast, step: 'report' }],
  ['write', 'standIn', { mode: 'essay', text: 'Mi ciudad' }],
  ['write', 'rules', { mode: 'correct', text: 'Hola.' }],
  ['sentence', 'rules', { word: 'sol', sentence: 'Hace sol.' }],
  ['explain', 'rules', { word: 'sol' }],
];
const rig = aiBackend('standIn');

test('every kind has a sample', () => {
  expect(Object.keys(SAMPLE_REPLIES).sort()).toEqual(HANDLERS.map(({ kind }) => kind.kind).sort());
});

describe.each(CALLS)('%s, answered by %s', (kind, engine, input) => {
  const demand = (what) => rig.post(kind, input, { headers: { 'x-stand-in': what } });

  test('the stand-in answers only where nothing real can', async () => {
    expect((await rig.post(kind, input)).data.engine).toBe(engine);
  });

  test.each(['en', 'es'])('its sample has no Chinese for an interface in %s', async (language) => {
    const { data } = await rig.post(kind, input, { language, headers: { 'x-stand-in': 'sample' } });
    expect(JSON.stringify(data.output)).not.toMatch(/\p{Script=Han}/u);
  });

  test('it gives a sample, 402 or 429 on demand', async () => {
    expect((await demand('sample')).data.engine).toBe('standIn');
    expect([(await demand('402')).status, (await demand('429')).status]).toEqual([402, 429]);
  });
});
