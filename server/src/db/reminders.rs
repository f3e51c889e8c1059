use std::collections::HashMap;

use diesel::dsl::{exists, not, sql};
use diesel::sql_types::{Bool, Date as SqlDate};
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{members, notifications, reminders};
use crate::domain::gyms::Gym;
use crate::domain::ids::{GymId, MemberId, NotificationId};
use crate::domain::member_summary::MemberStatus;
use crate::domain::notifications::DeliveryChannel;
use crate::domain::reminders::{DUE_REMINDER_INTERVAL_DAYS, ReminderKind};
use crate::domain::time::add_days;

#[derive(Debug, Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reminder {
    pub member_id: MemberId,
    pub kind: ReminderKind,
    pub sent_at: Timestamp,
    #[diesel(select_expression = notifications::channel)]
    pub channel: DeliveryChannel,
    #[serde(skip)]
    pub end_date: Option<Date>,
}

#[derive(Debug, Insertable)]
#[diesel(table_name = reminders, treat_none_as_default_value = false)]
pub struct NewReminder {
    pub gym_id: GymId,
    pub member_id: MemberId,
    pub kind: ReminderKind,
    pub local_date: Date,
    pub end_date: Option<Date>,
    pub notification_id: NotificationId,
    pub sent_at: Timestamp,
}

/// Inserts the rows that do not exist yet and returns their notification ids.
pub async fn insert_new_reminders(
    mut connection: &AsyncPgConnection,
    rows: &[NewReminder],
) -> AppResult<Vec<NotificationId>> {
    Ok(diesel::insert_into(reminders::table)
        .values(rows)
        .on_conflict_do_nothing()
        .returning(reminders::notification_id)
        .get_results(&mut connection)
        .await?)
}

/// Returns the latest reminder of `kind` for each of `member_ids` who has had one.
pub async fn find_latest_reminders(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_ids: &[MemberId],
    kind: ReminderKind,
) -> AppResult<HashMap<MemberId, Reminder>> {
    let is_own_notification = notifications::gym_id
        .eq(reminders::gym_id)
        .and(notifications::id.eq(reminders::notification_id));
    let rows: Vec<Reminder> = reminders::table
        .inner_join(notifications::table.on(is_own_notification))
        .filter(reminders::gym_id.eq(gym_id))
        .filter(reminders::member_id.eq_any(member_ids))
        .filter(reminders::kind.eq(kind))
        .distinct_on(reminders::member_id)
        .order((reminders::member_id, reminders::local_date.desc()))
        .select(Reminder::as_select())
        .load(&mut connection)
        .await?;
    Ok(rows.into_iter().map(|row| (row.member_id, row)).collect())
}

/// Lists the overdue members who have had no dues reminder within the interval.
pub async fn list_due_recipients(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    today: Date,
) -> AppResult<Vec<MemberId>> {
    let interval_start = add_days(today, -DUE_REMINDER_INTERVAL_DAYS);
    let recent_reminders = reminders::table
        .filter(reminders::gym_id.eq(gym_id))
        .filter(reminders::member_id.eq(members::id))
        .filter(reminders::kind.eq(ReminderKind::Due))
        .filter(reminders::local_date.gt(interval_start));
    // An imported balance waits one interval. The id's last byte then spreads the first reminders
    // over the days of the next interval.
    let is_past_import_delay = sql::<Bool>(&format!(
        "members.imported_on + get_byte(uuid_send(members.id), 15) % {DUE_REMINDER_INTERVAL_DAYS} <= "
    ))
    .bind::<SqlDate, _>(interval_start);
    Ok(members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::deleted_at.is_null())
        .filter(members::due_since.lt(today))
        .filter(members::imported_on.is_null().or(is_past_import_delay))
        .filter(not(exists(recent_reminders)))
        .select(members::id)
        .load(&mut connection)
        .await?)
}

/// Lists the members whose plan ends within `lead_days` and who have had no reminder of that end
/// date since those days began. With 0, these are the members to remind on the last day.
pub async fn list_renewal_recipients(
    mut connection: &AsyncPgConnection,
    gym: &Gym,
    today: Date,
    lead_days: i32,
) -> AppResult<Vec<MemberId>> {
    let lead_date = || sql::<SqlDate>(&format!("(members.end_date - {lead_days})"));
    let earlier_reminders = reminders::table
        .filter(reminders::gym_id.eq(gym.id))
        .filter(reminders::member_id.eq(members::id))
        .filter(reminders::kind.eq(ReminderKind::Renewal))
        .filter(reminders::end_date.eq(members::end_date))
        .filter(reminders::local_date.ge(lead_date()));
    let was_imported_earlier = members::imported_on.lt(lead_date().nullable());
    Ok(members::table
        .filter(members::gym_id.eq(gym.id))
        .filter(members::deleted_at.is_null())
        .filter(members::end_date.between(today, add_days(today, lead_days)))
        .filter(members::status.ne(MemberStatus::Frozen))
        .filter(members::imported_on.is_null().or(was_imported_earlier))
        .filter(not(exists(earlier_reminders)))
        .select(members::id)
        .load(&mut connection)
        .await?)
}
