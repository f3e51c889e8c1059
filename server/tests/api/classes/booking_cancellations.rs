use crate::support::classes::*;
use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn capacity_1_counts_1_0_0_1_for_book_cancel_cancel_book() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({"capacity": 1})).await;

    let (_, booked_a) = gym.add_booked_member(&slot).await;
    let cancelled = gym.cancel_booking(&booked_a).await.expect_ok();
    let cancelled_again = gym.cancel_booking(&booked_a).await.expect_ok();
    let (_, booked_b) = gym.add_booked_member(&slot).await;

    let counts = [booked_a, cancelled, cancelled_again, booked_b]
        .map(|booking| booking["slot"]["bookedCount"].clone());
    assert_eq!(counts, [1, 0, 0, 1]);
}

#[tokio::test(flavor = "multi_thread")]
async fn cancellation_at_the_cutoff_returns_the_weekly_allowance() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let member = gym
        .create_bookable_member(json!({"maxBookingsPerWeek": 1}))
        .await;
    let booking = gym
        .book_slot(&gym.find_slot(&batch, MONDAY).await, &member)
        .await
        .expect_ok();

    gym.set_local_time(MONDAY, "16:00");
    gym.cancel_booking(&booking).await.expect_ok();

    assert_eq!(
        gym.book_slot(&gym.find_slot(&batch, TUESDAY).await, &member)
            .await
            .status,
        200
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn late_cancellation_lowers_the_booked_count() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let (_, booking) = gym.add_booked_member(&slot).await;
    gym.set_local_time(MONDAY, "16:01");

    let cancelled = gym.cancel_booking(&booking).await.expect_ok();

    assert_eq!(cancelled["slot"]["bookedCount"], 0);
}

#[tokio::test(flavor = "multi_thread")]
async fn late_cancellation_counts_toward_the_weekly_limit() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let member = gym
        .create_bookable_member(json!({"maxBookingsPerWeek": 1}))
        .await;
    let booking = gym
        .book_slot(&gym.find_slot(&batch, MONDAY).await, &member)
        .await
        .expect_ok();

    gym.set_local_time(MONDAY, "16:01");
    gym.cancel_booking(&booking).await.expect_ok();

    let reply = gym
        .book_slot(&gym.find_slot(&batch, TUESDAY).await, &member)
        .await;
    reply.assert_error(409, "weekly_limit_reached");
}

#[tokio::test(flavor = "multi_thread")]
async fn late_cancellation_becomes_a_no_show_when_the_slot_passes_even_before_the_job() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let (member, booking) = gym.add_booked_member(&slot).await;
    gym.set_local_time(MONDAY, "17:00");
    gym.cancel_booking(&booking).await.expect_ok();
    assert_eq!(gym.list_booking_states(&member).await, ["cancelled"]);

    gym.set_local_time(MONDAY, "19:00");

    assert_eq!(gym.list_booking_states(&member).await, ["no_show"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn job_counts_a_late_cancellation_as_a_no_show_that_uses_no_capacity() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let (_, booking) = gym.add_booked_member(&slot).await;
    gym.set_local_time(MONDAY, "17:00");
    gym.cancel_booking(&booking).await.expect_ok();

    gym.set_date(WEDNESDAY);
    gym.server.run_jobs().await;

    let slot = gym.get_slot(&slot).await;
    assert_eq!([&slot["noShowCount"], &slot["bookedCount"]], [1, 0]);
}

#[tokio::test(flavor = "multi_thread")]
async fn booking_again_replaces_a_late_cancellation() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let member = gym
        .create_bookable_member(json!({"maxBookingsPerWeek": 1}))
        .await;
    let booking = gym.book_slot(&slot, &member).await.expect_ok();
    gym.set_local_time(MONDAY, "17:00");
    gym.cancel_booking(&booking).await.expect_ok();

    gym.book_slot(&slot, &member).await.expect_ok();
    gym.set_date(TUESDAY);

    assert!(
        !gym.list_booking_states(&member)
            .await
            .contains(&json!("no_show"))
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn booking_cannot_be_cancelled_once_the_slot_has_started() {
    let gym = TestGym::create().await;
    let (member, booking) = gym
        .add_booked_member(&gym.create_slot(json!({})).await)
        .await;
    gym.set_local_time(MONDAY, "18:00");

    gym.cancel_booking(&booking)
        .await
        .assert_error(409, "slot_started");

    assert_eq!(gym.list_booking_states(&member).await, ["booked"]);
}
