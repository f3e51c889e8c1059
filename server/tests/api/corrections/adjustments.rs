use super::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn backdated_opening_balance_is_overdue_from_its_date() {
    let fixture = Fixture::create().await;
    let body = fixture.build_adjustment_request("opening_balance", "500");

    let body = merge_json(body, json!({"date": "2027-01-03"}));
    fixture
        .gym
        .admin
        .post("/adjustments", body)
        .await
        .expect_ok();

    let due = &fixture.gym.admin.list("/dues").await[0];
    assert_eq!(due["balance"], "500.00");
    assert_eq!(due["daysOverdue"], 7);
}

#[tokio::test(flavor = "multi_thread")]
async fn write_off_clears_the_dues() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;

    fixture
        .add_adjustment("write_off", "-1000")
        .await
        .expect_ok();

    assert!(fixture.gym.admin.list("/dues").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn amount_must_suit_the_kind() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;

    for (kind, amount) in [
        ("write_off", "-1000.01"),
        ("write_off", "5"),
        ("joining_fee", "-5"),
        ("other", "0"),
    ] {
        fixture
            .add_adjustment(kind, amount)
            .await
            .assert_invalid_field("amount");
    }

    assert_eq!(fixture.get_balance().await, "1000.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn cancellation_credit_cannot_be_added_directly() {
    let fixture = Fixture::create().await;
    fixture
        .add_adjustment("cancellation_credit", "-5")
        .await
        .assert_invalid_field("kind");
}

#[tokio::test(flavor = "multi_thread")]
async fn staff_may_add_a_charge_but_not_a_credit() {
    let fixture = Fixture::create().await;
    let staff = fixture.create_staff().await;

    let fee = fixture.build_adjustment_request("joining_fee", "200");
    staff.post("/adjustments", fee).await.expect_ok();
    let credit = fixture.build_adjustment_request("other", "-50");
    staff
        .post("/adjustments", credit)
        .await
        .assert_error(403, "forbidden");

    assert_eq!(fixture.get_balance().await, "200.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn retried_adjustment_is_applied_and_audited_once() {
    let fixture = Fixture::create().await;
    let body = fixture.build_adjustment_request("joining_fee", "200");
    fixture
        .gym
        .admin
        .post("/adjustments", body.clone())
        .await
        .expect_ok();

    fixture
        .gym
        .admin
        .post("/adjustments", body)
        .await
        .expect_ok();

    assert_eq!(fixture.get_balance().await, "200.00");
    assert_eq!(fixture.count_audit_entries("adjustment_added").await, 1);
}
