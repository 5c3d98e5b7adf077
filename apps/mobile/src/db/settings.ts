import type { Sql } from './database';

type SettingName = 'cursor' | 'hasSynced' | 'restoredAtVersion';

export async function readSetting(sql: Sql, name: SettingName): Promise<string | undefined> {
  const [row] = await sql.run<{ value: string }>('SELECT value FROM settings WHERE name = ?', [
    name,
  ]);
  return row?.value;
}

export async function writeSetting(sql: Sql, name: SettingName, value: string): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO settings VALUES (?, ?)', [name, value]);
}

export async function clearSetting(sql: Sql, name: SettingName): Promise<void> {
  await sql.run('DELETE FROM settings WHERE name = ?', [name]);
}
