use diesel::dsl::sum;
use futures_util::try_join;

use super::memberships::load_history;
use super::prelude::*;
use super::schema::{adjustments, payments};
use crate::domain::ids::{GymId, MemberId};
use crate::domain::ledger::{Ledger, LedgerAdjustment};
use crate::domain::money::Money;
use crate::domain::payments::PaymentStatus;

impl_selectable!(
    LedgerAdjustment,
    adjustments {
        member_id,
        membership_id,
        amount,
        local_date
    }
);

pub async fn load_ledger(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
) -> AppResult<Ledger> {
    let (history, adjustments, net_paid) = try_join!(
        load_history(connection, gym_id, member_id),
        list_adjustments(connection, gym_id, member_id),
        sum_net_paid(connection, gym_id, member_id),
    )?;
    Ok(Ledger {
        history,
        adjustments,
        net_paid,
    })
}

async fn list_adjustments(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
) -> AppResult<Vec<LedgerAdjustment>> {
    Ok(adjustments::table
        .filter(adjustments::gym_id.eq(gym_id))
        .filter(adjustments::member_id.eq(member_id))
        .select(LedgerAdjustment::as_select())
        .load(&mut connection)
        .await?)
}

async fn sum_net_paid(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
) -> AppResult<Money> {
    let total: Option<Money> = payments::table
        .filter(payments::gym_id.eq(gym_id))
        .filter(payments::member_id.eq(member_id))
        .filter(payments::status.eq_any(PaymentStatus::RECEIVED))
        .select(sum(payments::amount - payments::refunded_amount))
        .get_result(&mut connection)
        .await?;
    Ok(total.unwrap_or_default())
}
