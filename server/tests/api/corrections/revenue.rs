use super::support::*;

async fn get_revenue(fixture: &Fixture, from: &str, to: &str) -> Value {
    let path = format!("/reports/revenue?from={from}&to={to}");
    fixture.gym.admin.get(&path).await.expect_ok()["total"].clone()
}

#[tokio::test(flavor = "multi_thread")]
async fn later_changes_leave_the_report_of_a_past_month_unchanged() {
    let fixture = Fixture::create().await;
    let refunded = fixture.record_payment("100").await;
    let corrected = fixture.record_payment("200").await;
    let overrides = json!({"method": "bank", "isPending": true});
    let pending = fixture
        .record_payment_as(&fixture.gym.admin, "400", overrides)
        .await;
    fixture.gym.set_date("2027-02-01");

    fixture.refund_payment(&refunded, "100").await.expect_ok();
    let correction =
        json!({"id": generate_id(), "amount": "20", "method": "cash", "reason": "Typo"});
    fixture
        .post_payment(&corrected, "correction", correction)
        .await
        .expect_ok();
    fixture
        .post_payment(&pending, "confirmation", json!({}))
        .await
        .expect_ok();

    assert_eq!(
        get_revenue(&fixture, "2027-01-01", "2027-01-31").await,
        "300.00"
    );
    assert_eq!(
        get_revenue(&fixture, "2027-02-01", "2027-02-28").await,
        "120.00"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn confirmed_payment_takes_the_tax_rate_then_in_force() {
    let fixture = Fixture::create().await;
    let overrides = json!({"method": "bank", "isPending": true});
    let pending = fixture
        .record_payment_as(&fixture.gym.admin, "1500", overrides)
        .await;
    fixture
        .gym
        .update_settings(json!({"taxRate": "5"}))
        .await
        .expect_ok();

    fixture
        .post_payment(&pending, "confirmation", json!({}))
        .await
        .expect_ok();

    assert_eq!(
        fixture.get_payment(&pending, "receipt").await["taxAmount"],
        "71.43"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn charges_and_a_payment_with_cents_leave_exactly_zero() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({"price": "179.99"})).await;
    fixture
        .add_adjustment("joining_fee", "69.99")
        .await
        .expect_ok();

    fixture.record_payment("249.98").await;

    assert_eq!(fixture.get_balance().await, "0.00");
    assert!(fixture.gym.admin.list("/dues").await.is_empty());
}
