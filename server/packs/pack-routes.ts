import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';

import { CATALOGUE_FILE, catalogueSchema } from '@/core/protocol/packs';
import type { PackListing } from '@/core/protocol/packs';

export function addPackRoutes(server: FastifyInstance, folder: string): void {
  // It is read on each request, so that packs rebuilt while the server runs are offered at once.
  const readCatalogue = async (): Promise<PackListing[]> =>
    catalogueSchema.parse(JSON.parse(await readFile(path.join(folder, CATALOGUE_FILE), 'utf8')));
  // Packs are public, and the app in development comes from another port.
  const shared = { 'access-control-allow-origin': '*' };

  server.get('/packs', async (_, reply) => reply.headers(shared).send(await readCatalogue()));

  server.get<{ Params: { id: string } }>('/packs/:id', async (request, reply) => {
    const listing = (await readCatalogue()).find(({ id }) => id === request.params.id);
    if (listing === undefined) return reply.code(404).send({ error: 'No such pack' });
    return reply.headers(shared).sendFile(`${listing.id}.pack`, folder);
  });
}
