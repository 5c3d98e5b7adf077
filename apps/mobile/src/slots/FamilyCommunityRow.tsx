import type { ReactElement } from 'react';

export function FamilyCommunityRow(): ReactElement | null {
  return null;
}
