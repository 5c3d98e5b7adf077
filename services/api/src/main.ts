import { serve } from './serve';

try {
  await serve();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`The server could not start. ${message || code}`);
  process.exit(1);
}
