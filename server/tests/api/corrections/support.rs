use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use frontrack_server::db::schema::audit_entries;

pub use crate::support::*;

/// A gym with one member, and shortcuts that act on that member as the admin.
pub struct Fixture {
    pub gym: TestGym,
    pub member: Value,
}

impl Fixture {
    pub async fn create() -> Self {
        let gym = TestGym::create().await;
        let member = gym.create_member(json!({})).await;
        Self { gym, member }
    }

    pub async fn create_staff(&self) -> Client {
        self.gym.create_user("staff", &self.gym.branch_id).await
    }

    /// Sells a new plan, by default one calendar month for 1,000, with no payment.
    pub async fn sell_plan(&self, plan_overrides: Value) -> Value {
        self.sell_plan_with(plan_overrides, json!({})).await
    }

    pub async fn sell_plan_with(&self, plan_overrides: Value, sale_overrides: Value) -> Value {
        let plan = self.gym.create_plan(plan_overrides).await;
        let sale = self.gym.sell_plan(&self.member, &plan, sale_overrides);
        sale.await.expect_ok()
    }

    pub async fn record_payment(&self, amount: &str) -> Value {
        let reply = self.gym.record_payment(&self.member, amount, json!({}));
        reply.await.expect_ok()
    }

    pub async fn record_payment_as(
        &self,
        client: &Client,
        amount: &str,
        overrides: Value,
    ) -> Value {
        let body = self
            .gym
            .build_payment_request(&self.member, amount, overrides);
        client.post("/payments", body).await.expect_ok()
    }

    pub async fn check_in(&self) -> Reply {
        self.gym.check_in(&self.member, json!({})).await
    }

    pub async fn post_membership(&self, membership: &Value, action: &str, body: Value) -> Reply {
        let path = build_membership_path(membership, action);
        self.gym.admin.post(&path, body).await
    }

    pub async fn post_payment(&self, payment: &Value, action: &str, body: Value) -> Reply {
        let path = build_payment_path(payment, action);
        self.gym.admin.post(&path, body).await
    }

    pub async fn freeze_membership(
        &self,
        membership: &Value,
        start_date: &str,
        day_count: i32,
    ) -> Reply {
        let body = build_freeze_request(start_date, day_count);
        self.post_membership(membership, "freezes", body).await
    }

    /// Ends the membership's earliest freeze.
    pub async fn unfreeze_membership(&self, membership: &Value) -> Reply {
        let freeze_id = self.get_membership(membership).await["freezes"][0]["id"].clone();
        let body = json!({"id": generate_id(), "freezeId": freeze_id});
        self.post_membership(membership, "unfreeze", body).await
    }

    pub async fn cancel_membership(&self, membership: &Value, overrides: Value) -> Reply {
        let body = merge_json(json!({"reason": "Moved away"}), overrides);
        self.post_membership(membership, "cancellation", body).await
    }

    pub async fn refund_payment(&self, payment: &Value, amount: &str) -> Reply {
        let body = build_refund_request(amount);
        self.post_payment(payment, "refunds", body).await
    }

    pub fn build_adjustment_request(&self, kind: &str, amount: &str) -> Value {
        json!({
            "id": generate_id(), "memberId": self.member["id"], "kind": kind, "amount": amount,
            "reason": "Agreed at the desk",
        })
    }

    pub async fn add_adjustment(&self, kind: &str, amount: &str) -> Reply {
        let body = self.build_adjustment_request(kind, amount);
        self.gym.admin.post("/adjustments", body).await
    }

    /// Returns the membership as the plan history shows it now.
    pub async fn get_membership(&self, membership: &Value) -> Value {
        let path = format!("/members/{}/memberships", get_id(&self.member));
        let mut history = self.gym.admin.list(&path).await.into_iter();
        history.find(|item| item["id"] == membership["id"]).unwrap()
    }

    pub async fn get_dates(&self, membership: &Value) -> Value {
        let current = self.get_membership(membership).await;
        json!([current["startDate"], current["endDate"]])
    }

    pub async fn get_member_field(&self, field: &str) -> Value {
        self.gym.get_member(&self.member).await[field].clone()
    }

    pub async fn get_balance(&self) -> Value {
        self.get_member_field("balance").await
    }

    pub async fn get_payment(&self, payment: &Value, view: &str) -> Value {
        let path = build_payment_path(payment, view);
        self.gym.admin.get(&path).await.expect_ok()
    }

    pub async fn get_revenue_by_day(&self) -> Vec<Value> {
        let dashboard = self.gym.admin.get("/dashboard").await.expect_ok();
        dashboard["revenueByDay"].as_array().unwrap().clone()
    }

    pub async fn count_audit_entries(&self, action: &str) -> i64 {
        let mut connection = self.gym.server.state.get_connection().await.unwrap();
        let entries = audit_entries::table.filter(audit_entries::action.eq(action));
        entries.count().get_result(&mut connection).await.unwrap()
    }
}

pub fn build_membership_path(membership: &Value, action: &str) -> String {
    format!("/memberships/{}/{action}", get_id(membership))
}

pub fn build_payment_path(payment: &Value, action: &str) -> String {
    format!("/payments/{}/{action}", get_id(payment))
}

pub fn build_freeze_request(start_date: &str, day_count: i32) -> Value {
    json!({"id": generate_id(), "startDate": start_date, "dayCount": day_count})
}

pub fn build_refund_request(amount: &str) -> Value {
    json!({"id": generate_id(), "amount": amount, "reason": "Charged twice"})
}

pub fn count_successes(replies: &[Reply]) -> usize {
    replies.iter().filter(|reply| reply.status == 200).count()
}

/// Sells 1 January to 30 June 2027.
pub async fn sell_half_year(fixture: &Fixture) -> Value {
    let sale = json!({"startDate": "2027-01-01"});
    fixture
        .sell_plan_with(json!({"durationValue": 6}), sale)
        .await
}
