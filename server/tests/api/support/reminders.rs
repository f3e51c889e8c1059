use frontrack_server::domain::mail_messages::Mail;
use frontrack_server::services::mail_outbox::send_due_mail;
use frontrack_test_support::mailer::find_sign_in_code;
use jiff::SignedDuration;
use serde_json::{Value, json};

use super::gym::generate_email;
use super::{Client, Reply, TestGym, TestServer, generate_id, merge_json};

impl TestServer {
    /// Moves the clock on by `minutes`, then does one pass of the mail worker.
    pub async fn send_mail_after(&self, minutes: i64) {
        self.clock.advance(SignedDuration::from_mins(minutes));
        send_due_mail(&self.state).await.unwrap();
    }

    pub fn list_push_titles(&self) -> Vec<String> {
        let pushes = self.push_gateway.list_pushes();
        pushes.into_iter().map(|push| push.title).collect()
    }

    /// Returns the mail sent to the `email` of `record`, without sign-in codes, newest first.
    pub fn list_mail_of(&self, record: &Value) -> Vec<Mail> {
        let mut mail = self.mailer.list_mail(record["email"].as_str());
        mail.retain(|mail| find_sign_in_code(&mail.subject).is_none());
        mail
    }
}

impl TestGym {
    /// Creates a member with an e-mail address and a paid plan of `day_count` days from today.
    pub async fn create_paid_member(&self, day_count: i32) -> Value {
        let member = self.create_member(json!({"email": generate_email()})).await;
        self.sell_paid_days(&member, day_count).await;
        member
    }

    pub async fn sell_paid_days(&self, member: &Value, day_count: i32) {
        let plan = json!({"type": "days", "durationValue": day_count});
        let plan = self.create_plan(plan).await;
        let payment = json!({"id": generate_id(), "amount": "1000", "method": "cash"});
        let sale = self.sell_plan(member, &plan, json!({"payment": payment}));
        sale.await.expect_ok();
    }

    /// Creates a member with an e-mail address who owes 1,000 from today for a 12-month plan.
    pub async fn create_debtor(&self, overrides: Value) -> Value {
        let body = merge_json(json!({"email": generate_email()}), overrides);
        let member = self.create_member(body).await;
        let plan = self.create_plan(json!({"durationValue": 12})).await;
        self.sell_plan(&member, &plan, json!({})).await.expect_ok();
        member
    }

    pub async fn sign_in_as(&self, member: &Value) -> Client {
        self.server.sign_in(member["email"].as_str().unwrap()).await
    }

    pub async fn send_reminder(&self, member: &Value, kind: &str) -> Reply {
        let body = json!({"memberId": member["id"], "kind": kind});
        self.admin.post("/reminders", body).await
    }

    /// Runs the jobs on each of the January `days`, and returns the day of each new push.
    pub async fn collect_push_days(&self, days: impl IntoIterator<Item = u32>) -> Vec<u32> {
        let mut push_days = Vec::new();
        for day in days {
            let earlier_count = self.server.list_push_titles().len();
            self.set_date(&format!("2027-01-{day:02}"));
            self.server.run_jobs().await;
            let new_count = self.server.list_push_titles().len() - earlier_count;
            push_days.extend(std::iter::repeat_n(day, new_count));
        }
        push_days
    }

    /// Returns the channel that Dues shows for its first member.
    pub async fn get_due_channel(&self) -> Value {
        self.admin.list("/dues").await[0]["lastReminder"]["channel"].clone()
    }
}
