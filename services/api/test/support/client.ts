import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createFamily, type SignedIn } from '@homeed/shared/api/accounts';
import type { Endpoint } from '@homeed/shared/api/endpoint';
import type { z } from 'zod';

export interface RawReply {
  status: number;
  headers: Headers;
  /** Parsed, if the reply was JSON. */
  body: any;
  bytes: Buffer;
}

export interface CallInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  /** Bytes are sent as they are; anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export function pathFor({ path }: Endpoint, { params = {}, query = {} }: CallInput): string {
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) search.set(name, String(value));
  }
  const filled = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name] ?? ''));
  return search.size ? `${filled}?${search}` : filled;
}

function fieldPaths(value: unknown, path = '', found = new Set<string>()): Set<string> {
  if (typeof value !== 'object' || value === null) return found;
  for (const [name, inner] of Object.entries(value)) {
    const innerPath = Array.isArray(value) ? path : `${path}.${name}`;
    fieldPaths(inner, innerPath, found.add(innerPath));
  }
  return found;
}

export class TestClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** Any request, whatever its outcome. */
  async request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<RawReply> {
    const isBytes = ArrayBuffer.isView(body);
    const response = await fetch(this.url + path, {
      method,
      body: isBytes ? (body as any) : JSON.stringify(body),
      headers: {
        'content-type': isBytes ? 'application/octet-stream' : 'application/json',
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    const json = isJson ? JSON.parse(bytes.toString()) : undefined;
    return { status: response.status, headers: response.headers, body: json, bytes };
  }

  /** A call to an endpoint, whatever its outcome. */
  try(endpoint: Endpoint, input: CallInput = {}): Promise<RawReply> {
    return this.request(endpoint.method, pathFor(endpoint, input), input.body, input.headers);
  }

  /** A call that must succeed, with a reply that fits its schema and holds nothing more. */
  async call<E extends Endpoint>(
    endpoint: E,
    input: CallInput = {},
  ): Promise<z.output<E['response']>> {
    const { status, body } = await this.try(endpoint, input);
    const name = `${endpoint.method} ${endpoint.path}`;
    if (status >= 300) throw new Error(`${name} gave ${status} ${JSON.stringify(body)}`);
    if (endpoint.response) {
      const declared = fieldPaths(endpoint.response.parse(body));
      const undeclared = [...fieldPaths(body)].filter((path) => !declared.has(path));
      assert.equal(undeclared.join(), '', `${name} sent undeclared fields: ${undeclared}`);
    }
    return body;
  }
}

export const TEST_PASSWORD = 'correct horse battery';

export interface TestFamily extends SignedIn {
  api: TestClient;
  child: SignedIn['children'][number];
  email: string;
  password: string;
}

type NewFamily = z.input<typeof createFamily.body>;
export type FamilyOverrides = Partial<Omit<NewFamily, 'child'>> & {
  child?: Partial<NewFamily['child']>;
};

export function newFamilyBody(overrides: FamilyOverrides = {}): NewFamily {
  return {
    email: `${randomUUID()}@example.test`,
    password: TEST_PASSWORD,
    displayName: 'Anne Lovelace',
    familyName: 'Lovelace',
    ...overrides,
    child: {
      name: 'Ada Lovelace',
      dateOfBirth: '2018-03-14',
      readingLevel: 'developing',
      ...overrides.child,
    },
  };
}

export async function createTestFamily(
  url: string,
  overrides?: FamilyOverrides,
): Promise<TestFamily> {
  const body = newFamilyBody(overrides);
  const signedIn = await new TestClient(url).call(createFamily, { body });
  return {
    ...signedIn,
    api: new TestClient(url, signedIn.token),
    child: signedIn.children[0]!,
    email: signedIn.user.email,
    password: body.password,
  };
}
