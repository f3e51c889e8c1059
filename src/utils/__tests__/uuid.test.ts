import { z } from 'zod';
import { createUuid } from '../uuid';

it('creates a valid version 7 UUID', () => {
  expect(z.uuidv7().safeParse(createUuid()).success).toBe(true);
});

it('creates distinct ids within one millisecond', () => {
  expect(new Set(Array.from({ length: 1000 }, createUuid)).size).toBe(1000);
});
