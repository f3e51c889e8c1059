use super::support::*;

async fn correct_payment(client: &Client, payment: &Value, overrides: Value) -> Reply {
    let defaults =
        json!({"id": generate_id(), "amount": "100", "method": "card", "reason": "Typo"});
    let path = build_payment_path(payment, "correction");
    client.post(&path, merge_json(defaults, overrides)).await
}

#[tokio::test(flavor = "multi_thread")]
async fn correction_refunds_the_payment_and_issues_the_next_receipt() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;
    let wrong = fixture.record_payment("1000").await;

    let right = correct_payment(&fixture.gym.admin, &wrong, json!({}))
        .await
        .expect_ok();

    assert_eq!(right["receiptNo"], "IRON-000002");
    assert_eq!(right["membershipId"], membership["id"]);
    assert_eq!(
        fixture.get_payment(&right, "receipt").await["balance"],
        "900.00"
    );
    assert_eq!(fixture.get_revenue_by_day().await[13], "100.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn details_link_a_payment_and_its_correction() {
    let fixture = Fixture::create().await;
    let wrong = fixture.record_payment("1000").await;

    let right = correct_payment(&fixture.gym.admin, &wrong, json!({}))
        .await
        .expect_ok();

    let old_details = fixture.get_payment(&wrong, "details").await;
    assert_eq!(
        old_details["refunds"][0]["replacementPaymentId"],
        right["id"]
    );
    assert_eq!(old_details["isCorrectable"], false);
    assert_eq!(
        fixture.get_payment(&right, "details").await["correctedPaymentId"],
        wrong["id"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn correction_can_move_the_payment_to_another_member() {
    let fixture = Fixture::create().await;
    let other = fixture.gym.create_member_with_plan(json!({})).await;
    let wrong = fixture.record_payment("100").await;

    correct_payment(&fixture.gym.admin, &wrong, json!({"memberId": other["id"]}))
        .await
        .expect_ok();

    assert_eq!(fixture.get_balance().await, "0.00");
    assert_eq!(fixture.gym.get_member(&other).await["balance"], "900.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn correction_to_a_member_of_another_gym_changes_nothing() {
    let fixture = Fixture::create().await;
    let other_gym = fixture.gym.create_other_gym().await;
    let stranger = other_gym.create_member(json!({})).await;
    let payment = fixture.record_payment("500").await;

    let reply = correct_payment(
        &fixture.gym.admin,
        &payment,
        json!({"memberId": stranger["id"]}),
    )
    .await;

    reply.assert_error(404, "not_found");
    assert_eq!(fixture.get_balance().await, "-500.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn staff_may_correct_their_own_payment_on_the_same_day() {
    let fixture = Fixture::create().await;
    let staff = fixture.create_staff().await;
    let payment = fixture.record_payment_as(&staff, "1000", json!({})).await;
    fixture.gym.server.set_time("2027-01-10T23:59:00+05:30");

    correct_payment(&staff, &payment, json!({}))
        .await
        .expect_ok();

    assert_eq!(fixture.get_balance().await, "-100.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn staff_may_not_correct_their_payment_the_next_day() {
    let fixture = Fixture::create().await;
    let staff = fixture.create_staff().await;
    let payment = fixture.record_payment_as(&staff, "1000", json!({})).await;
    fixture.gym.server.set_time("2027-01-11T00:01:00+05:30");

    correct_payment(&staff, &payment, json!({}))
        .await
        .assert_error(403, "forbidden");

    assert_eq!(fixture.get_balance().await, "-1000.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn staff_may_not_correct_the_payment_of_another_user() {
    let fixture = Fixture::create().await;
    let staff = fixture.create_staff().await;
    let payment = fixture.record_payment("1000").await;

    correct_payment(&staff, &payment, json!({}))
        .await
        .assert_error(403, "forbidden");

    assert_eq!(fixture.get_balance().await, "-1000.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn simultaneous_corrections_replace_the_payment_once() {
    let fixture = Fixture::create().await;
    let payment = fixture.record_payment("1000").await;

    let replies =
        join_all((0..4).map(|_| correct_payment(&fixture.gym.admin, &payment, json!({})))).await;

    assert_eq!(count_successes(&replies), 1);
    assert_eq!(fixture.get_balance().await, "-100.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn retried_correction_returns_the_same_payment() {
    let fixture = Fixture::create().await;
    let payment = fixture.record_payment("1000").await;
    let overrides = json!({"id": generate_id()});
    let first = correct_payment(&fixture.gym.admin, &payment, overrides.clone())
        .await
        .expect_ok();

    let second = correct_payment(&fixture.gym.admin, &payment, overrides)
        .await
        .expect_ok();

    assert_eq!(first, second);
    assert_eq!(fixture.count_audit_entries("payment_corrected").await, 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn payment_of_a_deleted_member_can_be_corrected() {
    let fixture = Fixture::create().await;
    let payment = fixture.record_payment("1000").await;
    fixture.gym.delete_member(&fixture.member).await;

    let reply = correct_payment(&fixture.gym.admin, &payment, json!({})).await;

    reply.expect_ok();
    assert_eq!(fixture.get_balance().await, "-100.00");
}
