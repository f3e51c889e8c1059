//! How much of a cancelled membership is credited back.

use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::DayRange;
use crate::domain::memberships::{Freeze, Membership};
use crate::domain::money::Money;
use crate::error::{AppError, AppResult, ErrorCode};

#[derive(Debug, Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Credit {
    /// `maxAmount` without attendance. Otherwise `unusedCount / totalCount` of the price minus the
    /// discount, less `writtenOffAmount`, and at least 0.
    pub default_amount: Money,
    /// The price minus the discount and `writtenOffAmount`.
    pub max_amount: Money,
    /// The part of the charge that was written off. It was never paid, so it is not credited.
    pub written_off_amount: Money,
    pub has_attendance: bool,
    /// Days from today on, frozen days excepted, or sessions left.
    pub unused_count: i32,
    pub total_count: i32,
}

impl Credit {
    /// Returns `requested` or the default. Only an admin may exceed the default.
    pub fn resolve_amount(&self, requested: Option<Money>, is_admin: bool) -> AppResult<Money> {
        let amount = requested.unwrap_or(self.default_amount);
        if amount > self.max_amount {
            let message = format!("must be at most {}, got {amount}", self.max_amount);
            return Err(AppError::invalid_field("creditAmount", message));
        }
        if amount > self.default_amount && !is_admin {
            let default_amount = self.default_amount;
            let message = format!("creditAmount above {default_amount} needs role admin");
            return Err(AppError::refused(ErrorCode::Forbidden, message));
        }
        Ok(amount)
    }
}

pub fn calculate_credit(
    membership: &Membership,
    freezes: &[Freeze],
    has_attendance: bool,
    written_off_amount: Money,
    today: Date,
) -> Credit {
    let count_days_from = |first_date: Date| {
        let days = DayRange::new(first_date, membership.end_date);
        let frozen_count: i32 = freezes
            .iter()
            .filter(|freeze| freeze.membership_id == membership.id)
            .map(|freeze| days.intersect(freeze.into()).count_days())
            .sum();
        days.count_days() - frozen_count
    };
    let (unused_count, total_count) = match membership.sessions_left {
        Some(_) if membership.end_date < today => (0, membership.duration_value),
        Some(sessions_left) => (sessions_left, membership.duration_value),
        None => (
            count_days_from(membership.start_date.max(today)),
            count_days_from(membership.start_date),
        ),
    };
    let net_price = membership.net_price();
    let max_amount = (net_price - written_off_amount).max(Money::ZERO);
    let prorated_amount = net_price.prorate(unused_count, total_count.max(1)) - written_off_amount;
    Credit {
        default_amount: if has_attendance {
            prorated_amount.clamp(Money::ZERO, max_amount)
        } else {
            max_amount
        },
        max_amount,
        written_off_amount,
        has_attendance,
        unused_count,
        total_count,
    }
}
