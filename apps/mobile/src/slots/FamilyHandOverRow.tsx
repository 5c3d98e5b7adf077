import type { ReactElement } from 'react';

export function FamilyHandOverRow(): ReactElement | null {
  return null;
}
