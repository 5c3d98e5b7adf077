import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';

export interface ScreenEntry<Props = never> {
  component: (props: Props) => ReactNode;
  options?: StackNavigationOptions;
}

/** A feature's screens by route name. Params are strings, so that they survive in a web address. */
export type ScreenTable<Params extends ParamListBase> = {
  [Name in keyof Params]: ScreenEntry<{ route: RouteProp<Params, Name> }>;
};
