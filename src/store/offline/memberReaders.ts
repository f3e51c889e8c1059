import type { Due, Member, MemberStatus } from '../../api';
import {
  convertFromCents,
  convertToCents,
  countDaysBetween,
  isPositiveMoney,
  subtractMoney,
} from '../../utils';
import type { Money } from '../../utils';
import { compareText, searchDirectory } from './directorySearch';
import type { DirectoryEntry } from './directorySearch';
import { createMemberUpdater } from './memberSummary';
import type { OfflineReaders, ReadContext } from './OfflineReader';

const PAGE_SIZE = 50;

interface Directory {
  entries: DirectoryEntry[];
  updateMember: (member: Member) => Member;
}

async function openDirectory(
  { cache, today, pendingMutations, selectedBranchId }: ReadContext,
  branchId = selectedBranchId,
): Promise<Directory | null> {
  const entries = await cache.getDirectory(branchId).listEntries(today);
  const savedPayments = await cache.listSavedPayments(branchId);
  const updateMember = createMemberUpdater(pendingMutations, savedPayments);
  return entries && { entries, updateMember };
}

async function listAllMembers(
  context: ReadContext,
  branchId?: string,
): Promise<Member[] | undefined> {
  const directory = await openDirectory(context, branchId);
  return directory?.entries.map(({ member }) => directory.updateMember(member));
}

/** An offline cursor is an offset. Returns null for a cursor of the server. */
function parseOffset(cursor = '0'): number | null {
  return /^\d+$/.test(cursor) ? Number(cursor) : null;
}

function buildPage<Item>(
  members: Member[],
  offset: number,
  buildItem: (member: Member) => Item,
): { items: Item[]; nextCursor: string | null } {
  const end = offset + PAGE_SIZE;
  return {
    items: members.slice(offset, end).map(buildItem),
    nextCursor: members.length > end ? String(end) : null,
  };
}

function hasDues({ balance }: Pick<Member, 'balance'>): boolean {
  return isPositiveMoney(balance);
}

function sumBalances(debtors: readonly Pick<Member, 'balance'>[]): Money {
  return convertFromCents(
    debtors.reduce((total, { balance }) => total + convertToCents(balance), 0),
  );
}

function buildDue(member: Member, { today }: ReadContext): Due {
  return {
    memberId: member.id,
    balance: member.balance,
    daysOverdue: Math.max(0, countDaysBetween(member.dueSince ?? today, today)),
    member,
    lastReminder: null,
  };
}

export const MEMBER_READERS: OfflineReaders = {
  listMembers: {
    async readOffline({ branchId, cursor, ...filter }, context) {
      const directory = await openDirectory(context, branchId);
      const offset = parseOffset(cursor);
      if (directory === null || offset === null) {
        return null;
      }
      const limit = offset + PAGE_SIZE + 1;
      const members = searchDirectory(directory.entries, filter, limit);
      return buildPage(members, offset, directory.updateMember);
    },
    applyPending: (page, _args, { pendingMutations }) => ({
      ...page,
      items: page.items.map(createMemberUpdater(pendingMutations)),
    }),
  },

  getMember: {
    async readOffline({ id }, context) {
      const directory = await openDirectory(context);
      const entry = directory?.entries.find(({ member }) => member.id === id);
      return directory && entry ? directory.updateMember(entry.member) : null;
    },
    applyPending: (member, _args, { pendingMutations }) =>
      createMemberUpdater(pendingMutations)(member),
  },

  getMemberTotals: {
    async readOffline({ branchId }, context) {
      const members = await listAllMembers(context, branchId);
      if (members === undefined) {
        return null;
      }
      const countStatus = (status: MemberStatus): number =>
        members.filter(member => member.status === status).length;
      const debtors = members.filter(hasDues);
      return {
        totalCount: members.length,
        activeCount: countStatus('active'),
        expiringCount: countStatus('expiring'),
        expiredCount: countStatus('expired'),
        frozenCount: countStatus('frozen'),
        debtorCount: debtors.length,
        dueAmount: sumBalances(debtors),
      };
    },
    // Totals name no member, so they follow when the changes are saved.
    applyPending: totals => totals,
  },

  listDues: {
    async readOffline({ branchId, cursor }, context) {
      const members = await listAllMembers(context, branchId);
      const offset = parseOffset(cursor);
      if (members === undefined || offset === null) {
        return null;
      }
      const debtors = members
        .filter(hasDues)
        .sort((left, right) =>
          compareText(
            `${left.dueSince}${left.id}`,
            `${right.dueSince}${right.id}`,
          ),
        );
      return {
        ...buildPage(debtors, offset, member => buildDue(member, context)),
        totalCount: debtors.length,
        totalAmount: sumBalances(debtors),
      };
    },
    applyPending(page, _args, { pendingMutations }) {
      const updateMember = createMemberUpdater(pendingMutations);
      const items = page.items
        .map(due => {
          const member = updateMember(due.member);
          return { ...due, member, balance: member.balance };
        })
        .filter(hasDues);
      const paid = subtractMoney(sumBalances(page.items), sumBalances(items));
      return {
        ...page,
        items,
        totalCount: page.totalCount - (page.items.length - items.length),
        totalAmount: subtractMoney(page.totalAmount, paid),
      };
    },
  },
};
