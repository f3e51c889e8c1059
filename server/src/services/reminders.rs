//! Reminders of dues and renewals. The job and the desk share one row per member, kind and date.

use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::member_summary::publish_member_change;
use super::notifications::{NotificationDraft, Recipient, send_notifications};
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::members::Member;
use crate::db::reminders::{NewReminder, Reminder};
use crate::domain::access::AccessScope;
use crate::domain::gyms::Gym;
use crate::domain::ids::{BranchId, MemberId, NotificationId};
use crate::domain::live_events::Change;
use crate::domain::pagination::{PageLimit, PageRequest};
use crate::domain::reminders::ReminderKind;
use crate::error::{AppError, AppResult, ErrorCode};

/// The number of members that one transaction reminds.
const BATCH_SIZE: i32 = 200;

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReminderRequest {
    pub member_id: MemberId,
    pub kind: ReminderKind,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DueRemindersRequest {
    /// Defaults to all of the caller's branches.
    pub branch_id: Option<BranchId>,
    /// The `nextCursor` of the previous reply.
    pub cursor: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DueRemindersResult {
    pub sent_count: usize,
    /// Members with no e-mail address, whom neither the app nor an e-mail can reach.
    pub unreachable_count: usize,
    /// Members who had already been reminded today.
    pub skipped_count: usize,
    /// Set while members remain; repeat the request with it.
    #[schema(required = true)]
    pub next_cursor: Option<String>,
}

/// Returns today's reminder of that kind, which may have been sent before.
pub async fn send_reminder(
    state: &AppState,
    scope: &AccessScope,
    request: &ReminderRequest,
) -> AppResult<Reminder> {
    let (gym, kind, member_id) = (&scope.gym, request.kind, request.member_id);
    state
        .run_transaction(async |transaction| {
            let member = db::members::lock_member(transaction, scope, member_id).await?;
            let today = gym.to_local_date(transaction.now);
            if kind.build_content(&member.summary, today).is_none() {
                let message = format!("no {kind} reminder applies to member {member_id}");
                return Err(AppError::refused(ErrorCode::ReminderNotNeeded, message));
            }
            publish_member_change(transaction, gym.id, &member);
            remind_members(transaction, gym, &[member], kind).await?;
            db::reminders::find_latest_reminders(transaction, gym.id, &[member_id], kind)
                .await?
                .remove(&member_id)
                .ok_or_else(|| AppError::not_found("reminder of member", member_id))
        })
        .await
}

/// Reminds one page of the dues list, so that the work of a request is bounded.
pub async fn send_due_reminders(
    state: &AppState,
    scope: &AccessScope,
    request: &DueRemindersRequest,
) -> AppResult<DueRemindersResult> {
    let gym = &scope.gym;
    let branch_ids = scope.select_branches(request.branch_id)?;
    let page = PageRequest {
        cursor: request.cursor.clone(),
        limit: Some(PageLimit::try_from(BATCH_SIZE).map_err(anyhow::Error::msg)?),
    };
    state
        .run_transaction(async |transaction| {
            let today = gym.to_local_date(transaction.now);
            let dues = db::dues::list_dues(transaction, gym.id, &branch_ids, today, &page).await?;
            let members: Vec<_> = dues.items.into_iter().map(|due| due.member).collect();
            let reminded = remind_members(transaction, gym, &members, ReminderKind::Due).await?;
            let sent_count = reminded
                .iter()
                .filter(|member| member.user_id.is_some())
                .count();
            if dues.next_cursor.is_none() {
                transaction.publish(gym.id, Change::Members);
            }
            Ok(DueRemindersResult {
                sent_count,
                unreachable_count: reminded.len() - sent_count,
                skipped_count: members.len() - reminded.len(),
                next_cursor: dues.next_cursor,
            })
        })
        .await
}

/// Sends every reminder that is due on `today`. After downtime each member gets one per kind.
pub async fn send_scheduled_reminders(state: &AppState, gym: &Gym, today: Date) -> AppResult<()> {
    for lead_days in [0, gym.reminder_lead_days] {
        let connection = state.get_connection().await?;
        let member_ids =
            db::reminders::list_renewal_recipients(&connection, gym, today, lead_days).await?;
        drop(connection);
        remind_in_batches(state, gym, &member_ids, ReminderKind::Renewal).await?;
    }
    let connection = state.get_connection().await?;
    let member_ids = db::reminders::list_due_recipients(&connection, gym.id, today).await?;
    drop(connection);
    remind_in_batches(state, gym, &member_ids, ReminderKind::Due).await
}

async fn remind_in_batches(
    state: &AppState,
    gym: &Gym,
    member_ids: &[MemberId],
    kind: ReminderKind,
) -> AppResult<()> {
    for batch in member_ids.chunks(BATCH_SIZE as usize) {
        state
            .run_transaction(async |transaction| {
                let members = db::members::list_members_by_ids(transaction, gym.id, batch).await?;
                remind_members(transaction, gym, &members, kind).await?;
                Ok(())
            })
            .await?;
    }
    Ok(())
}

/// Returns the members whom this call reminded. A concurrent call gets the others.
async fn remind_members<'a>(
    transaction: &Transaction,
    gym: &Gym,
    members: &'a [Member],
    kind: ReminderKind,
) -> AppResult<Vec<&'a Member>> {
    let today = gym.to_local_date(transaction.now);
    let mut candidates: Vec<_> = members
        .iter()
        .filter(|member| member.deleted_at.is_none())
        .filter_map(|member| {
            let draft = NotificationDraft {
                id: NotificationId::generate(),
                recipient: Recipient::Member {
                    member_id: member.id,
                    user_id: member.user_id,
                },
                content: kind.build_content(&member.summary, today)?,
            };
            Some((member, draft))
        })
        .collect();
    // Concurrent inserts wait for each other's rows, so they must go in one order.
    candidates.sort_by_key(|(member, _)| member.id);

    let rows: Vec<_> = candidates
        .iter()
        .map(|(member, draft)| NewReminder {
            gym_id: gym.id,
            member_id: member.id,
            kind,
            local_date: today,
            end_date: member
                .summary
                .end_date
                .filter(|_| kind == ReminderKind::Renewal),
            notification_id: draft.id,
            sent_at: transaction.now,
        })
        .collect();
    let inserted_ids = db::reminders::insert_new_reminders(transaction, &rows).await?;
    let (reminded, drafts): (Vec<_>, Vec<_>) = candidates
        .into_iter()
        .filter(|(_, draft)| inserted_ids.contains(&draft.id))
        .unzip();
    send_notifications(transaction, gym, &drafts).await?;
    Ok(reminded)
}
