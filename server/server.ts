import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import type { FastifyInstance } from 'fastify';

import { addPackRoutes } from './packs/pack-routes';

export interface ServerOptions {
  packsDir: string;
  /** The exported web app. Without it the server is the backend alone. */
  webDir?: string;
}

export async function createServer({ packsDir, webDir }: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: webDir ?? packsDir, serve: webDir !== undefined });
  addPackRoutes(server, packsDir);
  server.setNotFoundHandler((request, reply) => {
    // Every screen's address is the same page.
    const wantsPage =
      webDir !== undefined &&
      request.method === 'GET' &&
      request.headers.accept?.includes('text/html') === true;
    return wantsPage ? reply.sendFile('index.html') : reply.code(404).send({ error: 'Not found' });
  });
  return server;
}
