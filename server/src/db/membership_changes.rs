//! Changes to sold memberships, their freezes, and the events that describe the changes.

use diesel::sql_types::{self, Array, Nullable, Timestamptz, Uuid};
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::MAX_ROWS_PER_INSERT;
use super::prelude::*;
use super::schema::{attendance, freezes, membership_events, users};
use crate::domain::gyms::Gym;
use crate::domain::ids::{
    ClosureId, FreezeId, GymId, MemberId, MembershipEventId, MembershipId, UserId,
};
use crate::domain::membership_changes::{MembershipEventKind, NewMembershipEvent};
use crate::domain::memberships::{Freeze, Membership};
use crate::domain::money::Money;

#[derive(Debug, Clone, Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MembershipEvent {
    pub id: MembershipEventId,
    #[serde(skip)]
    pub membership_id: MembershipId,
    pub kind: MembershipEventKind,
    /// With `lastDate`: the days frozen, taken back or closed; for `rescheduled`, the new dates.
    #[schema(required = true)]
    pub first_date: Option<Date>,
    #[schema(required = true)]
    pub last_date: Option<Date>,
    #[schema(required = true)]
    pub credit_amount: Option<Money>,
    /// `null` for the member, unless it is the reason of a closure.
    #[schema(required = true)]
    pub reason: Option<String>,
    #[serde(skip)]
    pub closure_id: Option<ClosureId>,
    #[diesel(select_expression = users::name)]
    pub user_name: String,
    pub created_at: Timestamp,
}

/// Who made a change and why, as its events record it.
#[derive(Debug, Clone, Copy)]
pub struct EventCause<'a> {
    pub user_id: UserId,
    pub reason: Option<&'a str>,
    pub closure_id: Option<ClosureId>,
}

/// Stores the dates and the cancellation time of each of `memberships`.
pub async fn update_memberships(
    mut connection: &AsyncPgConnection,
    gym: &Gym,
    memberships: &[&Membership],
) -> AppResult<()> {
    let rows = || memberships.iter();
    let ids: Vec<_> = rows().map(|row| row.id).collect();
    let start_dates: Vec<_> = rows().map(|row| row.start_date).collect();
    let end_dates: Vec<_> = rows().map(|row| row.end_date).collect();
    let cancellation_times: Vec<_> = rows().map(|row| row.cancelled_at).collect();
    let cancellation_dates: Vec<_> = rows()
        .map(|row| row.cancelled_at.map(|time| gym.to_local_date(time)))
        .collect();
    diesel::sql_query(
        "UPDATE memberships SET (start_date, end_date, cancelled_at, cancelled_on)
             = (changes.start_date, changes.end_date, changes.cancelled_at, changes.cancelled_on)
         FROM unnest($2, $3, $4, $5, $6)
             AS changes (id, start_date, end_date, cancelled_at, cancelled_on)
         WHERE memberships.gym_id = $1 AND memberships.id = changes.id",
    )
    .bind::<Uuid, _>(gym.id)
    .bind::<Array<Uuid>, _>(ids)
    .bind::<Array<sql_types::Date>, _>(start_dates)
    .bind::<Array<sql_types::Date>, _>(end_dates)
    .bind::<Array<Nullable<Timestamptz>>, _>(cancellation_times)
    .bind::<Array<Nullable<sql_types::Date>>, _>(cancellation_dates)
    .execute(&mut connection)
    .await?;
    Ok(())
}

/// Inserts `freeze`, or stores its new end date.
pub async fn upsert_freeze(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    freeze: &Freeze,
    user_id: UserId,
    now: Timestamp,
) -> AppResult<()> {
    diesel::insert_into(freezes::table)
        .values((
            freezes::gym_id.eq(gym_id),
            freezes::id.eq(freeze.id),
            freezes::member_id.eq(freeze.member_id),
            freezes::membership_id.eq(freeze.membership_id),
            freezes::start_date.eq(freeze.start_date),
            freezes::end_date.eq(freeze.end_date),
            freezes::created_by.eq(user_id),
            freezes::created_at.eq(now),
        ))
        .on_conflict((freezes::gym_id, freezes::id))
        .do_update()
        .set(freezes::end_date.eq(freeze.end_date))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn delete_freeze(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    freeze_id: FreezeId,
) -> AppResult<()> {
    diesel::delete(freezes::table.find((gym_id, freeze_id)))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// An event that is a side effect of the change gets no reason.
pub async fn insert_events(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    events: &[(MemberId, &NewMembershipEvent)],
    cause: EventCause<'_>,
    now: Timestamp,
) -> AppResult<()> {
    use MembershipEventKind::{FreezeRemoved, Rescheduled};
    for batch in events.chunks(MAX_ROWS_PER_INSERT) {
        let rows = batch.iter().map(|(member_id, event)| {
            let is_side_effect = matches!(event.kind, Rescheduled | FreezeRemoved);
            (
                membership_events::gym_id.eq(gym_id),
                membership_events::id.eq(MembershipEventId::generate()),
                membership_events::member_id.eq(*member_id),
                membership_events::membership_id.eq(event.membership_id),
                membership_events::kind.eq(event.kind),
                membership_events::first_date.eq(event.days.map(|days| days.first)),
                membership_events::last_date.eq(event.days.map(|days| days.last)),
                membership_events::credit_amount.eq(event.credit_amount),
                membership_events::reason.eq(cause.reason.filter(|_| !is_side_effect)),
                membership_events::closure_id.eq(cause.closure_id),
                membership_events::created_by.eq(cause.user_id),
                membership_events::created_at.eq(now),
            )
        });
        diesel::insert_into(membership_events::table)
            .values(rows.collect::<Vec<_>>())
            .execute(&mut connection)
            .await?;
    }
    Ok(())
}

/// Lists the events of every membership of the member, oldest first.
pub async fn list_events(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
) -> AppResult<Vec<MembershipEvent>> {
    Ok(membership_events::table
        .inner_join(users::table.on(users::id.eq(membership_events::created_by)))
        .filter(membership_events::gym_id.eq(gym_id))
        .filter(membership_events::member_id.eq(member_id))
        .order((membership_events::created_at, membership_events::id))
        .select(MembershipEvent::as_select())
        .load(&mut connection)
        .await?)
}

/// Lists the local dates on which `membership` admitted its member.
pub async fn list_attendance_dates(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    membership: &Membership,
) -> AppResult<Vec<Date>> {
    Ok(attendance::table
        .filter(attendance::gym_id.eq(gym_id))
        .filter(attendance::member_id.eq(membership.member_id))
        .filter(attendance::membership_id.eq(membership.id))
        .filter(attendance::undone_at.is_null())
        .select(attendance::local_date)
        .load(&mut connection)
        .await?)
}
