import { createErrorHandler } from '../src/http/error-handler';
import { createRouter, describeJsonBody } from '../src/http/openapi';
import { authenticate } from '../src/middleware/authenticate';
import type { DevDependencies } from './dependencies';
import { modelScriptSchema } from './model-scripts';

/** `PUT /dev/model-script` replaces the script of the user whose bearer token it carries. */
export function createModelScriptRouter({ database, logger, modelScripts }: DevDependencies) {
  const router = createRouter();
  router.openapi(
    {
      method: 'put',
      path: '/dev/model-script',
      middleware: authenticate(database),
      request: { body: describeJsonBody(modelScriptSchema) },
      responses: { 204: { description: 'The script is set' } },
    },
    (context) => {
      modelScripts.setScript(context.var.authSession.userId, context.req.valid('json'));
      return context.body(null, 204);
    },
  );
  router.onError(createErrorHandler(logger));
  return router;
}
