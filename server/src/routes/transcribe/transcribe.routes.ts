import { createRoute, z } from '@hono/zod-openapi';

import { describeErrors, describeJsonResponse } from '../../http/openapi';

export const transcribeRoute = createRoute({
  operationId: 'transcribe',
  method: 'post',
  path: '/transcribe',
  summary: 'Transcribe a recording of English speech',
  description: 'The server holds the recording in memory only.',
  request: {
    body: {
      required: true,
      description: 'An M4A or WebM file of at most 60 seconds and 1 MiB',
      content: { 'application/octet-stream': { schema: {} } },
    },
  },
  responses: {
    200: describeJsonResponse(
      z.object({ transcript: z.string() }),
      'The transcript, which is empty when the recording has no speech',
    ),
    ...describeErrors(401, 413, 415, 429, 503),
  },
});
