use std::sync::Arc;

use serde_json::{Value, json};

use super::{Client, Reply, TestServer, generate_id, get_id, merge_json};

/// A gym in India with one branch and a signed-in admin. A builder's `overrides` replace fields of
/// its default request.
pub struct TestGym {
    pub server: Arc<TestServer>,
    pub admin: Client,
    pub branch_id: String,
}

impl TestGym {
    pub async fn create() -> Self {
        Self::create_with(json!({})).await
    }

    pub async fn create_with(overrides: Value) -> Self {
        Self::create_on(Arc::new(TestServer::start().await), overrides).await
    }

    /// Creates an unrelated gym on the same server.
    pub async fn create_other_gym(&self) -> Self {
        Self::create_on(self.server.clone(), json!({"name": "Other Gym"})).await
    }

    pub async fn create_on(server: Arc<TestServer>, overrides: Value) -> Self {
        let email = generate_email();
        server.create_owner(&email).await;
        let admin = server.sign_in(&email).await;
        let body = merge_json(Self::build_setup_request(), overrides);
        admin.post("/gym", body).await.expect_ok();
        let me = admin.get("/me").await.expect_ok();
        Self {
            server,
            admin,
            branch_id: get_id(&me["branches"][0]).to_owned(),
        }
    }

    pub fn build_setup_request() -> Value {
        json!({
            "name": "Ironworks Gym", "currency": "INR", "timezone": "Asia/Kolkata",
            "countryCode": "IN", "branchName": "Riverside", "ownerName": "Nadia",
        })
    }

    /// Sets the clock to 10:00 on `date` in Asia/Kolkata.
    pub fn set_date(&self, date: &str) {
        self.server.set_time(&format!("{date}T10:00:00+05:30"));
    }

    pub async fn create_branch(&self, name: &str) -> String {
        let reply = self.admin.post("/branches", json!({"name": name})).await;
        get_id(&reply.expect_ok()).to_owned()
    }

    /// Creates a user of one branch and signs in as them.
    pub async fn create_user(&self, role: &str, branch_id: &str) -> Client {
        let email = generate_email();
        let body = json!({"email": email, "name": "Sam", "role": role, "branchIds": [branch_id]});
        self.admin.post("/users", body).await.expect_ok();
        self.server.sign_in(&email).await
    }

    /// Defaults to one calendar month for 1,000.
    pub async fn create_plan(&self, overrides: Value) -> Value {
        let defaults = json!({"name": "Monthly", "type": "calendar_month", "durationValue": 1, "price": "1000"});
        let reply = self.admin.post("/plans", merge_json(defaults, overrides));
        reply.await.expect_ok()
    }

    pub fn build_member_request(&self, overrides: Value) -> Value {
        let defaults = json!({
            "id": generate_id(), "branchId": self.branch_id, "name": "Meera Nair",
            "phone": "98765 43210",
        });
        merge_json(defaults, overrides)
    }

    pub async fn create_member(&self, overrides: Value) -> Value {
        let body = self.build_member_request(overrides);
        self.admin.post("/members", body).await.expect_ok()
    }

    /// Creates a member with an unpaid membership, from today, of a new plan.
    pub async fn create_member_with_plan(&self, plan_overrides: Value) -> Value {
        let member = self.create_member(json!({})).await;
        let plan = self.create_plan(plan_overrides).await;
        self.sell_plan(&member, &plan, json!({})).await.expect_ok();
        member
    }

    pub async fn get_member(&self, member: &Value) -> Value {
        let path = format!("/members/{}", get_id(member));
        self.admin.get(&path).await.expect_ok()
    }

    pub async fn sell_plan(&self, member: &Value, plan: &Value, overrides: Value) -> Reply {
        let defaults = json!({"id": generate_id(), "memberId": member["id"], "planId": plan["id"]});
        self.admin
            .post("/memberships", merge_json(defaults, overrides))
            .await
    }

    pub fn build_payment_request(&self, member: &Value, amount: &str, overrides: Value) -> Value {
        let defaults = json!({
            "id": generate_id(), "memberId": member["id"], "branchId": self.branch_id,
            "amount": amount, "method": "cash",
        });
        merge_json(defaults, overrides)
    }

    pub async fn record_payment(&self, member: &Value, amount: &str, overrides: Value) -> Reply {
        let body = self.build_payment_request(member, amount, overrides);
        self.admin.post("/payments", body).await
    }

    pub fn build_check_in_request(&self, member: &Value, overrides: Value) -> Value {
        let defaults =
            json!({"id": generate_id(), "memberId": member["id"], "branchId": self.branch_id});
        merge_json(defaults, overrides)
    }

    pub async fn check_in(&self, member: &Value, overrides: Value) -> Reply {
        let body = self.build_check_in_request(member, overrides);
        self.admin.post("/attendance", body).await
    }

    pub async fn check_out(&self, member: &Value, overrides: Value) -> Reply {
        let defaults = json!({"id": generate_id(), "memberId": member["id"]});
        let body = merge_json(defaults, overrides);
        self.admin.post("/attendance/check-outs", body).await
    }
}

pub fn generate_email() -> String {
    format!("{}@example.com", generate_id())
}
