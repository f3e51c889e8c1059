use super::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn cancelling_without_attendance_credits_everything() {
    let fixture = Fixture::create().await;
    let annual = fixture
        .sell_plan(json!({"durationValue": 12, "price": "12000"}))
        .await;

    fixture
        .cancel_membership(&annual, json!({}))
        .await
        .expect_ok();
    fixture.sell_plan(json!({"price": "1500"})).await;
    fixture.record_payment("1500").await;

    assert_eq!(fixture.get_member_field("status").await, "active");
    assert_eq!(fixture.get_balance().await, "0.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn default_credit_is_prorated_by_days_and_ignores_frozen_days() {
    let fixture = Fixture::create().await;
    let membership = fixture
        .sell_plan(json!({"type": "days", "durationValue": 20}))
        .await;
    fixture.check_in().await.expect_ok();
    fixture
        .freeze_membership(&membership, "2027-01-15", 10)
        .await
        .expect_ok();
    fixture.gym.set_date("2027-01-20");

    fixture
        .cancel_membership(&membership, json!({}))
        .await
        .expect_ok();

    assert_eq!(fixture.get_balance().await, "250.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn default_credit_is_prorated_by_sessions() {
    let fixture = Fixture::create().await;
    let plan = json!({"type": "sessions", "durationValue": 3});
    let membership = fixture
        .sell_plan_with(plan, json!({"discount": "900"}))
        .await;
    fixture.check_in().await.expect_ok();

    let preview = fixture
        .post_membership(&membership, "cancellation/preview", json!({}))
        .await
        .expect_ok();

    assert_eq!(preview["creditAmount"], "66.67");
    assert_eq!(preview["balance"], "33.33");
    assert_eq!(fixture.get_balance().await, "100.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn credit_above_the_net_price_is_refused() {
    let fixture = Fixture::create().await;
    let membership = fixture
        .sell_plan_with(json!({}), json!({"discount": "100"}))
        .await;

    let reply = fixture
        .cancel_membership(&membership, json!({"creditAmount": "900.01"}))
        .await;

    reply.assert_invalid_field("creditAmount");
    assert_eq!(fixture.get_membership(&membership).await["state"], "active");
}

#[tokio::test(flavor = "multi_thread")]
async fn only_an_admin_may_credit_more_than_the_default() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;
    fixture.check_in().await.expect_ok();
    fixture.gym.set_date("2027-01-20");
    let path = build_membership_path(&membership, "cancellation");
    let body = json!({"reason": "Injury", "creditAmount": "1000"});

    let staff = fixture.create_staff().await;
    staff
        .post(&path, body.clone())
        .await
        .assert_error(403, "forbidden");
    assert_eq!(fixture.get_balance().await, "1000.00");

    fixture.gym.admin.post(&path, body).await.expect_ok();
    assert_eq!(fixture.get_balance().await, "0.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn cancelling_a_paid_membership_leaves_credit() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;
    fixture.record_payment("1000").await;

    fixture
        .cancel_membership(&membership, json!({"creditAmount": "400"}))
        .await
        .expect_ok();

    assert_eq!(fixture.get_balance().await, "-400.00");
    fixture.check_in().await.assert_error(409, "no_active_plan");
}

#[tokio::test(flavor = "multi_thread")]
async fn simultaneous_identical_cancellations_credit_once() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;

    let replies = join_all((0..4).map(|_| fixture.cancel_membership(&membership, json!({})))).await;

    assert_eq!(count_successes(&replies), 4);
    assert_eq!(fixture.get_balance().await, "0.00");
    assert_eq!(fixture.count_audit_entries("membership_cancelled").await, 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn second_cancellation_with_another_credit_returns_409() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;
    fixture
        .cancel_membership(&membership, json!({"creditAmount": "0"}))
        .await
        .expect_ok();

    let reply = fixture
        .cancel_membership(&membership, json!({"creditAmount": "500"}))
        .await;

    reply.assert_error(409, "membership_cancelled");
    assert_eq!(fixture.get_balance().await, "1000.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn cancelling_the_current_membership_starts_the_renewal_today() {
    let fixture = Fixture::create().await;
    let current = fixture.sell_plan(json!({})).await;
    let renewal = fixture.sell_plan(json!({})).await;
    fixture.gym.set_date("2027-01-20");

    fixture
        .cancel_membership(&current, json!({}))
        .await
        .expect_ok();

    assert_eq!(
        fixture.get_dates(&renewal).await,
        json!(["2027-01-20", "2027-02-19"])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn cancelling_an_ended_membership_leaves_its_renewal_alone() {
    let fixture = Fixture::create().await;
    let ended = fixture.sell_plan(json!({})).await;
    let renewal = fixture.sell_plan(json!({})).await;
    fixture.gym.set_date("2027-02-20");

    fixture
        .cancel_membership(&ended, json!({}))
        .await
        .expect_ok();

    assert_eq!(
        fixture.get_dates(&renewal).await,
        json!(["2027-02-10", "2027-03-09"])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn renewal_follows_the_last_membership_that_is_not_cancelled() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;
    let mistake = fixture.sell_plan(json!({"durationValue": 12})).await;
    fixture
        .cancel_membership(&mistake, json!({}))
        .await
        .expect_ok();

    let renewal = fixture.sell_plan(json!({})).await;

    assert_eq!(renewal["startDate"], "2027-02-10");
}
