// Stands in for @/device/sqlite, mediaFiles, secureStorage and network.
import type { Database, InitSqlJsStatic } from 'sql.js';
import type { Connection } from '@/db/database';
import type { NetworkListeners } from '@/device/network';
import type { MediaFiles } from '@/sync/mediaLibrary';
import { connectTo, memoryFiles } from './memoryStorage';

// This build loads no second file, which the native presets could not fetch.
const loadSqlJs = (): ReturnType<InitSqlJsStatic> => require('sql.js/dist/sql-wasm-inline.js')();

export const device = {
  databases: new Map<string, Database>(),
  files: new Map<string, Map<string, Uint8Array>>(),
  secrets: new Map<string, string>(),
  connected: false,
};

export async function openConnection(name: string): Promise<Connection> {
  const db = device.databases.get(name) ?? new (await loadSqlJs()).Database();
  device.databases.set(name, db);
  return connectTo(db);
}

export function openMediaFiles(userId: string): MediaFiles {
  const kept = device.files.get(userId) ?? new Map<string, Uint8Array>();
  device.files.set(userId, kept);
  return memoryFiles(kept);
}

export const readSecret = async (name: string) => device.secrets.get(name) ?? null;
export const writeSecret = async (name: string, value: string) =>
  void device.secrets.set(name, value);
export const deleteSecret = async (name: string) => void device.secrets.delete(name);

export function watchNetwork(_serverUrl: string, listeners: NetworkListeners): () => void {
  listeners.onConnection(device.connected);
  return () => undefined;
}
