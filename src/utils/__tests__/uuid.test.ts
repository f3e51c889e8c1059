import { createUuid } from '../uuid';

it('creates a valid version 7 UUID', () => {
  expect(createUuid()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

it('creates distinct ids within one millisecond', () => {
  expect(new Set(Array.from({ length: 1000 }, createUuid)).size).toBe(1000);
});
