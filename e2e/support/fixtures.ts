import { test as base, expect } from '@playwright/test';
import { createGym } from './gym';
import type { TestGym } from './gym';

const EXPECTED_MESSAGES = [
  // Chromium logs every failed request. Only a 500 is always a fault.
  /^Failed to load resource(?!.*status of 500)/,
  // The tests turn reduced motion on.
  /^\[Reanimated\] Reduced motion setting is enabled/,
  // A browser has no native driver.
  /^Animated: `useNativeDriver` is not supported/,
  // From react-native-web's TouchableWithoutFeedback, which is the backdrop of every sheet.
  /^Accessing element\.ref was removed in React 19/,
];

interface Fixtures {
  /** A new gym with one branch and its owner, private to the test. */
  gym: TestGym;
  /** Like `gym`, in India, where amounts are the widest. */
  rupeeGym: TestGym;
  consoleErrors: string[];
}

export const test = base.extend<Fixtures>({
  gym: async ({}, provide) => provide(await createGym()),
  rupeeGym: async ({}, provide) =>
    provide(await createGym({ countryCode: 'IN', currency: 'INR' })),

  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', webError => {
        errors.push(webError.error().stack ?? webError.error().message);
      });
      context.on('console', message => {
        const text = message.text();
        if (
          ['error', 'warning'].includes(message.type()) &&
          !EXPECTED_MESSAGES.some(pattern => pattern.test(text))
        ) {
          errors.push(text);
        }
      });
      await provide(errors);
      expect(errors, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});
