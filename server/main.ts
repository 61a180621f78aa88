import { fileURLToPath } from 'node:url';

import Fastify from 'fastify';

import { serveWebApp } from './routes/web';

async function main(): Promise<void> {
  const app = Fastify();
  await serveWebApp(app, fileURLToPath(new URL('../dist/web', import.meta.url)));
  const address = await app.listen({
    port: Number(process.env.PORT ?? 8080),
    host: process.env.HOST ?? '127.0.0.1',
  });
  console.log(`Handwritten Notes Planner is at ${address}`);
}

void main();
