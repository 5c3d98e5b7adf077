import type { ScreenTable } from '../screenTable';

export type LessonsParams = {
  HandToChild: undefined;
};

export const lessonsScreens: ScreenTable<LessonsParams> = {};

export type LessonsSignedOutParams = { ChildLogin: undefined };

export const lessonsSignedOutScreens: ScreenTable<LessonsSignedOutParams> = {};

export type ChildModeParams = { ChildHome: undefined };

/** All that is mounted in child mode. It opens on the first. */
export const childModeScreens: ScreenTable<ChildModeParams> = {};
