import type { Page, Route } from '@playwright/test';
import { SERVER_URL } from './environment';

/** A path without its query string, such as `/members`, or a pattern for one. */
export type ApiPath = string | RegExp;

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

function fulfillWithError(route: Route): Promise<void> {
  const json = { code: 'database_unavailable', message: 'Simulated failure' };
  return route.fulfill({ status: 503, headers: CORS_HEADERS, json });
}

/**
 * Leaves requests to `path` unanswered, for the loading state. Resolves to a function that
 * answers them, and all later ones, with a 503.
 */
export async function stallRequests(
  page: Page,
  path: ApiPath,
): Promise<() => Promise<void>> {
  const stalledRoutes: Route[] = [];
  await interceptRequests(page, path, route => stalledRoutes.push(route));
  return async () => {
    await failRequests(page, path);
    await Promise.all(stalledRoutes.map(fulfillWithError));
  };
}

/** Answers requests to `path` with a 503, for the error state. */
export function failRequests(page: Page, path: ApiPath): Promise<void> {
  return interceptRequests(page, path, fulfillWithError);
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
