use crate::support::classes::*;
use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn member_books_for_themselves_at_any_branch() {
    let gym = TestGym::create().await;
    let branch_id = gym.create_branch("Hillcrest").await;
    let slot = gym.create_slot(json!({"branchId": branch_id})).await;
    let member = gym.create_bookable_member(json!({})).await;
    let client = gym.sign_in_as(&member).await;

    let booking = client
        .post("/bookings", build_booking_request(&slot, &member))
        .await
        .expect_ok();

    assert_eq!(booking["state"], "booked");
    assert_eq!(booking["slot"]["bookedCount"], 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn booking_publishes_a_schedule_event() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let member = gym.create_bookable_member(json!({})).await;
    let mut socket = gym.server.subscribe(&gym.admin).await;

    gym.book_slot(&slot, &member).await.expect_ok();

    assert!(
        socket
            .receive_topics_until("schedule")
            .await
            .contains(&"schedule".to_owned())
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn repeating_a_booking_request_books_once() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let body = build_booking_request(&slot, &gym.create_bookable_member(json!({})).await);

    let first = gym.admin.post("/bookings", body.clone()).await.expect_ok();
    let second = gym.admin.post("/bookings", body).await.expect_ok();

    assert_eq!(second, first);
    assert_eq!(second["slot"]["bookedCount"], 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn booking_is_refused_when_the_plan_ends_before_the_slot() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let member = gym
        .create_bookable_member(json!({"type": "days", "durationValue": 1}))
        .await;

    gym.book_slot(&slot, &member)
        .await
        .assert_error(409, "no_active_plan");

    assert_eq!(gym.get_slot(&slot).await["bookedCount"], 0);
}

#[tokio::test(flavor = "multi_thread")]
async fn plan_that_starts_by_the_date_of_the_slot_allows_booking() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let (member, plan) = (
        gym.create_member(json!({})).await,
        gym.create_plan(json!({})).await,
    );
    gym.sell_plan(&member, &plan, json!({"startDate": MONDAY}))
        .await
        .expect_ok();

    assert_eq!(gym.book_slot(&slot, &member).await.status, 200);
}

#[tokio::test(flavor = "multi_thread")]
async fn booking_is_refused_once_the_slot_has_started() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let member = gym.create_bookable_member(json!({})).await;
    gym.set_local_time(MONDAY, "18:00");

    gym.book_slot(&slot, &member)
        .await
        .assert_error(409, "slot_started");
}

#[tokio::test(flavor = "multi_thread")]
async fn booking_is_refused_for_a_cancelled_slot() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let member = gym.create_bookable_member(json!({})).await;
    gym.cancel_slot(&slot).await.expect_ok();

    gym.book_slot(&slot, &member)
        .await
        .assert_error(409, "slot_cancelled");
}

#[tokio::test(flavor = "multi_thread")]
async fn weekly_limit_applies_from_monday_to_sunday() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let member = gym
        .create_bookable_member(json!({"maxBookingsPerWeek": 1}))
        .await;

    let mut codes = Vec::new();
    for date in ["2027-01-10", MONDAY, "2027-01-17", "2027-01-18"] {
        let reply = gym
            .book_slot(&gym.find_slot(&batch, date).await, &member)
            .await;
        codes.push(reply.body["code"].clone());
    }

    assert_eq!(
        json!(codes),
        json!([null, null, "weekly_limit_reached", null])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn booking_week_reports_the_limit_and_the_free_sessions() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let plan = json!({"type": "sessions", "durationValue": 5, "maxBookingsPerWeek": 3});
    let member = gym.create_bookable_member(plan).await;
    gym.book_slot(&slot, &member).await.expect_ok();

    let path = format!(
        "/bookings/week?memberId={}&date={WEDNESDAY}",
        get_id(&member)
    );
    let week = gym.admin.get(&path).await.expect_ok();

    assert_eq!(week["usedCount"], 1);
    assert_eq!(week["bookings"][0]["slotId"], slot["id"]);
    let expected =
        json!({"date": MONDAY, "hasPlan": true, "weeklyLimit": 3, "freeSessionCount": 4});
    assert_eq!(week["days"][0], expected);
}

/// Books Monday to Wednesday, and returns the dates that `period` lists on Tuesday.
async fn list_booking_dates(period: &str) -> Vec<Value> {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let member = gym.create_bookable_member(json!({})).await;
    for slot in &gym.list_batch_slots(&batch).await[1..4] {
        gym.book_slot(slot, &member).await.expect_ok();
    }
    gym.set_date(TUESDAY);
    let path = format!(
        "/bookings?memberId={}&limit=1&period={period}",
        get_id(&member)
    );
    let bookings = gym.admin.list_all_pages(&path).await;
    pluck_field(&pluck_field(&bookings, "slot"), "localDate")
}

#[tokio::test(flavor = "multi_thread")]
async fn upcoming_bookings_are_paged_soonest_first() {
    assert_eq!(list_booking_dates("upcoming").await, [TUESDAY, WEDNESDAY]);
}

#[tokio::test(flavor = "multi_thread")]
async fn all_bookings_are_paged_latest_first() {
    assert_eq!(
        list_booking_dates("all").await,
        [WEDNESDAY, TUESDAY, MONDAY]
    );
}
