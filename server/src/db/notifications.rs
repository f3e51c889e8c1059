use diesel::dsl::auto_type;
use jiff::civil::Date;
use jiff::{SignedDuration, Timestamp};
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{members, notifications};
use crate::domain::access::AccessScope;
use crate::domain::ids::{GymId, MemberId, NotificationId, SlotId, UserId};
use crate::domain::notifications::{DeliveryChannel, NotificationKind};
use crate::domain::pagination::{Page, PageRequest};

const MAX_UNDELIVERED_COUNT: i64 = 50;
/// An older notification is no longer news: it appears only in the list.
const MAX_UNDELIVERED_AGE: SignedDuration = SignedDuration::from_mins(2);
const UNDELIVERED_CHANNELS: [DeliveryChannel; 2] =
    [DeliveryChannel::Pending, DeliveryChannel::None];

#[derive(Debug, Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: NotificationId,
    pub kind: NotificationKind,
    pub title: String,
    pub body: String,
    /// The member whom the notification is for or about.
    #[schema(required = true)]
    pub member_id: Option<MemberId>,
    #[diesel(select_expression = members::name.nullable())]
    #[schema(required = true)]
    pub member_name: Option<String>,
    #[schema(required = true)]
    pub slot_id: Option<SlotId>,
    #[schema(required = true)]
    pub slot_date: Option<Date>,
    #[serde(skip)]
    pub user_id: Option<UserId>,
    pub created_at: Timestamp,
    #[schema(required = true)]
    pub read_at: Option<Timestamp>,
}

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

pub async fn find_notification(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    id: NotificationId,
) -> AppResult<Option<Notification>> {
    Ok(join_members()
        .filter(notifications::gym_id.eq(gym_id))
        .filter(notifications::id.eq(id))
        .select(Notification::as_select())
        .get_result(&mut connection)
        .await
        .optional()?)
}

/// Lists the caller's notifications, newest first.
pub async fn list_notifications(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    page: &PageRequest,
) -> AppResult<Page<Notification>> {
    let mut query = join_members().filter(is_addressed_to(scope)).into_boxed();
    if let Some((time, id)) = page.decode_cursor::<(Timestamp, NotificationId)>()? {
        query = query.filter(notifications::created_at.le(time)).filter(
            notifications::created_at
                .lt(time)
                .or(notifications::id.lt(id)),
        );
    }
    let rows = query
        .order((notifications::created_at.desc(), notifications::id.desc()))
        .limit(page.fetch_limit())
        .select(Notification::as_select())
        .load(&mut connection)
        .await?;
    page.build_page(rows, |row| (row.created_at, row.id))
}

/// Lists the caller's recent notifications that neither an app nor an e-mail has delivered.
pub async fn list_undelivered(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    now: Timestamp,
) -> AppResult<Vec<Notification>> {
    Ok(join_members()
        .filter(is_addressed_to(scope))
        .filter(notifications::created_at.gt(now - MAX_UNDELIVERED_AGE))
        .filter(notifications::read_at.is_null())
        .filter(notifications::channel.eq_any(UNDELIVERED_CHANNELS))
        .order((notifications::created_at.desc(), notifications::id.desc()))
        .limit(MAX_UNDELIVERED_COUNT)
        .select(Notification::as_select())
        .load(&mut connection)
        .await?)
}

pub async fn count_unread(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
) -> AppResult<i64> {
    Ok(notifications::table
        .filter(is_addressed_to(scope))
        .filter(notifications::read_at.is_null())
        .count()
        .get_result(&mut connection)
        .await?)
}

/// Marks `ids`, or with `None` all of the caller's notifications, and returns those that changed.
pub async fn mark_read(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    ids: Option<&[NotificationId]>,
    now: Timestamp,
) -> AppResult<Vec<NotificationId>> {
    let mut query = diesel::update(notifications::table)
        .filter(is_addressed_to(scope))
        .filter(notifications::read_at.is_null())
        .into_boxed();
    if let Some(ids) = ids {
        query = query.filter(notifications::id.eq_any(ids));
    }
    Ok(query
        .set(notifications::read_at.eq(now))
        .returning(notifications::id)
        .get_results(&mut connection)
        .await?)
}

/// Returns those of `ids` that are the caller's.
pub async fn filter_own_ids(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    ids: &[NotificationId],
) -> AppResult<Vec<NotificationId>> {
    Ok(notifications::table
        .filter(is_addressed_to(scope))
        .filter(notifications::id.eq_any(ids))
        .select(notifications::id)
        .load(&mut connection)
        .await?)
}

/// Sets the channel of those of `ids` that nothing has delivered, and returns their kinds and
/// members. The first channel that delivers a notification stays its channel.
pub async fn update_channel(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    ids: &[NotificationId],
    channel: DeliveryChannel,
) -> AppResult<Vec<(NotificationKind, Option<MemberId>)>> {
    Ok(diesel::update(notifications::table)
        .filter(notifications::gym_id.eq(gym_id))
        .filter(notifications::id.eq_any(ids))
        .filter(notifications::channel.eq_any(UNDELIVERED_CHANNELS))
        .filter(notifications::channel.ne(channel))
        .set(notifications::channel.eq(channel))
        .returning((notifications::kind, notifications::member_id))
        .get_results(&mut connection)
        .await?)
}

#[auto_type]
fn join_members() -> _ {
    notifications::table.left_join(
        members::table.on(members::gym_id
            .eq(notifications::gym_id)
            .and(members::id.nullable().eq(notifications::member_id))),
    )
}

#[auto_type]
fn is_addressed_to(scope: &AccessScope) -> _ {
    let gym_id: GymId = scope.gym.id;
    let user_id: UserId = scope.user_id;
    let member_ids: Vec<MemberId> = scope.member_ids.clone();
    let is_for_own_profile = notifications::user_id
        .is_null()
        .and(notifications::member_id.eq_any(member_ids));
    notifications::gym_id
        .eq(gym_id)
        .and(notifications::user_id.eq(user_id).or(is_for_own_profile))
}
