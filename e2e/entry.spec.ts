import { expect, installVoices, searchFor, shown, test } from './app';

test('a link opens an entry, whose tab is remembered', async ({ page }) => {
  await page.goto('/entry/coche');
  await page.getByRole('button', { name: '阳性名词' }).click();
  await expect(page.getByRole('alert')).toHaveText('m. 阳性名词');
  await page.getByRole('tab', { name: '西西' }).click();
  await expect(page.getByRole('tabpanel')).not.toContainText('汽车');
  await page.getByRole('button', { name: '看中文' }).first().click();
  await expect(page.getByRole('tabpanel')).toContainText('汽车');
  await page.goto('/entry/abacorar');
  await expect(shown(page, '暂无西语释义')).toBeVisible();
});

test('a tapped word opens its bubble, and Back returns to the same place', async ({ page }) => {
  await page.goto('/entry/quedar');
  const word = shown(page, 'dormido').first();
  await word.click();
  const place = await word.boundingBox();
  await page.getByRole('dialog').getByRole('link').first().click();
  await expect(page.getByRole('heading', { name: /^dormi/ })).toBeVisible();
  await page.getByRole('button', { name: '返回' }).click();
  await expect.poll(() => word.boundingBox()).toEqual(place);
});

test('the arrow keys and Enter look up a word of an example', async ({ page }) => {
  await page.goto('/entry/coche');
  const words = page.locator('.word');
  await expect(words.nth(5)).toBeVisible();
  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowRight', 'ArrowLeft', 'Enter'])
    await page.keyboard.press(key);
  await expect(page.getByRole('dialog', { name: await words.nth(1).innerText() })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(words.nth(1)).toBeFocused();
});

test('a row that was pressed and left opens nothing, and the next opens its own word', async ({
  page,
}) => {
  await page.goto('/?q=casa');
  await page.getByRole('link', { name: /^casa f/ }).hover();
  await page.mouse.down();
  await expect(page.locator('[aria-hidden=true] [role=tabpanel]')).toBeAttached();
  await page.mouse.move(5, 5);
  await page.mouse.up();
  await searchFor(page, 'perro');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tabpanel')).toContainText('狗');
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('perro');
});

test("the browser's Back closes an entry together with its sheet", async ({ page }) => {
  await page.goto('/?q=perro');
  await expect(page.locator('[aria-hidden=true] [role=tabpanel]')).toBeAttached();
  await page.getByRole('link').first().click();
  await page.getByRole('button', { name: '发音与口音' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goForward();
  await expect(page.getByRole('tabpanel')).toContainText('狗');
});

test('a Chinese word has a page of its own', async ({ page }) => {
  await page.goto('/');
  await searchFor(page, '开');
  await page.getByRole('button', { name: '汉西词条' }).click();
  await expect(page.getByRole('link', { name: /^conducir.*西班牙/ })).toBeVisible();
  await expect(shown(page, '我二十岁学会了开车。')).toBeVisible();
});

test('the device speaks in the chosen accent and speed, marked as synthetic', async ({ page }) => {
  const spoken = await installVoices(page, ['zh-CN', 'es-ES', 'es-MX']);
  await page.goto('/entry/luz');
  await page.getByRole('button', { name: '发音与口音' }).click();
  await page.getByRole('switch', { name: '慢速' }).click();
  await page.getByRole('button', { name: '阿根廷 设备合成语音' }).click();
  await expect.poll(spoken).toEqual([{ text: 'luz', lang: 'es-MX', rate: 0.65 }]);
  await expect(page.getByRole('alert')).toContainText('没有阿根廷口音');
});

test('with no Spanish voice, the app says so', async ({ page }) => {
  await page.goto('/entry/luz');
  await page.getByRole('button', { name: '朗读 luz' }).click();
  await expect(page.getByRole('alert')).toContainText('没有西班牙语语音');
});

test('a cell plays on a tap and copies on a long press, with vos and pronouns on request', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const spoken = await installVoices(page, ['es-ES']);
  await page.goto('/conjugation/sentar');
  await expect(page.getByRole('link', { name: 'e → ie' })).toBeVisible();
  await page.getByRole('button', { name: 'yo: siento', exact: true }).click();
  await expect.poll(spoken).toMatchObject([{ text: 'siento' }]);
  await page.getByRole('switch', { name: 'vos' }).click();
  await page.getByRole('switch', { name: '代词式' }).click();
  await page.getByRole('button', { name: 'vos: sentate' }).click({ delay: 800 });
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('sentate');
});

test('a form far down the table is scrolled to', async ({ page }) => {
  await page.goto('/');
  await searchFor(page, 'levántense');
  await page.getByRole('button', { name: '变位', exact: true }).click();
  await expect(page.locator('[aria-current=true]')).toHaveAccessibleName('ustedes: levántense');
  await expect(page.locator('[aria-current=true]')).toBeInViewport({ ratio: 1 });
});
