use crate::support::classes::*;
use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn sessions_member_cannot_hold_more_future_bookings_than_sessions_left() {
    let gym = TestGym::create().await;
    let slots = gym
        .list_batch_slots(&gym.create_batch(json!({})).await)
        .await;
    let member = gym.create_sessions_member(2).await;
    gym.book_slot(&slots[2], &member).await.expect_ok();
    gym.book_slot(&slots[3], &member).await.expect_ok();

    gym.book_slot(&slots[1], &member)
        .await
        .assert_error(409, "no_sessions_left");
}

#[tokio::test(flavor = "multi_thread")]
async fn bookings_that_a_time_plan_covers_hold_no_session() {
    let gym = TestGym::create().await;
    let slots = gym
        .list_batch_slots(&gym.create_batch(json!({})).await)
        .await;
    let member = gym.create_sessions_member(1).await;
    let plan = gym
        .create_plan(json!({"type": "days", "durationValue": 2}))
        .await;
    gym.sell_plan(&member, &plan, json!({})).await.expect_ok();

    let mut statuses = Vec::new();
    for slot in &slots[..4] {
        statuses.push(gym.book_slot(slot, &member).await.status);
    }

    assert_eq!(statuses, [200, 200, 200, 409]);
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_for_a_booked_slot_holds_no_second_session() {
    let gym = TestGym::create().await;
    let slots = gym
        .list_batch_slots(&gym.create_batch(json!({})).await)
        .await;
    let member = gym.create_sessions_member(2).await;
    gym.book_slot(&slots[1], &member).await.expect_ok();
    gym.set_local_time(MONDAY, "17:45");
    gym.check_in(&member, json!({})).await.expect_ok();

    gym.book_slot(&slots[2], &member).await.expect_ok();

    gym.book_slot(&slots[3], &member)
        .await
        .assert_error(409, "no_sessions_left");
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_that_ends_before_a_booked_slot_uses_its_own_session() {
    let gym = TestGym::create().await;
    let slots = gym
        .list_batch_slots(&gym.create_batch(json!({})).await)
        .await;
    let member = gym.create_sessions_member(2).await;
    gym.book_slot(&slots[1], &member).await.expect_ok();
    gym.set_local_time(MONDAY, "07:00");
    gym.check_in(&member, json!({})).await.expect_ok();

    let reply = gym.book_slot(&slots[2], &member).await;

    reply.assert_error(409, "no_sessions_left");
}
