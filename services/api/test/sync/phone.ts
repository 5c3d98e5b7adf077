import { randomUUID } from 'node:crypto';
import { signIn, type SignedIn } from '@homeed/shared/api/accounts';
import { pullChanges } from '@homeed/shared/api/records';
import { KINDS } from '@homeed/shared/sync/kinds';
import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import initSqlJs, { type Database } from 'sql.js';
import {
  openSession,
  type EndReason,
  type Session,
} from '../../../../apps/mobile/src/session/session';
import { connectTo, memoryFiles } from '../../../../apps/mobile/test/support/memoryStorage';
import { TEST_PASSWORD, TestClient } from '../support/client';

/** Stands between a phone and the server. `send` makes the real call, and may be called any number of times. */
export type Network = (
  send: () => Promise<AxiosResponse>,
  request: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

export const CLEAR: Network = (send) => send();
export const CUT: Network = () => Promise.reject(new Error('No network'));

/** The app's own session, store and sync engine on sql.js. It syncs only when a test asks. */
export class Phone {
  session!: Session;
  network = CLEAR;
  ended: EndReason[] = [];
  folder = 'file:///first-install';
  readonly files = new Map<string, Uint8Array>();
  private readonly cache = new Map<string, Uint8Array>();

  private constructor(
    private readonly url: string,
    readonly disk: Database,
    private signedIn: SignedIn,
  ) {}

  static async signedInAs(url: string, signedIn: SignedIn): Promise<Phone> {
    const phone = new Phone(url, new (await initSqlJs()).Database(), signedIn);
    await phone.open(signedIn);
    return phone;
  }

  static async signIn(url: string, email: string): Promise<Phone> {
    const phone = await Phone.signedInAs(url, await signInAt(url, email));
    await phone.sync();
    return phone;
  }

  get records() {
    return this.session.records;
  }

  sync() {
    return this.session.sync.flush();
  }

  keep(bytes: Uint8Array): Promise<string> {
    const uri = `file:///cache/${randomUUID()}`;
    this.cache.set(uri, bytes);
    return this.session.media.keep(uri).finally(() => this.cache.delete(uri));
  }

  note(text: string, fields: object = {}) {
    return this.records.create('moments', {
      childIds: [this.signedIn.children[0]!.id],
      kind: 'text',
      text,
      capturedAt: new Date().toISOString(),
      ...fields,
    });
  }

  async restart(): Promise<void> {
    await this.session.close();
    await this.open();
  }

  async signInAgain(): Promise<void> {
    await this.session.close();
    this.signedIn = await signInAt(this.url, this.signedIn.user.email);
    await this.open(this.signedIn);
  }

  /** Everything that it shows, by kind and id. */
  async contents(): Promise<Record<string, any>> {
    const all: Record<string, any> = {};
    for (const kind of KINDS) {
      for (const record of await this.records.list(kind)) all[`${kind}/${record.id}`] = record;
    }
    return all;
  }

  private async open(signedIn?: SignedIn): Promise<void> {
    const { token, user, family } = this.signedIn;
    const http = axios.getAdapter('http');
    this.session = await openSession({
      credentials: { token, userId: user.id, familyId: family.id },
      serverUrl: this.url,
      signedIn,
      connection: connectTo(this.disk),
      files: memoryFiles(this.files, this.cache, this.folder),
      onEnd: (reason) => this.ended.push(reason),
      adapter: (request) => this.network(() => http({ ...request, proxy: false }), request),
    });
  }
}

function signInAt(url: string, email: string): Promise<SignedIn> {
  return new TestClient(url).call(signIn, { body: { email, password: TEST_PASSWORD } });
}

/** Everything that the server has for a family, in the shape of `Phone.contents`. */
export async function serverContents(api: TestClient): Promise<Record<string, any>> {
  const all: Record<string, any> = {};
  for (let since = '', hasMore = true; hasMore;) {
    const page = await api.call(pullChanges, { query: { since } });
    for (const kind of KINDS)
      for (const record of page.changes[kind]) all[`${kind}/${record.id}`] = record;
    ({ cursor: since, hasMore } = page);
  }
  return all;
}
