import { aiBackend } from '@/testing/ai-backend';

const texts = (glossed) => glossed.map(({ text }) => text);

describe('with no model', () => {
  const rig = aiBackend();

  test('the dictionary gives affixes, family and synonyms in the language asked for', async () => {
    const { data } = await rig.post('explain', { word: 'tristeza' }, { language: 'en' });
    expect(data).toMatchObject({ engine: 'rules', output: { commentary: null } });
    expect(data.output.parts).toEqual([
      { text: 'triste', meaning: expect.stringContaining('sad') },
      { text: '-eza', meaning: expect.stringContaining('quality') },
    ]);
    expect(texts(data.output.family)).toContain('triste');
    expect(texts(data.output.synonyms)).toContain('pena');
  });

  test('a form is explained by its lemma, and an unknown word by nothing', async () => {
    expect((await rig.post('explain', { word: 'hablaron' })).data.output.headword).toBe('hablar');
    const { output } = (await rig.post('explain', { word: '%_"' })).data;
    expect(output).toMatchObject({ parts: [], family: [], synonyms: [] });
  });

  test.each([
    ['图书馆', 'biblioteca'],
    ['圖書館', 'biblioteca'],
    ['kitchen', 'cocina'],
    ['办手续', 'hacer trámites'],
    ['pie', 'pie'],
  ])('%s is explained as the Spanish %s', async (word, headword) => {
    expect((await rig.post('explain', { word })).data.output.headword).toBe(headword);
  });
});

describe('with a model', () => {
  const rig = aiBackend('model');

  test('the dictionary still answers when the model fails', async () => {
    rig.model.respond = () => ({ status: 500, body: {} });
    const { data } = await rig.post('explain', { word: 'imposible' });
    expect([data.engine, texts(data.output.parts)]).toEqual(['rules', ['im-', 'posible']]);
    expect(rig.backend.log.join()).toContain('500');
  });
});
