//! The reasons that the desk types are its own notes, which the member does not get.

use super::support::*;

async fn create_fixture_with_sign_in() -> (Fixture, Client) {
    let gym = TestGym::create().await;
    let member = gym
        .create_member(json!({"email": "meera@example.com"}))
        .await;
    let client = gym.sign_in_as(&member).await;
    (Fixture { gym, member }, client)
}

/// Returns the value at `pointer` in the reply to the admin, and in the reply to `member`.
async fn get_both_values(fixture: &Fixture, member: &Client, path: &str, pointer: &str) -> Value {
    let mut values = Vec::new();
    for client in [&fixture.gym.admin, member] {
        let body = client.get(path).await.expect_ok();
        values.push(body.pointer(pointer).unwrap().clone());
    }
    Value::Array(values)
}

#[tokio::test(flavor = "multi_thread")]
async fn statement_omits_the_reason_of_an_adjustment_for_the_member() {
    let (fixture, member) = create_fixture_with_sign_in().await;
    fixture.add_adjustment("other", "50").await.expect_ok();

    let path = format!("/members/{}/statement", get_id(&fixture.member));
    let reasons = get_both_values(&fixture, &member, &path, "/lines/0/reason").await;

    assert_eq!(reasons, json!(["Agreed at the desk", null]));
}

#[tokio::test(flavor = "multi_thread")]
async fn payment_details_omit_the_reason_of_a_refund_for_the_member() {
    let (fixture, member) = create_fixture_with_sign_in().await;
    let payment = fixture.record_payment("500").await;
    fixture.refund_payment(&payment, "100").await.expect_ok();

    let path = build_payment_path(&payment, "details");
    let reasons = get_both_values(&fixture, &member, &path, "/refunds/0/reason").await;

    assert_eq!(reasons, json!(["Charged twice", null]));
}

#[tokio::test(flavor = "multi_thread")]
async fn plan_history_omits_the_reason_of_a_cancellation_for_the_member() {
    let (fixture, member) = create_fixture_with_sign_in().await;
    let membership = fixture.sell_plan(json!({})).await;
    fixture
        .cancel_membership(&membership, json!({}))
        .await
        .expect_ok();

    let path = format!("/members/{}/memberships", get_id(&fixture.member));
    let reasons = get_both_values(&fixture, &member, &path, "/items/0/events/0/reason").await;

    assert_eq!(reasons, json!(["Moved away", null]));
}

#[tokio::test(flavor = "multi_thread")]
async fn plan_history_keeps_the_reason_of_a_closure_for_the_member() {
    let (fixture, member) = create_fixture_with_sign_in().await;
    fixture.sell_plan(json!({})).await;
    let closure = fixture.gym.close_branch(json!({"extendsPlans": true}));
    closure.await.expect_ok();

    let path = format!("/members/{}/memberships", get_id(&fixture.member));
    let reasons = get_both_values(&fixture, &member, &path, "/items/0/events/0/reason").await;

    assert_eq!(reasons, json!(["Holiday", "Holiday"]));
}

#[tokio::test(flavor = "multi_thread")]
async fn attendance_omits_the_override_reason_for_the_member() {
    let (fixture, member) = create_fixture_with_sign_in().await;
    let overrides = json!({"overrideReason": "Will pay tomorrow"});
    fixture
        .gym
        .check_in(&fixture.member, overrides)
        .await
        .expect_ok();

    let path = format!("/attendance?memberId={}", get_id(&fixture.member));
    let reasons = get_both_values(&fixture, &member, &path, "/items/0/overrideReason").await;

    assert_eq!(reasons, json!(["Will pay tomorrow", null]));
}
