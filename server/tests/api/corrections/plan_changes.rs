use super::support::*;

async fn build_change_request(fixture: &Fixture, plan_overrides: Value) -> Value {
    let plan = fixture.gym.create_plan(plan_overrides).await;
    json!({"id": generate_id(), "planId": plan["id"]})
}

/// Sells 1 October to 31 December for 4,600, records an attendance and moves to 27 October.
async fn sell_attended_quarter(fixture: &Fixture) -> Value {
    fixture.gym.set_date("2027-10-01");
    let membership = fixture
        .sell_plan(json!({"durationValue": 3, "price": "4600"}))
        .await;
    fixture.check_in().await.expect_ok();
    fixture.gym.set_date("2027-10-27");
    membership
}

#[tokio::test(flavor = "multi_thread")]
async fn plan_change_credits_the_unused_days_and_starts_today() {
    let fixture = Fixture::create().await;
    let old = sell_attended_quarter(&fixture).await;
    let body = build_change_request(&fixture, json!({})).await;

    let new = fixture
        .post_membership(&old, "plan-change", body)
        .await
        .expect_ok();

    assert_eq!(
        fixture.get_dates(&new).await,
        json!(["2027-10-27", "2027-11-26"])
    );
    assert_eq!(
        fixture.get_membership(&old).await["events"][0]["creditAmount"],
        "3300.00"
    );
    assert_eq!(fixture.get_balance().await, "2300.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn preview_shows_the_credit_and_the_quote_and_saves_nothing() {
    let fixture = Fixture::create().await;
    let old = sell_attended_quarter(&fixture).await;
    let body = build_change_request(&fixture, json!({})).await;

    let preview = fixture
        .post_membership(&old, "plan-change/preview", body)
        .await
        .expect_ok();

    let credit = &preview["cancellation"]["credit"];
    assert_eq!([&credit["unusedCount"], &credit["totalCount"]], [66, 92]);
    assert_eq!(preview["quote"]["endDate"], "2027-11-26");
    assert_eq!(preview["quote"]["balance"], "2300.00");
    assert_eq!(fixture.get_balance().await, "4600.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn queued_renewal_follows_the_new_membership() {
    let fixture = Fixture::create().await;
    let old = fixture.sell_plan(json!({})).await;
    let renewal = fixture.sell_plan(json!({})).await;
    let body = build_change_request(&fixture, json!({"durationValue": 3})).await;

    fixture
        .post_membership(&old, "plan-change", body)
        .await
        .expect_ok();

    assert_eq!(
        fixture.get_dates(&renewal).await,
        json!(["2027-04-10", "2027-05-09"])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn changing_a_queued_renewal_keeps_its_start_date() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;
    let renewal = fixture.sell_plan(json!({})).await;
    let body = build_change_request(&fixture, json!({"durationValue": 3})).await;

    let new = fixture
        .post_membership(&renewal, "plan-change", body)
        .await
        .expect_ok();

    assert_eq!(new["startDate"], "2027-02-10");
}

#[tokio::test(flavor = "multi_thread")]
async fn refused_sale_leaves_the_old_membership_in_force() {
    let fixture = Fixture::create().await;
    let old = fixture.sell_plan(json!({})).await;
    let body = build_change_request(&fixture, json!({})).await;

    let body = merge_json(body, json!({"discount": "1000.01"}));
    fixture
        .post_membership(&old, "plan-change", body)
        .await
        .assert_invalid_field("discount");

    assert_eq!(fixture.get_membership(&old).await["state"], "active");
    assert_eq!(fixture.count_audit_entries("plan_changed").await, 0);
}

#[tokio::test(flavor = "multi_thread")]
async fn retried_plan_change_saves_one_sale_and_one_payment() {
    let fixture = Fixture::create().await;
    let old = fixture.sell_plan(json!({})).await;
    let body = build_change_request(&fixture, json!({"price": "1500"})).await;
    let payment = json!({"id": generate_id(), "amount": "1500", "method": "card"});
    let body = merge_json(body, json!({"payment": payment}));
    let first = fixture
        .post_membership(&old, "plan-change", body.clone())
        .await
        .expect_ok();

    let second = fixture
        .post_membership(&old, "plan-change", body)
        .await
        .expect_ok();

    assert_eq!(first, second);
    assert_eq!(fixture.get_balance().await, "0.00");
}
