import closeWithGrace from 'close-with-grace';
import { parseConfig } from './config.ts';
import { createServer } from './create-server.ts';
import { runCommand } from './run-command.ts';
import { createProductionServices } from './services.ts';

const SHUTDOWN_TIMEOUT_MS = 15_000;

await runCommand(async () => {
  const config = parseConfig(process.env);
  const { app } = await createServer(config, createProductionServices(config));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'Shutting down after an uncaught error');
    else app.log.info({ signal }, 'Shutting down');
    await app.close();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
});
