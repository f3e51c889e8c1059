import type { StackRoutes } from './types';

/** The stack screens of every area, one line each. */
export const STACK_ROUTES: StackRoutes = {};
