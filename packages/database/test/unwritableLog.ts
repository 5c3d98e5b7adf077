// Run as a process by embedded.test.ts. Once the database is open, its log can no longer be written.
import { execFileSync } from 'node:child_process';
import { openDatabase } from '../src/open';

const { db } = await openDatabase({ kind: 'folder', folder: process.argv[2]! });
await db.rateLimit.create({ data: { key: 'saved' } });
execFileSync('prlimit', [`--pid=${process.pid}`, '--fsize=4096']);
await db.rateLimit.create({ data: { key: 'not saved' } });
