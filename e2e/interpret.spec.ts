import { expectAccessible } from './accessibility';
import { expect, goOffline, shown, testWithModel as test } from './app';
import { button, choose, field, openAsMember, openSaved, pickLanguage, send } from './assistants';
import { installQuickVoices, installRecogniser, installTranslator } from './device-speech';

async function holdAndSay(page, microphone, ...parts) {
  await page.getByRole('button', { name: '按住说' }).hover();
  await page.mouse.down();
  await microphone.hear(...parts);
  await page.mouse.up();
}

/** Holds the button for as long as it takes the question to appear. */
async function holdUntilAsked(page) {
  await page.getByRole('button', { name: '按住说' }).hover();
  await page.mouse.down();
  await expect(shown(page, '允许联网识别语音吗？')).toBeVisible();
  await page.mouse.up();
}

test('speech leaves the device only with consent, and is interpreted aloud', async ({
  page,
  backend,
  model,
}) => {
  const spoken = await installQuickVoices(page, ['es-ES', 'de-DE']);
  const microphone = await installRecogniser(page, 'unavailable');
  model.answer({ translation: 'Hallo, wo ist der Bahnhof?' });
  await openAsMember(page, backend, '/interpret');
  await pickLanguage(page, '目标语言', '德语');
  await holdUntilAsked(page);
  await button(page, '取消').click();
  await holdUntilAsked(page);
  expect(await microphone.sessions()).toEqual([]);
  await button(page, '允许').click();

  await holdAndSay(page, microphone, '你好', '火车站在哪儿');
  await expect.poll(spoken).toEqual(['de-DE Hallo, wo ist der Bahnhof?']);
  expect(await microphone.sessions()).toEqual([{ lang: 'zh-CN', processLocally: false }]);
  expect(model.lastQuestion()).toEqual({
    instructions: expect.stringContaining('from Simplified Chinese into German'),
    data: { earlier: [], text: '你好火车站在哪儿' },
  });
  await expectAccessible(page);
});

test('continuous mode rolls on after each pause, and stops with the screen', async ({
  page,
  backend,
  model,
}) => {
  await installQuickVoices(page, ['zh-CN']);
  const microphone = await installRecogniser(page, 'available');
  await openAsMember(page, backend, '/interpret');
  await button(page, '互换语言').click();
  await choose(page, '连续传译');
  await button(page, '开始收音').click();
  for (const [said, translation] of [
    ['tengo un libro', '我有一本书'],
    ['es muy bueno', '它很好看'],
  ]) {
    model.answer({ translation });
    await microphone.hear(said);
    await microphone.pause();
    await expect(shown(page, translation)).toBeVisible();
  }
  expect(model.lastQuestion().data).toEqual({ earlier: ['tengo un libro'], text: 'es muy bueno' });
  await expect.poll(microphone.isListening).toBe(true);
  await openSaved(page, 'tengo un libro');
  await expect(shown(page, '它很好看')).toBeVisible();
  expect(await microphone.isListening()).toBe(false);
});

test('with the microphone denied it turns to typing, and a failed line is tried again', async ({
  page,
  backend,
  model,
}) => {
  const microphone = await installRecogniser(page, 'available');
  await openAsMember(page, backend, '/interpret');
  await choose(page, '连续传译');
  await button(page, '开始收音').click();
  await microphone.fail('not-allowed');
  await expect(shown(page, /^没有麦克风权限/)).toBeVisible();
  await send(page, '谢谢');
  await expect(shown(page, /^AI 服务暂时不可用/)).toBeVisible();
  model.answer({ translation: 'Muchas gracias' });
  await button(page, '再试一次').click();
  await expect(shown(page, 'Muchas gracias')).toBeVisible();
});

test('offline mode works only once its packs are downloaded', async ({ page, backend, model }) => {
  const microphone = await installRecogniser(page, 'downloadable');
  await installTranslator(page, true);
  await openAsMember(page, backend, '/interpret');
  await choose(page, '离线模式');
  await expect(page.getByRole('button', { name: '按住说' })).toHaveCount(0);
  await button(page, '下载语言包').click();
  await holdAndSay(page, microphone, '你好');
  await expect(shown(page, 'es: 你好')).toBeVisible();
  expect(await microphone.sessions()).toEqual([{ lang: 'zh-CN', processLocally: true }]);
  expect(model.requests).toEqual([]);

  await goOffline(page, backend);
  await page.goto('/interpret');
  await choose(page, '打字');
  await send(page, '再见');
  await expect(shown(page, 'es: 再见')).toBeVisible();
});

test('offline mode says so where the platform has no translator', async ({ page, backend }) => {
  await installTranslator(page, false);
  await openAsMember(page, backend, '/interpret');
  await choose(page, '打字');
  await choose(page, '离线模式');
  await expect(shown(page, /没有这两种语言的离线翻译/)).toBeVisible();
  await expect(field(page)).toHaveCount(0);
});
