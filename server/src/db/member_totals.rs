//! Reads the counts that triggers on `members` maintain.

use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::member_totals;
use crate::domain::ids::{BranchId, GymId};
use crate::domain::member_summary::MemberStatus;
use crate::domain::money::Money;

#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberTotals {
    pub total_count: i32,
    pub active_count: i32,
    pub expiring_count: i32,
    pub expired_count: i32,
    pub frozen_count: i32,
    /// Members whose balance is above 0.
    pub debtor_count: i32,
    pub due_amount: Money,
}

pub async fn sum_member_totals(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: &[BranchId],
) -> AppResult<MemberTotals> {
    let rows: Vec<(MemberStatus, i32, i32, Money)> = member_totals::table
        .filter(member_totals::gym_id.eq(gym_id))
        .filter(member_totals::branch_id.eq_any(branch_ids))
        .select((
            member_totals::status,
            member_totals::member_count,
            member_totals::debtor_count,
            member_totals::due_amount,
        ))
        .load(&mut connection)
        .await?;

    let mut totals = MemberTotals::default();
    for (status, member_count, debtor_count, due_amount) in rows {
        totals.total_count += member_count;
        totals.debtor_count += debtor_count;
        totals.due_amount += due_amount;
        match status {
            MemberStatus::Active => totals.active_count += member_count,
            MemberStatus::Expiring => totals.expiring_count += member_count,
            MemberStatus::Expired => totals.expired_count += member_count,
            MemberStatus::Frozen => totals.frozen_count += member_count,
        }
    }
    Ok(totals)
}
