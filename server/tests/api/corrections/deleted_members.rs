use super::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn deleted_member_leaves_the_lists_but_their_payments_stay() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;
    fixture.record_payment("400").await;

    fixture.gym.delete_member(&fixture.member).await;

    assert!(fixture.gym.admin.list("/members").await.is_empty());
    assert!(fixture.gym.admin.list("/dues").await.is_empty());
    assert_eq!(fixture.get_revenue_by_day().await[13], "400.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn restored_member_has_their_dues_again() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;
    fixture.gym.delete_member(&fixture.member).await;

    fixture
        .gym
        .restore_member(&fixture.member)
        .await
        .expect_ok();

    assert_eq!(
        fixture.gym.admin.list("/dues").await[0]["balance"],
        "1000.00"
    );
    assert!(fixture.gym.admin.list("/deleted-members").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn restoration_takes_back_a_biometric_id_that_is_still_free() {
    let fixture = Fixture::create().await;
    let member = fixture
        .gym
        .create_member(json!({"biometricId": "42"}))
        .await;
    fixture.gym.delete_member(&member).await;

    let restored = fixture.gym.restore_member(&member).await.expect_ok();

    assert_eq!(restored["biometricId"], "42");
}

#[tokio::test(flavor = "multi_thread")]
async fn restoration_leaves_a_biometric_id_with_its_new_holder() {
    let fixture = Fixture::create().await;
    let member = fixture
        .gym
        .create_member(json!({"biometricId": "42"}))
        .await;
    fixture.gym.delete_member(&member).await;
    fixture
        .gym
        .create_member(json!({"biometricId": "42"}))
        .await;

    let restored = fixture.gym.restore_member(&member).await.expect_ok();

    assert_eq!(restored["biometricId"], Value::Null);
}

#[tokio::test(flavor = "multi_thread")]
async fn repeated_deletion_is_audited_once() {
    let fixture = Fixture::create().await;
    fixture.gym.delete_member(&fixture.member).await;

    fixture.gym.delete_member(&fixture.member).await;

    assert_eq!(fixture.count_audit_entries("member_deleted").await, 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn deleted_members_are_paged_latest_first() {
    let fixture = Fixture::create().await;
    let other = fixture.gym.create_member(json!({})).await;
    fixture.gym.delete_member(&other).await;
    fixture.gym.set_date("2027-01-11");
    fixture.gym.delete_member(&fixture.member).await;

    let deleted = fixture
        .gym
        .admin
        .list_all_pages("/deleted-members?limit=1")
        .await;

    assert_eq!(
        pluck_field(&deleted, "id"),
        [get_id(&fixture.member), get_id(&other)]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn membership_of_a_deleted_member_cannot_be_frozen() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;
    fixture.gym.delete_member(&fixture.member).await;

    fixture
        .freeze_membership(&membership, "2027-01-10", 5)
        .await
        .assert_error(404, "not_found");
}
