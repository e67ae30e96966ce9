import type { AppDependencies } from '../../dependencies';
import { createRouter } from '../../http/openapi';
import { createRateLimiter } from '../../http/rate-limiter';
import { parseRecording } from './parse-recording';
import { transcribeRoute } from './transcribe.routes';

/** Per user. */
export const TRANSCRIBE_RATE_LIMIT = { name: 'transcribe', maxCount: 30, windowSeconds: 60 };

export function createTranscribeRouter({ database, transcriber }: AppDependencies) {
  const router = createRouter();
  const rateLimiter = createRateLimiter(database, TRANSCRIBE_RATE_LIMIT);

  router.openapi(transcribeRoute, async (context) => {
    const { userId } = context.var.authSession;
    await rateLimiter.consume(userId);
    const audio = await parseRecording(new Uint8Array(await context.req.arrayBuffer()));
    return context.json({ transcript: await transcriber.transcribe({ userId, audio }) }, 200);
  });

  return router;
}
