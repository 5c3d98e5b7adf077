import type { Kind } from '@homeed/shared/sync/kinds';

export const queryKeys = {
  /** Any query whose key starts so is refreshed when a record of that kind changes. */
  records: (kind: Kind) => ['records', kind] as const,
  outbox: () => ['outbox'] as const,
  media: (key: string | null | undefined, extension?: string) => ['media', key, extension] as const,
  remote: (...parts: unknown[]) => ['remote', ...parts] as const,
};
