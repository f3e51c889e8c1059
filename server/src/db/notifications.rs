use jiff::Timestamp;
use jiff::civil::Date;

use super::prelude::*;
use super::schema::{members, notifications};
use crate::domain::ids::{GymId, MemberId, NotificationId, SlotId, UserId};
use crate::domain::notifications::{DeliveryChannel, NotificationKind};

#[derive(Debug, Insertable)]
#[diesel(table_name = notifications, treat_none_as_default_value = false)]
pub struct NewNotification {
    pub gym_id: GymId,
    pub id: NotificationId,
    pub user_id: Option<UserId>,
    pub member_id: Option<MemberId>,
    pub kind: NotificationKind,
    pub title: String,
    pub body: String,
    pub slot_id: Option<SlotId>,
    pub slot_date: Option<Date>,
    pub channel: DeliveryChannel,
    pub created_at: Timestamp,
}

pub async fn insert_notifications(
    mut connection: &AsyncPgConnection,
    rows: &[NewNotification],
) -> AppResult<()> {
    diesel::insert_into(notifications::table)
        .values(rows)
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Lists those of `member_ids` who are not deleted, each with the user who signs in for them.
pub async fn list_member_users(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_ids: &[MemberId],
) -> AppResult<Vec<(MemberId, Option<UserId>)>> {
    Ok(members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::id.eq_any(member_ids))
        .filter(members::deleted_at.is_null())
        .select((members::id, members::user_id))
        .load(&mut connection)
        .await?)
}
