//! Requests that an offline queue sends late or twice.

use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn repeated_payment_returns_the_first_result_after_the_member_is_deleted() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let body = gym.build_payment_request(&member, "500", json!({}));
    let first = gym.admin.post("/payments", body.clone()).await.expect_ok();

    gym.delete_member(&member).await;
    let repeat = gym.admin.post("/payments", body).await.expect_ok();

    assert_eq!(repeat, first);
}

#[tokio::test(flavor = "multi_thread")]
async fn repeated_check_in_returns_the_first_result_after_the_member_is_deleted() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    let body = gym.build_check_in_request(&member, json!({}));
    let first = gym
        .admin
        .post("/attendance", body.clone())
        .await
        .expect_ok();

    gym.delete_member(&member).await;
    let repeat = gym.admin.post("/attendance", body).await.expect_ok();

    assert_eq!(repeat["id"], first["id"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn payment_repeated_by_another_user_is_saved_once() {
    let gym = TestGym::create().await;
    let staff = gym.create_user("staff", &gym.branch_id).await;
    let member = gym.create_member(json!({})).await;
    let body = gym.build_payment_request(&member, "500", json!({}));
    let first = staff.post("/payments", body.clone()).await.expect_ok();

    let repeat = gym.admin.post("/payments", body).await.expect_ok();

    assert_eq!(repeat, first);
    assert_eq!(gym.get_member(&member).await["balance"], "-500.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn refused_check_in_is_recorded_with_the_same_id_and_an_override() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let id = generate_id();
    let refusal = gym.check_in(&member, json!({"id": id})).await;
    refusal.assert_error(409, "no_active_plan");

    let overrides = json!({"id": id, "overrideReason": "Will renew"});
    let attendance = gym.check_in(&member, overrides).await.expect_ok();

    assert_eq!(attendance["id"], id);
}

#[tokio::test(flavor = "multi_thread")]
async fn payment_older_than_30_days_is_recorded_with_the_same_id_and_a_new_time() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let id = generate_id();
    let old = json!({"id": id, "paidAt": "2026-12-01T10:00:00Z"});
    let refusal = gym.record_payment(&member, "500", old).await;
    refusal.assert_invalid_field("paidAt");

    let new = json!({"id": id, "paidAt": "2027-01-10T04:00:00Z"});
    let payment = gym.record_payment(&member, "500", new).await.expect_ok();

    assert_eq!(payment["id"], id);
}
