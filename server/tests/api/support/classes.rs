use super::gym::generate_email;
use super::*;

/// The day after the clock's initial date.
pub const MONDAY: &str = "2027-01-11";
pub const TUESDAY: &str = "2027-01-12";
pub const WEDNESDAY: &str = "2027-01-13";

impl TestGym {
    /// Sets the clock to `time` (`HH:MM`) on `date` in Asia/Kolkata.
    pub fn set_local_time(&self, date: &str, time: &str) {
        self.server.set_time(&format!("{date}T{time}:00+05:30"));
    }

    /// Creates a trainer of the first branch. Returns their user and a client signed in as them.
    pub async fn create_trainer(&self, name: &str) -> (Value, Client) {
        let email = generate_email();
        let overrides = json!({"name": name, "role": "trainer"});
        let user = self.invite_user(&email, overrides).await.expect_ok();
        (user, self.server.sign_in(&email).await)
    }

    /// Defaults to every day at 18:00 for an hour, with 10 seats, taught by the admin.
    pub async fn post_batch(&self, overrides: Value) -> Reply {
        let me = self.admin.get("/me").await.expect_ok();
        let defaults = json!({
            "branchId": self.branch_id, "name": "Spin", "trainerId": me["id"],
            "weekdays": [1, 2, 3, 4, 5, 6, 7], "startTime": "18:00", "durationMin": 60,
            "capacity": 10,
        });
        let body = merge_json(defaults, overrides);
        self.admin.post("/batches", body).await
    }

    pub async fn create_batch(&self, overrides: Value) -> Value {
        self.post_batch(overrides).await.expect_ok()
    }

    pub async fn update_batch(&self, batch: &Value, changes: Value) -> Reply {
        let path = format!("/batches/{}", get_id(batch));
        let body = merge_json(batch.clone(), changes);
        self.admin.put(&path, body).await
    }

    pub async fn list_batch_slots(&self, batch: &Value) -> Vec<Value> {
        let path = "/slots?from=2027-01-01&to=2027-12-31";
        let mut slots = self.admin.list_all_pages(path).await;
        slots.retain(|slot| slot["batchId"] == batch["id"]);
        slots
    }

    pub async fn find_slot(&self, batch: &Value, date: &str) -> Value {
        let mut slots = self.list_batch_slots(batch).await.into_iter();
        slots.find(|slot| slot["localDate"] == date).unwrap()
    }

    /// Creates a batch and returns its slot on `MONDAY`.
    pub async fn create_slot(&self, batch_overrides: Value) -> Value {
        let batch = self.create_batch(batch_overrides).await;
        self.find_slot(&batch, MONDAY).await
    }

    pub async fn get_slot(&self, slot: &Value) -> Value {
        let path = format!("/slots/{}", get_id(slot));
        self.admin.get(&path).await.expect_ok()
    }

    pub async fn update_slot(&self, slot: &Value, changes: Value) -> Reply {
        let path = format!("/slots/{}", get_id(slot));
        self.admin.patch(&path, changes).await
    }

    pub async fn cancel_slot(&self, slot: &Value) -> Reply {
        let path = format!("/slots/{}/cancellation", get_id(slot));
        let body = json!({"reason": "Trainer is ill"});
        self.admin.post(&path, body).await
    }

    /// Creates a member who can sign in and holds a new plan, by default until 9 February.
    pub async fn create_bookable_member(&self, plan_overrides: Value) -> Value {
        let plan = self.create_plan(plan_overrides).await;
        self.create_plan_holder(&plan).await
    }

    pub async fn create_plan_holder(&self, plan: &Value) -> Value {
        let member = self.create_member(json!({"email": generate_email()})).await;
        self.sell_plan(&member, plan, json!({})).await.expect_ok();
        member
    }

    pub async fn create_sessions_member(&self, session_count: i32) -> Value {
        let plan = json!({"type": "sessions", "durationValue": session_count});
        self.create_bookable_member(plan).await
    }

    pub async fn book_slot(&self, slot: &Value, member: &Value) -> Reply {
        let body = build_booking_request(slot, member);
        self.admin.post("/bookings", body).await
    }

    pub async fn join_waitlist(&self, slot: &Value, member: &Value) -> Reply {
        let body = build_booking_request(slot, member);
        self.admin.post("/waitlist-entries", body).await
    }

    /// Books `slot` for a new member. Returns the member and the booking.
    pub async fn add_booked_member(&self, slot: &Value) -> (Value, Value) {
        let member = self.create_bookable_member(json!({})).await;
        let booking = self.book_slot(slot, &member).await.expect_ok();
        (member, booking)
    }

    /// Puts a new member on the waitlist of `slot`. Returns the member and the entry.
    pub async fn add_waiting_member(&self, slot: &Value) -> (Value, Value) {
        let member = self.create_bookable_member(json!({})).await;
        let entry = self.join_waitlist(slot, &member).await.expect_ok();
        (member, entry)
    }

    pub async fn cancel_booking(&self, booking: &Value) -> Reply {
        let path = format!("/bookings/{}/cancellation", get_id(booking));
        self.admin.post(&path, json!({})).await
    }

    pub async fn mark_booking(&self, booking: &Value, state: &str) -> Reply {
        let path = format!("/slots/{}/marks", get_id(&booking["slot"]));
        let body = json!({"bookingIds": [booking["id"]], "state": state});
        self.admin.post(&path, body).await
    }

    pub async fn get_roster(&self, slot: &Value) -> Value {
        let path = format!("/slots/{}/roster", get_id(slot));
        self.admin.get(&path).await.expect_ok()
    }

    /// Defaults to closing `MONDAY` and `TUESDAY`, without extending plans.
    pub fn build_closure_request(&self, overrides: Value) -> Value {
        let defaults = json!({
            "id": generate_id(), "branchId": self.branch_id, "startDate": MONDAY,
            "endDate": TUESDAY, "reason": "Holiday", "extendsPlans": false,
        });
        merge_json(defaults, overrides)
    }

    pub async fn close_branch(&self, overrides: Value) -> Reply {
        let body = self.build_closure_request(overrides);
        self.admin.post("/closures", body).await
    }

    pub async fn reopen_closure(&self, closure: &Value) -> Reply {
        let path = format!("/closures/{}/reopening", get_id(closure));
        self.admin.post(&path, json!({})).await
    }

    /// Returns the states of the member's bookings, latest slot first.
    pub async fn list_booking_states(&self, member: &Value) -> Vec<Value> {
        let path = format!("/bookings?memberId={}", get_id(member));
        pluck_field(&self.admin.list(&path).await, "state")
    }

    /// Returns the kinds of the member's notifications, other than reminders.
    pub async fn list_booking_notification_kinds(&self, member: &Value) -> Vec<Value> {
        let client = self.sign_in_as(member).await;
        let mut kinds = pluck_field(&client.list("/notifications").await, "kind");
        kinds.retain(|kind| kind != "due" && kind != "renewal");
        kinds
    }
}

pub fn build_booking_request(slot: &Value, member: &Value) -> Value {
    json!({"id": generate_id(), "slotId": slot["id"], "memberId": member["id"]})
}
