import type { ReactNode } from 'react';

export function TodayReading(): ReactNode {
  return null;
}
