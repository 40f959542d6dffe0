import multipart from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';

import { MAX_MEDIA_BYTES, mediaFormatOf, mediaSchema } from '@/core/protocol/media';

import type { Api } from '../api';
import type { Database } from '../database/database';
import { ApiFailure } from '../failures';
import { everyHour } from '../housekeeping';
import { readMedia, removeUnusedMedia, saveMedia } from './media';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file();
    if (file !== undefined) return await file.toBuffer();
  } catch (error) {
    // Limits come with their status. The parser's complaints about a broken form have none.
    if ((error as FastifyError).statusCode !== undefined) throw error;
  }
  throw new ApiFailure('invalid', 'Send one file as multipart/form-data');
}

export function addMediaRoutes(api: Api, db: Database): void {
  api.register(async (uploads: Api) => {
    await uploads.register(multipart, { limits: { fileSize: MAX_MEDIA_BYTES, parts: 5 } });
    uploads.post(
      '/media',
      {
        schema: {
          summary: "Save a note's image or voice clip",
          consumes: ['multipart/form-data'],
          response: { 200: mediaSchema },
        },
      },
      async (request) => ({ key: await saveMedia(db, request.userId, await readUpload(request)) }),
    );
  });
  api.get(
    '/media/:key',
    { schema: { summary: "Read one of the account's files", params: mediaSchema } },
    async ({ userId, params }, reply) => {
      const bytes = await readMedia(db, userId, params.key);
      // A browser's cache would hand the file to the next account on that device.
      return reply
        .headers({
          'content-type': mediaFormatOf(bytes)?.type,
          'cache-control': 'no-store',
          'x-content-type-options': 'nosniff',
        })
        .send(bytes);
    },
  );
  everyHour(api, () => removeUnusedMedia(db));
}
