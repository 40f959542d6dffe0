import { aiBackend } from '@/testing/ai-backend';

const input = { text: '¿Cómo estás?', from: 'es', to: 'zh', style: 'formal', engine: 'ai' };
const utterance = { text: '它多少钱', from: 'zh', to: 'ru', earlier: ['我喜欢这本书'] };

describe('with a model', () => {
  const rig = aiBackend('model');

  test('languages and style are instructions, and the text is only data', async () => {
    rig.model.answer({ translation: '您好吗？' });
    const { data } = await rig.post('translate', input);
    expect(data).toEqual({ engine: 'model', output: { translation: '您好吗？' } });
    const question = rig.model.lastQuestion();
    expect(question.instructions).toMatch(/from Spanish into Simplified Chinese.\nBe formal/);
    expect(question.instructions).not.toContain(input.text);
    expect(question.data).toEqual({ text: input.text });
  });

  test.each([
    [200, 'a'.repeat(5000)],
    [400, 'a'.repeat(5001)],
    [400, ' \n '],
  ])('the length limits give %i', async (status, text) => {
    rig.model.answer({ translation: 'a' });
    expect((await rig.post('translate', { ...input, text })).status).toBe(status);
  });

  test('an empty translation is a failure', async () => {
    rig.model.answer({ translation: ' ' });
    expect((await rig.post('translate', input)).data.error).toBe('engineFailed');
  });

  test('the model never stands in for open MT that the user chose', async () => {
    expect((await rig.post('translate', { ...input, engine: 'mt' })).data.error).toBe('noEngine');
  });

  test('an utterance goes with those before it', async () => {
    rig.model.answer({ translation: 'Сколько она стоит?' });
    const { data } = await rig.post('interpret', utterance);
    expect(data.output.translation).toBe('Сколько она стоит?');
    expect(rig.model.lastQuestion()).toEqual({
      instructions: expect.stringContaining('from Simplified Chinese into Russian'),
      data: { earlier: utterance.earlier, text: utterance.text },
    });
  });
});

describe('with an MT server', () => {
  const rig = aiBackend('mt');
  const byMachine = { ...input, from: 'auto', engine: 'mt' };

  test("the request is LibreTranslate's, also below a path prefix", async () => {
    const detectedLanguage = { confidence: 90, language: 'es' };
    rig.mt.respond = () => ({ body: { translatedText: '你好吗？', detectedLanguage } });
    const { data } = await rig.post('translate', byMachine);
    expect(data).toEqual({ engine: 'mt', output: { translation: '你好吗？' } });
    expect(rig.mt.requests.at(-1)).toMatchObject({
      method: 'POST',
      url: '/mt/translate',
      body: { q: input.text, source: 'auto', target: 'zh', format: 'text', api_key: 'mt-key' },
    });
  });

  test('it interprets when there is no model', async () => {
    rig.mt.respond = () => ({ body: { translatedText: 'Сколько это стоит?' } });
    expect((await rig.post('interpret', utterance)).data.engine).toBe('mt');
    expect(rig.mt.requests.at(-1).body).toMatchObject({ source: 'zh', target: 'ru' });
  });

  test.each([400, 403, 429, 500])(
    "its %i is the engine's failure, and is logged without its words",
    async (status) => {
      rig.mt.respond = () => ({ status, body: { error: `Cannot translate ${input.text}` } });
      const reply = await rig.post('translate', byMachine);
      expect([reply.status, reply.data.error]).toEqual([502, 'engineFailed']);
      expect(rig.backend.log.at(-1)).toContain(`answered ${status}`);
      expect(rig.backend.log.join()).not.toContain('estás');
    },
  );

  test.each(['<html>', { translatedText: '' }, { translatedText: ['a'] }])(
    'the reply %j is no translation',
    async (body) => {
      rig.mt.respond = () => ({ body });
      expect((await rig.post('translate', byMachine)).data.error).toBe('engineFailed');
    },
  );
});
