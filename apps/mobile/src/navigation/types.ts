import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { AccountsParams, AccountsSignedOutParams } from './features/accounts';
import type { BooksParams } from './features/books';
import type { CommunityParams } from './features/community';
import type { FamilyParams, FamilySignedOutParams } from './features/family';
import type { ChildModeParams, LessonsParams, LessonsSignedOutParams } from './features/lessons';
import type { MomentsParams } from './features/moments';
import type { PlannerParams } from './features/planner';
import type { ReportsParams } from './features/reports';

export type TabParams = {
  Today: undefined;
  Diary: { childId?: string; subject?: string; from?: string; to?: string } | undefined;
  Plan: { segment?: 'week' | 'month' | 'tasks' } | undefined;
  Learn: { segment?: 'reading' | 'lessons' } | undefined;
  Family: undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountsParams &
  AccountsSignedOutParams &
  MomentsParams &
  ReportsParams &
  BooksParams &
  PlannerParams &
  LessonsParams &
  LessonsSignedOutParams &
  ChildModeParams &
  FamilyParams &
  FamilySignedOutParams &
  CommunityParams;

export type ScreenProps<Name extends keyof RootParams> = { route: RouteProp<RootParams, Name> };
export type TabProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;

/** For `useNavigation<RootNavigation>()`, where `push`, `replace` or `popTo` is needed. */
export type RootNavigation = StackNavigationProp<RootParams>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's hook for typing useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
