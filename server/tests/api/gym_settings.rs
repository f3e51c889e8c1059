use crate::support::*;

async fn record_payment(gym: &TestGym) -> Value {
    let member = gym.create_member(json!({})).await;
    gym.record_payment(&member, "1500", json!({}))
        .await
        .expect_ok()
}

#[tokio::test(flavor = "multi_thread")]
async fn update_stores_every_setting() {
    let gym = TestGym::create().await;
    let settings = json!({
        "name": "Forge", "address": "1 Mill Road", "countryCode": "GB", "currency": "GBP",
        "timezone": "Europe/London", "taxId": "GB123", "taxRate": "20.00", "receiptPrefix": "FG",
        "reminderLeadDays": 7, "cancelCutoffHours": 0, "autoCheckOutHours": 6,
    });

    gym.update_settings(settings.clone()).await.expect_ok();

    let stored = gym.admin.get("/me").await.expect_ok()["gym"].clone();
    assert_eq!(merge_json(stored.clone(), settings), stored);
}

#[tokio::test(flavor = "multi_thread")]
async fn null_clears_a_setting_and_an_absent_field_keeps_it() {
    let gym = TestGym::create().await;
    gym.update_settings(json!({"taxId": "T1", "taxRate": "5"}))
        .await
        .expect_ok();

    let settings = gym
        .update_settings(json!({"taxRate": null}))
        .await
        .expect_ok();

    assert_eq!(settings["gym"]["taxId"], "T1");
    assert_eq!(settings["gym"]["taxRate"], Value::Null);
}

#[tokio::test(flavor = "multi_thread")]
async fn values_outside_their_limits_name_the_field() {
    let gym = TestGym::create().await;
    for (field, value) in [
        ("taxRate", json!("100.01")),
        ("receiptPrefix", json!("A/B")),
        ("nextReceiptNumber", json!(1_000_000_000)),
        ("reminderLeadDays", json!(0)),
        ("cancelCutoffHours", json!(-1)),
        ("autoCheckOutHours", json!(25)),
        ("timezone", json!("Mars/Olympus")),
    ] {
        gym.update_settings(json!({field: value}))
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn payment_fixes_country_currency_and_time_zone() {
    let gym = TestGym::create().await;
    record_payment(&gym).await;

    for (field, value) in [
        ("countryCode", "US"),
        ("currency", "USD"),
        ("timezone", "UTC"),
    ] {
        let reply = gym
            .update_settings(json!({field: value, "name": "Forge"}))
            .await;
        reply.assert_error(409, "locale_fixed");
    }

    let settings = gym.admin.get("/gym/settings").await.expect_ok();
    assert_eq!(settings["gym"]["name"], "Ironworks Gym");
    assert_eq!(gym.list_audit_changes("settings").await, json!([]));
}

#[tokio::test(flavor = "multi_thread")]
async fn attendance_fixes_the_time_zone() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.check_in(&member, json!({})).await.expect_ok();

    let reply = gym.update_settings(json!({"timezone": "UTC"})).await;

    reply.assert_error(409, "locale_fixed");
}

#[tokio::test(flavor = "multi_thread")]
async fn statuses_follow_a_new_time_zone() {
    let gym = TestGym::create().await;
    let member = gym
        .create_member_with_plan(json!({"type": "days", "durationValue": 1}))
        .await;
    gym.set_date("2027-01-11");
    gym.server.run_jobs().await;

    gym.update_settings(json!({"timezone": "America/Chicago"}))
        .await
        .expect_ok();
    gym.server.run_jobs().await;

    assert_eq!(gym.get_member(&member).await["status"], "expiring");
}

#[tokio::test(flavor = "multi_thread")]
async fn new_prefix_continues_the_sequence() {
    let gym = TestGym::create().await;
    record_payment(&gym).await;

    gym.update_settings(json!({"receiptPrefix": "fg"}))
        .await
        .expect_ok();

    assert_eq!(record_payment(&gym).await["receiptNo"], "FG-000002");
}

#[tokio::test(flavor = "multi_thread")]
async fn next_receipt_number_can_be_raised() {
    let gym = TestGym::create().await;

    gym.update_settings(json!({"nextReceiptNumber": 5001}))
        .await
        .expect_ok();

    assert_eq!(record_payment(&gym).await["receiptNo"], "IRON-005001");
}

#[tokio::test(flavor = "multi_thread")]
async fn receipt_number_grows_past_six_digits() {
    let gym = TestGym::create().await;
    gym.update_settings(json!({"nextReceiptNumber": 999_999_999}))
        .await
        .expect_ok();

    assert_eq!(record_payment(&gym).await["receiptNo"], "IRON-999999999");
    assert_eq!(record_payment(&gym).await["receiptNo"], "IRON-1000000000");
}

#[tokio::test(flavor = "multi_thread")]
async fn next_receipt_number_cannot_be_lowered() {
    let gym = TestGym::create().await;
    record_payment(&gym).await;

    let reply = gym.update_settings(json!({"nextReceiptNumber": 1})).await;

    reply.assert_invalid_field("nextReceiptNumber");
    assert_eq!(record_payment(&gym).await["receiptNo"], "IRON-000002");
}

#[tokio::test(flavor = "multi_thread")]
async fn old_receipt_reads_the_same_after_settings_and_names_change() {
    let gym = TestGym::create().await;
    gym.update_settings(json!({"address": "1 Mill Road", "taxId": "T1", "taxRate": "5"}))
        .await
        .expect_ok();
    let path = format!("/payments/{}/receipt", get_id(&record_payment(&gym).await));
    let original = gym.admin.get(&path).await.expect_ok();

    let settings = json!({
        "name": "Forge", "address": null, "taxId": "T2", "taxRate": "18", "receiptPrefix": "FG",
        "nextReceiptNumber": 900,
    });
    gym.update_settings(settings).await.expect_ok();
    gym.rename_branch("Harbour").await.expect_ok();
    let owner = gym.admin.get("/me").await.expect_ok();
    gym.update_user(&owner, json!({"name": "Nadia Silva"}))
        .await
        .expect_ok();

    assert_eq!(gym.admin.get(&path).await.expect_ok(), original);
}

#[tokio::test(flavor = "multi_thread")]
async fn only_changed_settings_are_audited_with_old_and_new_value() {
    let gym = TestGym::create().await;
    let settings = json!({"name": "Ironworks Gym", "taxRate": "5", "reminderLeadDays": 7, "nextReceiptNumber": 40});

    gym.update_settings(settings).await.expect_ok();

    let expected = json!([
        ["setting_changed", "taxRate", null, "5.00"],
        ["setting_changed", "reminderLeadDays", "3", "7"],
        ["setting_changed", "nextReceiptNumber", "1", "40"],
    ]);
    assert_eq!(gym.list_audit_changes("settings").await, expected);
}
