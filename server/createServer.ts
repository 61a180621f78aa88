import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import fastifyCookie from '@fastify/cookie';
import fastifyCors from '@fastify/cors';
import fastifyJwt from '@fastify/jwt';
import fastifyWebsocket from '@fastify/websocket';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { IDLE_CONNECTION_MS, JSON_BODY_BYTES, SESSION_MESSAGE_BYTES } from '@/constants/serverLimits';

import { Logins, signingSecret } from './accounts/Logins';
import { loadVerifier } from './accounts/receipts';
import { Catalogue } from './catalogue/Catalogue';
import { startChores } from './chores';
import type { Api, Context } from './context';
import { openDatabase } from './database/open';
import { refusalFor } from './Refusal';
import { apiRoutes } from './routes';
import { describeApi } from './routes/openapi';
import { serveWebApp } from './routes/web';
import { Hub } from './sessions/Hub';
import type { Settings } from './settings';
import { FileStore } from './storage/FileStore';

async function createFramework(settings: Settings): Promise<Api> {
  const app = Fastify({
    logger: { level: 'warn' },
    bodyLimit: JSON_BODY_BYTES,
    connectionTimeout: IDLE_CONNECTION_MS,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error, request, reply) => {
    const { statusCode, code, message } = refusalFor(error, request.log);
    return reply.code(statusCode).send({ code, message });
  });
  app.addHook('onRequest', async (_, reply) => {
    reply.headers({ 'x-content-type-options': 'nosniff', 'x-frame-options': 'SAMEORIGIN' });
  });
  // Closing ends only the connections that are idle then. One that was busy would be kept alive, and hold it up.
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });
  await app.register(fastifyCookie);
  await app.register(fastifyCors, {
    origin: settings.ALLOWED_ORIGINS,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['etag'],
  });
  return app;
}

/** The whole server, not yet listening. `packageRoot` holds `dist/web` and `server/content`. */
export async function createServer(
  settings: Settings,
  packageRoot: string,
): Promise<{ app: Api; context: Context }> {
  const verifier = settings.RECEIPT_VERIFIER ? await loadVerifier(settings.RECEIPT_VERIFIER) : undefined;
  const filesFolder = join(settings.DATA_DIR, 'files');
  await mkdir(filesFolder, { recursive: true, mode: 0o700 });

  const app = await createFramework(settings);
  const { db, bus } = await openDatabase(settings, app.log);
  const context = { settings, db, bus, files: new FileStore(db, filesFolder), log: app.log };
  await app.register(fastifyJwt, { secret: await signingSecret(db), verify: { algorithms: ['HS256'] } });
  const hub = new Hub(context, new Logins(db, app.jwt));
  const catalogue = new Catalogue(
    [join(packageRoot, 'server/content'), join(settings.DATA_DIR, 'content')],
    app.log,
  );

  app.addHook('preClose', () => hub.close());
  await app.register(fastifyWebsocket, { options: { maxPayload: SESSION_MESSAGE_BYTES } });
  await describeApi(app);
  await app.register((api: Api) => apiRoutes(api, hub, catalogue, verifier));
  await serveWebApp(app, join(packageRoot, 'dist/web'));

  const stopChores = startChores(hub);
  app.addHook('onClose', async () => {
    await stopChores();
    bus.close();
    await db.destroy();
  });
  return { app, context };
}
