import { act, render } from '@testing-library/react-native';
import { AppProviders } from '../AppProviders';
import { RootNavigator } from '../navigation/RootNavigator';
import { createTestStore } from './createTestStore';
import type { TestContext, TestOptions } from './createTestStore';

/** Renders the real navigators. Not exported from the index, because it loads every screen. */
export async function renderApp(options?: TestOptions): Promise<TestContext> {
  const context = await createTestStore(options);
  render(
    <AppProviders services={context.services} store={context.store}>
      <RootNavigator />
    </AppProviders>,
  );
  await act(async () => {});
  return context;
}
