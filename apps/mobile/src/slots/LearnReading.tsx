import type { ReactElement } from 'react';

export function LearnReading(): ReactElement | null {
  return null;
}
