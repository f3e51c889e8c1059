import type { Connectivity } from '../../src/services';

/** Follows `navigator.onLine`, which Playwright's `context.setOffline` controls. */
export const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, {
      signal: controller.signal,
    });
    window.addEventListener('offline', notifyListener, {
      signal: controller.signal,
    });
    notifyListener();
    return () => controller.abort();
  },
};
