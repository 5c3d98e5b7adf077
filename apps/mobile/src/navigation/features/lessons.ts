import { ChildLoginScreen } from '@/screens/ChildLoginScreen';
import { ChildModeScreen } from '@/screens/ChildModeScreen';
import { HandToChildScreen } from '@/screens/HandToChildScreen';
import { LessonScreen } from '@/screens/LessonScreen';
import { NewLessonScreen } from '@/screens/NewLessonScreen';
import { ParentUnlockScreen } from '@/screens/ParentUnlockScreen';
import { PlayLessonScreen } from '@/screens/PlayLessonScreen';
import type { ScreenTable } from '../screenTable';

export type LessonsParams = {
  HandToChild: undefined;
  NewLesson: undefined;
  Lesson: { id: string; outline?: 'yes' };
};

export const lessonsScreens: ScreenTable<LessonsParams> = {
  HandToChild: { component: HandToChildScreen },
  NewLesson: { component: NewLessonScreen },
  Lesson: { component: LessonScreen },
};

export type LessonsSignedOutParams = { ChildLogin: undefined };

export const lessonsSignedOutScreens: ScreenTable<LessonsSignedOutParams> = {
  ChildLogin: { component: ChildLoginScreen },
};

export type ChildModeParams = {
  ChildHome: undefined;
  PlayLesson: { id: string };
  ParentUnlock: undefined;
};

/** All that is mounted in child mode. It opens on the first. */
export const childModeScreens: ScreenTable<ChildModeParams> = {
  ChildHome: { component: ChildModeScreen },
  PlayLesson: { component: PlayLessonScreen },
  ParentUnlock: { component: ParentUnlockScreen },
};
