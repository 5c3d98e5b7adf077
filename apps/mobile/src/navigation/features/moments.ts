import { TransitionPresets } from '@react-navigation/stack';
import { CaptureScreen } from '@/screens/CaptureScreen';
import { MomentScreen } from '@/screens/MomentScreen';
import { ReviewScreen } from '@/screens/ReviewScreen';
import { SubjectsScreen } from '@/screens/SubjectsScreen';
import type { ScreenTable } from '../screenTable';

export type MomentsParams = {
  /** `childIds` is a list with commas. */
  Capture: { kind?: 'photo' | 'voice' | 'text'; text?: string; childIds?: string } | undefined;
  Moment: { id: string };
  Review: { childId?: string; from?: string; to?: string } | undefined;
  Subjects: { childId?: string } | undefined;
};

export const momentsScreens: ScreenTable<MomentsParams> = {
  Capture: { component: CaptureScreen, options: TransitionPresets.ModalSlideFromBottomIOS },
  Moment: { component: MomentScreen },
  Review: { component: ReviewScreen },
  Subjects: { component: SubjectsScreen },
};
