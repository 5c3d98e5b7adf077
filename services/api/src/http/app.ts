import { constants } from 'node:zlib';
import compression from 'compression';
import express, { type Express } from 'express';
import type { Context } from '../context';
import { notFound } from '../refusal';
import { handleErrors } from './errors';
import { mountRoutes } from './mount';
import type { Route } from './route';
import { securityHeaders, serveWebApp } from './webApp';

export function createApp(ctx: Context, routes: Route[]): Express {
  const app = express();
  app.set('trust proxy', ctx.config.trustedProxies);
  app.set('etag', false);
  app.use(securityHeaders(ctx.config));
  app.use(compression({ level: 3, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 3 } } }));
  app.use(mountRoutes(ctx, routes));
  app.use(serveWebApp(ctx.config.webBuildFolder));
  app.use(() => {
    throw notFound('address');
  });
  app.use(handleErrors(ctx.log));
  return app;
}
