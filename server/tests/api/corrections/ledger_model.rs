//! An independent model of one member's books. It counts integer cents and steps through days one
//! at a time, where the server computes with decimals and date ranges.

#[derive(Default)]
pub struct ModelMembership {
    pub id: String,
    pub net_cents: i64,
    pub credit_cents: i64,
    pub day_count: i64,
    pub used_day_count: i64,
    pub frozen_days_left: i64,
    pub freeze_id: String,
    pub start_day: i64,
    pub has_attendance: bool,
    pub is_cancelled: bool,
}

impl ModelMembership {
    pub fn count_days_left(&self) -> i64 {
        if self.is_cancelled {
            return 0;
        }
        self.day_count - self.used_day_count + self.frozen_days_left
    }

    pub fn cancel(&mut self) {
        let unused_count = self.day_count - self.used_day_count;
        self.credit_cents = if self.has_attendance {
            (2 * self.net_cents * unused_count + self.day_count) / (2 * self.day_count)
        } else {
            self.net_cents
        };
        self.is_cancelled = true;
    }
}

pub struct ModelPayment {
    pub id: String,
    /// The amount minus its refunds.
    pub kept_cents: i64,
}

#[derive(Default)]
pub struct ModelMember {
    pub id: String,
    pub memberships: Vec<ModelMembership>,
    pub payments: Vec<ModelPayment>,
    pub last_attendance_day: Option<i64>,
}

impl ModelMember {
    pub fn find_current(&mut self) -> Option<&mut ModelMembership> {
        let mut memberships = self.memberships.iter_mut();
        memberships.find(|membership| membership.count_days_left() > 0)
    }

    pub fn pass_day(&mut self) {
        match self.find_current() {
            Some(current) if current.frozen_days_left > 0 => current.frozen_days_left -= 1,
            Some(current) => current.used_day_count += 1,
            None => {}
        }
    }

    /// Gives each membership that has not begun the day after the one before it. Returns the
    /// last covered day, if that is `today` or later.
    pub fn assign_start_days(&mut self, today: i64) -> Option<i64> {
        let mut next_day = today;
        for membership in &mut self.memberships {
            if !membership.is_cancelled && membership.start_day >= today {
                membership.start_day = next_day;
            }
            next_day += membership.count_days_left();
        }
        (next_day > today).then_some(next_day - 1)
    }

    pub fn calculate_balance(&self) -> i64 {
        let charges = self.list_charges().into_iter();
        charges.map(|(_, cents)| cents).sum::<i64>() - self.sum_payments()
    }

    /// Returns `None` when nothing is due.
    pub fn calculate_days_overdue(&self, today: i64) -> Option<i64> {
        let mut available_cents = self.sum_payments();
        self.list_charges().into_iter().find_map(|(day, cents)| {
            available_cents -= cents;
            (available_cents < 0).then_some((today - day).max(0))
        })
    }

    fn sum_payments(&self) -> i64 {
        self.payments.iter().map(|payment| payment.kept_cents).sum()
    }

    /// Returns the due day and the cents of each charge, oldest first.
    fn list_charges(&self) -> Vec<(i64, i64)> {
        let memberships = self.memberships.iter();
        let mut charges: Vec<_> = memberships
            .map(|sold| (sold.start_day, sold.net_cents - sold.credit_cents))
            .collect();
        charges.sort_unstable();
        charges
    }
}
