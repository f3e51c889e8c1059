use crate::support::classes::*;
use crate::support::*;

/// Returns a full slot of capacity 1 and its booking.
async fn create_full_slot(gym: &TestGym) -> (Value, Value) {
    let slot = gym.create_slot(json!({"capacity": 1})).await;
    let (_, booking) = gym.add_booked_member(&slot).await;
    (slot, booking)
}

#[tokio::test(flavor = "multi_thread")]
async fn waitlist_positions_follow_the_order_of_joining() {
    let gym = TestGym::create().await;
    let (slot, _) = create_full_slot(&gym).await;

    let (_, first) = gym.add_waiting_member(&slot).await;
    let (_, second) = gym.add_waiting_member(&slot).await;

    assert_eq!(
        [&first["waitlistPosition"], &second["waitlistPosition"]],
        [1, 2]
    );
    assert_eq!(second["slot"]["waitlistCount"], 2);
}

#[tokio::test(flavor = "multi_thread")]
async fn joining_the_waitlist_of_an_open_slot_books_it() {
    let gym = TestGym::create().await;

    let (_, entry) = gym
        .add_waiting_member(&gym.create_slot(json!({})).await)
        .await;

    assert_eq!(entry["state"], "booked");
}

#[tokio::test(flavor = "multi_thread")]
async fn joining_a_waitlist_twice_is_refused() {
    let gym = TestGym::create().await;
    let (slot, _) = create_full_slot(&gym).await;
    let (member, _) = gym.add_waiting_member(&slot).await;

    gym.join_waitlist(&slot, &member)
        .await
        .assert_error(409, "already_waitlisted");
}

#[tokio::test(flavor = "multi_thread")]
async fn cancellation_promotes_the_first_waiting_member() {
    let gym = TestGym::create().await;
    let (slot, booking) = create_full_slot(&gym).await;
    let (first, _) = gym.add_waiting_member(&slot).await;
    let (second, _) = gym.add_waiting_member(&slot).await;

    let slot = &gym.cancel_booking(&booking).await.expect_ok()["slot"];

    assert_eq!([&slot["bookedCount"], &slot["waitlistCount"]], [1, 1]);
    assert_eq!(gym.list_booking_states(&first).await, ["booked"]);
    assert_eq!(gym.list_booking_states(&second).await, ["waitlisted"]);
    assert_eq!(
        gym.list_booking_notification_kinds(&first).await,
        ["waitlist_promoted"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn promotion_skips_a_member_who_has_reached_the_weekly_limit() {
    let gym = TestGym::create().await;
    let (slot, booking) = create_full_slot(&gym).await;
    let limited = gym
        .create_bookable_member(json!({"maxBookingsPerWeek": 1}))
        .await;
    gym.join_waitlist(&slot, &limited).await.expect_ok();
    let (next, _) = gym.add_waiting_member(&slot).await;
    let earlier_slot = gym.create_slot(json!({"startTime": "07:00"})).await;
    gym.book_slot(&earlier_slot, &limited).await.expect_ok();

    gym.cancel_booking(&booking).await.expect_ok();

    assert_eq!(
        gym.list_booking_states(&limited).await,
        ["waitlisted", "booked"]
    );
    assert_eq!(gym.list_booking_states(&next).await, ["booked"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn capacity_freed_after_the_cutoff_is_open_to_anyone() {
    let gym = TestGym::create().await;
    let (slot, booking) = create_full_slot(&gym).await;
    let (waiting, _) = gym.add_waiting_member(&slot).await;
    gym.set_local_time(MONDAY, "16:01");

    gym.cancel_booking(&booking).await.expect_ok();
    let (_, other_booking) = gym.add_booked_member(&slot).await;

    assert_eq!(other_booking["state"], "booked");
    assert_eq!(gym.list_booking_states(&waiting).await, ["waitlisted"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn waiting_member_who_books_an_open_slot_leaves_the_waitlist() {
    let gym = TestGym::create().await;
    let (slot, booking) = create_full_slot(&gym).await;
    let (waiting, _) = gym.add_waiting_member(&slot).await;
    gym.set_local_time(MONDAY, "17:00");
    gym.cancel_booking(&booking).await.expect_ok();

    let new_booking = gym.book_slot(&slot, &waiting).await.expect_ok();

    assert_eq!(new_booking["slot"]["waitlistCount"], 0);
    assert_eq!(gym.list_booking_states(&waiting).await, ["booked"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn raising_the_capacity_promotes_members_until_the_slot_is_full() {
    let gym = TestGym::create().await;
    let (slot, _) = create_full_slot(&gym).await;
    for _ in 0..3 {
        gym.add_waiting_member(&slot).await;
    }

    let slot = gym
        .update_slot(&slot, json!({"capacity": 3}))
        .await
        .expect_ok();

    assert_eq!([&slot["bookedCount"], &slot["waitlistCount"]], [3, 1]);
}

#[tokio::test(flavor = "multi_thread")]
async fn leaving_the_waitlist_is_never_late_and_frees_no_capacity() {
    let gym = TestGym::create().await;
    let (slot, _) = create_full_slot(&gym).await;
    let (_, entry) = gym.add_waiting_member(&slot).await;
    gym.set_local_time(MONDAY, "17:00");

    let cancelled = gym.cancel_booking(&entry).await.expect_ok();

    assert_eq!(cancelled["isLateCancellation"], false);
    assert_eq!(
        [
            &cancelled["slot"]["bookedCount"],
            &cancelled["slot"]["waitlistCount"]
        ],
        [1, 0]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn waitlist_lapses_when_the_slot_passes() {
    let gym = TestGym::create().await;
    let (slot, _) = create_full_slot(&gym).await;
    let (waiting, _) = gym.add_waiting_member(&slot).await;

    gym.set_date(TUESDAY);
    gym.server.run_jobs().await;

    assert_eq!(gym.get_slot(&slot).await["waitlistCount"], 0);
    assert!(gym.list_booking_states(&waiting).await.is_empty());
}

async fn list_notification_titles(gym: &TestGym, member: &Value) -> Vec<Value> {
    let client = gym.sign_in_as(member).await;
    pluck_field(&client.list("/notifications").await, "title")
}

#[tokio::test(flavor = "multi_thread")]
async fn capacity_freed_after_the_cutoff_notifies_each_waiting_member_once() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({"capacity": 2})).await;
    let (_, first_booking) = gym.add_booked_member(&slot).await;
    let (_, second_booking) = gym.add_booked_member(&slot).await;
    let (first, _) = gym.add_waiting_member(&slot).await;
    let (second, _) = gym.add_waiting_member(&slot).await;
    gym.set_local_time(MONDAY, "17:00");

    gym.cancel_booking(&first_booking).await.expect_ok();
    gym.cancel_booking(&second_booking).await.expect_ok();

    for member in [first, second] {
        let titles = list_notification_titles(&gym, &member).await;
        assert_eq!(titles, ["A spot opened up in Spin"]);
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn capacity_added_after_the_cutoff_notifies_the_waitlist() {
    let gym = TestGym::create().await;
    let (slot, _) = create_full_slot(&gym).await;
    let (waiting, _) = gym.add_waiting_member(&slot).await;
    gym.set_local_time(MONDAY, "17:00");

    gym.update_slot(&slot, json!({"capacity": 2}))
        .await
        .expect_ok();

    let titles = list_notification_titles(&gym, &waiting).await;
    assert_eq!(titles, ["A spot opened up in Spin"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn capacity_freed_after_the_cutoff_does_not_notify_a_member_who_may_not_book_it() {
    let gym = TestGym::create().await;
    let (slot, booking) = create_full_slot(&gym).await;
    let limited = gym
        .create_bookable_member(json!({"maxBookingsPerWeek": 1}))
        .await;
    gym.join_waitlist(&slot, &limited).await.expect_ok();
    let earlier_slot = gym.create_slot(json!({"startTime": "07:00"})).await;
    gym.book_slot(&earlier_slot, &limited).await.expect_ok();
    gym.set_local_time(MONDAY, "17:00");

    gym.cancel_booking(&booking).await.expect_ok();

    assert!(list_notification_titles(&gym, &limited).await.is_empty());
}
