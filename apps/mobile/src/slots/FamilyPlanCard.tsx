import type { ReactElement } from 'react';

export function FamilyPlanCard(): ReactElement | null {
  return null;
}
