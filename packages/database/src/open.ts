import { PrismaPg } from '@prisma/adapter-pg';
import { PrismaClient, type Db } from './client';
import type { Connections } from './connections';
import { connectToFolder, connectToMemory } from './embedded';
import { migrate } from './migrate';
import { connectToPostgres } from './postgres';

export type DatabaseLocation =
  | { kind: 'postgres'; url: string }
  | { kind: 'folder'; folder: string }
  | { kind: 'memory'; snapshot?: Blob };

export interface Database extends Connections {
  db: Db;
  /** True where there is one connection, and no other process can share the data. */
  embedded: boolean;
}

async function connect(location: DatabaseLocation): Promise<Connections> {
  switch (location.kind) {
    case 'postgres':
      return connectToPostgres(location.url);
    case 'folder':
      return connectToFolder(location.folder);
    case 'memory':
      return connectToMemory(location.snapshot);
  }
}

/** Opens the database and brings it up to date. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const connections = await connect(location);
  try {
    await migrate(connections.pool);
  } catch (error) {
    await connections.close();
    throw error;
  }
  const db = new PrismaClient({
    adapter: new PrismaPg(connections.pool),
    errorFormat: 'minimal',
    // On the embedded database, every transaction queues for the one connection.
    transactionOptions: { maxWait: 120_000, timeout: 120_000 },
  });
  return {
    ...connections,
    db,
    embedded: location.kind !== 'postgres',
    async close() {
      await db.$disconnect();
      await connections.close();
    },
  };
}
