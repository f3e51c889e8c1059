import { isApiError } from './apiError';
import type { ApiErrorCode } from './apiError';

const UNEXPECTED_ERROR = 'Something went wrong. Try again.';

/** The user's words for every code. A code added to the API fails to compile until it is listed. */
const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  // Detected by the app
  network_unreachable: 'No connection. Check your internet and try again.',
  request_timeout: 'The connection is too slow. Try again.',
  invalid_response:
    'We can’t reach your gym’s data right now. Try again in a moment.',
  client_failure: UNEXPECTED_ERROR,

  // Any request
  unauthenticated: 'You were signed out. Sign in again to continue.',
  forbidden: 'Your role doesn’t allow this. Ask the gym’s owner.',
  not_found: 'We can’t find this. It may have been removed.',
  request_incomplete: 'The connection dropped. Try again.',
  payload_too_large: 'This file is too large. Choose a smaller one.',
  invalid_field: 'Some details aren’t right. Check them and try again.',
  rate_limited: 'Too many attempts. Wait a moment and try again.',
  idempotency_conflict:
    'This was already saved with different details. Go back and check it.',
  internal: 'Something went wrong on our side. Try again.',
  database_unavailable: 'The service is briefly unavailable. Try again soon.',

  // Sign-in
  account_not_found: 'No account linked; ask your gym.',
  invalid_code: 'That code is wrong or has expired.',
  account_locked: 'Too many wrong codes. Try again in 15 minutes.',
  passkeys_unavailable: 'Passkeys are turned off here. Use a code instead.',
  passkey_unknown: 'That passkey was removed. Sign in with a code instead.',
  passkey_refused: 'We couldn’t check that passkey. Try again.',
  passkey_limit_reached: 'You have 20 passkeys. Remove one to add another.',
  mail_unavailable: 'We couldn’t send the e-mail. Try again in a moment.',

  // Gym and staff
  gym_not_set_up: 'The owner needs to set up the gym first.',
  gym_already_set_up: 'This gym is already set up.',
  user_already_exists: 'Someone at this gym already uses this e-mail address.',
  locale_fixed:
    'Country, currency and time zone can’t change after the first payment or visit.',
  last_admin: 'The gym needs at least one active owner.',

  // Member import
  import_file_unreadable:
    'We can’t read this file. Save it as Excel (.xlsx) or CSV and try again.',
  import_file_protected:
    'This file has a password. Save a copy without one and try again.',
  import_file_empty: 'There are no members in this file.',
  import_columns_missing: 'Choose the columns for name and phone number.',
  import_date_order_required:
    'Choose whether the dates are day or month first.',

  // Memberships
  plan_inactive: 'This plan is no longer on sale. Choose another.',
  membership_overlap:
    'These dates overlap another plan. Choose a later start date.',

  // Attendance
  membership_cancelled: 'This plan is already cancelled.',
  membership_ended: 'This plan has already ended.',
  freeze_overlap: 'Some of these days are already frozen.',
  freeze_ended: 'This freeze is already over.',
  freeze_has_attendance:
    'They visited on one of these days. Start the freeze after that visit.',
  payment_not_pending: 'This payment is no longer pending.',
  payment_not_refundable: 'There is nothing left to refund on this payment.',
  refund_exceeds_payment: 'That is more than is left of this payment.',
  no_active_plan: 'No active plan',
  not_checked_in: 'This member isn’t checked in.',

  // Reminders
  reminder_not_needed: 'There is nothing to remind this member of any more.',

  // Classes
  export_changed:
    'The records changed just now. Check the figures and share again.',
  class_full: 'Class full',
  weekly_limit_reached: 'The plan’s bookings for this week are used up.',
  already_booked: 'This class is already booked.',
  already_waitlisted: 'Already on the waitlist for this class.',
  no_sessions_left: 'Every session left on the plan is already booked.',
  slot_cancelled: 'This class was cancelled.',
  slot_started: 'This class has already started.',
  slot_ended: 'This class is over.',
  already_marked: 'Attendance is already marked. Clear the mark first.',
  marking_closed:
    'Attendance can be marked from an hour before the class until 30 days after.',
  capacity_below_booked: 'More members than that are already booked.',
  trainer_clash: 'The trainer has another class at that time.',
  room_clash: 'The room is taken at that time.',
  batch_ended: 'This batch has ended.',
  closure_ended: 'This closure is already over.',
  closure_overlap: 'The branch is already closed on some of these days.',
};

/** Returns the text to show for any error, also for a code of a newer server. */
export function getErrorMessage(error: unknown): string {
  return (isApiError(error) && ERROR_MESSAGES[error.code]) || UNEXPECTED_ERROR;
}
