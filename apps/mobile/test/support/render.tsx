import {
  createNavigationContainerRef,
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { hideToast } from '@/components/common/toast';
import { useOpenQuestion } from '@/components/common/dialogs';
import { Providers } from '@/Providers';
import { SessionProvider } from '@/session/SessionProvider';

/** The app's stack without its transitions, whose timers would run on outside a test's steps. */
function StillStack(props: any) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} aria-hidden={index !== state.index}>
          {descriptors[key].render()}
        </View>
      ))}
    </NavigationContent>
  );
}

const Stack = createNavigatorFactory(StillStack)();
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
    <Stack.Navigator>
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
