//! Simulates the demo gym's members day by day: joining, renewing, paying and visiting.

use frontrack_server::domain::access::AccessScope;
use frontrack_server::domain::ids::{BranchId, MemberId};
use frontrack_server::domain::money::Money;
use frontrack_server::domain::time::add_days;
use frontrack_server::services::{attendance, members, memberships, payments};
use futures_util::{StreamExt, TryStreamExt, stream};
use jiff::civil::Date;
use jiff::{SignedDuration, Timestamp};
use rand::prelude::*;
use serde_json::json;
use uuid::Uuid;

use super::gym::{DemoGym, HISTORY_DAYS, parse_request};
use super::people::{build_name, build_phone};

const MEMBER_COUNT: usize = 400;
/// These members join in the first month; the others join evenly afterwards.
const FOUNDING_MEMBER_COUNT: usize = 200;
const CONCURRENCY: usize = 8;
/// Local hours with the relative frequency of check-ins.
const HOURS: [(i64, u32); 16] = [
    (6, 6),
    (7, 10),
    (8, 9),
    (9, 6),
    (10, 4),
    (11, 3),
    (12, 6),
    (13, 4),
    (14, 2),
    (15, 3),
    (16, 5),
    (17, 10),
    (18, 12),
    (19, 9),
    (20, 4),
    (21, 2),
];
const METHODS: [(&str, u32); 4] = [("card", 50), ("cash", 28), ("online", 15), ("bank", 7)];

struct DemoMember<'a> {
    demo: &'a DemoGym,
    index: usize,
    id: MemberId,
    rng: StdRng,
    desk: &'a AccessScope,
    branch_id: BranchId,
    joined_on: Date,
    /// The chance of a visit on any day.
    attendance_rate: f64,
    /// When the member next buys a plan; `None` once they have left.
    renews_on: Option<Date>,
    end_date: Date,
    sessions_left: Option<i32>,
    balance: Money,
}

pub async fn simulate_history(demo: &DemoGym) -> anyhow::Result<()> {
    let mut members: Vec<_> = (0..MEMBER_COUNT)
        .map(|index| DemoMember::new(demo, index))
        .collect();
    for day_index in 0..=HISTORY_DAYS {
        let date = add_days(demo.today(), day_index - HISTORY_DAYS);
        stream::iter(&mut members)
            .map(Ok)
            .try_for_each_concurrent(CONCURRENCY, |member| member.simulate_day(date))
            .await?;
        if day_index % 20 == 0 || day_index == HISTORY_DAYS {
            let percent = day_index * 100 / HISTORY_DAYS;
            println!("Seeding the demo gym: {percent}%");
        }
    }
    Ok(())
}

impl<'a> DemoMember<'a> {
    fn new(demo: &'a DemoGym, index: usize) -> Self {
        let mut rng = StdRng::seed_from_u64(index as u64);
        let branch_index = usize::from(index % 3 == 2);
        let join_day = if index < FOUNDING_MEMBER_COUNT {
            rng.random_range(0..30)
        } else {
            rng.random_range(30..=HISTORY_DAYS)
        };
        let joined_on = add_days(demo.today(), join_day - HISTORY_DAYS);
        Self {
            demo,
            index,
            id: MemberId::generate(),
            desk: &demo.desks[branch_index],
            branch_id: demo.branch_ids[branch_index],
            joined_on,
            attendance_rate: rng.random_range(0.02..0.4),
            renews_on: Some(joined_on),
            end_date: joined_on,
            sessions_left: None,
            balance: Money::ZERO,
            rng,
        }
    }

    async fn simulate_day(&mut self, date: Date) -> anyhow::Result<()> {
        if date < self.joined_on {
            return Ok(());
        }
        let time = self.choose_time(date)?;
        if time > self.demo.now {
            return Ok(());
        }
        if date == self.joined_on {
            self.join(time).await?;
        }
        if self.renews_on.is_some_and(|renews_on| renews_on <= date) {
            self.buy_plan(time).await?;
        } else if self.balance.is_positive() && self.rng.random_bool(0.04) {
            self.pay_balance(time).await?;
        }
        let has_plan = date <= self.end_date && self.sessions_left != Some(0);
        let attendance_rate =
            self.attendance_rate * if date == self.demo.today() { 2.0 } else { 1.0 };
        if has_plan && self.rng.random_bool(attendance_rate) {
            self.visit(date, time).await?;
        }
        Ok(())
    }

    /// Some of today's members arrived in the last hour, so that the gym is lively at any time.
    fn choose_time(&mut self, date: Date) -> anyhow::Result<Timestamp> {
        let minute = self.rng.random_range(0..60);
        if date == self.demo.today() && self.rng.random_bool(0.12) {
            let recent_time = self.demo.now - SignedDuration::from_mins(minute);
            return Ok(recent_time.max(self.demo.to_timestamp(date, 0)?));
        }
        let (hour, _) = HOURS.choose_weighted(&mut self.rng, |(_, weight)| *weight)?;
        self.demo.to_timestamp(date, hour * 60 + minute)
    }

    fn choose_method(&mut self) -> anyhow::Result<&'static str> {
        Ok(METHODS
            .choose_weighted(&mut self.rng, |(_, weight)| *weight)?
            .0)
    }

    async fn join(&mut self, time: Timestamp) -> anyhow::Result<()> {
        let age_days = self.rng.random_range(18 * 365..62 * 365);
        let request = parse_request(json!({
            "id": self.id, "branchId": self.branch_id,
            "name": build_name(self.index), "phone": build_phone(self.index),
            "email": (!self.index.is_multiple_of(4)).then(|| format!("member{}@example.com", self.index)),
            "birthDate": add_days(self.joined_on, -age_days),
            "biometricId": (self.index + 100).to_string(),
        }))?;
        members::create_member(&self.demo.build_state_at(time), self.desk, &request).await?;
        Ok(())
    }

    async fn buy_plan(&mut self, time: Timestamp) -> anyhow::Result<()> {
        let plans = &self.demo.plans;
        let (plan, _) = plans.choose_weighted(&mut self.rng, |(_, weight)| *weight)?;
        let discount = Money::from_cents(if self.rng.random_bool(0.08) { 1000 } else { 0 });
        let paid_halves = match self.rng.random_range(0..100) {
            0..5 => 0,
            5..16 => 1,
            _ => 2,
        };
        let amount = (plan.price - discount).prorate(paid_halves, 2);
        let request = parse_request(json!({
            "id": Uuid::now_v7(), "memberId": self.id, "planId": plan.id, "discount": discount,
            "payment": {"id": Uuid::now_v7(), "amount": amount, "method": self.choose_method()?},
        }))?;
        let state = self.demo.build_state_at(time);
        let sale = memberships::sell_membership(&state, self.desk, &request).await?;

        self.balance += sale.membership.net_price() - amount;
        self.end_date = sale.membership.end_date;
        self.sessions_left = sale.membership.sessions_left;
        self.renews_on = self.choose_renewal_date(self.end_date);
        Ok(())
    }

    fn choose_renewal_date(&mut self, end_date: Date) -> Option<Date> {
        let delay_days = self.rng.random_range(0..4);
        let will_renew = self.rng.random_bool(0.9);
        will_renew.then(|| add_days(end_date, delay_days))
    }

    async fn pay_balance(&mut self, time: Timestamp) -> anyhow::Result<()> {
        let request = parse_request(json!({
            "id": Uuid::now_v7(), "memberId": self.id, "branchId": self.branch_id,
            "amount": self.balance, "method": self.choose_method()?,
        }))?;
        payments::record_payment(&self.demo.build_state_at(time), self.desk, &request).await?;
        self.balance = Money::ZERO;
        Ok(())
    }

    async fn visit(&mut self, date: Date, time: Timestamp) -> anyhow::Result<()> {
        let request = parse_request(
            json!({"id": Uuid::now_v7(), "memberId": self.id, "branchId": self.branch_id}),
        )?;
        attendance::record_check_in(&self.demo.build_state_at(time), self.desk, &request).await?;
        self.sessions_left = self.sessions_left.map(|count| count - 1);
        if self.sessions_left == Some(0) {
            self.renews_on = self.choose_renewal_date(date);
        }

        // Older visits mostly close by themselves, which halves the time that seeding takes.
        let is_recent = date > add_days(self.demo.today(), -21);
        let check_out = time + SignedDuration::from_mins(self.rng.random_range(40..100));
        if check_out < self.demo.now && (is_recent || self.rng.random_bool(0.1)) {
            let request = parse_request(json!({"id": Uuid::now_v7(), "memberId": self.id}))?;
            let state = self.demo.build_state_at(check_out);
            attendance::record_check_out(&state, self.desk, &request).await?;
        }
        Ok(())
    }
}
