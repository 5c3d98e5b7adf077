import { Database } from '@/db/database';

/** A connection that answers only when told to. */
function heldConnection() {
  const started: string[] = [];
  const waiting: (() => void)[] = [];
  const run = (statement: string) => {
    started.push(statement);
    return new Promise<never[]>((resolve) => waiting.push(() => resolve([])));
  };
  const pause = () => new Promise((resolve) => setTimeout(resolve));
  /** Answers all that has been asked so far, and says what that was. */
  async function answer() {
    await pause();
    for (const resolve of waiting.splice(0)) resolve();
    return started.splice(0);
  }
  return { db: new Database({ run, close: async () => undefined }), answer };
}

test('reads go together, but never overtake a write or fall inside a transaction', async () => {
  const { db, answer } = heldConnection();
  const all = Promise.all([
    db.run('SELECT 1'),
    db.run('SELECT 2'),
    db.transaction((sql) => sql.run('INSERT')),
    db.run('SELECT 3'),
    db.run('SELECT 4'),
    db.run('UPDATE'),
    db.run('SELECT 5'),
  ]);
  for (const together of [
    ['SELECT 1', 'SELECT 2'],
    ['BEGIN IMMEDIATE'],
    ['INSERT'],
    ['COMMIT'],
    ['SELECT 3', 'SELECT 4'],
    ['UPDATE'],
    ['SELECT 5'],
  ]) {
    expect(await answer()).toEqual(together);
  }
  await all;
});
