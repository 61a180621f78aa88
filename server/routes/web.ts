import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const CONTENT_HASH = /[0-9a-f]{32}(@\dx)?\.[^/\\]+$/;

/** Serves the built web app. Its own routes have no files, so a page navigation gets index.html. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      reply.header('cache-control', CONTENT_HASH.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
  });
  app.setNotFoundHandler((request, reply) => {
    const isNavigation = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (isNavigation) return reply.sendFile('index.html');
    return reply.code(404).send({ code: 'not_found', message: 'There is nothing at this address.' });
  });
}
