import { feedbackSchema, LONGEST_SCREENSHOT } from '@/core/protocol/feedback';

import type { Api } from '../api';
import type { Database } from '../database/database';
import { describeImage } from '../images';
import { limitByAddress } from '../rate-limit';

const MESSAGES = { name: 'feedback', attempts: 20, minutes: 24 * 60 };
const ROOM_FOR_TEXT = 100_000;

export function addFeedbackRoutes(api: Api, db: Database): void {
  api.post(
    '/feedback',
    {
      onRequest: limitByAddress(db, MESSAGES),
      bodyLimit: LONGEST_SCREENSHOT + ROOM_FOR_TEXT,
      schema: { summary: 'Leave a message for the operator', body: feedbackSchema },
    },
    async ({ body: { id, screenshot: encoded, ...message } }, reply) => {
      const screenshot = encoded === null ? null : Buffer.from(encoded, 'base64');
      const json = JSON.stringify({
        ...message,
        imageType: screenshot && describeImage(screenshot).type,
      });
      await db
        .insertInto('feedback')
        .values({ id, json, screenshot, receivedAt: Date.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return reply.code(204).send();
    },
  );
}
