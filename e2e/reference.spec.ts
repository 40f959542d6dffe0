import { expect, goOffline, installVoices, searchFor, shown, test } from './app';

test('offline, an article is found in Chinese and its self-check is answered', async ({
  page,
  backend,
}) => {
  await goOffline(page, backend);
  await page.getByRole('link', { name: '语法' }).click();
  await searchFor(page, '系动词');
  await page.getByRole('button', { name: /^ser 与 estar/ }).click();
  await expect(page.getByRole('button', { name: 'yo: estoy' })).toBeVisible();

  const choice = page.getByRole('group', { name: '第 1 题' });
  await choice.getByRole('button', { name: 'está' }).click();
  await expect(choice).toContainText('答错了');
  const gap = page.getByRole('group', { name: '第 4 题' });
  await gap.getByRole('textbox').fill('estáis');
  await gap.getByRole('button', { name: '确定' }).click();
  await expect(gap).toContainText('答对了');
  await expect(page.getByRole('switch', { name: '已读' })).toBeChecked();

  await page.goto('/missed');
  await page.getByRole('group').getByRole('button', { name: 'es', exact: true }).click();
  await expect(page.getByRole('group')).toContainText('答对了');
  await page.reload();
  await expect(shown(page, '没有错题')).toBeVisible();
});

test('offline, a tense heading, an irregularity, an entry and Search lead to articles', async ({
  page,
  backend,
}) => {
  await goOffline(page, backend);
  const heading = (name: string) =>
    page.getByRole('article').getByRole('heading', { name, exact: true });
  await searchFor(page, '大舌音');
  await page.getByRole('button', { name: /^怎样学会大舌音/ }).click();
  await expect(heading('怎样学会大舌音')).toBeVisible();
  await page.goto('/conjugation/pensar');
  await page.getByRole('link', { name: /^陈述式简单过去时/ }).click();
  await expect(heading('陈述式简单过去时')).toBeVisible();
  await page.goBack();
  await page.getByRole('link', { name: 'e → ie' }).click();
  await expect(heading('词干元音变化')).toBeVisible();
  await page.goto('/entry/por');
  await page.getByRole('button', { name: /^por 与 para/ }).click();
  await expect(heading('por 与 para')).toBeVisible();
});

test('a listening drill scores what was heard', async ({ page }) => {
  const spoken = await installVoices(page, ['es-ES']);
  await page.goto('/listening');
  await page.getByRole('button', { name: /^r 与 rr/ }).click();
  await page.getByRole('button', { name: '播放' }).click();
  for (let round = 0; round < 8; round++) {
    await expect(shown(page, '你听到的是哪个词？')).toBeVisible();
    await expect.poll(spoken).toHaveLength(round + 1);
    await page.getByRole('button', { name: (await spoken()).at(-1).text, exact: true }).click();
    await page.getByRole('button', { name: '下一题' }).click();
  }
  await expect(shown(page, '8 题答对 8 题')).toBeVisible();
});

test('a denied microphone is explained, and an allowed one records', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/speaking?word=canción');
  await expect(shown(page, '/kanˈsjon/')).toBeVisible();
  await page.getByRole('button', { name: '录音' }).click();
  await expect(shown(page, '无法使用麦克风')).toBeVisible();

  await context.grantPermissions(['microphone']);
  await page.getByRole('button', { name: '录音' }).click();
  await expect(shown(page, '正在录音…')).toBeVisible();
  await expect(page.getByRole('button', { name: '听自己的' })).toBeEnabled();
});
