use frontrack_server::db::members::lock_member;
use frontrack_server::domain::ids::MemberId;
use frontrack_server::services::coverage::extend_memberships_for_closure;
use frontrack_server::services::sessions::authenticate_caller;

use super::support::*;

async fn extend_for_closure(fixture: &Fixture, first_date: &str, last_date: &str) -> bool {
    let state = &fixture.gym.server.state;
    let token = fixture.gym.admin.get_access_token().unwrap();
    let scope = authenticate_caller(state, &token)
        .await
        .unwrap()
        .into_scope()
        .unwrap();
    let member_id = MemberId(get_id(&fixture.member).parse().unwrap());
    let (first_date, last_date) = (first_date.parse().unwrap(), last_date.parse().unwrap());
    let extended = state.run_transaction(async |transaction| {
        let member = lock_member(transaction, &scope, member_id).await?;
        extend_memberships_for_closure(transaction, &scope, &member, first_date, last_date, None)
            .await
    });
    extended.await.unwrap()
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_across_a_renewal_is_given_back_once() {
    let fixture = Fixture::create().await;
    let current = fixture.sell(json!({})).await;
    let renewal = fixture.sell(json!({})).await;

    assert!(extend_for_closure(&fixture, "2027-02-08", "2027-02-12").await);

    assert_eq!(fixture.reload(&current).await["endDate"], "2027-02-14");
    assert_eq!(
        fixture.get_dates(&renewal).await,
        json!(["2027-02-15", "2027-03-14"])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_does_not_give_back_frozen_days() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell(json!({})).await;
    fixture
        .freeze(&membership, "2027-01-15", 7)
        .await
        .expect_ok();

    extend_for_closure(&fixture, "2027-01-20", "2027-01-24").await;

    assert_eq!(fixture.get_member_field("endDate").await, "2027-02-19");
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_after_the_end_date_extends_nothing() {
    let fixture = Fixture::create().await;
    fixture.sell(json!({})).await;

    assert!(!extend_for_closure(&fixture, "2027-02-10", "2027-02-12").await);

    assert_eq!(fixture.get_member_field("endDate").await, "2027-02-09");
}
