import fastifyStatic from '@fastify/static';

import type { Api } from './api';
import { ApiFailure } from './failures';

/** Serves the exported app, if there is one, and lets routes send files. */
export async function addWebApp(api: Api, webDir: string | undefined): Promise<void> {
  await api.register(fastifyStatic, webDir === undefined ? { serve: false } : { root: webDir });
  api.setNotFoundHandler((request, reply) => {
    // Every screen's address is the same page.
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDir !== undefined && wantsPage) return reply.sendFile('index.html');
    throw new ApiFailure('notFound', 'No such endpoint');
  });
}
