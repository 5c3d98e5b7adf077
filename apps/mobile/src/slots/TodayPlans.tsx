import type { ReactNode } from 'react';

export function TodayPlans(): ReactNode {
  return null;
}
