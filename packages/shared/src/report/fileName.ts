import { formatDay } from '../days';
import type { Report } from '../records/report';

export const REPORT_TITLES: Record<Report['style'], string> = {
  authority: 'Home education report',
  family: 'Family record',
};

/** "Ada - Home education report - 1 Jan 2027 to 31 Mar 2027.pdf", safe on any file system. */
export function reportFileName(
  childName: string,
  { style, periodStart, periodEnd }: Pick<Report, 'style' | 'periodStart' | 'periodEnd'>,
): string {
  const letters = childName.replace(/[^\p{L}\p{M}\p{N}'’-]+/gu, ' ').trim();
  // File names are limited in bytes, and a letter can take four.
  const name = [...letters].slice(0, 40).join('').trim();
  const period = `${formatDay(periodStart)} to ${formatDay(periodEnd)}`;
  return `${[name, REPORT_TITLES[style], period].filter(Boolean).join(' - ')}.pdf`;
}
