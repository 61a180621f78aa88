import { createServer } from './createServer';
import { readSettings } from './settings';

/** How long a shutdown waits for transfers that are under way. */
const SHUTDOWN_MS = 10_000;

/** Runs the server as a program: settings from the environment, until a signal ends it. */
export async function serve(packageRoot: string): Promise<void> {
  try {
    const settings = readSettings(process.env);
    const { app } = await createServer(settings, packageRoot);
    const address = await app.listen({ port: settings.PORT, host: settings.HOST });
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => {
        setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_MS).unref();
        void app.close();
      });
    }
    console.log(`Handwritten Notes Planner is at ${address}`);
  } catch (error) {
    console.error(`The server could not start. ${String(error)}`);
    process.exit(1);
  }
}
