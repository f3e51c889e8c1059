use std::collections::HashMap;

use diesel::dsl::sql;
use diesel::sql_types::{self, Bool};
use futures_util::try_join;
use jiff::Timestamp;
use jiff::civil::Date;

use super::prelude::*;
use super::schema::{freezes, memberships};
use crate::domain::ids::{BranchId, GymId, MemberId, MembershipId, PlanId, UserId};
use crate::domain::memberships::{Freeze, Membership, MembershipHistory};
use crate::domain::money::Money;
use crate::domain::plans::PlanType;

impl_selectable!(
    Membership,
    memberships {
        id,
        member_id,
        plan_id,
        plan_name,
        plan_type,
        duration_value,
        max_bookings_per_week,
        start_date,
        end_date,
        sessions_left,
        price,
        discount,
        created_at,
        cancelled_at,
    }
);
impl_selectable!(
    Freeze,
    freezes {
        id,
        member_id,
        membership_id,
        start_date,
        end_date
    }
);

#[derive(Insertable)]
#[diesel(table_name = memberships, treat_none_as_default_value = false)]
pub struct NewMembership<'a> {
    pub gym_id: GymId,
    pub id: MembershipId,
    pub member_id: MemberId,
    pub branch_id: BranchId,
    pub plan_id: PlanId,
    pub plan_name: &'a str,
    pub plan_type: PlanType,
    pub duration_value: i32,
    pub max_bookings_per_week: Option<i32>,
    pub start_date: Date,
    pub end_date: Date,
    pub sessions_left: Option<i32>,
    pub price: Money,
    pub discount: Money,
    pub sold_on: Date,
    pub created_by: UserId,
    pub created_at: Timestamp,
}

pub async fn insert_membership(
    mut connection: &AsyncPgConnection,
    membership: &NewMembership<'_>,
) -> AppResult<()> {
    diesel::insert_into(memberships::table)
        .values(membership)
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// The caller checks access to the membership's member.
pub async fn find_membership(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    membership_id: MembershipId,
) -> AppResult<Membership> {
    memberships::table
        .find((gym_id, membership_id))
        .select(Membership::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| AppError::not_found("membership", membership_id))
}

/// Loads the member's memberships and freezes, each ordered by start date.
pub async fn load_history(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
) -> AppResult<MembershipHistory> {
    let (memberships, freezes) = try_join!(
        memberships::table
            .filter(memberships::gym_id.eq(gym_id))
            .filter(memberships::member_id.eq(member_id))
            .order((memberships::start_date, memberships::created_at))
            .select(Membership::as_select())
            .load(&mut &*connection),
        freezes::table
            .filter(freezes::gym_id.eq(gym_id))
            .filter(freezes::member_id.eq(member_id))
            .order(freezes::start_date)
            .select(Freeze::as_select())
            .load(&mut &*connection),
    )?;
    Ok(MembershipHistory {
        memberships,
        freezes,
    })
}

/// A member with no membership has no entry.
pub async fn load_histories(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    member_ids: &[MemberId],
) -> AppResult<HashMap<MemberId, MembershipHistory>> {
    let (memberships, freezes) = try_join!(
        memberships::table
            .filter(memberships::gym_id.eq(gym_id))
            .filter(memberships::member_id.eq_any(member_ids))
            .order((memberships::start_date, memberships::created_at))
            .select(Membership::as_select())
            .load::<Membership>(&mut &*connection),
        freezes::table
            .filter(freezes::gym_id.eq(gym_id))
            .filter(freezes::member_id.eq_any(member_ids))
            .order(freezes::start_date)
            .select(Freeze::as_select())
            .load::<Freeze>(&mut &*connection),
    )?;
    let mut histories: HashMap<_, MembershipHistory> = HashMap::new();
    for membership in memberships {
        let history = histories.entry(membership.member_id).or_default();
        history.memberships.push(membership);
    }
    for freeze in freezes {
        let history = histories.entry(freeze.member_id).or_default();
        history.freezes.push(freeze);
    }
    Ok(histories)
}

/// Adds `change` to `sessions_left`. A time-based membership stays without a count.
///
/// Returns whether the member has more bookings and waitlist entries from `today` on than the
/// membership has sessions left. Only then can a used session have left one of them uncovered.
pub async fn add_sessions(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    membership_id: MembershipId,
    change: i32,
    today: Date,
) -> AppResult<bool> {
    let has_more_bookings = sql::<Bool>(
        "(memberships.sessions_left < (
             SELECT count(*) FROM bookings
             WHERE bookings.gym_id = memberships.gym_id
                 AND bookings.member_id = memberships.member_id
                 AND bookings.state IN ('booked', 'waitlisted') AND bookings.local_date >= ",
    )
    .bind::<sql_types::Date, _>(today)
    .sql(")) IS TRUE");
    Ok(
        diesel::update(memberships::table.find((gym_id, membership_id)))
            .set(memberships::sessions_left.eq(memberships::sessions_left + change))
            .returning(has_more_bookings)
            .cache_statement()
            .get_result(&mut connection)
            .await?,
    )
}
