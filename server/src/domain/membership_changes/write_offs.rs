//! How much of a membership's charge was written off.

use jiff::Timestamp;

use crate::domain::ids::MembershipId;
use crate::domain::ledger::{AdjustmentKind, Ledger, LedgerAdjustment};
use crate::domain::memberships::MembershipHistory;
use crate::domain::money::Money;

/// A member's adjustments, payments and refunds, each with the time at which it entered the balance.
#[derive(Debug)]
pub struct BalanceTimeline {
    /// Oldest first.
    pub adjustments: Vec<(Timestamp, AdjustmentKind, LedgerAdjustment)>,
    /// A refund is negative.
    pub paid_amounts: Vec<(Timestamp, Money)>,
}

impl BalanceTimeline {
    /// A write-off names no membership. Like a payment, it clears the oldest of the charges that
    /// were uncleared when it was made.
    pub fn sum_write_offs(&self, history: &MembershipHistory, id: MembershipId) -> Money {
        let mut total = Money::ZERO;
        for (index, (time, kind, adjustment)) in self.adjustments.iter().enumerate() {
            if *kind != AdjustmentKind::WriteOff {
                continue;
            }
            let ledger = self.build_ledger_at(history, *time, index);
            let mut remaining = -adjustment.amount;
            for charge in ledger.list_uncleared_charges() {
                let amount = charge.amount.min(remaining);
                remaining -= amount;
                if charge.membership_id == Some(id) {
                    total += amount;
                }
            }
        }
        total
    }

    /// Returns the ledger as it was at `time`, with the first `adjustment_count` adjustments.
    fn build_ledger_at(
        &self,
        history: &MembershipHistory,
        time: Timestamp,
        adjustment_count: usize,
    ) -> Ledger {
        let mut history = history.clone();
        (history.memberships).retain(|membership| membership.created_at <= time);
        let adjustments = self.adjustments.iter().take(adjustment_count);
        let paid_amounts = (self.paid_amounts.iter()).filter(|(paid_at, _)| *paid_at <= time);
        Ledger {
            history,
            adjustments: adjustments.map(|(.., entry)| entry.clone()).collect(),
            net_paid: paid_amounts.map(|(_, amount)| *amount).sum(),
        }
    }
}
