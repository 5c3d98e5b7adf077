import type { ReactElement } from 'react';

export function FamilySettings(): ReactElement | null {
  return null;
}
