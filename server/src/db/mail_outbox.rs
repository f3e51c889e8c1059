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
