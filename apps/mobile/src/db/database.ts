export type SqlValue = string | number | null;

export interface Sql {
  run<Row = never>(statement: string, values?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection: op-sqlite in the app, sql.js in tests. */
export interface Connection extends Sql {
  close(): Promise<void>;
}

async function settled(...work: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(work);
}

/** Another browser tab has the database open. */
export class DatabaseInUseError extends Error {}

/**
 * Takes writes one at a time, so a read never sees half of a transaction. Reads asked for between
 * two writes go to SQLite together, and so see the same data.
 */
export class Database implements Sql {
  private readonly connection: Connection;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private tail: Promise<void> = Promise.resolve();

  constructor(connection: Connection) {
    this.connection = connection;
  }

  run<Row = never>(statement: string, values?: SqlValue[]): Promise<Row[]> {
    const work = (): Promise<Row[]> => this.connection.run<Row>(statement, values);
    if (!statement.startsWith('SELECT')) return this.inTurn(work);
    const result = this.lastWrite.then(work);
    this.tail = settled(this.tail, result);
    return result;
  }

  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      await this.connection.run('BEGIN IMMEDIATE');
      try {
        const result = await work(this.connection);
        await this.connection.run('COMMIT');
        return result;
      } catch (error) {
        // After some failures, a full disk among them, SQLite has already rolled back.
        await this.connection.run('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.connection.close());
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.tail.then(work);
    this.lastWrite = this.tail = settled(result);
    return result;
  }
}

/** The right-hand side of `IN`, for a list bound as one JSON value. */
export const LIST = '(SELECT value FROM json_each(?))';
