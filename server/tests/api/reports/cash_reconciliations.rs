use super::*;

fn build_request(gym: &TestGym, overrides: Value) -> Value {
    let defaults = json!({
        "id": generate_id(), "branchId": gym.branch_id, "date": "2027-01-10", "countedCash": "0",
    });
    merge_json(defaults, overrides)
}

async fn count_cash(gym: &TestGym, overrides: Value) -> Reply {
    let body = build_request(gym, overrides);
    gym.admin.post("/cash-reconciliations", body).await
}

async fn get_day(gym: &TestGym, date: &str) -> Value {
    let path = format!("/daily-revenue?branchId={}&date={date}", gym.branch_id);
    gym.admin.get(&path).await.expect_ok()
}

async fn list_counts(gym: &TestGym) -> Vec<Value> {
    let path = format!("/cash-reconciliations?branchId={}&limit=1", gym.branch_id);
    gym.admin.list_all_pages(&path).await
}

#[tokio::test(flavor = "multi_thread")]
async fn expected_cash_is_opening_cash_plus_cash_payments_minus_cash_refunds() {
    let gym = TestGym::create().await;
    let payment = create_payment(&gym, "500", json!({})).await;
    refund_payment(&gym, &payment, "120").await;
    create_payment(&gym, "900", json!({"method": "card"})).await;

    let count = count_cash(&gym, json!({"openingCash": "50"}))
        .await
        .expect_ok();

    assert_eq!(
        [&count["expectedCash"], &count["revenue"]],
        ["430.00", "1280.00"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn count_is_saved_with_who_counted() {
    let gym = TestGym::create().await;
    let staff = gym.create_user("staff", &gym.branch_id).await;

    let body = build_request(&gym, json!({"countedCash": "75.50"}));
    staff.post("/cash-reconciliations", body).await.expect_ok();

    let count = &get_day(&gym, "2027-01-10").await["reconciliations"][0];
    assert_eq!(
        [&count["userName"], &count["countedCash"]],
        ["Sam", "75.50"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn repeated_request_saves_one_count() {
    let gym = TestGym::create().await;
    let id = json!({"id": generate_id()});

    let first = count_cash(&gym, id.clone()).await.expect_ok();
    count_cash(&gym, id).await.expect_ok();

    assert_eq!(list_counts(&gym).await, [first]);
}

#[tokio::test(flavor = "multi_thread")]
async fn closed_day_lists_what_arrived_late_and_keeps_its_count() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    create_payment(&gym, "100", json!({})).await;
    count_cash(&gym, json!({"countedCash": "130"}))
        .await
        .expect_ok();
    gym.set_date("2027-01-11");
    let time = "2027-01-10T10:00:00+05:30";
    create_payment(&gym, "30", json!({"paidAt": time})).await;
    gym.check_in(&member, json!({"checkIn": time}))
        .await
        .expect_ok();

    let day = get_day(&gym, "2027-01-10").await;

    assert_eq!(
        pluck_field(day["lateEntries"].as_array().unwrap(), "amount"),
        ["30.00"]
    );
    assert_eq!(day["lateCheckInCount"], 1);
    assert_eq!(day["total"], "130.00");
    assert_eq!(day["reconciliations"][0]["expectedCash"], "100.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn recount_includes_late_entries_and_keeps_the_first_count() {
    let gym = TestGym::create().await;
    count_cash(&gym, json!({})).await.expect_ok();
    create_payment(&gym, "30", json!({})).await;

    count_cash(&gym, json!({})).await.expect_ok();

    assert_eq!(get_day(&gym, "2027-01-10").await["lateEntries"], json!([]));
    assert_eq!(
        pluck_field(&list_counts(&gym).await, "expectedCash"),
        ["30.00", "0.00"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn open_day_suggests_the_last_opening_cash() {
    let gym = TestGym::create().await;
    count_cash(&gym, json!({"openingCash": "50"}))
        .await
        .expect_ok();
    gym.set_date("2027-01-11");

    let day = get_day(&gym, "2027-01-11").await;

    assert_eq!(day["lastOpeningCash"], "50.00");
    assert_eq!(day["reconciliations"], json!([]));
}

#[tokio::test(flavor = "multi_thread")]
async fn future_date_is_refused() {
    let gym = TestGym::create().await;

    let reply = count_cash(&gym, json!({"date": "2027-01-11"})).await;

    reply.assert_invalid_field("date");
    gym.set_date("2027-01-11");
    assert!(list_counts(&gym).await.is_empty());
}
