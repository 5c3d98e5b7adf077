import type { Endpoint } from '@homeed/shared/api/endpoint';
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { ApiError } from './errors';

const CALL_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 180_000;

type Part<E, Name extends string> = E extends { [N in Name]: infer S extends z.ZodType }
  ? { [N in Name]: z.input<S> }
  : unknown;

export type CallInput<E extends Endpoint> = Part<E, 'params'> &
  Partial<Part<E, 'query'>> &
  Part<E, 'body'> & { bytes?: Uint8Array; headers?: Record<string, string>; timeoutMs?: number };

export type Reply<E extends Endpoint> = E extends { response: infer S extends z.ZodType }
  ? z.output<S>
  : void;

interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  bytes?: Uint8Array;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

export interface ApiSettings {
  baseUrl: string;
  token?: string;
  /** Called when the server says that the token no longer works. */
  onSessionEnd?(reason: 'expired' | 'revoked'): void;
  /** Replaces the network, for tests. */
  adapter?: AxiosAdapter;
}

const refusalSchema = z.object({ error: z.looseObject({ code: z.string(), message: z.string() }) });

function parseJson(data: unknown): unknown {
  try {
    return JSON.parse(
      typeof data === 'string' ? data : new TextDecoder().decode(data as ArrayBuffer),
    );
  } catch {
    return undefined;
  }
}

export class ApiClient {
  readonly baseUrl: string;
  private readonly settings: ApiSettings;

  constructor(settings: ApiSettings) {
    this.settings = settings;
    this.baseUrl = settings.baseUrl;
  }

  url(path: string): string {
    return this.baseUrl + path;
  }

  headers(): Record<string, string> {
    const { token } = this.settings;
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async call<E extends Endpoint>(endpoint: E, input?: CallInput<E>): Promise<Reply<E>> {
    const { params, query, body, bytes, headers, timeoutMs }: AnyInput = (input ?? {}) as AnyInput;
    const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params?.[name] ?? ''),
    );
    const response = await this.send(path, {
      method: endpoint.method,
      params: query,
      // axios would send the whole buffer behind a view.
      data: bytes ? new Uint8Array(bytes).buffer : body,
      headers: { ...headers, ...(bytes && { 'Content-Type': 'application/octet-stream' }) },
      timeout: timeoutMs ?? (bytes ? TRANSFER_TIMEOUT_MS : CALL_TIMEOUT_MS),
      responseType: 'text',
    });
    if (!endpoint.response) return undefined as Reply<E>;
    const reply = parseJson(response.data);
    if (reply === undefined) throw ApiError.unreachable();
    return reply as Reply<E>;
  }

  async download(path: string): Promise<Uint8Array> {
    const config = { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS } as const;
    return new Uint8Array((await this.send(path, config)).data as ArrayBuffer);
  }

  async exists(path: string): Promise<boolean> {
    const response = await this.exchange(path, { method: 'HEAD', timeout: CALL_TIMEOUT_MS });
    return response.status === 200;
  }

  private async exchange(path: string, config: AxiosRequestConfig): Promise<AxiosResponse> {
    try {
      return await axios.request({
        ...config,
        url: this.url(path),
        headers: { ...config.headers, ...this.headers() },
        transformResponse: [],
        validateStatus: null,
        ...(this.settings.adapter && { adapter: this.settings.adapter }),
      });
    } catch {
      throw ApiError.unreachable();
    }
  }

  private async send(path: string, config: AxiosRequestConfig): Promise<AxiosResponse> {
    const response = await this.exchange(path, config);
    // A café's sign-in page also answers 200, and must not pass for a finished upload.
    const isPage = String(response.headers['content-type']).includes('text/html');
    if (response.status < 300 && !isPage) return response;

    // An error in any other shape came from a proxy, not from our server.
    const refusal = refusalSchema.safeParse(parseJson(response.data)).data?.error;
    if (!refusal && response.status === 413) {
      throw new ApiError(413, 'too_large', 'That is too large for the server to take.');
    }
    if (!refusal) throw ApiError.unreachable();
    if (refusal.code === 'session_expired') this.settings.onSessionEnd?.('expired');
    else if (refusal.code === 'access_revoked') this.settings.onSessionEnd?.('revoked');
    throw new ApiError(response.status, refusal.code, refusal.message, refusal);
  }
}
