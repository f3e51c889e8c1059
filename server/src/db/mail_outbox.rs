use jiff::Timestamp;
use uuid::Uuid;

use super::prelude::*;
use super::schema::mail_outbox;
use crate::domain::ids::{GymId, NotificationId, UserId};

/// Exactly one of `notification_id` and `invited_user_id` is set.
#[derive(Debug, Queryable, Selectable, Insertable)]
#[diesel(table_name = mail_outbox, treat_none_as_default_value = false)]
pub struct OutboxEntry {
    pub gym_id: GymId,
    pub id: Uuid,
    pub notification_id: Option<NotificationId>,
    pub invited_user_id: Option<UserId>,
    pub attempt_count: i32,
    pub next_attempt_at: Timestamp,
    pub created_at: Timestamp,
}

impl OutboxEntry {
    pub fn new(gym_id: GymId, now: Timestamp) -> Self {
        Self {
            gym_id,
            id: Uuid::now_v7(),
            notification_id: None,
            invited_user_id: None,
            attempt_count: 0,
            next_attempt_at: now,
            created_at: now,
        }
    }
}

pub async fn insert_entries(
    mut connection: &AsyncPgConnection,
    entries: &[OutboxEntry],
) -> AppResult<()> {
    diesel::insert_into(mail_outbox::table)
        .values(entries)
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Locks the oldest due entries of any gym, skipping those that another instance has locked.
pub async fn lock_due_entries(
    mut connection: &AsyncPgConnection,
    now: Timestamp,
    limit: i64,
) -> AppResult<Vec<OutboxEntry>> {
    Ok(mail_outbox::table
        .filter(mail_outbox::next_attempt_at.le(now))
        .order(mail_outbox::next_attempt_at)
        .limit(limit)
        .select(OutboxEntry::as_select())
        .for_update()
        .skip_locked()
        .load(&mut connection)
        .await?)
}

pub async fn record_attempt(
    mut connection: &AsyncPgConnection,
    entry: &OutboxEntry,
    next_attempt_at: Timestamp,
) -> AppResult<()> {
    diesel::update(mail_outbox::table.find((entry.gym_id, entry.id)))
        .set((
            mail_outbox::attempt_count.eq(entry.attempt_count + 1),
            mail_outbox::next_attempt_at.eq(next_attempt_at),
        ))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn delete_entry(
    mut connection: &AsyncPgConnection,
    entry: &OutboxEntry,
) -> AppResult<()> {
    diesel::delete(mail_outbox::table.find((entry.gym_id, entry.id)))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn delete_notification_entries(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    notification_ids: &[NotificationId],
) -> AppResult<()> {
    diesel::delete(mail_outbox::table)
        .filter(mail_outbox::gym_id.eq(gym_id))
        .filter(mail_outbox::notification_id.eq_any(notification_ids))
        .execute(&mut connection)
        .await?;
    Ok(())
}
