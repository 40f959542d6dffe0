/** Prints users' feedback as JSON lines, the oldest first, and saves their screenshots. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { openDatabase } from '@/server/database/database';
import type { Database } from '@/server/database/database';
import { readSettings } from '@/server/settings';

import { dataDir } from '../paths';
import { runCommand } from './run-command';

async function saveScreenshot(db: Database, id: string, type: string): Promise<string> {
  const { screenshot } = await db
    .selectFrom('feedback')
    .select('screenshot')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const file = path.join(dataDir(), 'feedback', `${id}.${type}`);
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  writeFileSync(file, screenshot ?? '');
  return file;
}

runCommand(async () => {
  const db = await openDatabase(readSettings(process.env).DATABASE_URL, dataDir());
  try {
    const rows = await db
      .selectFrom('feedback')
      .select(['id', 'receivedAt', 'json'])
      .orderBy('receivedAt')
      .execute();
    for (const { id, receivedAt, json } of rows) {
      const { imageType, ...message } = JSON.parse(json) as { imageType: string | null };
      const screenshot = imageType === null ? null : await saveScreenshot(db, id, imageType);
      console.log(JSON.stringify({ receivedAt: new Date(receivedAt), ...message, screenshot }));
    }
  } finally {
    await db.destroy();
  }
});
