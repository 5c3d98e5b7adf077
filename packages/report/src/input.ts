import type { Day } from '@homeed/shared/days';
import type { Report, ReportProfile } from '@homeed/shared/records/report';
import type { Evidence } from '@homeed/shared/report/evidence';

/** An upright JPEG, already sized for the page. */
export interface Photo {
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** Typst holds the whole document in memory, with every photo decoded. */
export const REPORT_LIMITS = { quotes: 8000, photos: 2000 } as const;
const SHARPEST_PHOTO = 640;
const PIXELS_IN_A_REPORT = 80e6;

/** The longer side to give each of `count` photos: about 240 dpi in print, or less for hundreds. */
export function photoPixels(count: number): number {
  return Math.min(SHARPEST_PHOTO, Math.floor(Math.sqrt(PIXELS_IN_A_REPORT / count)));
}

/** All that one PDF is made from. It has no date of birth to print. */
export interface ReportInput extends Pick<Report, 'style' | 'periodStart' | 'periodEnd'> {
  childName: string;
  /** When the period ended, or today if it hasn't. */
  age: number;
  ageToday: number;
  preparedBy: string;
  preparedOn: Day;
  profile: Omit<ReportProfile, 'id' | 'version'> | null;
  evidence: Evidence;
  /** By media key. A moment whose photo isn't here prints without it. */
  photos: Map<string, Photo>;
}
