import type { Database } from './database';

/** Append only: a released step is never edited. `user_version` counts the steps applied. */
const MIGRATIONS: string[][] = [
  [
    // `doc` is what screens show. `confirmed` is the server's copy, held only while changes wait.
    `CREATE TABLE records (
       kind TEXT NOT NULL, id TEXT NOT NULL, version INTEGER NOT NULL,
       sort_key TEXT NOT NULL, tags TEXT NOT NULL, search TEXT NOT NULL,
       doc TEXT NOT NULL, confirmed TEXT, PRIMARY KEY (kind, id))`,
    'CREATE INDEX records_in_order ON records (kind, sort_key, id, tags)',
    `CREATE INDEX records_by_approval ON records (kind, json_extract(doc, '$.approved'), sort_key, id)`,
    `CREATE INDEX records_by_ai_state ON records (kind, json_extract(doc, '$.aiState'), sort_key, id)`,
    `CREATE INDEX records_by_status ON records (kind, json_extract(doc, '$.status'), sort_key, id)`,
    `CREATE TABLE outbox (
       position INTEGER PRIMARY KEY AUTOINCREMENT, change_id TEXT NOT NULL,
       kind TEXT NOT NULL, record_id TEXT NOT NULL, action TEXT NOT NULL, payload TEXT NOT NULL,
       base_version INTEGER NOT NULL, queued_at TEXT NOT NULL,
       state TEXT NOT NULL DEFAULT 'waiting', failures INTEGER NOT NULL DEFAULT 0, message TEXT)`,
    'CREATE INDEX outbox_by_record ON outbox (kind, record_id)',
    'CREATE TABLE tombstones (kind TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (kind, id)) WITHOUT ROWID',
    // Records held from before a server restore that the fresh listing has not yet matched.
    'CREATE TABLE unmatched (kind TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (kind, id)) WITHOUT ROWID',
    'CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID',
  ],
  [
    // A shelf and a year's total are then read from the index alone.
    'DROP INDEX records_by_status',
    `CREATE INDEX records_by_status ON records (kind, json_extract(doc, '$.status'),
       json_extract(doc, '$.finishedOn') COLLATE NOCASE, sort_key, id, tags)`,
    `CREATE INDEX records_by_title ON records (kind, json_extract(doc, '$.title'), sort_key, id)`,
  ],
];

export async function migrate(db: Database): Promise<void> {
  const [row] = await db.run<{ user_version: number }>('PRAGMA user_version');
  const applied = row?.user_version ?? 0;
  if (applied > MIGRATIONS.length) {
    throw new Error('This record was saved by a newer version of the app. Please update the app.');
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < applied) continue;
    await db.transaction(async (sql) => {
      for (const statement of statements) await sql.run(statement);
      await sql.run(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Leaves an empty database, with nothing readable in its free pages. */
export async function eraseDatabase(db: Database): Promise<void> {
  await db.transaction(async (sql) => {
    const tables = await sql.run<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    for (const { name } of tables) await sql.run(`DELETE FROM ${name}`);
  });
  await db.run('VACUUM');
}
