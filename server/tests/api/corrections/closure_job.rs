//! Memberships that are sold after a closure was saved, and cover its days.

use super::support::*;

/// Closes 20 to 24 January.
async fn close_branch(fixture: &Fixture, extends_plans: bool) -> Value {
    let overrides =
        json!({"startDate": "2027-01-20", "endDate": "2027-01-24", "extendsPlans": extends_plans});
    fixture.gym.close_branch(overrides).await.expect_ok()
}

async fn run_jobs_on(fixture: &Fixture, date: &str) {
    fixture.gym.set_date(date);
    fixture.gym.server.run_jobs().await;
}

#[tokio::test(flavor = "multi_thread")]
async fn later_membership_is_extended_once_when_the_closure_begins() {
    let fixture = Fixture::create().await;
    close_branch(&fixture, true).await;
    fixture.sell_plan(json!({})).await;

    let mut end_dates = Vec::new();
    for date in ["2027-01-19", "2027-01-20", "2027-01-21"] {
        run_jobs_on(&fixture, date).await;
        end_dates.push(fixture.get_member_field("endDate").await);
    }

    assert_eq!(end_dates, ["2027-02-09", "2027-02-14", "2027-02-14"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn extending_a_later_membership_leaves_the_one_that_is_already_extended() {
    let fixture = Fixture::create().await;
    let earlier = fixture.sell_plan(json!({})).await;
    close_branch(&fixture, true).await;
    let later = fixture.sell_plan(json!({"type": "sessions"})).await;

    run_jobs_on(&fixture, "2027-01-20").await;

    assert_eq!(
        fixture.get_membership(&earlier).await["endDate"],
        "2027-02-14"
    );
    assert_eq!(
        fixture.get_membership(&later).await["endDate"],
        "2028-01-15"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_that_extends_no_plans_leaves_a_later_membership() {
    let fixture = Fixture::create().await;
    close_branch(&fixture, false).await;
    fixture.sell_plan(json!({})).await;

    run_jobs_on(&fixture, "2027-01-20").await;

    assert_eq!(fixture.get_member_field("endDate").await, "2027-02-09");
}

#[tokio::test(flavor = "multi_thread")]
async fn reopened_closure_leaves_a_later_membership() {
    let fixture = Fixture::create().await;
    let closure = close_branch(&fixture, true).await;
    fixture.sell_plan(json!({})).await;
    fixture.gym.reopen_closure(&closure).await.expect_ok();

    run_jobs_on(&fixture, "2027-01-20").await;

    assert_eq!(fixture.get_member_field("endDate").await, "2027-02-09");
}
