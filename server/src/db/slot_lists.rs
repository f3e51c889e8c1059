//! Slots as the API returns them, with names and the state at the time of the request.

use diesel::dsl::{auto_type, not};
use futures_util::try_join;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::branches::find_branch;
use super::prelude::*;
use super::schema::{branches, slots, users};
use super::users::find_user;
use crate::domain::access::{AccessScope, Role};
use crate::domain::gyms::Gym;
use crate::domain::ids::{BranchId, MemberId, SlotId, UserId};
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::slots::{SlotRecord, SlotState};
use crate::domain::time::InputDate;

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Slot {
    #[serde(flatten)]
    pub record: SlotRecord,
    pub trainer_name: String,
    pub branch_name: String,
    pub state: SlotState,
    /// After this instant a cancellation is late and the waitlist is no longer promoted.
    pub cutoff_at: Timestamp,
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = slots)]
pub struct SlotRow {
    #[diesel(embed)]
    record: SlotRecord,
    #[diesel(select_expression = users::name)]
    trainer_name: String,
    #[diesel(select_expression = branches::name)]
    branch_name: String,
}

impl SlotRow {
    pub fn into_slot(self, gym: &Gym, now: Timestamp) -> Slot {
        Slot {
            state: self.record.derive_state(now),
            cutoff_at: self.record.calculate_cutoff(gym),
            record: self.record,
            trainer_name: self.trainer_name,
            branch_name: self.branch_name,
        }
    }
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct SlotFilter {
    pub from: InputDate,
    pub to: InputDate,
    pub branch_id: Option<BranchId>,
    pub trainer_id: Option<UserId>,
    /// One of the caller's own profiles. An employee then sees the schedule as a member does.
    pub member_id: Option<MemberId>,
    /// `true` leaves out slots that are cancelled or have ended.
    pub is_upcoming: Option<bool>,
}

impl SlotFilter {
    fn is_member_view(&self, scope: &AccessScope) -> bool {
        scope.role == Role::Member || self.member_id.is_some()
    }
}

/// The tables that a `SlotRow` is selected from.
#[auto_type]
pub fn join_slot_tables() -> _ {
    slots::table
        .inner_join(users::table.on(users::id.eq(slots::trainer_id)))
        .inner_join(
            branches::table.on(branches::gym_id
                .eq(slots::gym_id)
                .and(branches::id.eq(slots::branch_id))),
        )
}

/// Finds a slot that the caller runs or, having a member profile, could book.
pub async fn find_slot(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    slot_id: SlotId,
    now: Timestamp,
) -> AppResult<Slot> {
    join_slot_tables()
        .filter(slots::gym_id.eq(scope.gym.id))
        .filter(slots::id.eq(slot_id))
        .select(SlotRow::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .filter(|row| row.record.is_run_by(scope) || !scope.member_ids.is_empty())
        .map(|row| row.into_slot(&scope.gym, now))
        .ok_or_else(|| AppError::not_found("slot", slot_id))
}

/// Lists slots by start: every branch's for a member, their own for a trainer, and for the desk
/// those of its branches and any that it teaches.
pub async fn list_slots(
    connection: &AsyncPgConnection,
    scope: &AccessScope,
    filter: &SlotFilter,
    now: Timestamp,
    page: &PageRequest,
) -> AppResult<Page<Slot>> {
    let (from, to) = (filter.from.get(), filter.to.get());
    let mut query = join_slot_tables()
        .filter(slots::gym_id.eq(scope.gym.id))
        .filter(slots::local_date.between(from, to))
        .filter(not(slots::is_replaced))
        .select(SlotRow::as_select())
        .into_boxed();
    let is_own_slot = slots::trainer_id.eq(scope.user_id);
    query = match scope.role {
        _ if filter.is_member_view(scope) => query,
        Role::Trainer => query.filter(is_own_slot),
        _ => query.filter(slots::branch_id.eq_any(&scope.branch_ids).or(is_own_slot)),
    };
    if let Some(branch_id) = filter.branch_id {
        query = query.filter(slots::branch_id.eq(branch_id));
    }
    if let Some(trainer_id) = filter.trainer_id {
        query = query.filter(slots::trainer_id.eq(trainer_id));
    }
    if filter.is_upcoming == Some(true) {
        query = query.filter(slots::cancelled_at.is_null().and(slots::ends_at.gt(now)));
    }
    if let Some((date, time, id)) = page.decode_cursor::<(Date, Timestamp, SlotId)>()? {
        query = query
            .filter(slots::local_date.ge(date).and(slots::starts_at.ge(time)))
            .filter(slots::starts_at.gt(time).or(slots::id.gt(id)));
    }
    let query = query
        .order((slots::local_date, slots::starts_at, slots::id))
        .limit(page.fetch_limit());
    let load_rows = async { Ok(query.load(&mut &*connection).await?) };
    let ((), rows) = try_join!(validate_filter(connection, scope, filter), load_rows)?;
    let slots = rows.into_iter().map(|row| row.into_slot(&scope.gym, now));
    page.build_page(slots.collect(), |Slot { record, .. }| {
        (record.local_date, record.starts_at, record.id)
    })
}

async fn validate_filter(
    connection: &AsyncPgConnection,
    scope: &AccessScope,
    filter: &SlotFilter,
) -> AppResult<()> {
    let (from, to) = (filter.from.get(), filter.to.get());
    if to < from {
        let message = format!("must not be before from ({from}), got {to}");
        return Err(AppError::invalid_field("to", message));
    }
    if let Some(member_id) = filter.member_id.filter(|id| !scope.member_ids.contains(id)) {
        return Err(AppError::not_found("member", member_id));
    }
    if let Some(branch_id) = filter.branch_id.filter(|id| !scope.branch_ids.contains(id)) {
        if !filter.is_member_view(scope) {
            return Err(AppError::not_found("branch", branch_id));
        }
        find_branch(connection, scope.gym.id, branch_id).await?;
    }
    if let Some(trainer_id) = filter.trainer_id {
        find_user(connection, scope.gym.id, trainer_id).await?;
    }
    Ok(())
}
