import type { ReactElement } from 'react';

export function FamilyReportsRow(): ReactElement | null {
  return null;
}
