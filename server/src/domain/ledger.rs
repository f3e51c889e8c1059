//! What a member was charged and has paid.

use diesel::Queryable;
use jiff::civil::Date;

use super::ids::{MemberId, MembershipId};
use super::macros::define_text_enum;
use super::memberships::MembershipHistory;
use super::money::Money;

define_text_enum!(AdjustmentKind {
    CancellationCredit,
    OpeningBalance,
    JoiningFee,
    WriteOff,
    Other
});

#[derive(Debug, Clone, Queryable)]
pub struct LedgerAdjustment {
    pub member_id: MemberId,
    /// Set when the adjustment changes the charge of one membership.
    pub membership_id: Option<MembershipId>,
    pub amount: Money,
    pub local_date: Date,
}

#[derive(Debug, Clone, Default)]
pub struct Ledger {
    pub history: MembershipHistory,
    pub adjustments: Vec<LedgerAdjustment>,
    /// Payments received minus refunds.
    pub net_paid: Money,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Charge {
    pub due_date: Date,
    pub amount: Money,
    pub membership_id: Option<MembershipId>,
}

impl Ledger {
    /// Positive when the member owes money, negative when they are in credit.
    pub fn calculate_balance(&self) -> Money {
        let memberships = self.history.memberships.iter();
        let sold: Money = memberships.map(|membership| membership.net_price()).sum();
        let adjusted: Money = self.adjustments.iter().map(|entry| entry.amount).sum();
        sold + adjusted - self.net_paid
    }

    /// Returns what remains of each charge, oldest first. Payments and credits clear the oldest
    /// charge first, so the balance consists of the newest charges.
    pub fn list_uncleared_charges(&self) -> Vec<Charge> {
        let mut remaining = self.calculate_balance();
        let mut uncleared = Vec::new();
        for charge in self.list_charges().into_iter().rev() {
            let amount = charge.amount.min(remaining);
            if amount.is_positive() {
                remaining -= amount;
                uncleared.push(Charge { amount, ..charge });
            }
        }
        uncleared.reverse();
        uncleared
    }

    pub fn find_oldest_uncleared_membership(&self) -> Option<MembershipId> {
        let charges = self.list_uncleared_charges();
        charges.iter().find_map(|charge| charge.membership_id)
    }

    fn list_charges(&self) -> Vec<Charge> {
        let sales = self.history.memberships.iter().map(|membership| Charge {
            due_date: membership.start_date,
            amount: membership.net_price() + self.sum_adjustments_of(membership.id),
            membership_id: Some(membership.id),
        });
        let fees = self
            .adjustments
            .iter()
            .filter(|entry| entry.membership_id.is_none() && entry.amount.is_positive())
            .map(|entry| Charge {
                due_date: entry.local_date,
                amount: entry.amount,
                membership_id: None,
            });
        let mut charges: Vec<Charge> = fees.chain(sales).collect();
        charges.sort_by_key(|charge| charge.due_date);
        charges
    }

    fn sum_adjustments_of(&self, membership_id: MembershipId) -> Money {
        self.adjustments
            .iter()
            .filter(|entry| entry.membership_id == Some(membership_id))
            .map(|entry| entry.amount)
            .sum()
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::test_support::*;

    /// Two memberships of 1,000: January and February.
    fn build_ledger(net_paid: &str) -> Ledger {
        Ledger {
            history: build_history([
                build_membership("2027-01-01", "2027-01-31"),
                build_membership("2027-02-01", "2027-02-28"),
            ]),
            adjustments: Vec::new(),
            net_paid: parse_money(net_paid),
        }
    }

    fn list_uncleared(ledger: &Ledger) -> Vec<(Date, Money)> {
        let charges = ledger.list_uncleared_charges().into_iter();
        charges
            .map(|charge| (charge.due_date, charge.amount))
            .collect()
    }

    #[test]
    fn payments_clear_the_oldest_charge_first() {
        let uncleared = list_uncleared(&build_ledger("1400"));
        assert_eq!(uncleared, [(parse_date("2027-02-01"), parse_money("600"))]);
    }

    #[test]
    fn overpayment_is_a_negative_balance() {
        assert_eq!(
            build_ledger("2100").calculate_balance(),
            parse_money("-100")
        );
    }

    #[test]
    fn cancellation_credit_clears_its_own_membership() {
        let mut ledger = build_ledger("0");
        let february = &ledger.history.memberships[1];
        ledger.adjustments.push(LedgerAdjustment {
            member_id: february.member_id,
            membership_id: Some(february.id),
            amount: parse_money("-1000"),
            local_date: parse_date("2027-01-20"),
        });
        assert_eq!(
            list_uncleared(&ledger),
            [(parse_date("2027-01-01"), parse_money("1000"))]
        );
    }
}
