mod adms;
mod backlog;
mod flags;
mod punches;
mod unmatched;

use crate::support::devices::*;
use crate::support::*;

const NOW: &str = "2027-01-10T04:30:00Z";

/// Registers a device, then sets the clock to 08:00 on the day of `format_instant`.
async fn create_gym_with_device() -> (TestGym, Value) {
    let gym = TestGym::create().await;
    let device = gym.create_device(json!({})).await;
    gym.server.set_time(&format_instant("08:00"));
    (gym, device)
}

#[tokio::test(flavor = "multi_thread")]
async fn device_key_is_returned_only_once() {
    let gym = TestGym::create().await;
    let request = json!({"id": generate_id()});

    let device = gym.create_device(request.clone()).await;
    let repeat = gym.create_device(request).await;

    assert!(device["deviceKey"].is_string());
    assert!(repeat["deviceKey"].is_null());
    let devices = gym.admin.list("/devices").await;
    assert_eq!(pluck_field(&devices, "deviceKey"), [Value::Null]);
}

#[tokio::test(flavor = "multi_thread")]
async fn rotation_replaces_the_key() {
    let gym = TestGym::create().await;
    let device = gym.create_device(json!({})).await;

    let path = format!("/devices/{}/key-rotation", get_id(&device));
    let rotated = gym.admin.post(&path, json!({})).await.expect_ok();

    let reply = gym.post_punch(&device, "42", NOW).await;
    reply.assert_error(401, "unauthenticated");
    assert_eq!(gym.post_punch(&rotated, "42", NOW).await.status, 200);
}

#[tokio::test(flavor = "multi_thread")]
async fn removed_device_is_refused() {
    let gym = TestGym::create().await;
    let device = gym.create_device(json!({})).await;

    let path = format!("/devices/{}", get_id(&device));
    gym.admin.delete(&path).await.expect_ok();

    let reply = gym.post_punch(&device, "42", NOW).await;
    reply.assert_error(401, "unauthenticated");
    assert!(gym.admin.list("/devices").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn serial_number_belongs_to_one_gym() {
    let gym = TestGym::create().await;
    let other_gym = gym.create_other_gym().await;
    gym.create_adms_device().await;

    let body = json!({
        "branchId": other_gym.branch_id, "name": "Door",
        "serialNumber": SERIAL_NUMBER.to_lowercase(),
    });
    let reply = other_gym.admin.post("/devices", body).await;

    reply.assert_invalid_field("serialNumber");
}

#[tokio::test(flavor = "multi_thread")]
async fn removal_frees_the_serial_number() {
    let gym = TestGym::create().await;
    let device = gym.create_adms_device().await;
    let path = format!("/devices/{}", get_id(&device));
    gym.admin.delete(&path).await.expect_ok();

    let replacement = gym.create_adms_device().await;

    assert_eq!(replacement["serialNumber"], SERIAL_NUMBER);
}

#[tokio::test(flavor = "multi_thread")]
async fn changed_direction_applies_to_later_punches() {
    let (gym, device) = create_gym_with_device().await;
    gym.create_enrolled_member("42").await;

    let path = format!("/devices/{}", get_id(&device));
    let body = json!({"name": "Back door", "direction": "exit"});
    gym.admin.put(&path, body).await.expect_ok();

    assert_eq!(
        gym.punch_at(&device, "42", &["06:00"]).await,
        ["not_inside"]
    );
}
