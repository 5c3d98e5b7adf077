import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DiaryScreen } from '@/screens/DiaryScreen';
import { FamilyScreen } from '@/screens/FamilyScreen';
import { LearnScreen } from '@/screens/LearnScreen';
import { PlanScreen } from '@/screens/PlanScreen';
import { TodayScreen } from '@/screens/TodayScreen';
import { hideWhenCovered } from './hideWhenCovered';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();
const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={hideWhenCovered}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Diary" component={DiaryScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Family" component={FamilyScreen} />
    </Tab.Navigator>
  );
}
