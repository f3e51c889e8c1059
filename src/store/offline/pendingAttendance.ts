import type { Attendance } from '../../api';
import type { CurrentGym } from '../session';
import type { QueuedMutation, QueuedMutationOf } from './queuedMutation';

const HOUR_MS = 3_600_000;
const DUPLICATE_CHECK_IN_WINDOW_MS = 5 * 60_000;

function buildAttendance(
  { request, member }: QueuedMutationOf<'check_in'>,
  gym: CurrentGym,
): Attendance {
  const autoCloseMs =
    Date.parse(request.checkIn) + gym.autoCheckOutHours * HOUR_MS;
  return {
    id: request.id,
    memberId: request.memberId,
    memberName: member.name,
    memberBranchId: member.branchId,
    photoId: member.photoId,
    branchId: request.branchId,
    source: request.checkInToken ? 'pass' : 'manual',
    checkIn: request.checkIn,
    checkOut: null,
    autoCloseAt: new Date(autoCloseMs).toISOString(),
    isFlagged: false,
    overrideReason: request.overrideReason ?? null,
    undoneAt: null,
  };
}

export function isOpenAt(attendance: Attendance, timeMs: number): boolean {
  return (
    attendance.checkOut === null && timeMs < Date.parse(attendance.autoCloseAt)
  );
}

/** Returns the row that the server would answer a check-in of `memberId` at `time` with. */
export function findDuplicateAttendance(
  rows: readonly Attendance[],
  memberId: string,
  time: string,
): Attendance | undefined {
  const timeMs = Date.parse(time);
  return rows.find(
    row =>
      row.memberId === memberId &&
      (isOpenAt(row, timeMs) ||
        Math.abs(timeMs - Date.parse(row.checkIn)) <=
          DUPLICATE_CHECK_IN_WINDOW_MS),
  );
}

/** Returns `rows` of `branchId` as they will be once `mutations` are saved, new rows first. */
export function applyPendingAttendance(
  rows: readonly Attendance[],
  mutations: readonly QueuedMutation[],
  gym: CurrentGym,
  branchId: string,
): Attendance[] {
  let result = [...rows];
  for (const mutation of mutations) {
    const { memberId } = mutation.request;
    if (mutation.kind === 'check_out') {
      const { checkOut } = mutation.request;
      result = result.map(row =>
        row.memberId === memberId && isOpenAt(row, Date.parse(checkOut))
          ? { ...row, checkOut }
          : row,
      );
    } else if (
      mutation.kind === 'check_in' &&
      mutation.request.branchId === branchId &&
      !findDuplicateAttendance(result, memberId, mutation.request.checkIn)
    ) {
      result.unshift(buildAttendance(mutation, gym));
    }
  }
  return result;
}
