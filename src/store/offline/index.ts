export { listQueuedPayments } from './memberSummary';
export {
  applyPendingAttendance,
  findDuplicateAttendance,
} from './pendingAttendance';
export * from './queuedMutation';
export {
  selectIsDeskUser,
  selectPendingMutations,
  selectRejectedMutations,
  selectUnreadableCount,
} from './queueSlice';
export * from './queueThunks';
export * from './useOfflineSync';
