import type { Request } from 'express';
import { isLoopback, type Config } from '../config/config';

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(connecting|client)-ip)$/;

/** Made on this machine, and through no proxy. */
export function isLocalRequest(req: Request): boolean {
  return (
    isLoopback(req.socket.remoteAddress ?? '') &&
    isLoopback(req.hostname ?? '') &&
    !Object.keys(req.headers).some((name) => PROXY_HEADER.test(name))
  );
}

export function isTryOutRequest(config: Config, req: Request): boolean {
  return config.tryOut && isLocalRequest(req);
}
