use super::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn freeze_adds_its_days_to_the_end_date() {
    let fixture = Fixture::create().await;
    let membership = sell_half_year(&fixture).await;

    let frozen = fixture
        .freeze_membership(&membership, "2027-03-01", 30)
        .await
        .expect_ok();

    assert_eq!(frozen["endDate"], "2027-07-30");
    assert_eq!(fixture.get_member_field("endDate").await, "2027-07-30");
    assert_eq!(fixture.get_member_field("status").await, "active");
}

#[tokio::test(flavor = "multi_thread")]
async fn current_freeze_sets_the_status_and_blocks_check_in() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;

    fixture
        .freeze_membership(&membership, "2027-01-10", 7)
        .await
        .expect_ok();

    assert_eq!(fixture.get_member_field("status").await, "frozen");
    fixture.check_in().await.assert_error(409, "no_active_plan");
}

#[tokio::test(flavor = "multi_thread")]
async fn membership_can_be_frozen_several_times() {
    let fixture = Fixture::create().await;
    let membership = sell_half_year(&fixture).await;
    fixture
        .freeze_membership(&membership, "2027-02-01", 10)
        .await
        .expect_ok();

    let frozen = fixture
        .freeze_membership(&membership, "2027-02-11", 5)
        .await
        .expect_ok();

    assert_eq!(frozen["endDate"], "2027-07-15");
}

#[tokio::test(flavor = "multi_thread")]
async fn simultaneous_overlapping_freezes_save_one() {
    let fixture = Fixture::create().await;
    let membership = sell_half_year(&fixture).await;

    let replies =
        join_all((0..4).map(|_| fixture.freeze_membership(&membership, "2027-02-01", 10))).await;

    assert_eq!(count_successes(&replies), 1);
    assert_eq!(fixture.get_member_field("endDate").await, "2027-07-10");
}

#[tokio::test(flavor = "multi_thread")]
async fn freeze_of_a_renewal_may_not_overlap_a_freeze_of_the_previous_membership() {
    let fixture = Fixture::create().await;
    let current = fixture.sell_plan(json!({})).await;
    let renewal = fixture.sell_plan(json!({})).await;
    fixture
        .freeze_membership(&renewal, "2027-02-10", 5)
        .await
        .expect_ok();

    fixture
        .freeze_membership(&current, "2027-02-08", 5)
        .await
        .assert_error(409, "freeze_overlap");

    assert_eq!(
        fixture.get_membership(&current).await["endDate"],
        "2027-02-09"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn retried_freeze_is_applied_and_audited_once() {
    let fixture = Fixture::create().await;
    let membership = sell_half_year(&fixture).await;
    let body = build_freeze_request("2027-02-01", 10);
    fixture
        .post_membership(&membership, "freezes", body.clone())
        .await
        .expect_ok();

    let retried = fixture
        .post_membership(&membership, "freezes", body)
        .await
        .expect_ok();

    assert_eq!(retried["endDate"], "2027-07-10");
    assert_eq!(fixture.count_audit_entries("membership_frozen").await, 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn freeze_must_start_inside_the_membership() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;

    fixture
        .freeze_membership(&membership, "2027-02-10", 5)
        .await
        .assert_invalid_field("startDate");

    assert_eq!(fixture.get_member_field("endDate").await, "2027-02-09");
}

#[tokio::test(flavor = "multi_thread")]
async fn freeze_returns_409_for_an_ended_membership() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;
    fixture.gym.set_date("2027-02-10");

    fixture
        .freeze_membership(&membership, "2027-02-01", 20)
        .await
        .assert_error(409, "membership_ended");
}

#[tokio::test(flavor = "multi_thread")]
async fn backdated_freeze_may_not_include_an_attendance() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;
    fixture.check_in().await.expect_ok();
    fixture.gym.set_date("2027-01-20");

    fixture
        .freeze_membership(&membership, "2027-01-10", 5)
        .await
        .assert_error(409, "freeze_has_attendance");

    fixture
        .freeze_membership(&membership, "2027-01-11", 5)
        .await
        .expect_ok();
}

#[tokio::test(flavor = "multi_thread")]
async fn freeze_moves_every_queued_renewal() {
    let fixture = Fixture::create().await;
    fixture.gym.set_date("2027-10-01");
    let current = fixture.sell_plan(json!({})).await;
    let november = fixture.sell_plan(json!({})).await;
    let december = fixture.sell_plan(json!({})).await;

    fixture
        .freeze_membership(&current, "2027-10-20", 10)
        .await
        .expect_ok();

    assert_eq!(
        fixture.get_dates(&november).await,
        json!(["2027-11-11", "2027-12-10"])
    );
    assert_eq!(
        fixture.get_dates(&december).await,
        json!(["2027-12-11", "2028-01-10"])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn renewal_sold_with_a_gap_stays_until_it_would_overlap() {
    let fixture = Fixture::create().await;
    let current = fixture.sell_plan(json!({})).await;
    let renewal = fixture
        .sell_plan_with(json!({}), json!({"startDate": "2027-02-20"}))
        .await;

    fixture
        .freeze_membership(&current, "2027-01-10", 5)
        .await
        .expect_ok();
    assert_eq!(
        fixture.get_membership(&renewal).await["startDate"],
        "2027-02-20"
    );

    fixture
        .freeze_membership(&current, "2027-01-20", 7)
        .await
        .expect_ok();
    assert_eq!(
        fixture.get_membership(&renewal).await["startDate"],
        "2027-02-22"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn preview_shows_the_new_dates_and_saves_nothing() {
    let fixture = Fixture::create().await;
    let current = fixture.sell_plan(json!({})).await;
    fixture.sell_plan(json!({})).await;

    let body = json!({"startDate": "2027-01-15", "dayCount": 10});
    let preview = fixture
        .post_membership(&current, "freezes/preview", body)
        .await
        .expect_ok();

    assert_eq!(preview["endDate"], "2027-02-19");
    assert_eq!(preview["movedRenewals"][0]["startDate"], "2027-02-20");
    assert_eq!(
        fixture.get_membership(&current).await["endDate"],
        "2027-02-09"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn plan_history_lists_the_freeze_and_its_early_end() {
    let fixture = Fixture::create().await;
    let membership = sell_half_year(&fixture).await;
    fixture
        .freeze_membership(&membership, "2027-03-01", 30)
        .await
        .expect_ok();
    fixture.gym.set_date("2027-03-11");
    fixture.unfreeze_membership(&membership).await.expect_ok();

    let history = fixture.get_membership(&membership).await;

    let events = history["events"].as_array().unwrap();
    assert_eq!(pluck_field(events, "kind"), ["frozen", "unfrozen"]);
    assert_eq!(
        pluck_field(events, "firstDate"),
        ["2027-03-01", "2027-03-11"]
    );
    assert_eq!(events[0]["userName"], "Nadia");
}
