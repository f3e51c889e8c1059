//! Runs seeded random operations against the server and against `ledger_model`.

use jiff::ToSpan;
use rand::prelude::*;

use super::ledger_model::{ModelMember, ModelMembership, ModelPayment};
use super::support::*;

const SEEDS: std::ops::Range<u64> = 0..4;
const STEP_COUNT: usize = 120;
const MEMBER_COUNT: usize = 2;
/// Days and price in cents.
const PLANS: [(i64, i64); 3] = [(3, 6999), (7, 17999), (30, 100_000)];

#[tokio::test(flavor = "multi_thread")]
async fn balance_dues_and_receipts_match_the_model() {
    join_all(SEEDS.map(run_simulation)).await;
}

async fn run_simulation(seed: u64) {
    let mut simulation = Simulation::start(seed).await;
    for step in 0..STEP_COUNT {
        let index = simulation.rng.random_range(0..MEMBER_COUNT);
        match simulation.rng.random_range(0..17) {
            0..3 => simulation.sell_plan(index).await,
            3..5 => simulation.record_payment(index).await,
            5..7 => simulation.refund_payment(index).await,
            7 => simulation.freeze_membership(index).await,
            8 => simulation.unfreeze_membership(index).await,
            9..11 => simulation.cancel_membership(index).await,
            11..13 => simulation.check_in(index).await,
            13..15 => simulation.retry_request().await,
            _ => simulation.pass_days(),
        }
        simulation
            .assert_matches_model(&format!("seed {seed}, step {step}"))
            .await;
    }
}

fn format_cents(cents: i64) -> String {
    let sign = if cents < 0 { "-" } else { "" };
    format!("{sign}{}.{:02}", cents.abs() / 100, cents.abs() % 100)
}

fn format_day(day: i64) -> String {
    (jiff::civil::date(2027, 1, 10) + day.days()).to_string()
}

struct Simulation {
    gym: TestGym,
    rng: StdRng,
    today: i64,
    plans: Vec<Value>,
    members: Vec<ModelMember>,
    payment_ids: Vec<String>,
    /// The path and body of every accepted request.
    requests: Vec<(String, Value)>,
}

impl Simulation {
    async fn start(seed: u64) -> Self {
        let gym = TestGym::create().await;
        let (mut plans, mut members) = (Vec::new(), Vec::new());
        for (day_count, cents) in PLANS {
            let plan =
                json!({"type": "days", "durationValue": day_count, "price": format_cents(cents)});
            plans.push(gym.create_plan(plan).await);
        }
        for _ in 0..MEMBER_COUNT {
            let id = get_id(&gym.create_member(json!({})).await).to_owned();
            members.push(ModelMember {
                id,
                ..ModelMember::default()
            });
        }
        Self {
            gym,
            rng: StdRng::seed_from_u64(seed),
            today: 0,
            plans,
            members,
            payment_ids: Vec::new(),
            requests: Vec::new(),
        }
    }

    async fn send_request(&mut self, path: String, body: Value, is_allowed: bool) {
        let reply = self.gym.admin.post(&path, body.clone()).await;
        let expected_status = if is_allowed { 200 } else { 409 };
        assert_eq!(
            reply.status, expected_status,
            "{path} {body}: {}",
            reply.body
        );
        if is_allowed {
            self.requests.push((path, body));
        }
    }

    async fn sell_plan(&mut self, index: usize) {
        let plan_index = self.rng.random_range(0..PLANS.len());
        let (day_count, price) = PLANS[plan_index];
        let (id, discount) = (generate_id(), self.rng.random_range(0..=price / 2));
        let member = &mut self.members[index];
        let body = json!({
            "id": id, "memberId": member.id, "planId": self.plans[plan_index]["id"],
            "discount": format_cents(discount),
        });
        member.memberships.push(ModelMembership {
            id,
            net_cents: price - discount,
            day_count,
            start_day: self.today,
            ..ModelMembership::default()
        });
        self.send_request("/memberships".to_owned(), body, true)
            .await;
    }

    async fn record_payment(&mut self, index: usize) {
        let (id, kept_cents) = (generate_id(), self.rng.random_range(1..30_000));
        let payer = json!({"id": self.members[index].id});
        let body =
            self.gym
                .build_payment_request(&payer, &format_cents(kept_cents), json!({"id": id}));
        self.payment_ids.push(id.clone());
        self.members[index]
            .payments
            .push(ModelPayment { id, kept_cents });
        self.send_request("/payments".to_owned(), body, true).await;
    }

    async fn refund_payment(&mut self, index: usize) {
        let Some(payment) = self.members[index].payments.choose_mut(&mut self.rng) else {
            return;
        };
        let kept_cents = payment.kept_cents;
        let cents =
            [kept_cents / 3, kept_cents, kept_cents + 1][self.rng.random_range(0..3)].max(1);
        let is_allowed = cents <= kept_cents;
        if is_allowed {
            payment.kept_cents -= cents;
        }
        let path = format!("/payments/{}/refunds", payment.id);
        self.send_request(path, build_refund_request(&format_cents(cents)), is_allowed)
            .await;
    }

    async fn freeze_membership(&mut self, index: usize) {
        let Some(current) = self.members[index].find_current() else {
            return;
        };
        let day_count = self.rng.random_range(1..15);
        let body = build_freeze_request(&format_day(self.today), day_count);
        let is_allowed = current.frozen_days_left == 0;
        if is_allowed {
            current.frozen_days_left = day_count.into();
            current.freeze_id = get_id(&body).to_owned();
        }
        let path = format!("/memberships/{}/freezes", current.id);
        self.send_request(path, body, is_allowed).await;
    }

    async fn unfreeze_membership(&mut self, index: usize) {
        let current = self.members[index].find_current();
        let Some(current) = current.filter(|current| current.frozen_days_left > 0) else {
            return;
        };
        current.frozen_days_left = 0;
        let path = format!("/memberships/{}/unfreeze", current.id);
        let body = json!({"id": generate_id(), "freezeId": current.freeze_id});
        self.send_request(path, body, true).await;
    }

    async fn cancel_membership(&mut self, index: usize) {
        let Some(membership) = self.members[index].memberships.choose_mut(&mut self.rng) else {
            return;
        };
        let is_allowed = !membership.is_cancelled;
        membership.cancel();
        let path = format!("/memberships/{}/cancellation", membership.id);
        self.send_request(path, json!({"reason": generate_id()}), is_allowed)
            .await;
    }

    async fn check_in(&mut self, index: usize) {
        let member = &mut self.members[index];
        if member.last_attendance_day == Some(self.today) {
            return;
        }
        let body = self
            .gym
            .build_check_in_request(&json!({"id": member.id}), json!({}));
        let usable = member
            .find_current()
            .filter(|current| current.frozen_days_left == 0);
        let is_allowed = usable.is_some();
        if let Some(current) = usable {
            current.has_attendance = true;
            member.last_attendance_day = Some(self.today);
        }
        self.send_request("/attendance".to_owned(), body, is_allowed)
            .await;
    }

    async fn retry_request(&mut self) {
        if let Some((path, body)) = self.requests.choose(&mut self.rng).cloned() {
            self.send_request(path, body, true).await;
        }
    }

    fn pass_days(&mut self) {
        for _ in 0..self.rng.random_range(1..8) {
            self.members.iter_mut().for_each(ModelMember::pass_day);
            self.today += 1;
        }
        self.gym.set_date(&format_day(self.today));
    }

    async fn assert_matches_model(&mut self, context: &str) {
        let dues = self.gym.admin.list("/dues").await;
        for member in &mut self.members {
            let last_day = member.assign_start_days(self.today);
            let actual = self.gym.get_member(&json!({"id": member.id})).await;
            assert_eq!(
                actual["balance"],
                format_cents(member.calculate_balance()),
                "{context}"
            );
            if let Some(last_day) = last_day {
                assert_eq!(actual["endDate"], format_day(last_day), "{context}");
            }
            let due = dues.iter().find(|due| due["memberId"] == member.id);
            let days_overdue = due.map(|due| due["daysOverdue"].as_i64().unwrap());
            assert_eq!(
                days_overdue,
                member.calculate_days_overdue(self.today),
                "{context}"
            );
        }

        let mut payments = self.gym.admin.list("/payments?limit=200").await;
        payments.sort_by_key(|payment| payment["receiptNo"].to_string());
        let numbers = (1..=self.payment_ids.len()).map(|number| format!("IRON-{number:06}"));
        assert_eq!(pluck_field(&payments, "id"), self.payment_ids, "{context}");
        assert_eq!(
            pluck_field(&payments, "receiptNo"),
            numbers.collect::<Vec<_>>(),
            "{context}"
        );
    }
}
