import type { Member, MemberStatus } from '../../api';
import { normalizeSearchText } from '../../utils';
import type { CalendarDate } from '../../utils';
import { createSummaryAdvancer } from './memberSummary';

export interface DirectoryEntry {
  member: Member;
  /** The name in lower case without accents. */
  nameKey: string;
}

export interface DirectoryFilter {
  search?: string;
  status?: MemberStatus;
}

const PHONE_SEARCH_PATTERN = /^[+\-(). ]*\d[\d+\-(). ]*$/;

/** Compares by code unit, as the server does. `localeCompare` is very slow on Hermes. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Does the work that a search would otherwise repeat: keys, order, and each status on `today`. */
export function buildDirectoryEntries(
  members: readonly Member[],
  today: CalendarDate,
): DirectoryEntry[] {
  const advanceSummary = createSummaryAdvancer(today);
  return members
    .map(member => ({
      member: advanceSummary(member),
      nameKey: normalizeSearchText(member.name),
    }))
    .sort((left, right) => compareText(left.nameKey, right.nameKey));
}

/** Matches as `GET /members` does: digits of the phone number, or every word in the name. */
function createMatcher(key: string): (entry: DirectoryEntry) => boolean {
  if (PHONE_SEARCH_PATTERN.test(key)) {
    const digits = key.replace(/\D/g, '').replace(/^0+/, '');
    return ({ member }) => member.phone.includes(digits);
  }
  const words = key.split(/\s+/);
  return ({ nameKey }) => words.every(word => nameKey.includes(word));
}

/** Returns the first `limit` matches in one pass. Names that start with `search` come first. */
export function searchDirectory(
  entries: readonly DirectoryEntry[],
  { search = '', status }: DirectoryFilter,
  limit: number,
): Member[] {
  const key = normalizeSearchText(search);
  const matchesSearch = createMatcher(key);
  const prefixMatches: Member[] = [];
  const otherMatches: Member[] = [];
  for (const entry of entries) {
    if ((!status || entry.member.status === status) && matchesSearch(entry)) {
      const isPrefixMatch = entry.nameKey.startsWith(key);
      (isPrefixMatch ? prefixMatches : otherMatches).push(entry.member);
      if (prefixMatches.length === limit) {
        break;
      }
    }
  }
  return prefixMatches.concat(otherMatches).slice(0, limit);
}
