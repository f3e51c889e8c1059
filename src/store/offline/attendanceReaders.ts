import { z } from 'zod/v3';
import type { Attendance, AttendanceCounts, AttendancePage } from '../../api';
import { operations } from '../../api/generated/operations';
import { moment } from '../../utils';
import type {
  OfflineReader,
  OfflineReaders,
  ReadContext,
} from './OfflineReader';
import { applyPendingAttendance, isOpenAt } from './pendingAttendance';

type ListName = 'open' | 'today';

/** Keeps a stored list under 500 kB. */
const MAX_STORED_ROW_COUNT = 400;

const rowsSchema = operations.listAttendance.responseSchema.shape.items;
const countsSchema = operations.getAttendanceCounts.responseSchema.extend({
  date: z.string(),
});

async function readRows(
  list: ListName,
  branchId: string,
  { cache }: ReadContext,
): Promise<Attendance[] | null> {
  const key = `attendance.${branchId}.${list}`;
  return (await cache.storage.read(key, rowsSchema)) as Attendance[] | null;
}

/** Applies the pending changes to `rows`, and keeps those that belong in `list` now. */
function updateRows(
  list: ListName,
  rows: Attendance[],
  branchId: string,
  { pendingMutations, gym, today }: ReadContext,
): Attendance[] {
  const dayStartMs = moment.tz(today, gym.timezone).valueOf();
  return applyPendingAttendance(rows, pendingMutations, gym, branchId).filter(
    row =>
      list === 'open'
        ? isOpenAt(row, Date.now())
        : Date.parse(row.checkIn) >= dayStartMs,
  );
}

/** The today list is stored only while it is shown, so the open list may know later check-ins. */
async function readTodayRows(
  branchId: string,
  context: ReadContext,
): Promise<Attendance[] | null> {
  const todayRows = await readRows('today', branchId, context);
  const openRows = await readRows('open', branchId, context);
  if (todayRows === null || openRows === null) {
    return todayRows ?? openRows;
  }
  const rowsById = new Map(
    [...todayRows, ...openRows].map(row => [row.id, row]),
  );
  return [...rowsById.values()].sort(
    (left, right) => Date.parse(right.checkIn) - Date.parse(left.checkIn),
  );
}

async function updateCounts(
  counts: AttendanceCounts,
  branchId: string,
  context: ReadContext,
): Promise<AttendanceCounts> {
  const openRows = (await readRows('open', branchId, context)) ?? [];
  const countRows = (list: ListName, rowContext = context): number =>
    updateRows(list, openRows, branchId, rowContext).length;
  const openCount = countRows('open');
  const unlistedOpenCount = Math.max(0, counts.openCount - openRows.length);
  const addedCount =
    countRows('today') -
    countRows('today', { ...context, pendingMutations: [] });
  return {
    ...counts,
    openCount: openCount + unlistedOpenCount,
    todayCount: counts.todayCount + addedCount,
  };
}

interface ListArgs {
  branchId?: string;
  cursor?: string;
  memberId?: string;
  date?: string;
}

/** Returns the branch of a request for one of the desk's two lists, otherwise undefined. */
function getDeskBranchId({
  branchId,
  memberId,
  date,
}: ListArgs): string | undefined {
  return memberId === undefined && date === undefined ? branchId : undefined;
}

function createListReader(
  list: ListName,
): OfflineReader<'listAttendance'> & OfflineReader<'listOpenAttendance'> {
  return {
    async readOffline(args: ListArgs, context: ReadContext) {
      const branchId = getDeskBranchId(args);
      if (branchId === undefined || args.cursor !== undefined) {
        return null;
      }
      const rows = await (list === 'open'
        ? readRows(list, branchId, context)
        : readTodayRows(branchId, context));
      const items = updateRows(list, rows ?? [], branchId, context);
      // Without a stored list, an empty one would claim that nobody came.
      const isKnown = items.length > 0 || rows !== null;
      return isKnown ? { items, nextCursor: null } : null;
    },

    applyPending(page: AttendancePage, args: ListArgs, context: ReadContext) {
      const branchId = getDeskBranchId(args);
      if (branchId === undefined) {
        return page;
      }
      // Pending check-ins head the first page.
      const pendingMutations = context.pendingMutations.filter(
        ({ kind }) => kind === 'check_out' || args.cursor === undefined,
      );
      const pageContext = { ...context, pendingMutations };
      return {
        ...page,
        items: updateRows(list, page.items, branchId, pageContext),
      };
    },

    async saveResponse(
      page: AttendancePage,
      args: ListArgs,
      context: ReadContext,
    ) {
      const branchId = getDeskBranchId(args);
      if (branchId !== undefined) {
        const earlierRows =
          args.cursor && (await readRows(list, branchId, context));
        const rows = [...(earlierRows || []), ...page.items];
        await context.cache.storage.write({
          [`attendance.${branchId}.${list}`]: rows.slice(
            0,
            MAX_STORED_ROW_COUNT,
          ),
        });
      }
    },
  };
}

export const ATTENDANCE_READERS: OfflineReaders = {
  listOpenAttendance: createListReader('open'),
  listAttendance: createListReader('today'),

  getAttendanceCounts: {
    async readOffline({ branchId }, context) {
      if (branchId === undefined) {
        return null;
      }
      const key = `attendance.${branchId}.counts`;
      const stored = await context.cache.storage.read(key, countsSchema);
      if (stored === null) {
        return null;
      }
      const { date, ...counts } = stored;
      const reset = date !== context.today && { openCount: 0, todayCount: 0 };
      return updateCounts({ ...counts, ...reset }, branchId, context);
    },
    applyPending: (counts, { branchId }, context) =>
      branchId ? updateCounts(counts, branchId, context) : counts,
    async saveResponse(counts, { branchId }, { cache, today }) {
      if (branchId !== undefined) {
        await cache.storage.write({
          [`attendance.${branchId}.counts`]: { ...counts, date: today },
        });
      }
    },
  },
};
