import { createStore, restoreSession } from '../store';
import type { AppStore, CurrentUser } from '../store';
import { saveProfile } from '../store/profileStorage';
import { createFakeApi } from './createFakeApi';
import type { FakeApi } from './createFakeApi';
import { createFakeServices } from './createFakeServices';
import type { FakeServices } from './createFakeServices';
import { buildUser, TEST_TOKENS } from './sessionFixtures';

export interface TestOptions {
  api?: FakeApi;
  services?: FakeServices;
  /** Defaults to `buildUser()`, an admin. Pass null to start signed out. */
  user?: CurrentUser | null;
}

export interface TestContext {
  api: FakeApi;
  services: FakeServices;
  store: AppStore;
}

/** Creates a store that has restored the session of `user`. */
export async function createTestStore({
  api = createFakeApi(),
  services = createFakeServices(),
  user = buildUser(),
}: TestOptions = {}): Promise<TestContext> {
  if (user !== null) {
    await services.tokenStorage.saveTokens(TEST_TOKENS);
    await saveProfile(services.keyValueStorage, {
      user,
      selectedBranchId: null,
    });
  }
  const store = createStore(services, api.adapter);
  await store.dispatch(restoreSession());
  return { api, services, store };
}
