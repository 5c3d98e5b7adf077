import { fileURLToPath } from 'node:url';

export const WEB_BUILD_FOLDER = fileURLToPath(
  new URL('../../../../apps/mobile/dist', import.meta.url),
);
