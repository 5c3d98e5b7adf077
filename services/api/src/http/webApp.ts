import { existsSync } from 'node:fs';
import { join } from 'node:path';
import express, { Router, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config/config';

/** The page may talk to this server alone. */
export function securityHeaders({ publicUrl }: Config): RequestHandler {
  const https = publicUrl?.startsWith('https:') ?? false;
  const own = ["'self'", 'blob:', 'data:'];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        connectSrc: own,
        fontSrc: own,
        imgSrc: own,
        mediaSrc: own,
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: https ? [] : null,
      },
    },
    // SQLite's web build fails to open its store in an isolated page.
    crossOriginOpenerPolicy: false,
    crossOriginEmbedderPolicy: false,
    strictTransportSecurity: https && { includeSubDomains: false },
  });
}

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export function serveWebApp(folder: string): Router {
  const router = Router();
  router.use(
    express.static(folder, {
      setHeaders: (res, file) =>
        res.setHeader(
          'Cache-Control',
          HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    }),
  );
  router.get('/app{/*screen}', (_req, res, next) => {
    if (existsSync(join(folder, 'index.html'))) {
      res.sendFile('index.html', { root: folder, headers: { 'Cache-Control': 'no-cache' } });
    } else {
      next();
    }
  });
  return router;
}
