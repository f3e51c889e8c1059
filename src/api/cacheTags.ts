import { operations } from './generated/operations';

/** A query is cached under the OpenAPI tag of its operation. */
export type CacheTag = (typeof operations)[keyof typeof operations]['tag'];

export const ALL_TAGS: readonly CacheTag[] = [
  ...new Set(Object.values(operations).map(operation => operation.tag)),
];

// A photo never changes: a replacement has a new id.
export const MUTABLE_TAGS = ALL_TAGS.filter(tag => tag !== 'photos');

/** What shows a member's status, sessions or balance, or totals over them. */
const MEMBER_SUMMARY_TAGS: readonly CacheTag[] = [
  'audit',
  'cash_reconciliations',
  'dashboard',
  'dues',
  'members',
  'memberships',
  'reports',
];

/**
 * A write invalidates every tag, because most change a member's status or
 * balance, which most screens show. List a tag here only when its writes are
 * known to affect nothing but the given tags.
 */
const LIMITED_INVALIDATIONS: Partial<Record<CacheTag, readonly CacheTag[]>> = {
  // A roster shows the sessions that a member has left.
  attendance: [...MEMBER_SUMMARY_TAGS, 'attendance', 'schedule'],
  auth: [],
  notifications: ['notifications'],
  passkeys: ['passkeys'],
  payments: [...MEMBER_SUMMARY_TAGS, 'payments'],
  preferences: ['preferences'],
  reminders: ['dues', 'members', 'notifications'],
};

export function getInvalidatedTags(writeTag: CacheTag): readonly CacheTag[] {
  return LIMITED_INVALIDATIONS[writeTag] ?? MUTABLE_TAGS;
}
