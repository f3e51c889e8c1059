use super::support::*;

async fn get_statement(fixture: &Fixture) -> Value {
    let path = format!("/members/{}/statement", get_id(&fixture.member));
    fixture.gym.admin.get(&path).await.expect_ok()
}

async fn create_member_with_each_kind_of_line() -> Fixture {
    let fixture = Fixture::create().await;
    fixture
        .sell_plan_with(json!({}), json!({"discount": "100"}))
        .await;
    let payment = fixture.record_payment("600").await;
    fixture.gym.set_date("2027-01-11");
    fixture
        .add_adjustment("joining_fee", "50")
        .await
        .expect_ok();
    fixture.refund_payment(&payment, "200").await.expect_ok();
    fixture
}

#[tokio::test(flavor = "multi_thread")]
async fn statement_lists_each_line_with_its_running_balance() {
    let fixture = create_member_with_each_kind_of_line().await;

    let statement = get_statement(&fixture).await;

    let lines = statement["lines"].as_array().unwrap();
    assert_eq!(
        pluck_field(lines, "kind"),
        ["refund", "adjustment", "payment", "sale"]
    );
    assert_eq!(
        pluck_field(lines, "balance"),
        ["550.00", "350.00", "300.00", "900.00"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn statement_totals_the_charges_and_the_net_payments() {
    let fixture = create_member_with_each_kind_of_line().await;

    let statement = get_statement(&fixture).await;

    assert_eq!(
        [&statement["chargedAmount"], &statement["paidAmount"]],
        ["950.00", "400.00"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn pending_payment_is_listed_apart_from_the_balance() {
    let fixture = Fixture::create().await;
    let overrides = json!({"method": "online", "isPending": true});
    let pending = fixture
        .record_payment_as(&fixture.gym.admin, "300", overrides)
        .await;

    let statement = get_statement(&fixture).await;

    assert_eq!(statement["balance"], "0.00");
    assert_eq!(statement["pendingPayments"], json!([pending]));
}
