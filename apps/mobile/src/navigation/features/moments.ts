import type { ScreenTable } from '../screenTable';

export type MomentsParams = {
  Capture: { kind?: 'photo' | 'voice' | 'text' } | undefined;
  Moment: { id: string };
  Review: { childId?: string; from?: string; to?: string } | undefined;
  Subjects: { childId?: string } | undefined;
};

export const momentsScreens: ScreenTable<MomentsParams> = {};
