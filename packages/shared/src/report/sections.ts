import type { ReportProfile } from '../records/report';

export type ParentSection = Exclude<keyof ReportProfile, 'id' | 'version' | 'councilReference'>;

/** The parent's own sections in the order they print, with their printed headings. */
export const PARENT_SECTIONS: readonly { field: ParentSection; title: string }[] = [
  { field: 'approach', title: 'Our approach' },
  { field: 'fullTime', title: 'How the education is full-time' },
  { field: 'specialNeeds', title: 'Special educational needs' },
  { field: 'literacy', title: 'Progress in reading and writing' },
  { field: 'numeracy', title: 'Progress in maths' },
  { field: 'socialAndPhysical', title: 'Social and physical activity' },
  { field: 'resources', title: 'Resources' },
];
