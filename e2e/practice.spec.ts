import type { Page } from '@playwright/test';

import { opinionOf } from '../testing/opinion';
import { expectAccessible } from './accessibility';
import { signInAsMember, submitCredentials } from './account';
import { expect, goOffline, installVoices, shown, test, testWithModel } from './app';
import { button } from './assistants';

const FLAWED = 'Voy a el cine con mi amigos.';
const MENDED = 'Voy al cine con mis amigos.';

const field = (page: Page) => page.getByRole('textbox', { name: '你的句子' });
const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const target = (page: Page) => page.getByRole('heading', { level: 2 });

async function check(page: Page, sentence: string) {
  await field(page).fill(sentence);
  await button(page, '批改').click();
}

async function practise(page: Page, backend, word = 'cine') {
  const user = await signInAsMember(page, backend);
  await page.goto(`/practice?word=${word}`);
  await field(page).waitFor();
  return user;
}

async function choose(page: Page, current: string, next: string) {
  await button(page, current).click();
  await page.getByRole('radio', { name: next }).click();
}

test('from an entry, through sign-up and a purchase, to a corrected sentence', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const spoken = await installVoices(page, ['es-ES']);
  await page.goto('/entry/cine');
  await button(page, '造句练习').click();
  await page.getByRole('button', { name: '开通会员' }).click();
  await submitCredentials(
    page,
    { email: 'learner@example.com', password: 'una clave larga' },
    '注册',
  );
  await page.getByRole('button', { name: '开通会员' }).click();

  await check(page, FLAWED);
  await expect(page.getByRole('status')).toContainText('56语法分');
  await expect(shown(page, /句意和词义未作评判/)).toBeVisible();
  await expect(group(page, '批改结果')).toContainText('Voy a el al cine con mi mis amigos.');
  await expect(shown(page, '词典例句')).toBeVisible();
  await group(page, '改正后').getByRole('button', { name: '朗读' }).click();
  await expect.poll(spoken).toMatchObject([{ text: MENDED }]);
  await group(page, '改正后').getByRole('button', { name: '复制' }).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(MENDED);

  await page.getByRole('link', { name: /缩合/ }).click();
  await expect(page).toHaveURL(/\/reference\/./);
  await page.goBack();
  await button(page, '修改').click();
  await expect(field(page)).toHaveValue(FLAWED);
  await field(page).fill(MENDED);
  await field(page).press('Enter');
  await expect(page.getByRole('status')).toContainText('100语法分');

  await button(page, '下一个').click();
  await expect(field(page)).toHaveValue('');
  await check(page, 'This is not Spanish at all.');
  await expect(shown(page, /这看起来不是西班牙语/)).toBeVisible();
  await button(page, '结束').click();
  await expect(page.getByRole('link', { name: /100 cine 修改前 56 分/ })).toBeVisible();
  await expect(group(page, '值得再看看').getByRole('link')).toHaveCount(2);
});

testWithModel(
  'a model adds to the result, and the checker answers when it fails',
  async ({ page, backend, model }) => {
    await practise(page, backend);
    model.answer(
      opinionOf('Voy al cine a ver una película.', {
        changes: [
          { wrong: 'observar', right: 'ver', kind: 'wordChoice', reason: '看电影用 ver。' },
        ],
        chinese: '我去电影院看电影。',
        natural: 'Me voy al cine a ver una peli.',
      }),
    );
    await check(page, 'Voy a el cine a observar una película.');
    await expect(page.getByRole('status')).toContainText(/得分.*电影院/);
    await expect(group(page, '批改结果')).toContainText('看电影用 ver。');
    await expect(group(page, '改正后')).toContainText('我去电影院看电影。');
    await expect(group(page, '更地道的说法')).toContainText('una peli');

    model.respond = () => ({ status: 500, body: {} });
    await button(page, '修改').click();
    await button(page, '批改').click();
    await expect(page.getByRole('status')).toContainText('78语法分');
    await expect(shown(page, /AI 模型这次没有给出结果/)).toBeVisible();
  },
);

test('the keys insert at the caret, and skipping can be undone', async ({ page, backend }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await practise(page, backend);
  expect((await button(page, 'é').boundingBox()).width).toBeGreaterThanOrEqual(44);
  await button(page, '¿').click();
  await button(page, 'é').click();
  await page.keyboard.type('l viene maana?');
  for (let step = 0; step < 4; step++) await page.keyboard.press('ArrowLeft');
  await button(page, 'ñ').click();
  await expect(field(page)).toHaveValue('¿Él viene mañana?');
  await page.keyboard.press('Shift+ArrowRight');
  await button(page, 'á').click();
  await expect(field(page)).toHaveValue('¿Él viene mañána?');

  await button(page, '跳过').click();
  await button(page, '撤销').click();
  await expect(target(page)).toHaveText('cine');
  await expect(field(page)).toHaveValue('¿Él viene mañána?');
});

test('a word from the word book, with a tense and then a Chinese sentence', async ({
  page,
  backend,
}) => {
  await practise(page, backend);
  await choose(page, '词频前 1000', '我的生词本');
  await expect(shown(page, '生词本还是空的')).toBeVisible();
  await page.goto('/entry/paraguas');
  await button(page, '加入生词本').click();
  await button(page, '移出生词本').waitFor();
  await page.goto('/practice');
  await expect(target(page)).toHaveText('paraguas');

  await choose(page, '自由造句', '指定时态');
  await check(page, 'Tengo un paraguas.');
  await expect(shown(page, /句子里没有这个时态/)).toBeVisible();
  await button(page, '修改').click();
  await choose(page, '指定时态', '汉译西');
  await expect(page.getByRole('note')).toContainText('伞');
  await button(page, '批改').click();
  await expect(shown(page, /译文是否忠实/)).toBeVisible();
  await expect(shown(page, '参考译文')).toBeVisible();
});

for (const [demand, message] of [
  ['402', /这是会员功能/],
  ['429', /额度已用完/],
  ['timeout', '再试一次'],
] as const) {
  test(`after a ${demand} the sentence is kept, and can be sent again`, async ({
    page,
    backend,
  }) => {
    test.slow(demand === 'timeout');
    await practise(page, backend);
    await page.setExtraHTTPHeaders({ 'x-stand-in': demand });
    await check(page, MENDED);
    await expect(shown(page, message)).toBeVisible({ timeout: 40_000 });
    await expect(field(page)).toHaveValue(MENDED);
    await page.setExtraHTTPHeaders({});
    await button(page, demand === 'timeout' ? '再试一次' : '批改').click();
    await expect(shown(page, '没有发现错误')).toBeVisible();
  });
}

test('offline, checking needs a connection and the history still reads', async ({
  page,
  backend,
}) => {
  await practise(page, backend);
  await check(page, FLAWED);
  await button(page, '造句记录').click();
  await expect(shown(page, FLAWED)).toBeVisible();
  await goOffline(page, backend);

  await page.goto('/practice?word=cine');
  await check(page, MENDED);
  await expect(button(page, '再试一次')).toBeVisible();
  await expect(shown(page, '需要联网').first()).toBeVisible();
  await expect(field(page)).toHaveValue(MENDED);
  await button(page, '造句记录').click();
  await group(page, '你最常犯的错误').getByRole('link', { name: /缩合/ }).click();
  await expect(page).toHaveURL(/\/reference\/./);
});

test('after expiry practice locks, and a saved result can be read and deleted', async ({
  page,
  backend,
}) => {
  const user = await practise(page, backend);
  await check(page, FLAWED);
  await button(page, '修改').click();
  await user.setMembership('expired');
  await check(page, MENDED);
  await expect(shown(page, /这是会员功能/)).toBeVisible();

  await page.reload();
  await button(page, '造句记录').click();
  await page.getByRole('link', { name: FLAWED }).click();
  await expect(group(page, '改正后')).toContainText(MENDED);
  await button(page, '删除').click();
  await page.getByRole('dialog').getByRole('button', { name: '删除' }).click();
  await button(page, '去造句').click();
  await expect(button(page, '恢复购买')).toBeVisible();
  await expect(field(page)).toHaveCount(0);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`practice has no serious accessibility fault, ${colorScheme}`, async ({ page, backend }) => {
    await page.emulateMedia({ colorScheme });
    await practise(page, backend);
    await expectAccessible(page);
    await check(page, FLAWED);
    await shown(page, '词典例句').waitFor();
    await expectAccessible(page);
    await button(page, '结束').click();
    await expectAccessible(page);
  });
}
