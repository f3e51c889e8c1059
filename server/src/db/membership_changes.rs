//! Changes to sold memberships, their freezes, and the events that describe the changes.

use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{attendance, freezes, membership_events, memberships, users};
use crate::domain::access::AccessScope;
use crate::domain::gyms::Gym;
use crate::domain::ids::{FreezeId, GymId, MemberId, MembershipId};
use crate::domain::membership_changes::{
    MembershipEventId, MembershipEventKind, NewMembershipEvent,
};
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
    #[schema(required = true)]
    pub reason: Option<String>,
    #[diesel(select_expression = users::name)]
    pub user_name: String,
    pub created_at: Timestamp,
}

/// Stores the dates and the cancellation time of `membership`.
pub async fn update_membership(
    mut connection: &AsyncPgConnection,
    gym: &Gym,
    membership: &Membership,
) -> AppResult<()> {
    let cancelled_on = membership.cancelled_at.map(|time| gym.to_local_date(time));
    diesel::update(memberships::table.find((gym.id, membership.id)))
        .set((
            memberships::start_date.eq(membership.start_date),
            memberships::end_date.eq(membership.end_date),
            memberships::cancelled_at.eq(membership.cancelled_at),
            memberships::cancelled_on.eq(cancelled_on),
        ))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Inserts `freeze`, or stores its new end date.
pub async fn upsert_freeze(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    freeze: &Freeze,
    now: Timestamp,
) -> AppResult<()> {
    diesel::insert_into(freezes::table)
        .values((
            freezes::gym_id.eq(scope.gym.id),
            freezes::id.eq(freeze.id),
            freezes::member_id.eq(freeze.member_id),
            freezes::membership_id.eq(freeze.membership_id),
            freezes::start_date.eq(freeze.start_date),
            freezes::end_date.eq(freeze.end_date),
            freezes::created_by.eq(scope.user_id),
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

pub async fn insert_event(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    member_id: MemberId,
    event: &NewMembershipEvent,
    reason: Option<&str>,
    now: Timestamp,
) -> AppResult<()> {
    diesel::insert_into(membership_events::table)
        .values((
            membership_events::gym_id.eq(scope.gym.id),
            membership_events::id.eq(MembershipEventId::generate()),
            membership_events::member_id.eq(member_id),
            membership_events::membership_id.eq(event.membership_id),
            membership_events::kind.eq(event.kind),
            membership_events::first_date.eq(event.days.map(|days| days.first)),
            membership_events::last_date.eq(event.days.map(|days| days.last)),
            membership_events::credit_amount.eq(event.credit_amount),
            membership_events::reason.eq(reason),
            membership_events::created_by.eq(scope.user_id),
            membership_events::created_at.eq(now),
        ))
        .execute(&mut connection)
        .await?;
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
