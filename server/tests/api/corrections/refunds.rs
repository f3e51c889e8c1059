use super::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn fully_refunded_plan_is_owed_again() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;
    let payment = fixture.record_payment("1000").await;

    fixture.refund_payment(&payment, "1000").await.expect_ok();

    assert_eq!(fixture.get_balance().await, "1000.00");
    assert_eq!(
        fixture.get_payment(&payment, "details").await["payment"]["status"],
        "refunded"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn partial_refund_keeps_the_payment_paid() {
    let fixture = Fixture::create().await;
    let payment = fixture.record_payment("1000").await;

    let refund = fixture.refund_payment(&payment, "250.50").await.expect_ok();

    let details = fixture.get_payment(&payment, "details").await;
    assert_eq!(details["payment"]["status"], "paid");
    assert_eq!(details["payment"]["refundedAmount"], "250.50");
    assert_eq!(details["refunds"], json!([refund]));
}

#[tokio::test(flavor = "multi_thread")]
async fn refunds_may_not_exceed_the_payment() {
    let fixture = Fixture::create().await;
    let payment = fixture.record_payment("1000").await;
    fixture.refund_payment(&payment, "600").await.expect_ok();

    fixture
        .refund_payment(&payment, "400.01")
        .await
        .assert_error(409, "refund_exceeds_payment");

    assert_eq!(fixture.get_balance().await, "-400.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn refund_must_be_above_zero() {
    let fixture = Fixture::create().await;
    let payment = fixture.record_payment("1000").await;

    fixture
        .refund_payment(&payment, "0")
        .await
        .assert_invalid_field("amount");
}

#[tokio::test(flavor = "multi_thread")]
async fn simultaneous_refunds_never_exceed_the_payment() {
    let fixture = Fixture::create().await;
    let payment = fixture.record_payment("1000").await;

    let replies = join_all((0..6).map(|_| fixture.refund_payment(&payment, "400"))).await;

    assert_eq!(count_successes(&replies), 2);
    assert_eq!(fixture.get_balance().await, "-200.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn retried_refund_is_applied_and_audited_once() {
    let fixture = Fixture::create().await;
    let payment = fixture.record_payment("1000").await;
    let body = build_refund_request("400");

    let replies =
        join_all((0..3).map(|_| fixture.post_payment(&payment, "refunds", body.clone()))).await;

    assert_eq!(count_successes(&replies), 3);
    assert_eq!(fixture.get_balance().await, "-600.00");
    assert_eq!(fixture.count_audit_entries("payment_refunded").await, 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn refund_id_reused_for_another_payment_returns_409() {
    let fixture = Fixture::create().await;
    let (first, second) = (
        fixture.record_payment("500").await,
        fixture.record_payment("500").await,
    );
    let body = build_refund_request("100");
    fixture
        .post_payment(&first, "refunds", body.clone())
        .await
        .expect_ok();

    let reply = fixture.post_payment(&second, "refunds", body).await;

    reply.assert_error(409, "idempotency_conflict");
}

#[tokio::test(flavor = "multi_thread")]
async fn refund_counts_on_the_day_it_is_made() {
    let fixture = Fixture::create().await;
    let payment = fixture.record_payment("1000").await;
    fixture.gym.set_date("2027-01-11");

    fixture.refund_payment(&payment, "300").await.expect_ok();

    assert_eq!(
        fixture.get_revenue_by_day().await[12..],
        ["1000.00", "-300.00"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn refund_returns_403_for_staff() {
    let fixture = Fixture::create().await;
    let staff = fixture.create_staff().await;
    let payment = fixture.record_payment_as(&staff, "1000", json!({})).await;

    let reply = staff
        .post(
            &build_payment_path(&payment, "refunds"),
            build_refund_request("1"),
        )
        .await;

    reply.assert_error(403, "forbidden");
    assert_eq!(fixture.get_balance().await, "-1000.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn refunded_filter_lists_whole_and_partial_refunds() {
    let fixture = Fixture::create().await;
    let whole = fixture.record_payment("100").await;
    fixture.gym.set_date("2027-01-11");
    let partial = fixture.record_payment("200").await;
    fixture.record_payment("300").await;
    fixture.refund_payment(&whole, "100").await.expect_ok();
    fixture.refund_payment(&partial, "50").await.expect_ok();

    let payments = fixture.gym.admin.list("/payments?status=refunded").await;

    assert_eq!(pluck_field(&payments, "amount"), ["200.00", "100.00"]);
}
