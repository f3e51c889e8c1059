use crate::support::classes::*;
use crate::support::*;

async fn list_first_states(gym: &TestGym, batch: &Value) -> Vec<Value> {
    pluck_field(&gym.list_batch_slots(batch).await[..4], "state")
}

#[tokio::test(flavor = "multi_thread")]
async fn reopening_replaces_a_cancelled_slot_with_one_that_can_be_booked() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let old_slot = gym.find_slot(&batch, MONDAY).await;
    let (member, _) = gym.add_booked_member(&old_slot).await;
    let closure = gym.close_branch(json!({})).await.expect_ok();

    gym.reopen_closure(&closure).await.expect_ok();

    assert_eq!(list_first_states(&gym, &batch).await, ["open"; 4]);
    assert_eq!(gym.get_slot(&old_slot).await["state"], "cancelled");
    let new_slot = gym.find_slot(&batch, MONDAY).await;
    gym.book_slot(&new_slot, &member).await.expect_ok();
}

#[tokio::test(flavor = "multi_thread")]
async fn reopening_notifies_only_the_members_whose_bookings_the_closure_cancelled() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let (booked, _) = gym.add_booked_member(&slot).await;
    let (withdrawn, booking) = gym.add_booked_member(&slot).await;
    gym.cancel_booking(&booking).await.expect_ok();
    gym.set_local_time(MONDAY, "06:00");
    let closure = gym.close_branch(json!({})).await.expect_ok();
    gym.set_local_time(MONDAY, "06:05");

    gym.reopen_closure(&closure).await.expect_ok();

    let notifications = gym.sign_in_as(&booked).await.list("/notifications").await;
    assert_eq!(
        notifications[0]["title"],
        "Riverside is open from Mon 11 Jan to Tue 12 Jan after all"
    );
    assert!(
        gym.list_booking_notification_kinds(&withdrawn)
            .await
            .is_empty()
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn reopening_leaves_a_slot_that_was_cancelled_before_the_closure() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let slot = gym.find_slot(&batch, MONDAY).await;
    gym.cancel_slot(&slot).await.expect_ok();
    let closure = gym.close_branch(json!({})).await.expect_ok();

    gym.reopen_closure(&closure).await.expect_ok();

    let states = list_first_states(&gym, &batch).await;
    assert_eq!(states, ["open", "cancelled", "open", "open"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn reopening_leaves_the_slots_that_have_passed() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let closure = gym.close_branch(json!({})).await.expect_ok();
    gym.set_date(TUESDAY);

    gym.reopen_closure(&closure).await.expect_ok();

    let states = list_first_states(&gym, &batch).await;
    assert_eq!(states, ["done", "cancelled", "open", "open"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn reopened_days_can_be_closed_again() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let mistaken = gym.close_branch(json!({})).await.expect_ok();
    gym.reopen_closure(&mistaken).await.expect_ok();

    let closure = gym.close_branch(json!({"startDate": TUESDAY})).await;

    assert_eq!(gym.admin.list("/closures").await, [closure.expect_ok()]);
    let states = list_first_states(&gym, &batch).await;
    assert_eq!(states, ["open", "open", "cancelled", "open"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn reopening_releases_a_booking_that_only_the_extension_covered() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let plan = json!({"type": "days", "durationValue": 3});
    let member = gym.create_bookable_member(plan).await;
    let closure = gym.close_branch(json!({"extendsPlans": true})).await;
    let slot = gym.find_slot(&batch, WEDNESDAY).await;
    gym.book_slot(&slot, &member).await.expect_ok();

    gym.reopen_closure(&closure.expect_ok()).await.expect_ok();

    assert_eq!(gym.list_booking_states(&member).await, ["cancelled"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn reopening_is_refused_while_a_trainer_substitutes_at_the_same_time() {
    let gym = TestGym::create().await;
    let (trainer, _) = gym.create_trainer("Tara").await;
    gym.create_batch(json!({"trainerId": trainer["id"]})).await;
    let branch_id = gym.create_branch("Hillcrest").await;
    let other_slot = gym.create_slot(json!({"branchId": branch_id})).await;
    let closure = gym.close_branch(json!({})).await.expect_ok();
    let substitution = gym.update_slot(&other_slot, json!({"trainerId": trainer["id"]}));
    substitution.await.expect_ok();

    let reply = gym.reopen_closure(&closure).await;

    reply.assert_error(409, "trainer_clash");
    assert_eq!(gym.admin.list("/closures").await, [closure]);
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_that_has_ended_cannot_be_reopened() {
    let gym = TestGym::create().await;
    let closure = gym.close_branch(json!({})).await.expect_ok();
    gym.set_date(WEDNESDAY);

    let reply = gym.reopen_closure(&closure).await;

    reply.assert_error(409, "closure_ended");
}
