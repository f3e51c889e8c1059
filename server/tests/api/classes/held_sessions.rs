//! An attendance that uses a session which an upcoming booking holds.

use crate::support::classes::*;
use crate::support::*;

/// Books Monday and Tuesday for a new member with biometric ID 42 and `session_count` sessions.
/// Returns the member, Monday's booking and Tuesday's slot, whose capacity is 1.
async fn book_two_slots(gym: &TestGym, session_count: i32) -> (Value, Value, Value) {
    let batch = gym.create_batch(json!({"capacity": 1})).await;
    let overrides = json!({"email": "meera@example.com", "biometricId": "42"});
    let member = gym.create_member(overrides).await;
    let plan = json!({"type": "sessions", "durationValue": session_count});
    let plan = gym.create_plan(plan).await;
    gym.sell_plan(&member, &plan, json!({})).await.expect_ok();
    let first_slot = gym.find_slot(&batch, MONDAY).await;
    let last_slot = gym.find_slot(&batch, TUESDAY).await;
    let booking = gym.book_slot(&first_slot, &member).await.expect_ok();
    gym.book_slot(&last_slot, &member).await.expect_ok();
    (member, booking, last_slot)
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_releases_the_latest_booking_and_notifies_the_member() {
    let gym = TestGym::create().await;
    let (member, ..) = book_two_slots(&gym, 2).await;

    gym.check_in(&member, json!({})).await.expect_ok();

    assert_eq!(
        gym.list_booking_states(&member).await,
        ["cancelled", "booked"]
    );
    let kinds = gym.list_booking_notification_kinds(&member).await;
    assert_eq!(kinds, ["booking_released"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn punch_gives_the_released_capacity_to_the_waitlist() {
    let gym = TestGym::create().await;
    let (.., last_slot) = book_two_slots(&gym, 2).await;
    let (waiting, _) = gym.add_waiting_member(&last_slot).await;
    let device = gym.create_device(json!({})).await;
    gym.set_local_time(MONDAY, "07:00");

    let outcomes = gym.punch_at(&device, "42", &["07:00"]).await;

    assert_eq!(outcomes, ["checked_in"]);
    assert_eq!(gym.list_booking_states(&waiting).await, ["booked"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_with_a_free_session_keeps_every_booking() {
    let gym = TestGym::create().await;
    let (member, ..) = book_two_slots(&gym, 3).await;

    gym.check_in(&member, json!({})).await.expect_ok();

    assert_eq!(gym.list_booking_states(&member).await, ["booked"; 2]);
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_keeps_the_bookings_that_another_membership_covers() {
    let gym = TestGym::create().await;
    let (member, ..) = book_two_slots(&gym, 2).await;
    gym.set_local_time(MONDAY, "07:00");
    gym.sell_sessions(&member).await;

    gym.check_in(&member, json!({})).await.expect_ok();

    assert_eq!(gym.list_booking_states(&member).await, ["booked"; 2]);
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_for_a_booked_slot_keeps_every_booking() {
    let gym = TestGym::create().await;
    let (member, ..) = book_two_slots(&gym, 2).await;
    gym.set_local_time(MONDAY, "17:45");

    gym.check_in(&member, json!({})).await.expect_ok();

    assert_eq!(gym.list_booking_states(&member).await, ["booked"; 2]);
}

#[tokio::test(flavor = "multi_thread")]
async fn marking_present_one_auto_check_out_before_the_start_keeps_every_booking() {
    let gym = TestGym::create().await;
    let settings = gym.update_settings(json!({"autoCheckOutHours": 1}));
    settings.await.expect_ok();
    let (member, booking, _) = book_two_slots(&gym, 2).await;
    gym.set_local_time(MONDAY, "17:00");

    gym.mark_booking(&booking, "attended").await.expect_ok();

    assert_eq!(
        gym.list_booking_states(&member).await,
        ["booked", "attended"]
    );
}
