//! Sending the e-mail that transactions have queued. Delivery is at least once: a crash between
//! the send and its record repeats that e-mail.

use std::convert::Infallible;
use std::time::Duration;

use diesel_async::AsyncPgConnection;
use futures_util::future::join_all;
use jiff::civil::Date;
use jiff::{SignedDuration, Timestamp};

use super::state::AppState;
use crate::db;
use crate::db::mail_outbox::OutboxEntry;
use crate::db::members::Member;
use crate::db::notifications::Notification;
use crate::domain::gyms::Gym;
use crate::domain::ids::{NotificationId, UserId};
use crate::domain::mail_messages::{
    Addressee, Mail, build_invitation_mail, build_notification_mail,
};
use crate::domain::notifications::{DeliveryChannel, NotificationText};
use crate::domain::reminders::ReminderKind;
use crate::error::AppResult;

const POLL_INTERVAL: Duration = Duration::from_secs(5);
/// The entries of a batch are sent concurrently.
const BATCH_SIZE: i64 = 4;
/// Longer than one attempt can take, so it also keeps other instances off a claimed entry.
const MIN_RETRY_DELAY: SignedDuration = SignedDuration::from_mins(1);
const MAX_RETRY_DELAY: SignedDuration = SignedDuration::from_mins(30);
const MAX_ENTRY_AGE: SignedDuration = SignedDuration::from_hours(72);

/// Drop the future to stop it.
pub async fn run_mail_worker(state: &AppState) -> Infallible {
    loop {
        if let Err(error) = send_due_mail(state).await {
            tracing::error!(%error, "cannot process the mail outbox");
        }
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// Attempts every entry that is due, in any gym.
pub async fn send_due_mail(state: &AppState) -> AppResult<()> {
    let started_at = state.clock.now();
    loop {
        let entries = claim_entries(state, started_at).await?;
        if entries.is_empty() {
            return Ok(());
        }
        let results = join_all(entries.iter().map(|entry| attempt_entry(state, entry))).await;
        results.into_iter().collect::<AppResult<()>>()?;
    }
}

/// Schedules the next attempt before this one starts, so no lock is held while mail is sent.
async fn claim_entries(state: &AppState, due_by: Timestamp) -> AppResult<Vec<OutboxEntry>> {
    state
        .run_transaction(async |transaction| {
            let entries =
                db::mail_outbox::lock_due_entries(transaction, due_by, BATCH_SIZE).await?;
            for entry in &entries {
                let next_attempt_at = transaction.now + calculate_retry_delay(entry.attempt_count);
                db::mail_outbox::record_attempt(transaction, entry, next_attempt_at).await?;
            }
            Ok(entries)
        })
        .await
}

fn calculate_retry_delay(attempt_count: i32) -> SignedDuration {
    let factor = 2_i32.saturating_pow(attempt_count.unsigned_abs());
    MIN_RETRY_DELAY.saturating_mul(factor).min(MAX_RETRY_DELAY)
}

async fn attempt_entry(state: &AppState, entry: &OutboxEntry) -> AppResult<()> {
    let connection = state.get_connection().await?;
    let mail = build_entry_mail(&connection, entry, state.clock.now()).await?;
    drop(connection);

    let (channel, should_retry) = match mail {
        None => (DeliveryChannel::None, false),
        Some(mail) => match state.mailer.send(&mail).await {
            Ok(()) => (DeliveryChannel::Email, false),
            Err(error) => {
                let error = format!("{error:#}");
                tracing::warn!(entry_id = %entry.id, error, "cannot send an e-mail");
                (DeliveryChannel::None, true)
            }
        },
    };
    state
        .run_transaction(async |transaction| {
            let ids = entry.notification_id.as_slice();
            db::notifications::update_channel(transaction, entry.gym_id, ids, channel).await?;
            if !should_retry {
                db::mail_outbox::delete_entry(transaction, entry).await?;
            }
            Ok(())
        })
        .await
}

/// Returns `None` when the e-mail should not be sent any more.
async fn build_entry_mail(
    connection: &AsyncPgConnection,
    entry: &OutboxEntry,
    now: Timestamp,
) -> AppResult<Option<Mail>> {
    if now.duration_since(entry.created_at) > MAX_ENTRY_AGE {
        tracing::error!(entry_id = %entry.id, "dropping an e-mail older than {MAX_ENTRY_AGE:#}");
        return Ok(None);
    }
    let gym = db::gyms::find_gym(connection, entry.gym_id).await?;
    match (entry.notification_id, entry.invited_user_id) {
        (Some(id), _) => load_notification_mail(connection, &gym, id, gym.to_local_date(now)).await,
        (_, Some(user_id)) => load_invitation_mail(connection, &gym, user_id).await,
        (None, None) => Ok(None),
    }
}

async fn load_invitation_mail(
    connection: &AsyncPgConnection,
    gym: &Gym,
    user_id: UserId,
) -> AppResult<Option<Mail>> {
    let user = db::users::find_active_user(connection, user_id).await?;
    Ok(user.map(|(email, name, role)| {
        build_invitation_mail(&gym.name, &Addressee { email, name }, role)
    }))
}

async fn load_notification_mail(
    connection: &AsyncPgConnection,
    gym: &Gym,
    id: NotificationId,
    today: Date,
) -> AppResult<Option<Mail>> {
    let Some(notification) = db::notifications::find_notification(connection, gym.id, id).await?
    else {
        return Ok(None);
    };
    let member = match (notification.user_id, notification.member_id) {
        (None, Some(id)) => Some(db::members::find_gym_member(connection, gym.id, id).await?),
        _ => None,
    };
    let member = member.filter(|member| member.deleted_at.is_none());
    let member_user_id = member.as_ref().and_then(|member| member.user_id);
    let Some(user_id) = notification.user_id.or(member_user_id) else {
        return Ok(None);
    };
    let Some((email, user_name, _)) = db::users::find_active_user(connection, user_id).await?
    else {
        return Ok(None);
    };
    let preferences =
        db::notification_preferences::find_preferences(connection, gym.id, user_id).await?;
    if !preferences.allows_email(notification.kind) {
        return Ok(None);
    }
    let text = build_current_text(connection, gym, notification, member.as_ref(), today).await?;
    let name = member.map_or(user_name, |member| member.name);
    Ok(text.map(|text| build_notification_mail(&gym.name, &Addressee { email, name }, &text)))
}

/// A delayed e-mail must still be true: returns `None` once the member has paid or renewed, or
/// the day of the class has passed.
async fn build_current_text(
    connection: &AsyncPgConnection,
    gym: &Gym,
    notification: Notification,
    member: Option<&Member>,
    today: Date,
) -> AppResult<Option<NotificationText>> {
    let Some((kind, member)) = notification.kind.get_reminder_kind().zip(member) else {
        let is_past = notification.slot_date.is_some_and(|date| date < today);
        return Ok((!is_past).then_some(NotificationText {
            kind: notification.kind,
            title: notification.title,
            body: notification.body,
        }));
    };
    if kind == ReminderKind::Renewal {
        let reminders =
            db::reminders::find_latest_reminders(connection, gym.id, &[member.id], kind).await?;
        let announced_end_date = reminders.get(&member.id).and_then(|row| row.end_date);
        if announced_end_date != member.summary.end_date {
            return Ok(None);
        }
    }
    let content = kind.build_content(&member.summary, today);
    Ok(content.map(|content| content.build_text(gym, today)))
}
