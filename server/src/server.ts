import type { AppDependencies } from './dependencies';
import { startHttpServer, type FetchHandler } from './http/http-server';
import { startJobRunner } from './jobs/job-runner';
import { createJobs } from './jobs/jobs';
import { startLateFeedbackWorker } from './jobs/late-feedback/worker';

const JOB_STOP_TIMEOUT_MS = 15_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Serves requests and runs jobs until SIGINT or SIGTERM. Returns the bound port. */
export async function startServer(
  fetchHandler: FetchHandler,
  dependencies: AppDependencies,
  port: number,
): Promise<number> {
  const { database, logger } = dependencies;
  const jobRunner = await startJobRunner(dependencies, createJobs(dependencies));
  const httpServer = await startHttpServer(fetchHandler, { port });
  const lateFeedbackWorker = startLateFeedbackWorker(dependencies);

  async function shutDown(signal: NodeJS.Signals): Promise<void> {
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => {
      logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([
      httpServer.close(),
      jobRunner.stop({ timeout: JOB_STOP_TIMEOUT_MS }),
      lateFeedbackWorker.stop(),
    ]);
    await database.$client.end();
  }

  // A promise settles once, so a signal that both npm and the terminal deliver counts once.
  void new Promise<NodeJS.Signals>((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  }).then(shutDown);

  logger.info({ port: httpServer.port }, 'Listening');
  return httpServer.port;
}
