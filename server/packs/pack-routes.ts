import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { CATALOGUE_FILE, catalogueSchema } from '@/core/protocol/packs';
import type { PackListing } from '@/core/protocol/packs';

import type { Api } from '../api';
import { ApiFailure } from '../failures';

export function addPackRoutes(api: Api, folder: string): void {
  // It is read on each request, so that packs rebuilt while the server runs are offered at once.
  const readCatalogue = async (): Promise<PackListing[]> =>
    catalogueSchema.parse(JSON.parse(await readFile(path.join(folder, CATALOGUE_FILE), 'utf8')));

  api.get(
    '/packs',
    { schema: { summary: 'List the packs', response: { 200: catalogueSchema } } },
    readCatalogue,
  );

  api.get(
    '/packs/:id',
    {
      schema: {
        summary: 'Download a gzipped pack, whole or by range',
        params: z.object({ id: z.string() }),
      },
    },
    async ({ params }, reply) => {
      const listing = (await readCatalogue()).find(({ id }) => id === params.id);
      if (listing === undefined) throw new ApiFailure('notFound', 'No such pack');
      return reply.sendFile(`${listing.id}.pack`, folder);
    },
  );
}
