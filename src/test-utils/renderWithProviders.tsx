import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { AppProviders } from '../AppProviders';
import { hasGym, SessionProvider, useAppSelector } from '../store';
import { createTestStore } from './createTestStore';
import type { TestContext, TestOptions } from './createTestStore';

const Stack = createNativeStackNavigator();

interface RenderResult extends TestContext {
  /** Receives each navigation action that leaves the rendered screen. */
  onNavigate: jest.Mock;
}

function OptionalSession({ children }: { children: ReactNode }): ReactNode {
  const user = useAppSelector(state => state.auth.user);
  return user && hasGym(user) ? (
    <SessionProvider user={user}>{children}</SessionProvider>
  ) : (
    children
  );
}

/** Renders `screen` alone in a stack, with `params` as its route params. */
export async function renderScreen<Props extends object>(
  screen: ComponentType<Props>,
  {
    params,
    ...options
  }: TestOptions & {
    params?: Props extends { route: { params?: infer Params } }
      ? Params
      : never;
  } = {},
): Promise<RenderResult> {
  const context = await createTestStore(options);
  const onNavigate = jest.fn();
  render(
    <AppProviders services={context.services} store={context.store}>
      <OptionalSession>
        <NavigationContainer onUnhandledAction={onNavigate}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="ScreenUnderTest"
              component={screen as ComponentType}
              initialParams={params as object | undefined}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </OptionalSession>
    </AppProviders>,
  );
  // NavigationContainer renders its children after a promise has resolved.
  await act(async () => {});
  return { ...context, onNavigate };
}

export function renderWithProviders(
  element: ReactElement,
  options: TestOptions = {},
): Promise<RenderResult> {
  return renderScreen(() => element, options);
}
