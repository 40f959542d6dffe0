import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { expect, shown, test } from './app';

test('feedback written offline reaches the operator, with its screenshot', async ({
  page,
  backend,
}) => {
  await page.goto('/me');
  await shown(page, '意见反馈').click();
  await page.getByLabel(/写下问题或建议/).fill('banco 少了一个义项');
  await page.context().setOffline(true);
  const choosing = page.waitForEvent('filechooser');
  await shown(page, '添加截图（可选）').click();
  await (await choosing).setFiles('assets/icon.png');
  await shown(page, '提交').click();
  await expect(shown(page, '已保存，联网后会自动发送')).toBeVisible();

  const delivery = page.waitForResponse('**/feedback');
  await page.context().setOffline(false);
  await delivery;
  const env = { ...process.env, DATA_DIR: backend.dataDir, DATABASE_URL: '' };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'tools/commands/feedback.ts'],
    { env },
  );
  const message = JSON.parse(stdout);
  expect(message).toMatchObject({ category: 'content', text: 'banco 少了一个义项' });
  expect(readFileSync(message.screenshot)).toEqual(readFileSync('assets/icon.png'));
});
