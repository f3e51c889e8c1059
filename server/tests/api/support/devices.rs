use reqwest::Method;
use serde_json::{Value, json};

use super::{Reply, TestGym, merge_json};

pub const SERIAL_NUMBER: &str = "CQZ7232460001";

/// Returns the instant of `time` (`HH:MM`) on 11 January 2027 in Asia/Kolkata.
pub fn format_instant(time: &str) -> String {
    format!("2027-01-11T{time}:00+05:30")
}

impl TestGym {
    /// Defaults to a device with a key and the direction `both`.
    pub async fn create_device(&self, overrides: Value) -> Value {
        let defaults = json!({"branchId": self.branch_id, "name": "Front door"});
        let reply = self.admin.post("/devices", merge_json(defaults, overrides));
        reply.await.expect_ok()
    }

    pub async fn create_adms_device(&self) -> Value {
        self.create_device(json!({"serialNumber": SERIAL_NUMBER}))
            .await
    }

    pub async fn get_device(&self, device: &Value) -> Value {
        let devices = self.admin.list("/devices").await;
        let mut devices = devices.into_iter();
        devices.find(|other| other["id"] == device["id"]).unwrap()
    }

    /// Creates a member with `biometric_id` and a pack of 10 sessions from today.
    pub async fn create_enrolled_member(&self, biometric_id: &str) -> Value {
        let member = self
            .create_member(json!({"biometricId": biometric_id}))
            .await;
        self.sell_sessions(&member).await;
        member
    }

    pub async fn sell_sessions(&self, member: &Value) {
        let plan = self.create_plan(json!({"type": "sessions", "durationValue": 10}));
        let plan = plan.await;
        self.sell_plan(member, &plan, json!({})).await.expect_ok();
    }

    pub async fn post_punch(&self, device: &Value, biometric_id: &str, timestamp: &str) -> Reply {
        let body = json!({
            "deviceKey": device["deviceKey"], "biometricId": biometric_id, "timestamp": timestamp,
        });
        self.server.anonymous.post("/device/punch", body).await
    }

    /// Posts a punch for each of `times` (see `format_instant`), and returns the outcomes.
    pub async fn punch_at(&self, device: &Value, biometric_id: &str, times: &[&str]) -> Vec<Value> {
        let mut outcomes = Vec::new();
        for time in times {
            let timestamp = format_instant(time);
            let reply = self.post_punch(device, biometric_id, &timestamp).await;
            outcomes.push(reply.expect_ok()["outcome"].clone());
        }
        outcomes
    }

    /// Posts `body` to `/iclock/cdata` as the terminal with `SERIAL_NUMBER`.
    pub async fn upload_table(&self, table: &str, body: &str) -> Reply {
        let path = format!("/iclock/cdata?SN={SERIAL_NUMBER}&table={table}&Stamp=9999");
        let request = self.server.anonymous.build_request(Method::POST, &path);
        Reply::receive(request.body(body.to_owned())).await
    }

    /// Returns the member's attendance, oldest first, as `HH:MM-HH:MM` in Asia/Kolkata.
    pub async fn list_attendance_times(&self, member: &Value) -> Vec<String> {
        let format_time = |value: &Value| {
            let time = value.as_str()?.parse::<jiff::Timestamp>().unwrap();
            Some(
                time.in_tz("Asia/Kolkata")
                    .unwrap()
                    .strftime("%H:%M")
                    .to_string(),
            )
        };
        let rows = self.list_member_attendance(member).await;
        rows.iter()
            .rev()
            .map(|row| {
                let check_out = format_time(&row["checkOut"]).unwrap_or_default();
                format!("{}-{check_out}", format_time(&row["checkIn"]).unwrap())
            })
            .collect()
    }
}
