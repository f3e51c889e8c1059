import type { Page, Route } from '@playwright/test';
import { SERVER_URL } from './environment';

/** A path without its query string, such as `/members`, or a pattern for one. */
type ApiPath = string | RegExp;

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

async function interceptRequests(
  page: Page,
  path: ApiPath,
  handleRoute: (route: Route) => unknown,
): Promise<void> {
  await page.route(
    ({ origin, pathname }) =>
      origin === SERVER_URL &&
      (typeof path === 'string' ? pathname === path : path.test(pathname)),
    handleRoute,
  );
}

/** Leaves requests to `path` unanswered, for the loading state. */
export function stallRequests(page: Page, path: ApiPath): Promise<void> {
  return interceptRequests(page, path, () => {});
}

/** Answers requests to `path` with a 503, for the error state. */
export function failRequests(page: Page, path: ApiPath): Promise<void> {
  const json = { code: 'database_unavailable', message: 'Simulated failure' };
  return interceptRequests(page, path, route =>
    route.fulfill({ status: 503, headers: CORS_HEADERS, json }),
  );
}

/** Answers requests to `path` with `json`; by default an empty page, for the empty state. */
export function stubResponse(
  page: Page,
  path: ApiPath,
  json: object = { items: [], nextCursor: null },
): Promise<void> {
  return interceptRequests(page, path, route =>
    route.fulfill({ headers: CORS_HEADERS, json }),
  );
}

export function restoreRequests(page: Page): Promise<void> {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}

export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return page.context().setOffline(isOffline);
}
