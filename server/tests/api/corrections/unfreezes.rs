//! Ending a freeze early.

use super::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn unfreeze_takes_back_the_unused_days_and_admits_that_day() {
    let fixture = Fixture::create().await;
    let membership = sell_half_year(&fixture).await;
    fixture
        .freeze_membership(&membership, "2027-03-01", 30)
        .await
        .expect_ok();
    fixture.gym.set_date("2027-03-11");

    let unfrozen = fixture.unfreeze_membership(&membership).await.expect_ok();

    assert_eq!(unfrozen["endDate"], "2027-07-10");
    fixture.check_in().await.expect_ok();
}

#[tokio::test(flavor = "multi_thread")]
async fn unfreeze_removes_a_freeze_that_has_not_started() {
    let fixture = Fixture::create().await;
    let membership = sell_half_year(&fixture).await;
    fixture
        .freeze_membership(&membership, "2027-03-01", 30)
        .await
        .expect_ok();

    let unfrozen = fixture.unfreeze_membership(&membership).await.expect_ok();

    assert_eq!(unfrozen["endDate"], "2027-06-30");
    assert_eq!(
        fixture.get_membership(&membership).await["freezes"],
        json!([])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn unfreeze_returns_409_after_the_freeze_is_over() {
    let fixture = Fixture::create().await;
    let membership = sell_half_year(&fixture).await;
    fixture
        .freeze_membership(&membership, "2027-01-10", 5)
        .await
        .expect_ok();
    fixture.gym.set_date("2027-01-15");

    fixture
        .unfreeze_membership(&membership)
        .await
        .assert_error(409, "freeze_ended");

    assert_eq!(fixture.get_member_field("endDate").await, "2027-07-05");
}

#[tokio::test(flavor = "multi_thread")]
async fn unfreeze_removes_a_later_freeze_that_the_membership_no_longer_reaches() {
    let fixture = Fixture::create().await;
    let membership = sell_half_year(&fixture).await;
    fixture
        .freeze_membership(&membership, "2027-03-01", 30)
        .await
        .expect_ok();
    fixture
        .freeze_membership(&membership, "2027-07-20", 10)
        .await
        .expect_ok();

    let unfrozen = fixture.unfreeze_membership(&membership).await.expect_ok();

    assert_eq!(unfrozen["endDate"], "2027-06-30");
    assert_eq!(
        fixture.get_membership(&membership).await["freezes"],
        json!([])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn unfreeze_moves_a_queued_renewal_back() {
    let fixture = Fixture::create().await;
    let current = fixture.sell_plan(json!({})).await;
    let renewal = fixture.sell_plan(json!({})).await;
    fixture
        .freeze_membership(&current, "2027-01-20", 25)
        .await
        .expect_ok();

    fixture.unfreeze_membership(&current).await.expect_ok();

    assert_eq!(
        fixture.get_dates(&renewal).await,
        json!(["2027-02-10", "2027-03-09"])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn unfreeze_returns_404_for_a_freeze_of_another_membership() {
    let fixture = Fixture::create().await;
    let current = fixture.sell_plan(json!({})).await;
    let renewal = fixture.sell_plan(json!({})).await;
    fixture
        .freeze_membership(&current, "2027-01-20", 5)
        .await
        .expect_ok();
    let freeze_id = fixture.get_membership(&current).await["freezes"][0]["id"].clone();

    let body = json!({"id": generate_id(), "freezeId": freeze_id});
    let reply = fixture.post_membership(&renewal, "unfreeze", body).await;

    reply.assert_error(404, "not_found");
}
