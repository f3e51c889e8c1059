use super::support::*;

async fn record_pending_payment(fixture: &Fixture, client: &Client) -> Value {
    let overrides = json!({"method": "bank", "isPending": true});
    fixture.record_payment_as(client, "1000", overrides).await
}

#[tokio::test(flavor = "multi_thread")]
async fn confirmation_clears_the_balance_and_takes_the_next_receipt_number() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({"price": "1200"})).await;
    let pending = record_pending_payment(&fixture, &fixture.gym.admin).await;
    fixture.record_payment("200").await;

    let paid = fixture
        .post_payment(&pending, "confirmation", json!({}))
        .await
        .expect_ok();

    assert_eq!(paid["receiptNo"], "IRON-000002");
    assert_eq!(fixture.get_balance().await, "0.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn confirmed_payment_counts_on_the_day_of_its_confirmation() {
    let fixture = Fixture::create().await;
    let pending = record_pending_payment(&fixture, &fixture.gym.admin).await;
    fixture.gym.set_date("2027-01-11");

    fixture
        .post_payment(&pending, "confirmation", json!({}))
        .await
        .expect_ok();

    assert_eq!(
        fixture.get_revenue_by_day().await[12..],
        ["0.00", "1000.00"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn receipt_names_the_collector_not_the_confirming_user() {
    let fixture = Fixture::create().await;
    let pending = record_pending_payment(&fixture, &fixture.create_staff().await).await;

    fixture
        .post_payment(&pending, "confirmation", json!({}))
        .await
        .expect_ok();

    assert_eq!(
        fixture.get_payment(&pending, "receipt").await["collectorName"],
        "Sam"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn simultaneous_confirmations_issue_one_receipt() {
    let fixture = Fixture::create().await;
    let pending = record_pending_payment(&fixture, &fixture.gym.admin).await;

    let replies =
        join_all((0..4).map(|_| fixture.post_payment(&pending, "confirmation", json!({})))).await;

    assert_eq!(count_successes(&replies), 4);
    assert_eq!(
        fixture.record_payment("1").await["receiptNo"],
        "IRON-000002"
    );
    assert_eq!(fixture.count_audit_entries("payment_confirmed").await, 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn failed_payment_leaves_the_balance_and_has_no_receipt() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;
    let pending = record_pending_payment(&fixture, &fixture.gym.admin).await;

    let failed = fixture
        .post_payment(&pending, "failure", json!({}))
        .await
        .expect_ok();

    assert_eq!(failed["status"], "failed");
    assert_eq!(failed["receiptNo"], Value::Null);
    assert_eq!(fixture.get_balance().await, "1000.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn failed_payment_cannot_be_confirmed() {
    let fixture = Fixture::create().await;
    let pending = record_pending_payment(&fixture, &fixture.gym.admin).await;
    fixture
        .post_payment(&pending, "failure", json!({}))
        .await
        .expect_ok();

    let reply = fixture
        .post_payment(&pending, "confirmation", json!({}))
        .await;

    reply.assert_error(409, "payment_not_pending");
}

#[tokio::test(flavor = "multi_thread")]
async fn paid_payment_cannot_fail() {
    let fixture = Fixture::create().await;
    let payment = fixture.record_payment("1000").await;

    let reply = fixture.post_payment(&payment, "failure", json!({})).await;

    reply.assert_error(409, "payment_not_pending");
}

#[tokio::test(flavor = "multi_thread")]
async fn pending_payment_cannot_be_refunded() {
    let fixture = Fixture::create().await;
    let pending = record_pending_payment(&fixture, &fixture.gym.admin).await;

    fixture
        .refund_payment(&pending, "1")
        .await
        .assert_error(409, "payment_not_refundable");
}
