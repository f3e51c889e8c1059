//! The rows that tell which charges a write-off cleared.

use futures_util::try_join;
use jiff::Timestamp;

use super::prelude::*;
use super::schema::{adjustments, payments, refunds};
use crate::domain::ids::{GymId, MemberId};
use crate::domain::ledger::{AdjustmentKind, LedgerAdjustment};
use crate::domain::membership_changes::BalanceTimeline;
use crate::domain::money::Money;
use crate::domain::payments::PaymentStatus;

pub async fn load_balance_timeline(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
) -> AppResult<BalanceTimeline> {
    let is_refunded_payment = payments::gym_id
        .eq(refunds::gym_id)
        .and(payments::id.eq(refunds::payment_id));
    let (adjustments, payments, refunds) = try_join!(
        adjustments::table
            .filter(adjustments::gym_id.eq(gym_id))
            .filter(adjustments::member_id.eq(member_id))
            .order((adjustments::created_at, adjustments::id))
            .select((
                adjustments::created_at,
                adjustments::kind,
                LedgerAdjustment::as_select()
            ))
            .load::<(Timestamp, AdjustmentKind, LedgerAdjustment)>(&mut &*connection),
        payments::table
            .filter(payments::gym_id.eq(gym_id))
            .filter(payments::member_id.eq(member_id))
            .filter(payments::status.eq_any(PaymentStatus::RECEIVED))
            .select((payments::paid_at, payments::created_at, payments::amount))
            .load::<(Timestamp, Timestamp, Money)>(&mut &*connection),
        refunds::table
            .inner_join(payments::table.on(is_refunded_payment))
            .filter(payments::gym_id.eq(gym_id))
            .filter(payments::member_id.eq(member_id))
            .select((refunds::refunded_at, refunds::amount))
            .load::<(Timestamp, Money)>(&mut &*connection),
    )?;
    // An offline payment enters the balance at created_at, and a confirmed one at paid_at.
    let received = (payments.into_iter())
        .map(|(paid_at, created_at, amount)| (paid_at.max(created_at), amount));
    let refunded = refunds.into_iter().map(|(time, amount)| (time, -amount));
    Ok(BalanceTimeline {
        adjustments,
        paid_amounts: received.chain(refunded).collect(),
    })
}
