import { expectAccessible } from './accessibility';
import { expect, shown, testWithModel as test } from './app';
import { button, choose, field, openAsMember, openSaved, send } from './assistants';
import { installQuickVoices } from './device-speech';

test('Explain opens from an entry, which grounds the model', async ({ page, backend, model }) => {
  model.answer({
    memoryAids: ['联想英语的 rapid。'],
    roots: '形容词加 -ez 变成名词。',
    alternatives: [{ es: 'prontitud', note: '较书面' }],
  });
  await openAsMember(page, backend, '/entry/rapidez');
  await button(page, '单词精讲').click();
  for (const text of ['联想英语的 rapid。', '-ez', '较书面', 'velocidad'])
    await expect(shown(page, text)).toBeVisible();
  expect(model.requests).toHaveLength(1);
  expect(model.lastQuestion()).toMatchObject({
    instructions: expect.stringContaining('in Simplified Chinese'),
    data: {
      entry: [{ word: 'rapidez', gender: 'f' }],
      parts: [{ text: 'rápido' }, { text: '-ez' }],
    },
  });
  await expectAccessible(page);
  await openSaved(page, 'rapidez');
  await expect(shown(page, '形容词加 -ez 变成名词。')).toBeVisible();
});

test('Write corrects in place with reasons, and writes an essay', async ({
  page,
  backend,
  model,
}) => {
  const text = 'Voy a el cine y tomo una película.';
  model.answer({
    corrected: 'Voy al cine y veo una película.',
    changes: [{ wrong: 'tomo', right: 'veo', kind: 'wordChoice', reason: '看电影用 ver。' }],
    notes: ['句子结构清楚。'],
  });
  await openAsMember(page, backend, '/write');
  await field(page).fill(`\n  ${text}`);
  await button(page, '开始纠错').click();
  await expect(shown(page, 'Voy a el al cine y tomo veo una película.')).toBeVisible();
  await expect(shown(page, 'Voy al cine y veo una película.')).toBeVisible();
  expect(model.lastQuestion().data).toMatchObject({ text, checkerFindings: [{ right: 'al' }] });
  await expectAccessible(page);

  model.answer({ text: 'Mi ciudad es pequeña.', notes: [] });
  await choose(page, '范文');
  await field(page).fill('我的家乡');
  await button(page, '生成范文').click();
  await expect(shown(page, 'Mi ciudad es pequeña.')).toBeVisible();
  expect(model.lastQuestion().data).toEqual({ text: '我的家乡' });
  await openSaved(page, text);
  await expect(shown(page, '看电影用 ver。')).toBeVisible();
});

test('Write keeps an unsent text after going back, and no result outlives a failure', async ({
  page,
  backend,
  model,
}) => {
  const open = () => page.getByRole('link', { name: '写作' }).click();
  await openAsMember(page, backend, '/ai');
  await open();
  await field(page).fill('Mi pueblo es');
  await button(page, '返回').click();
  await open();
  await expect(field(page)).toHaveValue('Mi pueblo es');

  model.answer({ text: 'Mi pueblo es precioso.', notes: [] });
  await choose(page, '扩写');
  await button(page, '开始扩写').click();
  await expect(shown(page, '扩写后')).toBeVisible();
  model.respond = () => ({ status: 500, body: {} });
  await field(page).fill('Mi perro es');
  await button(page, '开始扩写').click();
  await expect(button(page, '再试一次')).toBeVisible();
  await expect(shown(page, '扩写后')).toHaveCount(0);
});

test('Short Text bolds each form, names missing words and joins the library', async ({
  page,
  backend,
  model,
}) => {
  model.answer({
    title: 'De noche',
    text: 'Ayer **fuimos** al puerto.\nVimos las luces de los barcos.',
    translation: '昨天我们去了港口。\n我们看到了船上的灯光。',
  });
  await openAsMember(page, backend, '/entry/luz');
  await button(page, '加入生词本').click();
  await expect(button(page, '移出生词本')).toBeVisible();
  await page.goto('/short-text?words=ir,playa');
  await button(page, '从生词本选').click();
  await choose(page, 'luz');
  await button(page, '完成').click();
  await choose(page, '书信');
  await choose(page, 'B2');
  await button(page, '生成短文').click();

  await expect(page.locator('.font-bold:visible')).toHaveText(['fuimos', 'luces']);
  await expect(shown(page, '短文没有用上：playa')).toBeVisible();
  expect(model.lastQuestion()).toEqual({
    instructions: expect.stringMatching(/a letter.*level B2/),
    data: { words: ['ir', 'playa', 'luz'] },
  });
  await expectAccessible(page);
  await field(page).fill(Array.from({ length: 21 }, (_, i) => `w${i}`).join());
  await expect(shown(page, /^最多 20 个词/)).toBeVisible();
  await expect(button(page, '生成短文')).toBeDisabled();
  await button(page, '返回').click();
  await page.getByRole('tab', { name: '阅读' }).click();
  await expect(shown(page, 'De noche (AI)')).toBeVisible();
});

test('Ask sends the thread, speaks in two voices and keeps a failed question', async ({
  page,
  backend,
  model,
}) => {
  const spoken = await installQuickVoices(page, ['es-ES', 'zh-CN']);
  model.answer({
    answer: 'estar 表示状态。',
    examples: [{ es: 'Estoy bien.', translation: '我很好。' }],
  });
  await openAsMember(page, backend, '/ask');
  await button(page, 'ser 和 estar 有什么区别？').click();
  await expect.poll(spoken).toEqual(['es-ES estar', 'zh-CN 表示状态。', 'es-ES Estoy bien.']);
  expect(model.lastQuestion().data.entries).toContainEqual(
    expect.objectContaining({ word: 'estar' }),
  );

  await button(page, '关闭自动朗读').click();
  model.respond = () => ({ status: 500, body: {} });
  await send(page, '那位置呢？');
  await expect(shown(page, /^AI 服务暂时不可用/)).toBeVisible();
  await expect(field(page)).toHaveValue('那位置呢？');
  model.answer({ answer: '也用它。', examples: [] });
  await button(page, '再试一次').click();
  await expect(shown(page, '也用它。')).toBeVisible();
  await expect(field(page)).toBeEmpty();
  expect(model.lastQuestion().data.turns).toEqual([
    { speaker: 'learner', text: 'ser 和 estar 有什么区别？' },
    { speaker: 'assistant', text: 'estar 表示状态。' },
    { speaker: 'learner', text: '那位置呢？' },
  ]);
  await expectAccessible(page);
  expect(await spoken()).toHaveLength(3);
  await openSaved(page, 'ser 和 estar');
  await expect(shown(page, '也用它。')).toBeVisible();
});
