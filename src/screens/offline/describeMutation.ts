import { getErrorMessage } from '../../api';
import { TIME_FIELDS } from '../../store/offline';
import type { QueuedMutation } from '../../store/offline';
import type { Formatters } from '../../utils';
import { PAYMENT_METHOD_LABELS } from '../payments/paymentMethods';

/** Returns `Check-in`, `Check-out` or `$40.00 · Cash`. */
export function describeChange(
  mutation: QueuedMutation,
  { formatMoney }: Formatters,
): string {
  if (mutation.kind === 'payment') {
    const { amount, method } = mutation.request;
    return `${formatMoney(amount)} · ${PAYMENT_METHOD_LABELS[method]}`;
  }
  return mutation.kind === 'check_in' ? 'Check-in' : 'Check-out';
}

/** What recording an item again changes in it; null when it cannot be recorded. */
export type Remedy = 'retry' | 'override' | 'new_time' | null;

export interface RejectionDescription {
  reason: string;
  advice: string;
  remedy: Remedy;
}

/** Explains why an item is in "Not saved", and what will get it saved. */
export function describeRejection({
  kind,
  rejection,
  owner,
}: QueuedMutation): RejectionDescription {
  if (rejection === null) {
    return {
      reason: `Left by ${owner.userName}`,
      advice: `${owner.userName} signed out before this was sent. Record it under your name, or leave it for them.`,
      remedy: 'retry',
    };
  }
  if (rejection.fields.includes(TIME_FIELDS[kind])) {
    return {
      reason: 'More than 30 days old',
      advice:
        kind === 'payment'
          ? 'It can’t be saved with its own date any more, but you can record it as paid today.'
          : 'A visit can’t be saved this long afterwards.',
      remedy: kind === 'payment' ? 'new_time' : null,
    };
  }
  switch (rejection.code) {
    case 'no_active_plan':
      return {
        reason: 'No active plan',
        advice:
          'No plan covered this visit. An override records it under your name.',
        remedy: 'override',
      };
    case 'not_checked_in':
      return {
        reason: 'No check-in to close',
        advice: 'If their check-in is in this list too, record that first.',
        remedy: 'retry',
      };
    case 'not_found':
      return {
        reason: 'Member not found',
        advice:
          'They were deleted, or moved out of your branches. Once the owner has restored them, record this again.',
        remedy: 'retry',
      };
    case 'idempotency_conflict':
      return {
        reason: 'Already saved with other details',
        advice: 'Check the member’s history, then dismiss this.',
        remedy: null,
      };
    default:
      return {
        reason: 'Not accepted',
        advice: getErrorMessage({ code: rejection.code, status: null }),
        remedy: 'retry',
      };
  }
}
