import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { hideToast } from '@/components/common/toast';
import { useOpenQuestion } from '@/components/common/dialogs';
import { Providers } from '@/Providers';
import { SessionProvider } from '@/session/SessionProvider';

const Stack = createStackNavigator();
const Nothing = () => null;

interface Options {
  /** From createTestSession; leave out for a signed-out screen. */
  session?: any;
  params?: object;
  /** Other routes that the screen opens: a list of names, or components by name. */
  routes?: string[] | Record<string, any>;
}

/**
 * Mounts one screen, as the route "Subject" above a blank "Start", inside the app's providers.
 * `currentRoute()` tells where it has navigated to.
 */
export async function renderScreen(component: any, { session, params, routes = [] }: Options = {}) {
  hideToast();
  useOpenQuestion.setState({ question: null });
  const navigation = createNavigationContainerRef<any>();
  const others = Array.isArray(routes)
    ? routes.map((name) => [name, Nothing])
    : Object.entries(routes);
  const stack = (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Screen name="Start" component={Nothing} />
      <Stack.Screen name="Subject" component={component} />
      {others.map(([name, other]: any) => (
        <Stack.Screen key={name} name={name} component={other} />
      ))}
    </Stack.Navigator>
  );
  render(
    <Providers>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Start' }, { name: 'Subject', params }] }}
      >
        {session ? <SessionProvider session={session}>{stack}</SessionProvider> : stack}
      </NavigationContainer>
    </Providers>,
  );
  await act(async () => undefined);
  return { navigation, currentRoute: () => navigation.getCurrentRoute() };
}
