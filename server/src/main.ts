import { once } from 'node:events';
import { createApp } from './app.ts';
import { loadConfig } from './config.ts';
import { createContext } from './context.ts';
import { scheduledJobs } from './jobs/registry.ts';
import { startScheduler } from './jobs/scheduler.ts';

const config = loadConfig(process.env);
const context = createContext(config);
const scheduler = await startScheduler(context, scheduledJobs);

const server = createApp(context).listen(config.port, config.host);
await once(server, 'listening');
context.logger.info({ address: server.address() }, 'server listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

context.logger.info('server stopping');
await Promise.all([once(server.close(), 'close'), scheduler.stop()]);
await context.pool.end();
