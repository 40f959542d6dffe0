import { expectAccessible } from './accessibility';
import { expect, shown, testWithModel as test } from './app';
import { button, field, openAsMember, openSaved, send } from './assistants';
import { installQuickVoices, installRecogniser } from './device-speech';

const OPENING = 'Buenas tardes. ¿Adónde vamos?';
const REPLY = {
  reply: 'Dale. ¿Tenés prisa?',
  translation: '好的。你赶时间吗？',
  hint: 'Sí, un poco.',
  goalReached: false,
};

test('acceptance 8: with the network off, Chat says that it needs a connection', async ({
  page,
  backend,
}) => {
  await openAsMember(page, backend, '/ai');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
  await page.getByRole('link', { name: '情景对话' }).click();
  await expect(page.getByRole('heading', { name: '情景对话' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('需要联网');
});

test('a spoken chat has its partner’s voice and words, and ends in a report', async ({
  page,
  backend,
  model,
}) => {
  const spoken = await installQuickVoices(page, ['es-ES', 'es-AR']);
  const microphone = await installRecogniser(page, 'available');
  model.answer(REPLY);
  await openAsMember(page, backend, '/chat');
  await page.getByRole('button', { name: '打车' }).click();
  await page.getByRole('button', { name: '阿根廷' }).click();
  await expect.poll(spoken).toEqual([`es-AR ${OPENING}`]);
  await button(page, '语音输入').click();
  await microphone.hear('Vamos a el', ' hotel.');
  await button(page, '停止收音').click();
  await expect(field(page)).toHaveValue('Vamos a el hotel.');
  expect(await microphone.sessions()).toEqual([{ lang: 'es-ES', processLocally: true }]);
  await button(page, '发送').click();

  await expect.poll(spoken).toContain(`es-AR ${REPLY.reply}`);
  expect(model.lastQuestion()).toEqual({
    instructions: expect.stringMatching(/taxi driver.*Buenos Aires.*Use vos.*colectivo/s),
    data: {
      turns: [
        { speaker: 'assistant', text: OPENING },
        { speaker: 'learner', text: 'Vamos a el hotel.' },
      ],
    },
  });
  await button(page, '提示').click();
  await button(page, '显示译文').last().click();
  await expect(shown(page, REPLY.translation)).toBeVisible();
  await expect(shown(page, REPLY.hint)).toBeVisible();
  await expectAccessible(page);

  model.answer({
    summary: '说清了目的地。',
    strengths: [],
    advice: ['再问问车费。'],
    goalReached: false,
    revisions: [],
  });
  await button(page, '结束并点评').click();
  await expect(shown(page, 'Vamos a el al hotel.')).toBeVisible();
  expect(model.lastQuestion().data.messages).toMatchObject([
    { checkerFindings: [{ right: 'al' }] },
  ]);
  await openSaved(page, '打车');
  for (const text of ['再问问车费。', REPLY.reply]) await expect(shown(page, text)).toBeVisible();
});

test('with no recogniser, Chat goes on by typing', async ({ page, backend, model }) => {
  await installRecogniser(page, null);
  model.answer({ ...REPLY, goalReached: true });
  await openAsMember(page, backend, '/chat/taxi?partner=CU');
  await button(page, '语音输入').click();
  await expect(shown(page, /已改为打字/)).toBeVisible();
  await send(page, 'Al centro.');
  await expect(shown(page, '目标已完成')).toBeVisible();
});

test('Enter leaves the field ready, and an earlier line is translated in place', async ({
  page,
  backend,
  model,
}) => {
  await page.setViewportSize({ width: 360, height: 500 });
  await openAsMember(page, backend, '/chat/taxi?partner=AR');
  await field(page).focus();
  for (const reply of ['Primero.', 'Segundo.', 'Tercero.', 'Cuarto.']) {
    model.answer({ ...REPLY, reply });
    await page.keyboard.type('Sí.');
    await expect(button(page, '发送')).toBeEnabled();
    await page.keyboard.press('Enter');
    await expect(shown(page, reply)).toBeInViewport();
  }
  // A flick takes several frames, and the tap comes before the scrolling has settled.
  const translate = button(page, '显示译文').nth(1);
  await translate.evaluate(async (target) => {
    const thread = target.closest('[class*="contain:strict"]');
    thread.scrollBy(0, -1);
    await new Promise(requestAnimationFrame);
    target.scrollIntoView();
    await new Promise(requestAnimationFrame);
    target.click();
  });
  await expect(shown(page, REPLY.translation)).toBeInViewport();
  await expectAccessible(page);
  await expect(shown(page, 'Cuarto.')).not.toBeInViewport();
});
