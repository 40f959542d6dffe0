import { publishPack, withWord } from '../testing/packs';
import { CODE, startTransfer } from '../testing/transfer';
import { expect, searchFor, shown, test } from './app';
import { chooseFile } from './study';

test('the web version says why it cannot listen, and takes picked files', async ({ page }, {
  outputDir,
}) => {
  const { bytes } = await publishPack(outputDir, 'toys', withWord('zumbel', '陀螺绳'));
  await page.goto('/transfer');
  await expect(shown(page, /浏览器不允许网页接受其他设备的连接/)).toBeVisible();
  for (const [name, content, outcome] of [
    ['cuento.txt', 'Había una vez.', '已加入书架'],
    ['foto.jpg', 'JFIF', /不支持这种文件/],
    ['roto.pack', bytes.subarray(0, 50_000), /不是有效的词库/],
    ['toys.pack', bytes, '词库已安装'],
  ] as const) {
    await chooseFile(page, name, content);
    await expect(shown(page, outcome)).toBeVisible();
  }
  await page.goto('/');
  await searchFor(page, 'zumbel');
  await expect(page.getByRole('link').first()).toContainText('陀螺绳');
});

test("the phone's upload page sends files once it has the code", async ({ page }, {
  outputDir,
}) => {
  const server = await startTransfer(outputDir);
  const buffer = Buffer.alloc(2_000_000, 'hola ');
  await page.goto(server.address);
  await page
    .getByLabel('支持')
    .setInputFiles(
      ['<b>第1课.txt', 'a.exe'].map((name) => ({ name, mimeType: 'text/plain', buffer })),
    );
  for (const code of ['000000', CODE]) {
    await page.getByLabel('验证码').fill(code);
    await page.getByRole('button', { name: '上传' }).click();
  }
  await expect(page.getByRole('listitem')).toHaveText([
    /a.exe不支持/,
    '<b>第1课.txt已导入',
    /验证码不对/,
  ]);
  expect(server.received.map(({ content }) => content.equals(buffer))).toEqual([true]);
  server.stop();
});
