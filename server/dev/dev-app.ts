import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createApp } from '../src/app';
import type { DevDependencies } from './dependencies';
import { createModelScriptRouter } from './model-script-router';

/** The API, plus CORS for the browser preview and the routes that end-to-end tests use. */
export function createDevApp(dependencies: DevDependencies): Hono {
  const app = new Hono();
  app.use(cors({ exposeHeaders: ['Retry-After'], maxAge: 3600 }));

  app.get('/dev/mail', (context) => {
    const message = dependencies.mailer.getLastMessage(context.req.query('email') ?? '');
    return message ? context.json(message) : context.notFound();
  });

  app.route('/', createModelScriptRouter(dependencies));

  app.mount('/', createApp(dependencies).fetch, { replaceRequest: false });
  return app;
}
