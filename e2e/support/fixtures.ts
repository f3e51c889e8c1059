import { test as base, expect } from '@playwright/test';
import { createGym } from './gym';
import type { TestGym } from './gym';

// Chromium logs every failed request. Only a 500 is always a fault.
const EXPECTED_REQUEST_FAILURE = /^Failed to load resource(?!.*status of 500)/;

interface Fixtures {
  /** A new gym with one branch and its owner, private to the test. */
  gym: TestGym;
  consoleErrors: string[];
}

export const test = base.extend<Fixtures>({
  gym: async ({}, provide) => provide(await createGym()),

  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', webError => {
        errors.push(webError.error().stack ?? webError.error().message);
      });
      context.on('console', message => {
        const text = message.text();
        if (
          message.type() === 'error' &&
          !EXPECTED_REQUEST_FAILURE.test(text)
        ) {
          errors.push(text);
        }
      });
      await provide(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});
