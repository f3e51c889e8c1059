use std::io::Cursor;

use base64::Engine;
use base64::prelude::BASE64_STANDARD;

use crate::support::*;

const NAME: &str = "Zubeida Quraishi";
const EMAIL: &str = "zubeida@example.com";
/// Matches the name, both addresses, the phone number and the biometric ID.
const DETAILS_PATTERN: &str = "zubeida|quraishi|9123456780|ZQ77";

fn build_details(email: &str) -> Value {
    json!({
        "name": NAME, "phone": "91234 56780", "email": email, "biometricId": "ZQ77",
        "emergencyContact": "Mr Quraishi", "birthDate": "1990-05-17", "gender": "female",
    })
}

/// Creates a member who is named in every kind of record.
async fn create_member_with_history(gym: &TestGym) -> Value {
    let member = gym
        .create_member(build_details("quraishi@example.com"))
        .await;
    let path = format!("/members/{}", get_id(&member));
    let request = gym.build_member_request(build_details(EMAIL));
    gym.admin.put(&path, request).await.expect_ok();
    gym.server.sign_in(EMAIL).await;

    let mut png = Cursor::new(Vec::new());
    let image = image::RgbImage::new(8, 8);
    image.write_to(&mut png, image::ImageFormat::Png).unwrap();
    let photo = json!({"base64": BASE64_STANDARD.encode(png.get_ref())});
    let photo_path = format!("{path}/photo");
    gym.admin.put(&photo_path, photo).await.expect_ok();
    let token_path = format!("{path}/check-in-token");
    gym.admin.get(&token_path).await.expect_ok();

    let device = gym.create_device(json!({})).await;
    let now = gym.server.state.clock.now().to_string();
    gym.post_punch(&device, "ZQ77", &now).await.expect_ok();
    let attendance = gym.list_member_attendance(&member).await;
    let override_path = format!("/attendance/{}/override", get_id(&attendance[0]));
    let reply = gym.admin.post(&override_path, json!({"reason": NAME}));
    reply.await.expect_ok();

    let plan = gym.create_plan(json!({})).await;
    let membership = gym.sell_plan(&member, &plan, json!({})).await.expect_ok();
    let notes = json!({"method": "bank", "note": NAME, "externalRef": EMAIL});
    let payment = gym.record_payment(&member, "400", notes).await.expect_ok();
    gym.send_reminder(&member, "due").await.expect_ok();
    let adjustment = json!({"memberId": member["id"], "kind": "joining_fee", "amount": "20"});
    for (path, fields) in [
        ("/adjustments".to_owned(), adjustment),
        (
            format!("/payments/{}/refunds", get_id(&payment)),
            json!({"amount": "50"}),
        ),
        (
            format!("/memberships/{}/cancellation", get_id(&membership)),
            json!({}),
        ),
    ] {
        let body = merge_json(json!({"id": generate_id(), "reason": NAME}), fields);
        gym.admin.post(&path, body).await.expect_ok();
    }
    member
}

async fn erase_member(gym: &TestGym, member: &Value) -> Reply {
    let path = format!("/members/{}/erasure", get_id(member));
    gym.admin.post(&path, json!({})).await
}

/// Searches every column of every table, and returns the names of the tables that match.
async fn find_tables_matching(gym: &TestGym, pattern: &str) -> String {
    let query = format!(
        "SELECT string_agg(tablename, ' ' ORDER BY tablename) FROM pg_tables
        WHERE schemaname = 'public' AND query_to_xml(
            format('TABLE %I.%I', schemaname, tablename), false, false, '')::text ~* '{pattern}'"
    );
    gym.server.query_text(&query).await
}

#[tokio::test(flavor = "multi_thread")]
async fn erasure_leaves_no_personal_detail_in_any_table() {
    let gym = TestGym::create().await;
    let member = create_member_with_history(&gym).await;
    gym.delete_member(&member).await;
    assert_eq!(
        find_tables_matching(&gym, DETAILS_PATTERN).await,
        "accounts adjustments attendance audit_entries members membership_events \
        payments punches receipts refunds users"
    );

    erase_member(&gym, &member).await.expect_ok();

    assert_eq!(find_tables_matching(&gym, DETAILS_PATTERN).await, "");
    assert_eq!(find_tables_matching(&gym, "1990-05-17|female").await, "");
    for table in ["member_photos", "check_in_tokens", "notifications"] {
        let query = format!("SELECT count(*) FROM {table}");
        assert_eq!(gym.server.query_text(&query).await, "0", "{table}");
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn erasure_keeps_payments_and_totals() {
    let gym = TestGym::create().await;
    let member = create_member_with_history(&gym).await;
    gym.delete_member(&member).await;
    let dashboard = gym.admin.get("/dashboard").await.expect_ok();
    let payments = gym.admin.list("/payments").await;
    let balance = gym.get_member(&member).await["balance"].clone();

    let erased = erase_member(&gym, &member).await.expect_ok();

    assert_eq!(erased["balance"], balance);
    assert_eq!(gym.admin.get("/dashboard").await.expect_ok(), dashboard);
    let changes = json!({"memberName": "Erased member", "note": null, "externalRef": null});
    let expected_payment = merge_json(payments[0].clone(), changes);
    assert_eq!(gym.admin.list("/payments").await, [expected_payment]);
}

#[tokio::test(flavor = "multi_thread")]
async fn erased_member_cannot_be_restored() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    gym.delete_member(&member).await;
    erase_member(&gym, &member).await.expect_ok();

    let reply = gym.restore_member(&member).await;

    reply.assert_error(404, "not_found");
    assert!(gym.admin.list("/deleted-members").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn erasure_refuses_a_member_who_is_not_deleted() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;

    let reply = erase_member(&gym, &member).await;

    reply.assert_error(404, "not_found");
    assert_eq!(gym.get_member(&member).await, member);
}

#[tokio::test(flavor = "multi_thread")]
async fn erasure_keeps_the_sign_in_of_a_relative_with_the_same_address() {
    let gym = TestGym::create().await;
    let member = gym.create_member(build_details(EMAIL)).await;
    let relative = gym.create_member(json!({"email": EMAIL})).await;
    gym.delete_member(&member).await;

    erase_member(&gym, &member).await.expect_ok();

    let client = gym.server.sign_in(EMAIL).await;
    assert_eq!(
        client.get("/me").await.expect_ok()["name"],
        relative["name"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn erasure_keeps_the_account_that_another_gym_uses() {
    let gym = TestGym::create().await;
    let member = gym.create_member(build_details(EMAIL)).await;
    let other_gym = gym.create_other_gym().await;
    other_gym.create_member(build_details(EMAIL)).await;
    gym.delete_member(&member).await;

    erase_member(&gym, &member).await.expect_ok();

    let me = gym.server.sign_in(EMAIL).await.get("/me").await.expect_ok();
    assert_eq!(me["gym"]["name"], "Other Gym");
}
