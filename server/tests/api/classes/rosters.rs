use crate::support::classes::*;
use crate::support::*;

/// Books Monday's slot for a holder of 5 sessions. Returns the member and the booking.
async fn book_sessions_member(gym: &TestGym) -> (Value, Value) {
    let slot = gym.create_slot(json!({})).await;
    let member = gym.create_sessions_member(5).await;
    let booking = gym.book_slot(&slot, &member).await.expect_ok();
    (member, booking)
}

#[tokio::test(flavor = "multi_thread")]
async fn roster_holds_no_money_or_contact_details() {
    let gym = TestGym::create().await;
    let (_, booking) = book_sessions_member(&gym).await;

    let roster = gym.get_roster(&booking["slot"]).await;

    let mut fields: Vec<_> = roster["booked"][0].as_object().unwrap().keys().collect();
    fields.sort();
    let expected = [
        "bookingId",
        "memberId",
        "name",
        "photoId",
        "previousClassCount",
        "sessionsLeft",
        "state",
    ];
    assert_eq!(fields, expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn marking_present_twice_records_one_check_in_and_uses_one_session() {
    let gym = TestGym::create().await;
    let (member, booking) = book_sessions_member(&gym).await;
    gym.set_local_time(MONDAY, "18:05");

    gym.mark_booking(&booking, "attended").await.expect_ok();
    let roster = gym.mark_booking(&booking, "attended").await.expect_ok();

    assert_eq!(roster["slot"]["attendedCount"], 1);
    assert_eq!(
        pluck_field(&gym.list_member_attendance(&member).await, "source"),
        ["roster"]
    );
    assert_eq!(gym.get_member(&member).await["sessionsLeft"], 4);
}

#[tokio::test(flavor = "multi_thread")]
async fn marking_present_uses_no_session_when_an_attendance_overlaps_the_slot() {
    let gym = TestGym::create().await;
    let (member, booking) = book_sessions_member(&gym).await;
    gym.set_local_time(MONDAY, "18:20");
    gym.check_in(&member, json!({})).await.expect_ok();

    gym.mark_booking(&booking, "attended").await.expect_ok();

    assert_eq!(gym.get_member(&member).await["sessionsLeft"], 4);
}

#[tokio::test(flavor = "multi_thread")]
async fn marking_present_uses_a_session_when_the_earlier_attendance_has_ended() {
    let gym = TestGym::create().await;
    let (member, booking) = book_sessions_member(&gym).await;
    gym.set_local_time(MONDAY, "07:00");
    gym.check_in(&member, json!({})).await.expect_ok();
    gym.set_local_time(MONDAY, "18:05");

    gym.mark_booking(&booking, "attended").await.expect_ok();

    assert_eq!(gym.get_member(&member).await["sessionsLeft"], 3);
}

#[tokio::test(flavor = "multi_thread")]
async fn marking_on_a_later_day_records_the_check_in_at_the_start_of_the_slot() {
    let gym = TestGym::create().await;
    let (member, booking) = book_sessions_member(&gym).await;
    gym.set_date(WEDNESDAY);

    gym.mark_booking(&booking, "attended").await.expect_ok();

    assert_eq!(
        gym.list_member_attendance(&member).await[0]["checkIn"],
        booking["slot"]["startsAt"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn correcting_present_to_absent_returns_the_session() {
    let gym = TestGym::create().await;
    let (member, booking) = book_sessions_member(&gym).await;
    gym.set_local_time(MONDAY, "18:05");
    gym.mark_booking(&booking, "attended").await.expect_ok();

    let roster = gym.mark_booking(&booking, "no_show").await.expect_ok();

    assert_eq!(
        [
            &roster["slot"]["attendedCount"],
            &roster["slot"]["noShowCount"]
        ],
        [0, 1]
    );
    assert!(gym.list_member_attendance(&member).await.is_empty());
    assert_eq!(gym.get_member(&member).await["sessionsLeft"], 5);
}

#[tokio::test(flavor = "multi_thread")]
async fn correcting_present_keeps_a_check_in_made_at_the_desk() {
    let gym = TestGym::create().await;
    let (member, booking) = book_sessions_member(&gym).await;
    gym.set_local_time(MONDAY, "17:50");
    gym.check_in(&member, json!({})).await.expect_ok();
    gym.mark_booking(&booking, "attended").await.expect_ok();

    gym.mark_booking(&booking, "booked").await.expect_ok();

    assert_eq!(gym.list_member_attendance(&member).await.len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn correcting_present_keeps_the_check_in_that_the_next_slot_shares() {
    let gym = TestGym::create().await;
    let (member, first) = book_sessions_member(&gym).await;
    let next_slot = gym.create_slot(json!({"startTime": "19:00"})).await;
    let second = gym.book_slot(&next_slot, &member).await.expect_ok();
    gym.set_local_time(MONDAY, "19:05");
    gym.mark_booking(&first, "attended").await.expect_ok();
    gym.mark_booking(&second, "attended").await.expect_ok();

    gym.mark_booking(&first, "no_show").await.expect_ok();

    assert_eq!(gym.get_member(&member).await["sessionsLeft"], 4);
}

#[tokio::test(flavor = "multi_thread")]
async fn marking_present_flags_a_member_whose_sessions_membership_ran_out() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let member = gym.create_sessions_member(1).await;
    let booking = gym.book_slot(&slot, &member).await.expect_ok();
    gym.set_local_time(MONDAY, "17:00");
    gym.check_in(&member, json!({})).await.expect_ok();
    gym.set_local_time(MONDAY, "17:30");
    gym.check_out(&member, json!({})).await.expect_ok();
    gym.set_local_time(MONDAY, "18:05");

    gym.mark_booking(&booking, "attended").await.expect_ok();

    assert_eq!(
        gym.list_member_attendance(&member).await[0]["isFlagged"],
        true
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn roster_cannot_be_marked_more_than_an_hour_early() {
    let gym = TestGym::create().await;
    let (member, booking) = book_sessions_member(&gym).await;
    gym.set_local_time(MONDAY, "16:59");

    gym.mark_booking(&booking, "attended")
        .await
        .assert_error(409, "marking_closed");

    assert_eq!(gym.list_booking_states(&member).await, ["booked"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn marking_skips_a_booking_that_was_cancelled_meanwhile() {
    let gym = TestGym::create().await;
    let (member, booking) = book_sessions_member(&gym).await;
    gym.set_local_time(MONDAY, "17:30");
    gym.cancel_booking(&booking).await.expect_ok();

    gym.mark_booking(&booking, "attended").await.expect_ok();

    assert_eq!(gym.list_booking_states(&member).await, ["cancelled"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn roster_that_nobody_marked_creates_no_no_shows() {
    let gym = TestGym::create().await;
    let (member, booking) = book_sessions_member(&gym).await;

    gym.set_date(WEDNESDAY);
    gym.server.run_jobs().await;

    assert_eq!(gym.list_booking_states(&member).await, ["booked"]);
    assert_eq!(gym.get_slot(&booking["slot"]).await["noShowCount"], 0);
}

#[tokio::test(flavor = "multi_thread")]
async fn roster_counts_the_slots_that_a_member_attended_before() {
    let gym = TestGym::create().await;
    let (member, booking) = book_sessions_member(&gym).await;
    let next_slot = gym
        .find_slot(&json!({"id": booking["slot"]["batchId"]}), TUESDAY)
        .await;
    gym.book_slot(&next_slot, &member).await.expect_ok();
    gym.set_date(TUESDAY);

    gym.mark_booking(&booking, "attended").await.expect_ok();

    assert_eq!(
        gym.get_roster(&next_slot).await["booked"][0]["previousClassCount"],
        1
    );
}
