import { createApiServer } from './app.ts';
import { loadConfig } from './config.ts';
import { createContext } from './context.ts';
import { assertDatabaseIsMigrated } from './database/migrations.ts';
import { scheduledJobs } from './jobs/registry.ts';
import { startScheduler } from './jobs/scheduler.ts';
import { warmUpPdfRenderer } from './modules/reports/pdf/warm-up.ts';
import { startHttpServer } from './process/http-server.ts';
import { prepareMediaDirectory } from './process/media-directory.ts';
import { exitOnSetupError } from './process/setup-error.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** The listeners stay installed: under npm, a signal to the process group arrives twice. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function runServer(): Promise<void> {
  const context = createContext(loadConfig(process.env));
  const { config, logger, pool } = context;
  await assertDatabaseIsMigrated(config.databaseUrl);
  await prepareMediaDirectory(config);
  await warmUpPdfRenderer();

  const scheduler = await startScheduler(context, scheduledJobs);
  const stopSignal = waitForStopSignal();
  const server = await startHttpServer(createApiServer(context), config);
  logger.info({ address: server.address }, 'server listening');

  logger.info({ signal: await stopSignal }, 'server stopping');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([server.stop(), scheduler.stop()]);
  await pool.end();
}

await runServer().catch(exitOnSetupError);
