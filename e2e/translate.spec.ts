import { startLoopback } from '../testing/loopback';
import { expectAccessible } from './accessibility';
import { signIn } from './account';
import { expect, goOffline, searchFor, shown, test, testWithModel } from './app';
import { button, choose, field, openAsMember, openSaved, pickLanguage } from './assistants';
import { installQuickVoices } from './device-speech';

test('acceptance 7: Translate opens the Paywall, and itself after a sandbox purchase', async ({
  page,
  backend,
}) => {
  await signIn(page, await backend.signUp());
  await page.goto('/ai');
  await page.getByRole('link', { name: '翻译' }).click();
  await expect(shown(page, '当前是沙盒环境，不会扣费。')).toBeVisible();
  await expect(field(page)).toHaveCount(0);
  await page.getByRole('button', { name: '开通会员' }).click();
  await field(page).fill('Compramos pan');
  await button(page, '翻译').click();
  await expect(shown(page, '这是示例译文。')).toBeVisible();
  await expect(shown(page, /^示例回复/)).toBeVisible();
  await expect(page.getByRole('link', { name: 'comprar' })).toBeVisible();
});

testWithModel(
  'a search is translated, shown as text, played and copied',
  async ({ page, backend, model }) => {
    const translation = 'Où est <b>la gare</b> ? **Vite**';
    model.answer({ translation });
    const spoken = await installQuickVoices(page, ['es-ES', 'fr-FR']);
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await openAsMember(page, backend, '/');
    await searchFor(page, '请问火车站在哪儿？100% & 快');
    await button(page, '翻译这段文字').click();
    await expect(page.getByRole('group', { name: '目标语言' })).toContainText('西班牙语');
    await pickLanguage(page, '目标语言', '法语');
    await choose(page, '正式');
    await button(page, '翻译').click();

    await expect(shown(page, translation)).toBeVisible();
    expect(model.lastQuestion()).toEqual({
      instructions: expect.stringContaining('into French.\nBe formal'),
      data: { text: '请问火车站在哪儿？100% & 快' },
    });
    await button(page, '朗读').click();
    await expect.poll(spoken).toEqual([`fr-FR ${translation}`]);
    await button(page, '复制').click();
    await expect(shown(page, '已复制')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(translation);
    await expectAccessible(page);
  },
);

const testWithMt = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  mt: async ({}, provide) => {
    const mt = await startLoopback(() => ({ body: { translatedText: '早上好' } }));
    await provide(mt);
    mt.stop();
  },
  env: ({ mt }, provide) => provide({ MT_URL: mt.url }),
});

testWithMt(
  'open MT translates, and its output is read offline after expiry',
  async ({ page, backend, mt }) => {
    const member = await openAsMember(page, backend, '/translate?text=Buenos días');
    await button(page, 'AI 翻译').click();
    await page.getByRole('radio', { name: '开源机器翻译' }).click();
    await button(page, '翻译').click();
    await expect(shown(page, '早上好')).toBeVisible();
    expect(mt.requests[0].body).toEqual({
      q: 'Buenos días',
      source: 'auto',
      target: 'zh',
      format: 'text',
    });
    await openSaved(page, 'Buenos días');

    await member.setMembership('expired');
    await page.goto('/ai');
    await expect(shown(page, /^已于.*到期$/)).toBeVisible();
    await goOffline(page, backend);
    await page.goto('/translate');
    await openSaved(page, 'Buenos días');
    await expect(shown(page, '早上好')).toBeVisible();
    await button(page, '删除').click();
    await page.getByRole('dialog').getByRole('button', { name: '删除' }).click();
    await expect(shown(page, '还没有记录')).toBeVisible();
  },
);

test('too much text is held back, and a time-out, 429 or 402 keeps the input', async ({
  page,
  backend,
}) => {
  test.slow();
  await openAsMember(page, backend, '/translate');
  await field(page).fill('a'.repeat(5001));
  await expect(button(page, '翻译')).toBeDisabled();
  await field(page).fill('Hola');
  for (const [demand, notice] of [
    ['429', /额度已用完/],
    ['402', /^这是会员功能/],
    ['timeout', /^等待超时/],
  ]) {
    await page.setExtraHTTPHeaders({ 'x-stand-in': demand });
    await button(page, '翻译').click();
    await expect(shown(page, notice)).toBeVisible({ timeout: 60_000 });
    await expect(field(page)).toHaveValue('Hola');
  }
  await page.setExtraHTTPHeaders({});
  await button(page, '再试一次').click();
  await expect(shown(page, '这是示例译文。')).toBeVisible();
});
