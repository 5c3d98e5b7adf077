import type { ReactElement } from 'react';

export function LearnLessons(): ReactElement | null {
  return null;
}
