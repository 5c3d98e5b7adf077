import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { hideWhenCovered } from './hideWhenCovered';
import { STACKS, type Audience } from './stacks';

const Stack = createStackNavigator();

// Without `flex`, a browser scrolls the whole page and a screen's header and foot go with it.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export function RootStack({ audience }: { audience: Audience }): ReactElement {
  return (
    <Stack.Navigator key={audience} screenLayout={hideWhenCovered} screenOptions={SCREEN_OPTIONS}>
      {Object.entries(STACKS[audience]).map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
