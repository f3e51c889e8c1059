use crate::support::classes::*;
use crate::support::*;

async fn change_membership(
    gym: &TestGym,
    member: &Value,
    plan_type: &str,
    action: &str,
    body: Value,
) {
    let memberships = gym
        .admin
        .list(&format!("/members/{}/memberships", get_id(member)))
        .await;
    let membership = memberships
        .iter()
        .find(|other| other["planType"] == plan_type)
        .unwrap();
    let path = format!("/memberships/{}/{action}", get_id(membership));
    gym.admin.post(&path, body).await.expect_ok();
}

/// Creates a member with a monthly plan and bookings on Monday, Tuesday and Wednesday.
async fn create_member_with_three_bookings(gym: &TestGym) -> Value {
    let slots = gym
        .list_batch_slots(&gym.create_batch(json!({})).await)
        .await;
    let member = gym.create_bookable_member(json!({})).await;
    for slot in &slots[1..4] {
        gym.book_slot(slot, &member).await.expect_ok();
    }
    member
}

#[tokio::test(flavor = "multi_thread")]
async fn freeze_cancels_the_bookings_inside_it_with_no_no_show() {
    let gym = TestGym::create().await;
    let member = create_member_with_three_bookings(&gym).await;
    gym.set_local_time(MONDAY, "17:00");

    let freeze = json!({"id": generate_id(), "startDate": MONDAY, "dayCount": 2});
    change_membership(&gym, &member, "calendar_month", "freezes", freeze).await;
    gym.set_date(WEDNESDAY);
    gym.server.run_jobs().await;

    assert_eq!(
        gym.list_booking_states(&member).await,
        ["booked", "cancelled", "cancelled"]
    );
    assert_eq!(
        gym.list_booking_notification_kinds(&member).await,
        ["booking_released"; 2]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn frozen_member_cannot_book_inside_the_freeze() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let member = gym.create_bookable_member(json!({})).await;
    let freeze = json!({"id": generate_id(), "startDate": MONDAY, "dayCount": 1});
    change_membership(&gym, &member, "calendar_month", "freezes", freeze).await;

    gym.book_slot(&slot, &member)
        .await
        .assert_error(409, "no_active_plan");
}

#[tokio::test(flavor = "multi_thread")]
async fn cancelling_a_membership_keeps_only_the_bookings_that_a_sessions_membership_covers() {
    let gym = TestGym::create().await;
    let member = create_member_with_three_bookings(&gym).await;
    let plan = gym
        .create_plan(json!({"type": "sessions", "durationValue": 1}))
        .await;
    gym.sell_plan(&member, &plan, json!({})).await.expect_ok();

    change_membership(
        &gym,
        &member,
        "calendar_month",
        "cancellation",
        json!({"reason": "Moved"}),
    )
    .await;

    assert_eq!(
        gym.list_booking_states(&member).await,
        ["cancelled", "cancelled", "booked"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn changing_plan_keeps_the_bookings_that_the_new_plan_covers() {
    let gym = TestGym::create().await;
    let member = create_member_with_three_bookings(&gym).await;
    let plan = gym.create_plan(json!({"durationValue": 3})).await;

    let body = json!({"id": generate_id(), "planId": plan["id"]});
    change_membership(&gym, &member, "calendar_month", "plan-change", body).await;

    assert_eq!(gym.list_booking_states(&member).await, ["booked"; 3]);
}

#[tokio::test(flavor = "multi_thread")]
async fn deleting_a_member_promotes_the_waitlist() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({"capacity": 1})).await;
    let (member, _) = gym.add_booked_member(&slot).await;
    let (waiting, _) = gym.add_waiting_member(&slot).await;

    gym.delete_member(&member).await;

    assert_eq!(gym.list_booking_states(&member).await, ["cancelled"]);
    assert_eq!(gym.list_booking_states(&waiting).await, ["booked"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn deleting_a_member_removes_them_from_waitlists() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({"capacity": 1})).await;
    gym.add_booked_member(&slot).await;
    let (waiting, _) = gym.add_waiting_member(&slot).await;

    gym.delete_member(&waiting).await;

    assert_eq!(gym.get_slot(&slot).await["waitlistCount"], 0);
}

#[tokio::test(flavor = "multi_thread")]
async fn later_freeze_keeps_the_bookings_of_a_sessions_member_who_checked_in_early() {
    let gym = TestGym::create().await;
    let slots = gym
        .list_batch_slots(&gym.create_batch(json!({})).await)
        .await;
    let member = gym.create_sessions_member(2).await;
    for slot in &slots[1..3] {
        gym.book_slot(slot, &member).await.expect_ok();
    }
    gym.set_local_time(MONDAY, "17:45");
    gym.check_in(&member, json!({})).await.expect_ok();

    let freeze = json!({"id": generate_id(), "startDate": "2027-02-01", "dayCount": 7});
    change_membership(&gym, &member, "sessions", "freezes", freeze).await;

    assert_eq!(gym.list_booking_states(&member).await, ["booked", "booked"]);
}
