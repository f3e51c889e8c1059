use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::adjustments;
use crate::domain::ids::{AdjustmentId, BranchId, GymId, MemberId, MembershipId, UserId};
use crate::domain::ledger::AdjustmentKind;
use crate::domain::money::Money;

#[derive(Debug, Queryable, Selectable, Insertable, Serialize, ToSchema)]
#[diesel(treat_none_as_default_value = false)]
#[serde(rename_all = "camelCase")]
pub struct Adjustment {
    #[serde(skip)]
    pub gym_id: GymId,
    pub id: AdjustmentId,
    pub member_id: MemberId,
    pub branch_id: BranchId,
    #[schema(required = true)]
    pub membership_id: Option<MembershipId>,
    pub kind: AdjustmentKind,
    /// Positive for a charge, negative for a credit.
    pub amount: Money,
    pub reason: String,
    #[serde(rename = "date")]
    pub local_date: Date,
    pub created_by: UserId,
    pub created_at: Timestamp,
}

pub async fn insert_adjustment(
    mut connection: &AsyncPgConnection,
    adjustment: &Adjustment,
) -> AppResult<()> {
    diesel::insert_into(adjustments::table)
        .values(adjustment)
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn find_adjustment(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    adjustment_id: AdjustmentId,
) -> AppResult<Adjustment> {
    Ok(adjustments::table
        .find((gym_id, adjustment_id))
        .select(Adjustment::as_select())
        .get_result(&mut connection)
        .await?)
}
